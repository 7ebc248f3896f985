import {getEnv} from 'mobx-state-tree';
import {getLocalDay} from '../../domain/dates';
import {parseRecordKey} from '../../storage/record_keys';
import {writeBackup} from '../../storage/write_backup';
import {summarizeBackup} from './backup_summary';

function listCollections(rootStore) {
  const {noteStore, gardenStore, placeStore, stapleStore, fieldGuideStore} =
    rootStore;
  return {
    gardens: gardenStore.sortedGardens,
    placements: Array.from(gardenStore.placements.values()),
    places: Array.from(placeStore.places.values()),
    staples: Array.from(stapleStore.staples.values()),
    metSpecies: Array.from(fieldGuideStore.metSpecies.values()),
    notes: noteStore.activeNotes.concat(noteStore.trashedNotes),
  };
}

/** Counts the records of `collections` that did not load and are still missing. */
function countUnreadableRecords({unreadableKeys}, collections) {
  return unreadableKeys
    .map(parseRecordKey)
    .filter(({collectionName, recordId}) =>
      collections[collectionName]?.every(({id}) => id !== recordId),
    ).length;
}

/** Writes a backup and hands it to the system's save dialog. */
export async function saveBackup(rootStore, context) {
  const {documents, photos} = getEnv(rootStore);
  const createdAt = Date.now();
  const collections = listCollections(rootStore);
  context.startStep('packing');
  const file = await documents.createFile(
    `Memoniwa-${getLocalDay(createdAt)}.zip`,
    'application/zip',
  );
  try {
    const backup = await writeBackup({
      collections,
      createdAt,
      readPhoto: photoUri => photos.readBytes(photoUri),
      appendBytes: file.appendBytes,
      reportProgress: context.reportProgress,
    });
    context.startStep('saving', {isCancellable: false});
    if (!(await file.showSaveDialog())) {
      return null;
    }
    context.throwIfCancelled();
    rootStore.settingsStore.setValue('lastBackupAt', createdAt);
    return {
      ...summarizeBackup({...backup, createdAt}),
      omittedRecordCount:
        backup.omittedRecordCount +
        countUnreadableRecords(rootStore, collections),
      omittedPhotoCount: backup.omittedPhotoCount,
    };
  } finally {
    await file.close();
  }
}
