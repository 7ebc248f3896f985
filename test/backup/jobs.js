import {when} from 'mobx';
import {getEnv} from 'mobx-state-tree';
import {COLLECTION_NAMES} from '../../src/domain/backup_records';
import {parseRecordKey} from '../../src/storage/record_keys';

/** Resolves to the saved file. */
export async function saveBackup(store) {
  const job = store.backupStore.saveJob;
  await job.start();
  if (job.state.status !== 'done') {
    throw new Error(`saveJob must be done, got ${JSON.stringify(job.state)}`);
  }
  return getEnv(store).documents.savedFiles.pop();
}

/** Picks `file`, confirms its preview, and resolves to the job's end state. */
export async function restoreBackup(store, file) {
  const job = store.backupStore.restoreJob;
  getEnv(store).documents.pickedFiles = [file];
  const disposeReaction = when(
    () => job.state.status === 'confirming',
    () => job.confirm(),
  );
  await job.start();
  disposeReaction();
  return job.state;
}

/** Picks `files`, and resolves to the job's end state. */
export async function importFiles(store, files) {
  const job = store.backupStore.importJob;
  getEnv(store).documents.pickedFiles = files;
  await job.start();
  return job.state;
}

/** Returns what a backup must preserve, as it is on the device's disk. */
export function readStoredData({storage, photos}) {
  const records = Array.from(storage.values)
    .filter(([key]) =>
      COLLECTION_NAMES.includes(parseRecordKey(key).collectionName),
    )
    .map(([key, json]) => [key, JSON.parse(json)]);
  return Object.fromEntries([...records, ...photos.files]);
}
