import Copy from 'lucide-react-native/icons/copy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {
  formatBackupTime,
  LIMIT_VALUES,
} from '../../components/backup/backup_text';
import {CountSection} from '../../components/backup/count_section';
import {GardenButton} from '../../components/backup/garden_button';
import {Headline} from '../../components/backup/headline';
import {JobPage} from '../../components/backup/job_page';
import {InlineBanner} from '../../components/controls/banner';
import {Row} from '../../components/cells/row';
import {Section} from '../../components/cells/section';
import {Button} from '../../components/controls/button';
import {ScheduleWarning} from '../../components/reminders/schedule_warning';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {JobScreen} from './JobScreen';

function RestorePreview({job, createdAt, counts, sampleNotes}) {
  return (
    <JobPage
      footer={
        <>
          <Button
            label={t('backup.restore.confirm')}
            onPress={() => job.confirm()}
          />
          <Button
            label={t('common.cancel')}
            variant="plain"
            onPress={() => job.dismiss()}
          />
        </>
      }>
      <Headline
        title={t('backup.restore.question')}
        message={t('backup.restore.savedAt', {
          time: formatBackupTime(createdAt),
        })}
        notes={sampleNotes}
      />
      <CountSection
        title={t('backup.included')}
        footer={t('backup.restore.safeHint')}
        counts={counts}
      />
    </JobPage>
  );
}

function RestoreResult({counts, lostPlaceCount, permissionNames, sampleNotes}) {
  return (
    <JobPage footer={<GardenButton />}>
      <Headline
        title={t('backup.restore.done')}
        message={t('backup.purchasesHint')}
        notes={sampleNotes}
      />
      <ScheduleWarning requiredNames={permissionNames} />
      {lostPlaceCount > 0 && (
        <InlineBanner
          message={t('backup.restore.lostPlaces', {count: lostPlaceCount})}
        />
      )}
      <CountSection
        title={t('backup.counts.notes')}
        footer={counts.olderCopies > 0 ? t('backup.restore.copiesHint') : null}
        counts={counts}
      />
    </JobPage>
  );
}

export function RestoreBackupScreen() {
  const job = useStore().backupStore.restoreJob;
  return (
    <JobScreen
      job={job}
      startLabel={t('backup.restore.start')}
      renderPreview={preview => <RestorePreview job={job} {...preview} />}
      renderResult={result => <RestoreResult {...result} />}>
      <Headline
        title={t('backup.restore.headline')}
        message={t('backup.restore.message')}
      />
      <Section footer={t('backup.restore.limits', LIMIT_VALUES)}>
        <Row
          icon={ShieldCheck}
          title={t('backup.restore.safe')}
          subtitle={t('backup.restore.safeHint')}
        />
        <Row
          icon={Copy}
          title={t('backup.restore.versions')}
          subtitle={t('backup.restore.versionsHint')}
        />
      </Section>
    </JobScreen>
  );
}
