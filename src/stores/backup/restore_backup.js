import {getEnv} from 'mobx-state-tree';
import {
  hasUpcomingReminder,
  PLACE_PERMISSIONS,
  TIME_PERMISSIONS,
} from '../../domain/schedule';
import {checkBackupSize, readBackup} from '../../storage/read_backup';
import {summarizeBackup} from './backup_summary';
import {BackupMerger} from './BackupMerger';
import {writeBatches} from './write_batches';

async function restorePhotos(photos, {photoUris, readPhoto}, context) {
  context.startStep('photos', {isCancellable: false});
  for (const [index, photoUri] of photoUris.entries()) {
    const bytes = await readPhoto(photoUri);
    // A name is never reused, so a shorter file is one that a kill cut short.
    const localBytes = await photos.readBytes(photoUri);
    if (localBytes === null || localBytes.length < bytes.length) {
      await photos.writeBytes(photoUri, bytes);
    }
    await context.reportProgress((index + 1) / photoUris.length);
  }
}

/** Returns what the reminders of `notes` need; a new phone has granted none. */
function listPermissionNames(notes) {
  if (notes.some(note => note.placeId !== null)) {
    // Notifications come first, so that refusing location cannot hide them.
    return [...TIME_PERMISSIONS, ...PLACE_PERMISSIONS];
  }
  const now = Date.now();
  return notes.some(note => hasUpcomingReminder(note, now))
    ? TIME_PERMISSIONS
    : [];
}

async function restoreFile(rootStore, file, context) {
  context.startStep('reading');
  const backup = await readBackup(file, context.reportProgress);
  const photoCount = backup.photoUris.length;
  const summary = summarizeBackup({...backup, photoCount});
  await context.waitForConfirmation(summary);

  // Photos go first, so that no stored frame refers to a missing file.
  await restorePhotos(getEnv(rootStore).photos, backup, context);
  context.throwIfCancelled();
  const merger = new BackupMerger(rootStore);
  await writeBatches(rootStore, merger.listWrites(backup.collections), context);
  const permissionNames = listPermissionNames(rootStore.noteStore.activeNotes);
  await rootStore.reminderStore.reconcile();
  return {
    counts: merger.counts,
    lostPlaceCount: merger.lostPlaceCount,
    permissionNames,
    sampleNotes: summary.sampleNotes,
  };
}

/** Has the user pick a backup, and merges it once they confirm its summary. */
export async function restoreBackup(rootStore, context) {
  const {documents} = getEnv(rootStore);
  const [pickedFile] = await documents.pickFiles({allowsMultiple: false});
  if (!pickedFile) {
    return null;
  }
  checkBackupSize(pickedFile);
  context.startStep('opening');
  const {files, close} = await documents.openFiles([pickedFile]);
  try {
    return await restoreFile(rootStore, files[0], context);
  } finally {
    await close();
  }
}
