import {t} from '../../i18n';
import {ImportNotesScreen} from './ImportNotes';
import {RestoreBackupScreen} from './RestoreBackup';
import {SaveBackupScreen} from './SaveBackup';

export const BACKUP_ROUTES = [
  {
    name: 'SaveBackup',
    component: SaveBackupScreen,
    options: () => ({title: t('backup.save.title')}),
  },
  {
    name: 'RestoreBackup',
    component: RestoreBackupScreen,
    options: () => ({title: t('backup.restore.title')}),
  },
  {
    name: 'ImportNotes',
    component: ImportNotesScreen,
    options: () => ({title: t('backup.import.title')}),
  },
];
