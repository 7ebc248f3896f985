import {COLLECTION_NAMES, listPhotoUris} from '../domain/backup_records';
import {formatNoteText} from '../domain/note_text';
import {isActiveNote} from '../domain/notes';
import {
  buildManifest,
  getCollectionPrefix,
  MANIFEST_PATH,
  serializeRecord,
} from './backup_format';
import {
  MAX_FILE_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
  MAX_RECORD_PART_BYTE_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
  MAX_ZIP_ENTRY_COUNT,
} from './file_limits';
import {checkLimit} from './FileError';
import {ZipWriter} from './ZipWriter';

// A part is unpacked, decoded and parsed without a pause, and on Hermes
// TextDecoder is a polyfill that runs in the interpreter.
const PART_CHARACTER_COUNT = 64_000;

// The byte-order mark makes Japanese editions of Windows read UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
const NOTE_SEPARATOR = `\n\n${'-'.repeat(32)}\n\n`;

function encodeText(text) {
  return new TextEncoder().encode(text);
}

function countRecords(collections) {
  return Object.values(collections).flat().length;
}

function checkRestoreLimit(name, value, maxValue) {
  checkLimit('tooLargeToSave', name, value, maxValue);
}

/** Yields arrays of serialized records. A long record gets a part to itself. */
function* iterateParts(collectionName, records, invalidRecords) {
  let part = [];
  let characterCount = 0;
  for (const record of records) {
    const json = serializeRecord(collectionName, record);
    if (json === null) {
      invalidRecords.add(record);
      continue;
    }
    characterCount += json.length;
    if (characterCount > PART_CHARACTER_COUNT && part.length > 0) {
      yield part;
      part = [];
      characterCount = json.length;
    }
    part.push(json);
  }
  if (part.length > 0) {
    yield part;
  }
}

/** Returns `collections` with only the records that were written. */
async function writeRecords(zipWriter, collections, advanceProgress) {
  const savedCollections = {};
  let byteCount = 0;
  for (const name of COLLECTION_NAMES) {
    const invalidRecords = new Set();
    let partNumber = 1;
    for (const part of iterateParts(name, collections[name], invalidRecords)) {
      const bytes = encodeText(`[\n${part.join(',\n')}\n]\n`);
      byteCount += bytes.length;
      checkRestoreLimit('part size', bytes.length, MAX_RECORD_PART_BYTE_COUNT);
      checkRestoreLimit('unpacked size', byteCount, MAX_UNPACKED_BYTE_COUNT);
      const path = `${getCollectionPrefix(name)}${partNumber}.json`;
      await zipWriter.addEntry(path, bytes);
      partNumber += 1;
      await advanceProgress(part.length);
    }
    savedCollections[name] = collections[name].filter(
      record => !invalidRecords.has(record),
    );
  }
  return savedCollections;
}

async function writeReadableNotes(zipWriter, path, notes, advanceProgress) {
  zipWriter.openEntry(path);
  let text = BYTE_ORDER_MARK;
  for (const note of notes) {
    text += formatNoteText(note) + NOTE_SEPARATOR;
    if (text.length > PART_CHARACTER_COUNT) {
      await zipWriter.writeBytes(encodeText(text));
      text = '';
    }
    await advanceProgress(1);
  }
  await zipWriter.writeBytes(encodeText(text));
  await zipWriter.closeEntry();
}

/** Returns how many photos were written. */
async function writePhotos(zipWriter, photoUris, readPhoto, advanceProgress) {
  let photoCount = 0;
  for (const photoUri of photoUris) {
    const bytes = await readPhoto(photoUri).catch(() => null);
    if (bytes !== null && bytes.length <= MAX_PHOTO_BYTE_COUNT) {
      await zipWriter.addEntry(photoUri, bytes, {isCompressed: false});
      photoCount += 1;
    }
    await advanceProgress(1);
  }
  return photoCount;
}

/**
 * Streams a backup of `collections` to `appendBytes`. It applies the schemas
 * and limits of readBackup, so it never completes a file that would be refused.
 * An invalid record, or a photo that is unreadable or too large, is left out
 * and counted, so that it cannot keep the rest from being saved.
 */
export async function writeBackup({
  collections,
  createdAt,
  readPhoto,
  appendBytes,
  reportProgress,
}) {
  const {notes, placements} = collections;
  const photoUris = listPhotoUris(placements);
  const recordCount = countRecords(collections);
  const totalCount = recordCount + notes.length + photoUris.length;
  let doneCount = 0;
  function advanceProgress(count) {
    doneCount += count;
    return reportProgress(doneCount / totalCount);
  }

  const zipWriter = new ZipWriter(appendBytes);
  const savedCollections = await writeRecords(
    zipWriter,
    collections,
    advanceProgress,
  );
  for (const [path, readableNotes] of [
    ['notes.txt', notes.filter(isActiveNote)],
    ['trash.txt', notes.filter(note => !isActiveNote(note))],
  ]) {
    await writeReadableNotes(zipWriter, path, readableNotes, advanceProgress);
  }
  const photoCount = await writePhotos(
    zipWriter,
    photoUris,
    readPhoto,
    advanceProgress,
  );
  const counts = Object.fromEntries([
    ...COLLECTION_NAMES.map(name => [name, savedCollections[name].length]),
    ['photos', photoCount],
  ]);
  const manifest = JSON.stringify(buildManifest(createdAt, counts), null, 2);
  await zipWriter.addEntry(MANIFEST_PATH, encodeText(manifest));
  await zipWriter.closeArchive();
  checkRestoreLimit('entryCount', zipWriter.entryCount, MAX_ZIP_ENTRY_COUNT);
  checkRestoreLimit('file size', zipWriter.byteCount, MAX_FILE_BYTE_COUNT);
  return {
    collections: savedCollections,
    photoCount,
    omittedRecordCount: recordCount - countRecords(savedCollections),
    omittedPhotoCount: photoUris.length - photoCount,
  };
}
