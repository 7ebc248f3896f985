import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {SPACING} from '../../theme';
import {Section} from '../cells/section';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {describeCause} from './backup_text';

const INITIAL_NAME_COUNT = 3;
const PAGE_NAME_COUNT = 100;

function SkippedGroup({reason, names}) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_NAME_COUNT);
  const nextCount = Math.min(PAGE_NAME_COUNT, names.length - visibleCount);
  return (
    <View style={styles.group}>
      <AppText variant="bodyStrong">
        {t('backup.import.fileCount', {count: names.length})}
      </AppText>
      <AppText>{describeCause(reason)}</AppText>
      <AppText variant="caption" color="textMuted" selectable>
        {names.slice(0, visibleCount).join('\n')}
      </AppText>
      {nextCount > 0 && (
        <Button
          label={t('backup.import.showMore', {count: nextCount})}
          variant="plain"
          isCompact
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </View>
  );
}

/** The files that an import left out, grouped by reason. */
export function SkippedSection({groups}) {
  if (groups.length === 0) {
    return null;
  }
  return (
    <Section title={t('backup.import.skipped')}>
      {groups.map(group => (
        <SkippedGroup key={group.reason} {...group} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
