import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, SPACING} from '../../theme';

/** Scrolling `children` above a `footer` of buttons that stays in reach. */
export function JobPage({children, footer}) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return (
    <View style={styles.page}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, {paddingBottom}]}>{footer}</View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  page: {flex: 1, backgroundColor: colors.groupedBackground},
  content: {flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg},
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
