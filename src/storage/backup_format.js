// See docs/backup.md#format.
import * as v from 'valibot';
import {
  COLLECTION_NAMES,
  CountSchema,
  InstantSchema,
  RECORD_SCHEMAS,
} from '../domain/backup_records';
import {checkLimit, FileError} from './FileError';

export const MANIFEST_PATH = 'memoniwa.json';
const BACKUP_VERSION = 1;

const VersionSchema = v.object({version: v.pipe(CountSchema, v.minValue(1))});

const ManifestSchema = v.object({
  createdAt: InstantSchema,
  counts: v.object(
    v.entriesFromList([...COLLECTION_NAMES, 'photos'], CountSchema),
  ),
});

function parseValue(schema, value, name) {
  const {success, output, issues} = v.safeParse(schema, value, {
    abortEarly: true,
  });
  if (!success) {
    const [issue] = issues;
    throw new FileError(
      'damaged',
      `${name} is invalid at ${v.getDotPath(issue)}: ${issue.message}`,
    );
  }
  return output;
}

/**
 * Returns a backup's zip `entries` with paths relative to its manifest, or null
 * if there is none. Unzipping and zipping again puts them in a directory.
 */
export function findBackupEntries(entries) {
  const manifestEntry = entries.find(({path}) =>
    `/${path}`.endsWith(`/${MANIFEST_PATH}`),
  );
  if (!manifestEntry) {
    return null;
  }
  const directory = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  return entries
    .filter(({path}) => path.startsWith(directory))
    .map(entry => ({...entry, path: entry.path.slice(directory.length)}));
}

export function getCollectionPrefix(collectionName) {
  return `records/${collectionName}/`;
}

export function buildManifest(createdAt, counts) {
  return {version: BACKUP_VERSION, createdAt, counts};
}

export function parseManifest(value) {
  const {version} = parseValue(VersionSchema, value, MANIFEST_PATH);
  checkLimit('newerVersion', 'version', version, BACKUP_VERSION);
  return parseValue(ManifestSchema, value, MANIFEST_PATH);
}

/**
 * Returns the JSON of a stored `record`, with only the fields of its schema, or
 * null if a restore would refuse it.
 */
export function serializeRecord(collectionName, record) {
  const {success, output} = v.safeParse(RECORD_SCHEMAS[collectionName], record);
  return success ? JSON.stringify(output) : null;
}

/** Returns the array `records` with only the fields of their schema. */
export function parseRecords(collectionName, records) {
  const schema = v.array(RECORD_SCHEMAS[collectionName]);
  return parseValue(schema, records, collectionName);
}
