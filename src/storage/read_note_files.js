import {parseKeepNote} from '../domain/keep_import';
import {parseTextNote} from '../domain/text_import';
import {findBackupEntries, MANIFEST_PATH} from './backup_format';
import {
  MAX_FILE_BYTE_COUNT,
  MAX_NOTE_FILE_BYTE_COUNT,
  MAX_TEXT_FILE_BYTE_COUNT,
} from './file_limits';
import {decodeText, parseJson} from './file_text';
import {checkLimit, FileError} from './FileError';
import {listZipEntries} from './zip_directory';
import {checkEntries, ZipReader} from './ZipReader';

const FILE_TYPES = [
  {
    pattern: /\.zip$/i,
    maxByteCount: MAX_FILE_BYTE_COUNT,
    sizeErrorCode: 'fileTooLarge',
    listSources: listZipSources,
  },
  {
    pattern: /\.json$/i,
    maxByteCount: MAX_NOTE_FILE_BYTE_COUNT,
    sizeErrorCode: 'noteFileTooLarge',
    listSources: file => [buildFileSource(file, parseKeepFile)],
  },
  {
    pattern: /\.(txt|md|markdown)$/i,
    maxByteCount: MAX_TEXT_FILE_BYTE_COUNT,
    sizeErrorCode: 'noteTooLong',
    listSources: file => [buildFileSource(file, parseTextFile)],
  },
];

/**
 * @typedef {object} NoteSource A file, or an entry of a zip, of one note.
 * @property {string} name
 * @property {Function} readNote Resolves to an ImportedNote, or rejects with a
 *   FileError.
 */

function parseKeepFile(name, bytes) {
  const note = parseKeepNote(parseJson(decodeText(bytes)));
  if (note === null) {
    throw new FileError('notKeepNote', `${name} has no fields of a Keep note`);
  }
  return note;
}

function parseTextFile(name, bytes) {
  const text = decodeText(bytes);
  // UTF-16 without a byte-order mark can be valid UTF-8, with a NUL per letter.
  if (text.includes('\0')) {
    throw new FileError('notUtf8', `${name} holds NUL characters`);
  }
  if (text.trim() === '') {
    throw new FileError('empty', `${name} holds no text`);
  }
  return parseTextNote(name, text);
}

function buildFileSource({name, size, readBytes}, parseFile) {
  return {
    name,
    readNote: async () => parseFile(name, await readBytes(0, size)),
  };
}

function getBaseName({path}) {
  return path.split(/[/\\]/).pop();
}

// macOS adds a `._` file of metadata for each file that it zips.
function isJsonEntry(entry) {
  return /\.json$/i.test(entry.path) && !getBaseName(entry).startsWith('._');
}

async function listZipSources(file, onEntry) {
  const entries = await listZipEntries(file, onEntry);
  if (findBackupEntries(entries)) {
    throw new FileError('isBackup', `zip has ${MANIFEST_PATH}`);
  }
  const jsonEntries = entries.filter(isJsonEntry);
  checkEntries(jsonEntries);
  const zipReader = new ZipReader(file);
  return jsonEntries.map(entry => {
    const name = getBaseName(entry);
    return {
      name,
      async readNote() {
        checkFileType({name, size: entry.size});
        return parseKeepFile(name, await zipReader.readEntry(entry));
      },
    };
  });
}

/** Returns the type of a file that may be read; throws for any other file. */
export function checkFileType({name, size}) {
  const fileType = FILE_TYPES.find(({pattern}) => pattern.test(name));
  if (!fileType) {
    throw new FileError('unsupportedType', `${name} has no known extension`);
  }
  checkLimit(fileType.sizeErrorCode, 'size', size, fileType.maxByteCount);
  return fileType;
}

/**
 * Lists the notes that an open `file` may hold, without reading any of them.
 * It awaits `onEntry()` after each entry of a zip.
 * @returns {Promise<NoteSource[]>}
 */
export async function listNoteSources(file, onEntry) {
  return checkFileType(file).listSources(file, onEntry);
}
