import {Inflate, ZipPassThrough} from 'fflate';
import {BufferedReader} from './BufferedReader';
import {MAX_UNPACKED_BYTE_COUNT} from './file_limits';
import {checkLimit, FileError} from './FileError';
import {LOCAL_HEADER, readStructure} from './zip_directory';

const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;

// Enough for several Keep notes, and little of an attachment that follows one.
const READ_AHEAD_BYTE_COUNT = 8_192;

// Deflate expands at most about 1,000 times, so an entry that understates its
// size is stopped within 16 MB.
const CHUNK_BYTE_COUNT = 16_384;

/** Throws unless all `entries` can be unpacked, into `maxByteCount` in total. */
export function checkEntries(entries, maxByteCount = MAX_UNPACKED_BYTE_COUNT) {
  const byteCount = entries.reduce((sum, entry) => sum + entry.size, 0);
  checkLimit('unpackedTooLarge', 'unpacked size', byteCount, maxByteCount);
  for (const {path, method, isEncrypted} of entries) {
    if (isEncrypted || ![STORE_METHOD, DEFLATE_METHOD].includes(method)) {
      throw new FileError(
        'unsupportedZip',
        `${path} has method ${method} and isEncrypted ${isEncrypted}`,
      );
    }
  }
}

/** Returns a stream that unpacks what is pushed and calls `onData` with it. */
function createUnpacker({method}, onData) {
  return method === DEFLATE_METHOD ? new Inflate(onData) : {push: onData};
}

/** Unpacks single entries of a zip `file`, without reading the others. */
export class ZipReader {
  constructor(file) {
    this.reader = new BufferedReader(file, READ_AHEAD_BYTE_COUNT);
  }

  async findDataOffset({headerOffset}) {
    const header = await readStructure(this.reader, headerOffset, LOCAL_HEADER);
    const pathLength = header.getUint16(26, true);
    const extraLength = header.getUint16(28, true);
    return headerOffset + LOCAL_HEADER.length + pathLength + extraLength;
  }

  /** Returns the verified content of an `entry` that has passed checkEntries. */
  async readEntry(entry) {
    const {path, size, packedSize, crc} = entry;
    const content = new Uint8Array(size);
    // fflate offers its CRC-32 only through this stream.
    const checksum = new ZipPassThrough(path);
    checksum.ondata = () => {};
    const unpacker = createUnpacker(entry, (bytes, isFinal) => {
      // This throws as soon as the output is longer than `size`.
      content.set(bytes, checksum.size);
      checksum.push(bytes, isFinal);
    });

    const dataOffset = await this.findDataOffset(entry);
    for (let start = 0; start < packedSize; start += CHUNK_BYTE_COUNT) {
      const length = Math.min(CHUNK_BYTE_COUNT, packedSize - start);
      const bytes = await this.reader.readBytes(dataOffset + start, length);
      try {
        unpacker.push(bytes, start + length === packedSize);
      } catch (error) {
        throw new FileError(
          'damaged',
          `${path} must unpack to ${size} bytes: ${error.message}`,
        );
      }
    }
    if (checksum.size !== size || (size > 0 && checksum.crc !== crc)) {
      throw new FileError(
        'damaged',
        `${path} must have size ${size} and crc ${crc}, got ${checksum.size} and ${checksum.crc}`,
      );
    }
    return content;
  }
}
