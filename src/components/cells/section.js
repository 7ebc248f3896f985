import {View} from 'react-native';
import {createStylesHook, RADIUS, SPACING} from '../../theme';
import {AppText} from '../controls/app_text';

/** A titled card of rows, as in the system's settings. */
export function Section({title, footer, children}) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <AppText
          variant="label"
          color="textMuted"
          role="heading"
          style={styles.text}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.card}>{children}</View>
      {footer ? (
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  section: {gap: SPACING.sm},
  text: {paddingHorizontal: SPACING.xs},
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
}));
