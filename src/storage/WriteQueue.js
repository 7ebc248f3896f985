import {BATCH_KEY_COUNT} from './load_records';

export const RETRY_DELAY_MS = 3000;

/**
 * Writes records as soon as they change, one batch at a time. Changes to a key
 * coalesce while a batch is in flight, and stay queued until they are written.
 */
export class WriteQueue {
  pendingRecords = new Map();
  drainPromise = null;
  retryTimer = null;

  /** `onResult(error)` is called after each batch, with null on success. */
  constructor(storage, onResult) {
    this.storage = storage;
    this.onResult = onResult;
  }

  /** Queues `record` under `key`; a null `record` removes the key. */
  enqueue(key, record) {
    this.pendingRecords.set(key, record);
    this.flush();
  }

  /** Resolves to true once nothing is pending, or to false if a write fails. */
  flush() {
    // The microtask lets all the changes of one action share a transaction.
    this.drainPromise ??= Promise.resolve().then(() => this.drain());
    return this.drainPromise;
  }

  cancelRetry() {
    clearTimeout(this.retryTimer);
  }

  async drain() {
    this.cancelRetry();
    try {
      while (this.pendingRecords.size > 0) {
        await this.writeBatch(this.peekBatch());
        this.onResult(null);
      }
      return true;
    } catch (error) {
      this.retryTimer = setTimeout(() => this.flush(), RETRY_DELAY_MS);
      this.onResult(error);
      return false;
    } finally {
      this.drainPromise = null;
    }
  }

  peekBatch() {
    const entries = [];
    for (const entry of this.pendingRecords) {
      if (entries.push(entry) === BATCH_KEY_COUNT) {
        break;
      }
    }
    return entries;
  }

  async writeBatch(entries) {
    const removals = entries.filter(([, record]) => record === null);
    const updates = entries.filter(([, record]) => record !== null);
    // Removals go first: on a full disk they make room for the updates.
    if (removals.length > 0) {
      await this.storage.removeMany(removals.map(([key]) => key));
    }
    if (updates.length > 0) {
      await this.storage.setMany(
        Object.fromEntries(
          updates.map(([key, record]) => [key, JSON.stringify(record)]),
        ),
      );
    }
    for (const [key, record] of entries) {
      if (this.pendingRecords.get(key) === record) {
        this.pendingRecords.delete(key);
      }
    }
  }
}
