// Lists a zip's entries from its central directory (PKWARE APPNOTE 4.3).
// fflate's own readers need every byte of the archive, attachments included.
import {BufferedReader} from './BufferedReader';
import {MAX_ZIP_ENTRY_COUNT} from './file_limits';
import {checkLimit, FileError} from './FileError';

export const LOCAL_HEADER = {signature: 0x04034b50, length: 30};
const CENTRAL_HEADER = {signature: 0x02014b50, length: 46};
const END_RECORD = {signature: 0x06054b50, length: 22};
const ZIP64_END_RECORD = {signature: 0x06064b50, length: 56};
const ZIP64_LOCATOR = {signature: 0x07064b50, length: 20};

const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;
const READ_AHEAD_BYTE_COUNT = 32_768;

/**
 * @typedef {object} ZipEntry
 * @property {string} path
 * @property {number} size Unpacked bytes, as the archive claims.
 * @property {number} packedSize
 * @property {number} headerOffset
 * @property {number} method
 * @property {number} crc
 * @property {boolean} isEncrypted
 */

function getUint64(view, offset) {
  return (
    view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
  );
}

/** Returns a DataView of the fixed part of the zip structure at `offset`. */
export async function readStructure(reader, offset, {signature, length}) {
  const view = await reader.readView(offset, length);
  const actualSignature = view.getUint32(0, true);
  if (actualSignature !== signature) {
    throw new FileError(
      'damaged',
      `signature at ${offset} must be ${signature}, got ${actualSignature}`,
    );
  }
  return view;
}

async function hasStructure(reader, offset, {signature}) {
  return (
    offset >= 0 &&
    offset + 4 <= reader.file.size &&
    (await reader.readView(offset, 4)).getUint32(0, true) === signature
  );
}

async function findEndRecordOffset(reader) {
  const {size} = reader.file;
  const tailLength = Math.min(size, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = await reader.readView(size - tailLength, tailLength);
  for (let index = tailLength - END_RECORD.length; index >= 0; index -= 1) {
    if (tail.getUint32(index, true) === END_RECORD.signature) {
      return size - tailLength + index;
    }
  }
  const isTruncated = await hasStructure(reader, 0, LOCAL_HEADER);
  throw new FileError(
    isTruncated ? 'damaged' : 'notZip',
    'file has no end of central directory record',
  );
}

async function locateDirectory(reader) {
  const endOffset = await findEndRecordOffset(reader);
  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (await hasStructure(reader, locatorOffset, ZIP64_LOCATOR)) {
    const locator = await readStructure(reader, locatorOffset, ZIP64_LOCATOR);
    const zip64Offset = getUint64(locator, 8);
    const record = await readStructure(reader, zip64Offset, ZIP64_END_RECORD);
    return {entryCount: getUint64(record, 32), offset: getUint64(record, 48)};
  }
  const record = await readStructure(reader, endOffset, END_RECORD);
  return {
    entryCount: record.getUint16(10, true),
    offset: record.getUint32(16, true),
  };
}

function listZip64Values(extraFields) {
  let offset = 0;
  while (offset + 4 <= extraFields.byteLength) {
    const fieldId = extraFields.getUint16(offset, true);
    const dataLength = extraFields.getUint16(offset + 2, true);
    const dataOffset = offset + 4;
    offset = dataOffset + dataLength;
    if (fieldId === ZIP64_FIELD_ID && offset <= extraFields.byteLength) {
      return Array.from({length: Math.floor(dataLength / 8)}, (_, index) =>
        getUint64(extraFields, dataOffset + 8 * index),
      );
    }
  }
  return [];
}

async function readCentralHeader(reader, offset) {
  const header = await readStructure(reader, offset, CENTRAL_HEADER);
  const pathOffset = offset + CENTRAL_HEADER.length;
  const pathLength = header.getUint16(28, true);
  const extraLength = header.getUint16(30, true);
  const commentLength = header.getUint16(32, true);
  const pathBytes = await reader.readBytes(pathOffset, pathLength);
  const zip64Values = listZip64Values(
    await reader.readView(pathOffset + pathLength, extraLength),
  );

  // The zip64 field holds only the values that overflowed, in the order in
  // which they are taken below.
  function takeValue(fieldOffset) {
    const value = header.getUint32(fieldOffset, true);
    return value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value;
  }

  return {
    entry: {
      path: new TextDecoder().decode(pathBytes),
      size: takeValue(24),
      packedSize: takeValue(20),
      headerOffset: takeValue(42),
      method: header.getUint16(10, true),
      crc: header.getInt32(16, true),
      isEncrypted: header.getUint16(8, true) % 2 === 1,
    },
    nextOffset: pathOffset + pathLength + extraLength + commentLength,
  };
}

/**
 * Awaits `onEntry()` after each entry, which lets the caller pause or cancel.
 * @returns {Promise<ZipEntry[]>}
 */
export async function listZipEntries(file, onEntry) {
  const reader = new BufferedReader(file, READ_AHEAD_BYTE_COUNT);
  let {entryCount, offset} = await locateDirectory(reader);
  checkLimit('tooManyEntries', 'entryCount', entryCount, MAX_ZIP_ENTRY_COUNT);
  const entries = [];
  while (entries.length < entryCount) {
    const {entry, nextOffset} = await readCentralHeader(reader, offset);
    entries.push(entry);
    offset = nextOffset;
    await onEntry();
  }
  return entries;
}
