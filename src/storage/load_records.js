import {ensureFormatVersion, FORMAT_VERSION_KEY} from './format_version';
import {parseRecordKey} from './record_keys';

// SQLite binds at most 999 parameters in one statement on older Android.
export const BATCH_KEY_COUNT = 500;

function parseRecord(json, recordId, isValidRecord) {
  try {
    const record = JSON.parse(json);
    return record.id === recordId && isValidRecord(record) ? record : null;
  } catch {
    return null;
  }
}

// One value that the device cannot read fails its whole batch, so a failed
// batch is read again key by key. If every key fails, storage itself is down.
async function readBatch(storage, keys) {
  try {
    return await storage.getMany(keys);
  } catch (error) {
    const results = await Promise.allSettled(
      keys.map(key => storage.getItem(key)),
    );
    if (
      keys.length > 1 &&
      results.every(result => result.status === 'rejected')
    ) {
      throw error;
    }
    return Object.fromEntries(
      keys.map((key, index) => [key, results[index].value]),
    );
  }
}

/**
 * Reads every stored record. `validators` maps each collection name to a
 * predicate. Records that cannot be read stay in storage, untouched.
 * @returns {Promise<{collections: object, unreadableKeys: string[]}>}
 */
export async function loadRecords(storage, validators) {
  await ensureFormatVersion(storage);
  const keys = (await storage.getAllKeys()).filter(
    key => key !== FORMAT_VERSION_KEY,
  );
  const collections = Object.fromEntries(
    Object.keys(validators).map(collectionName => [collectionName, {}]),
  );
  const unreadableKeys = [];

  for (let start = 0; start < keys.length; start += BATCH_KEY_COUNT) {
    const batchKeys = keys.slice(start, start + BATCH_KEY_COUNT);
    const values = await readBatch(storage, batchKeys);
    for (const key of batchKeys) {
      const {collectionName, recordId} = parseRecordKey(key);
      const isValidRecord = validators[collectionName];
      const record =
        isValidRecord && parseRecord(values[key], recordId, isValidRecord);
      if (record) {
        collections[collectionName][record.id] = record;
      } else {
        unreadableKeys.push(key);
      }
    }
  }
  return {collections, unreadableKeys};
}
