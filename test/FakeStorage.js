import {Buffer} from 'node:buffer';

// Android's CursorWindow and SQLite limits.
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;
const MAX_KEY_COUNT = 999;

/** AsyncStorage in memory, with Android's limits and switches for failures. */
export class FakeStorage {
  readError = null;
  writeError = null;
  writtenKeys = [];

  constructor(entries = []) {
    this.values = new Map(entries);
  }

  /** Returns what a process killed at this moment would leave on disk. */
  clone() {
    return new FakeStorage(this.values);
  }

  readValue(key) {
    const value = this.values.get(key) ?? null;
    if (value && Buffer.byteLength(value) > MAX_READABLE_BYTE_COUNT) {
      throw new Error(`value of ${key} is too big to fit into CursorWindow`);
    }
    return value;
  }

  async getAllKeys() {
    return Array.from(this.values.keys());
  }

  async getItem(key) {
    return (await this.getMany([key]))[key];
  }

  async getMany(keys) {
    await checkOperation(keys, this.readError);
    return Object.fromEntries(keys.map(key => [key, this.readValue(key)]));
  }

  setItem(key, value) {
    return this.setMany({[key]: value});
  }

  async setMany(entries) {
    await checkOperation(Object.keys(entries), this.writeError);
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
      this.writtenKeys.push(key);
    }
  }

  async removeMany(keys) {
    await checkOperation(keys, this.writeError);
    keys.forEach(key => this.values.delete(key));
  }
}

async function checkOperation(keys, error) {
  if (error) {
    throw error;
  }
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`keys may hold ${MAX_KEY_COUNT} keys, got ${keys.length}`);
  }
}
