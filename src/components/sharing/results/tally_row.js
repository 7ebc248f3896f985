import {useState} from 'react';
import {View} from 'react-native';
import {createStylesHook, RADIUS, SPACING} from '../../../theme';
import {AppText} from '../../controls/app_text';
import {Touchable} from '../../controls/touchable';

/**
 * A bar of `yesCount` and `maybeCount` out of `totalCount`. Tapping it reveals
 * `details`, the names behind the counts.
 */
export function TallyRow({
  label,
  countText,
  yesCount,
  maybeCount = 0,
  totalCount,
  details,
}) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const getWidth = count => ({width: `${(100 * count) / totalCount}%`});
  return (
    <View>
      <Touchable
        aria-label={`${label}, ${countText}`}
        aria-expanded={isExpanded}
        style={styles.row}
        onPress={() => setIsExpanded(!isExpanded)}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label" color="textMuted">
            {countText}
          </AppText>
        </View>
        <View style={styles.track}>
          <View style={[styles.yesBar, getWidth(yesCount)]} />
          <View style={[styles.maybeBar, getWidth(maybeCount)]} />
        </View>
      </Touchable>
      {isExpanded && details !== '' && (
        <AppText variant="caption" selectable style={styles.details}>
          {details}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: {flexShrink: 1},
  track: {
    height: 10,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.field,
  },
  yesBar: {backgroundColor: colors.success},
  maybeBar: {backgroundColor: colors.accent},
  details: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    lineHeight: 20,
  },
}));
