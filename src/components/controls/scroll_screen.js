import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, SPACING} from '../../theme';

/** A screen of sections or fields that stays clear of keyboard and home bar. */
export function ScrollScreen(props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: insets.bottom + SPACING.xl},
      ]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.groupedBackground},
  content: {flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg},
}));
