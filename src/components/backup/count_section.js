import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme';
import {Section} from '../cells/section';
import {AppText} from '../controls/app_text';

/** Lists the `counts` that are not 0. Each key names a `backup.counts` label. */
export function CountSection({counts, ...props}) {
  const entries = Object.entries(counts).filter(([, count]) => count > 0);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section {...props}>
      {entries.map(([name, count]) => (
        <View key={name} accessible testID={name} style={styles.row}>
          <AppText style={styles.label}>{t(`backup.counts.${name}`)}</AppText>
          <AppText variant="bodyStrong">
            {t('backup.number', {value: count})}
          </AppText>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  label: {flex: 1},
});
