import {Zip, ZipDeflate, ZipPassThrough} from 'fflate';

// Hermes interprets the compressor, where higher levels cost too much time.
const DEFLATE_OPTIONS = {level: 1, mem: 4};
const CHUNK_BYTE_COUNT = 32_768;

/** Streams a zip to `appendBytes`, one entry at a time. */
export class ZipWriter {
  byteCount = 0;
  entryCount = 0;
  pendingChunks = [];
  entry = null;
  error = null;

  constructor(appendBytes) {
    this.appendBytes = appendBytes;
    this.zip = new Zip((error, bytes) => {
      this.error ??= error;
      this.pendingChunks.push(bytes);
    });
  }

  openEntry(path, {isCompressed = true} = {}) {
    this.entry = isCompressed
      ? new ZipDeflate(path, DEFLATE_OPTIONS)
      : new ZipPassThrough(path);
    this.zip.add(this.entry);
    this.entryCount += 1;
  }

  async writeBytes(bytes) {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
      this.entry.push(bytes.subarray(start, start + CHUNK_BYTE_COUNT));
      await this.flush();
    }
  }

  async closeEntry() {
    this.entry.push(new Uint8Array(0), true);
    await this.flush();
  }

  async addEntry(path, bytes, options) {
    this.openEntry(path, options);
    await this.writeBytes(bytes);
    await this.closeEntry();
  }

  async closeArchive() {
    this.zip.end();
    await this.flush();
  }

  async flush() {
    if (this.error) {
      throw this.error;
    }
    for (const bytes of this.pendingChunks.splice(0)) {
      this.byteCount += bytes.length;
      await this.appendBytes(bytes);
    }
  }
}
