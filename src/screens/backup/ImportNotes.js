import FileText from 'lucide-react-native/icons/file-text';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {LIMIT_VALUES} from '../../components/backup/backup_text';
import {CountSection} from '../../components/backup/count_section';
import {GardenButton} from '../../components/backup/garden_button';
import {Headline} from '../../components/backup/headline';
import {JobPage} from '../../components/backup/job_page';
import {SkippedSection} from '../../components/backup/skipped_section';
import {Row} from '../../components/cells/row';
import {Section} from '../../components/cells/section';
import {Button} from '../../components/controls/button';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {JobScreen} from './JobScreen';

function selectHint(skippedGroups, hasNewEggs) {
  if (skippedGroups.length > 0) {
    const count = skippedGroups.flatMap(group => group.names).length;
    return t('backup.import.skippedHint', {count});
  }
  return hasNewEggs ? t('backup.import.doneHint') : null;
}

function ImportResult({job, counts, skippedGroups, sampleNotes}) {
  const importedCount = counts.addedNotes + counts.trashedNotes;
  const hasNewEggs = counts.addedNotes > 0;
  const pickButton = (
    <Button
      label={t('backup.import.again')}
      variant={hasNewEggs ? 'secondary' : 'primary'}
      onPress={() => job.start()}
    />
  );
  return (
    <JobPage footer={hasNewEggs ? <GardenButton /> : pickButton}>
      <Headline
        title={
          importedCount > 0
            ? t('backup.import.done', {count: importedCount})
            : t('backup.import.nothing')
        }
        message={selectHint(skippedGroups, hasNewEggs)}
        notes={sampleNotes}
      />
      <CountSection title={t('backup.counts.notes')} counts={counts} />
      <SkippedSection groups={skippedGroups} />
      {hasNewEggs && pickButton}
    </JobPage>
  );
}

export function ImportNotesScreen() {
  const job = useStore().backupStore.importJob;
  return (
    <JobScreen
      job={job}
      startLabel={t('backup.import.start')}
      renderResult={result => <ImportResult job={job} {...result} />}>
      <Headline
        title={t('backup.import.headline')}
        message={t('backup.import.message')}
      />
      <Section footer={t('backup.import.limits', LIMIT_VALUES)}>
        <Row
          icon={Lightbulb}
          title={t('backup.import.keep')}
          subtitle={t('backup.import.keepHint')}
        />
        <Row
          icon={FileText}
          title={t('backup.import.text')}
          subtitle={t('backup.import.textHint')}
        />
      </Section>
    </JobScreen>
  );
}
