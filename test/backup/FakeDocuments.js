import {Buffer} from 'node:buffer';

// react-native-fs casts a read position to a 32-bit integer on Android.
const MAX_READ_OFFSET = 2 ** 31 - 1;

/** The system's file dialogs, on `{name, bytes}` files in memory. */
export class FakeDocuments {
  /** What the user picks next. A file's `size` overrides its real one. */
  pickedFiles = [];
  savedFiles = [];
  isSaveCancelled = false;
  readError = null;
  writeError = null;
  readByteCount = 0;
  openFileCount = 0;

  async pickFiles({allowsMultiple}) {
    return this.pickedFiles
      .slice(0, allowsMultiple ? undefined : 1)
      .map(file => ({size: file.bytes.length, ...file}));
  }

  async openFiles(pickedFiles) {
    this.openFileCount += pickedFiles.length;
    return {
      files: pickedFiles.map(({name, size, bytes}) => ({
        name,
        size,
        readBytes: (offset, length) => this.readBytes(bytes, offset, length),
      })),
      close: async () => {
        this.openFileCount -= pickedFiles.length;
      },
    };
  }

  async readBytes(bytes, offset, length) {
    if (this.readError) {
      throw this.readError;
    }
    if (offset > MAX_READ_OFFSET) {
      throw new RangeError(`offset must fit in 32 bits, got ${offset}`);
    }
    this.readByteCount += length;
    return new Uint8Array(bytes.subarray(offset, offset + length));
  }

  async createFile(name) {
    const chunks = [];
    this.openFileCount += 1;
    return {
      appendBytes: async bytes => {
        if (this.writeError) {
          throw this.writeError;
        }
        chunks.push(Buffer.from(bytes));
      },
      showSaveDialog: async () => {
        if (!this.isSaveCancelled) {
          this.savedFiles.push({name, bytes: Buffer.concat(chunks)});
        }
        return !this.isSaveCancelled;
      },
      close: async () => {
        this.openFileCount -= 1;
      },
    };
  }
}
