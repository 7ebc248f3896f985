import {checkLimit, FileError} from './FileError';

/** Reads ahead in `file`, so that adjacent small reads cost one native call. */
export class BufferedReader {
  buffer = new Uint8Array(0);
  bufferOffset = 0;

  /** @param {{size: number, readBytes: Function}} file */
  constructor(file, minReadByteCount) {
    this.file = file;
    this.minReadByteCount = minReadByteCount;
  }

  async readBytes(offset, length) {
    checkLimit('damaged', 'offset + length', offset + length, this.file.size);
    const bufferEnd = this.bufferOffset + this.buffer.length;
    if (offset < this.bufferOffset || offset + length > bufferEnd) {
      await this.fillBuffer(offset, length);
    }
    const start = offset - this.bufferOffset;
    return this.buffer.subarray(start, start + length);
  }

  async readView(offset, length) {
    const bytes = await this.readBytes(offset, length);
    return new DataView(bytes.buffer, bytes.byteOffset, length);
  }

  async fillBuffer(offset, minLength) {
    const length = Math.min(
      Math.max(minLength, this.minReadByteCount),
      this.file.size - offset,
    );
    const bytes = await this.file.readBytes(offset, length);
    if (bytes.length !== length) {
      throw new FileError(
        'readFailed',
        `readBytes must return ${length} bytes, got ${bytes.length}`,
      );
    }
    this.buffer = bytes;
    this.bufferOffset = offset;
  }
}
