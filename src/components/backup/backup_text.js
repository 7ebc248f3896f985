import moment from 'moment';
import {
  MAX_NOTE_CHARACTER_COUNT,
  MAX_NOTE_ITEM_COUNT,
} from '../../domain/notes';
import {t} from '../../i18n';
import {
  GIGABYTE,
  MAX_FILE_BYTE_COUNT,
  MAX_NOTE_FILE_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
  MAX_ZIP_ENTRY_COUNT,
  MEGABYTE,
} from '../../storage/file_limits';

/** The limits, as values for messages. */
export const LIMIT_VALUES = {
  fileGigabytes: MAX_FILE_BYTE_COUNT / GIGABYTE,
  unpackedMegabytes: MAX_UNPACKED_BYTE_COUNT / MEGABYTE,
  noteFileMegabytes: MAX_NOTE_FILE_BYTE_COUNT / MEGABYTE,
  photoMegabytes: MAX_PHOTO_BYTE_COUNT / MEGABYTE,
  entryCount: MAX_ZIP_ENTRY_COUNT,
  characterCount: MAX_NOTE_CHARACTER_COUNT,
  itemCount: MAX_NOTE_ITEM_COUNT,
};

/** Returns the cause of a failure or of a skipped file, and what to do. */
export function describeCause(code) {
  return t(`backup.causes.${code}`, LIMIT_VALUES);
}

export function formatBackupTime(instant) {
  return moment(instant).format('lll');
}

export function describeLastBackup(lastBackupAt) {
  return lastBackupAt === null
    ? t('backup.neverSaved')
    : t('backup.lastSaved', {time: formatBackupTime(lastBackupAt)});
}
