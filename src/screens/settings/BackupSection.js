import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileInput from 'lucide-react-native/icons/file-input';
import {observer} from 'mobx-react';
import {describeLastBackup} from '../../components/backup/backup_text';
import {Row} from '../../components/cells/row';
import {Section} from '../../components/cells/section';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';

/** Describes a job that went on after the user left its screen. */
function describeJob({state}) {
  if (state.status === 'running') {
    return t(`backup.steps.${state.step}`);
  }
  return state.status === 'failed' ? t('backup.unfinished') : null;
}

export const BackupSection = observer(function BackupSection() {
  const navigation = useNavigation();
  const {lastBackupAt, restoreJob, importJob} = useStore().backupStore;
  return (
    <Section title={t('backup.section')}>
      <Row
        icon={Archive}
        title={t('backup.save.title')}
        subtitle={describeLastBackup(lastBackupAt)}
        hasChevron
        onPress={() => navigation.navigate('SaveBackup')}
      />
      <Row
        icon={ArchiveRestore}
        title={t('backup.restore.title')}
        subtitle={describeJob(restoreJob)}
        hasChevron
        onPress={() => navigation.navigate('RestoreBackup')}
      />
      <Row
        icon={FileInput}
        title={t('backup.import.title')}
        subtitle={describeJob(importJob) ?? t('backup.import.subtitle')}
        hasChevron
        onPress={() => navigation.navigate('ImportNotes')}
      />
    </Section>
  );
});
