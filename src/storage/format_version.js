export const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = '1';

export class UnsupportedFormatError extends Error {
  constructor(storedVersion) {
    super(`formatVersion must be ${FORMAT_VERSION}, got ${storedVersion}`);
    this.name = 'UnsupportedFormatError';
  }
}

/** Marks new storage with FORMAT_VERSION; rejects any other version. */
export async function ensureFormatVersion(storage) {
  const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await storage.setItem(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (storedVersion !== FORMAT_VERSION) {
    throw new UnsupportedFormatError(storedVersion);
  }
}
