import {Buffer} from 'node:buffer';
import {unzipSync, zipSync} from 'fflate';

/** `content` is bytes, text, or a value to write as JSON. */
function encodeContent(content) {
  const isRaw = typeof content === 'string' || ArrayBuffer.isView(content);
  return new Uint8Array(Buffer.from(isRaw ? content : JSON.stringify(content)));
}

export function buildFile(name, content) {
  return {name, bytes: encodeContent(content)};
}

export function buildZipFile(contentsByPath, options) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [
    path,
    encodeContent(content),
  ]);
  return {
    name: 'archive.zip',
    bytes: zipSync(Object.fromEntries(entries), options),
  };
}

/** Returns the text of each entry of a zip `file`, by path. */
export function readZipTexts(file) {
  return Object.fromEntries(
    Object.entries(unzipSync(file.bytes)).map(([path, bytes]) => [
      path,
      Buffer.from(bytes).toString(),
    ]),
  );
}

/** Returns a copy of a zip `file` with `editValue` applied to one JSON entry. */
export function editZipJson(file, path, editValue) {
  const value = JSON.parse(readZipTexts(file)[path]);
  return buildZipFile({...unzipSync(file.bytes), [path]: editValue(value)});
}

const CENTRAL_HEADER_LENGTH = 46;
const CENTRAL_FIELD_OFFSETS = {flagsAndMethod: 8, crc: 16, size: 24};

/** Returns a copy of a zip `file` whose directory misstates a field of `path`. */
export function setZipField(file, path, fieldName, value) {
  const bytes = Buffer.from(file.bytes);
  const headerOffset = bytes.lastIndexOf(path) - CENTRAL_HEADER_LENGTH;
  bytes.writeUInt32LE(value, headerOffset + CENTRAL_FIELD_OFFSETS[fieldName]);
  return {...file, bytes};
}

/** Returns the JSON value that Takeout writes for one Keep note. */
export function buildKeepRecord(fields) {
  return {
    color: 'DEFAULT',
    isTrashed: false,
    isPinned: false,
    isArchived: false,
    title: 'Picnic',
    ...(fields?.listContent ? {} : {textContent: 'Bring the red blanket'}),
    createdTimestampUsec: 1_600_000_000_000_000,
    userEditedTimestampUsec: 1_700_000_000_000_000,
    ...fields,
  };
}

/** Returns a Takeout zip with one note for each element of `fieldsList`. */
export function buildTakeoutFile(fieldsList) {
  return buildZipFile(
    Object.fromEntries(
      fieldsList.map((fields, index) => [
        `Takeout/Keep/${index}.json`,
        buildKeepRecord(fields),
      ]),
    ),
  );
}
