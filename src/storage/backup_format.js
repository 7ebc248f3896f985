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

function parseValue(schema, value, name, errorCode = 'damaged') {
  const {success, output, issues} = v.safeParse(schema, value, {
    abortEarly: true,
  });
  if (!success) {
    const [issue] = issues;
    throw new FileError(
      errorCode,
      `${name} is invalid at ${v.getDotPath(issue)}: ${issue.message}`,
    );
  }
  return output;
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

/** Returns the JSON of a stored `record`, with only the fields of its schema. */
export function serializeRecord(collectionName, record) {
  const schema = RECORD_SCHEMAS[collectionName];
  return JSON.stringify(
    parseValue(schema, record, collectionName, 'unsavableRecord'),
  );
}

/** Returns the array `records` with only the fields of their schema. */
export function parseRecords(collectionName, records) {
  const schema = v.array(RECORD_SCHEMAS[collectionName]);
  return parseValue(schema, records, collectionName);
}
