import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sprout from 'lucide-react-native/icons/sprout';
import Users from 'lucide-react-native/icons/users';
import {observer} from 'mobx-react';
import {
  describeLastBackup,
  LIMIT_VALUES,
} from '../../components/backup/backup_text';
import {CountSection} from '../../components/backup/count_section';
import {Headline} from '../../components/backup/headline';
import {JobPage} from '../../components/backup/job_page';
import {Row} from '../../components/cells/row';
import {Section} from '../../components/cells/section';
import {InlineBanner} from '../../components/controls/banner';
import {Button} from '../../components/controls/button';
import {t} from '../../i18n';
import {selectSampleNotes} from '../../stores/backup/backup_summary';
import {useStore} from '../../stores/context';
import {JobScreen} from './JobScreen';

function SaveResult({
  counts,
  omittedPhotoCount,
  omittedRecordCount,
  sampleNotes,
}) {
  const navigation = useNavigation();
  return (
    <JobPage
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }>
      <Headline
        title={t('backup.save.done')}
        message={t('backup.save.doneHint')}
        notes={sampleNotes}
      />
      {omittedRecordCount > 0 && (
        <InlineBanner
          isError
          message={t('backup.save.omittedRecords', {count: omittedRecordCount})}
        />
      )}
      {omittedPhotoCount > 0 && (
        <InlineBanner
          message={t('backup.save.omittedPhotos', {
            ...LIMIT_VALUES,
            count: omittedPhotoCount,
          })}
        />
      )}
      <CountSection
        title={t('backup.included')}
        footer={t('backup.save.excludedHint')}
        counts={counts}
      />
    </JobPage>
  );
}

export const SaveBackupScreen = observer(function SaveBackupScreen() {
  const {backupStore, noteStore} = useStore();
  return (
    <JobScreen
      job={backupStore.saveJob}
      startLabel={t('backup.save.start')}
      renderResult={result => <SaveResult {...result} />}>
      <Headline
        title={t('backup.save.headline')}
        message={describeLastBackup(backupStore.lastBackupAt)}
        notes={selectSampleNotes(noteStore.activeNotes)}
      />
      <Section title={t('backup.included')} footer={t('backup.save.privacy')}>
        <Row
          icon={Sprout}
          title={t('backup.save.garden')}
          subtitle={t('backup.save.gardenHint')}
        />
        <Row
          icon={FileText}
          title={t('backup.save.text')}
          subtitle={t('backup.save.textHint')}
        />
      </Section>
      <Section title={t('backup.save.excluded')}>
        <Row
          icon={Users}
          title={t('backup.save.sharing')}
          subtitle={t('backup.save.sharingHint')}
        />
        <Row
          icon={ShoppingBag}
          title={t('backup.save.purchases')}
          subtitle={t('backup.purchasesHint')}
        />
      </Section>
    </JobScreen>
  );
});
