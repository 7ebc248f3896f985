const SEPARATOR = ':';

export function buildRecordKey(collectionName, recordId) {
  return `${collectionName}${SEPARATOR}${recordId}`;
}

export function parseRecordKey(key) {
  const separatorIndex = key.indexOf(SEPARATOR);
  return {
    collectionName: key.slice(0, separatorIndex),
    recordId: key.slice(separatorIndex + 1),
  };
}
