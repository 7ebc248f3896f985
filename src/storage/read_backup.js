import {COLLECTION_NAMES, listPhotoUris} from '../domain/backup_records';
import {
  findBackupEntries,
  getCollectionPrefix,
  MANIFEST_PATH,
  parseManifest,
  parseRecords,
} from './backup_format';
import {
  MAX_FILE_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
  MAX_RECORD_PART_BYTE_COUNT,
} from './file_limits';
import {decodeText, parseJson} from './file_text';
import {checkLimit, FileError} from './FileError';
import {listZipEntries} from './zip_directory';
import {checkEntries, ZipReader} from './ZipReader';

function checkCount(name, actualCount, expectedCount) {
  if (actualCount !== expectedCount) {
    throw new FileError(
      'damaged',
      `count of ${name} must be ${expectedCount}, got ${actualCount}`,
    );
  }
}

function readEntry(zipReader, entry, maxByteCount) {
  checkLimit('damaged', `size of ${entry.path}`, entry.size, maxByteCount);
  return zipReader.readEntry(entry);
}

async function readJson(zipReader, entry) {
  const bytes = await readEntry(zipReader, entry, MAX_RECORD_PART_BYTE_COUNT);
  return parseJson(decodeText(bytes));
}

function listParts(entries) {
  return COLLECTION_NAMES.flatMap(collectionName =>
    entries
      .filter(({path}) => path.startsWith(getCollectionPrefix(collectionName)))
      .filter(({path}) => path.endsWith('.json'))
      .map(entry => ({...entry, collectionName})),
  );
}

async function readCollections(zipReader, parts, counts, advanceProgress) {
  const collections = Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, []]),
  );
  for (const part of parts) {
    const {collectionName} = part;
    parseRecords(collectionName, await readJson(zipReader, part)).forEach(
      record => collections[collectionName].push(record),
    );
    await advanceProgress();
  }
  for (const [name, records] of Object.entries(collections)) {
    const ids = new Set(records.map(record => record.id));
    checkCount(name, records.length, counts[name]);
    checkCount(`distinct ids of ${name}`, ids.size, counts[name]);
  }
  return collections;
}

export function checkBackupSize({size}) {
  checkLimit('fileTooLarge', 'size', size, MAX_FILE_BYTE_COUNT);
}

/**
 * Reads and verifies a whole backup, photos included, and keeps its records.
 * `readPhoto(photoUri)` works for as long as `file` is open.
 * @throws {FileError}
 */
export async function readBackup(file, reportProgress) {
  checkBackupSize(file);
  const entries = findBackupEntries(
    await listZipEntries(file, () => reportProgress(0)),
  );
  if (!entries) {
    throw new FileError('notBackup', `zip has no ${MANIFEST_PATH}`);
  }
  const entriesByPath = new Map(entries.map(entry => [entry.path, entry]));
  const manifestEntry = entriesByPath.get(MANIFEST_PATH);
  checkEntries([manifestEntry]);
  const zipReader = new ZipReader(file);
  const {createdAt, counts} = parseManifest(
    await readJson(zipReader, manifestEntry),
  );
  const parts = listParts(entries);
  checkEntries(parts);

  let doneCount = 0;
  function advanceProgress() {
    doneCount += 1;
    return reportProgress(doneCount / (parts.length + counts.photos));
  }

  function readPhoto(photoUri) {
    const entry = entriesByPath.get(photoUri);
    return readEntry(zipReader, entry, MAX_PHOTO_BYTE_COUNT);
  }

  const collections = await readCollections(
    zipReader,
    parts,
    counts,
    advanceProgress,
  );
  const photoUris = listPhotoUris(collections.placements).filter(photoUri =>
    entriesByPath.has(photoUri),
  );
  checkCount('photos', photoUris.length, counts.photos);
  checkEntries(
    photoUris.map(photoUri => entriesByPath.get(photoUri)),
    MAX_FILE_BYTE_COUNT,
  );
  for (const photoUri of photoUris) {
    await readPhoto(photoUri);
    await advanceProgress();
  }
  return {createdAt, collections, photoUris, readPhoto};
}
