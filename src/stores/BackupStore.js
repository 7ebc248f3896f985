import {getRoot, types} from 'mobx-state-tree';
import {importNotes} from './backup/import_notes';
import {Job} from './backup/Job';
import {restoreBackup} from './backup/restore_backup';
import {saveBackup} from './backup/save_backup';

/** Saving, restoring and importing. Each is a Job that can outlive its screen. */
export const BackupStore = types
  .model('BackupStore')
  .volatile(self => ({
    saveJob: new Job(context => saveBackup(getRoot(self), context)),
    restoreJob: new Job(context => restoreBackup(getRoot(self), context)),
    importJob: new Job(context => importNotes(getRoot(self), context)),
  }))
  .views(self => ({
    get lastBackupAt() {
      return getRoot(self).settingsStore.getValue('lastBackupAt');
    },
  }))
  .actions(self => ({
    beforeDestroy() {
      self.saveJob.abort();
      self.restoreJob.abort();
      self.importJob.abort();
    },
  }));
