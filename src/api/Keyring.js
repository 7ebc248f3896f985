import {SharingError} from './SharingError';

/**
 * @typedef {object} GardenKeys
 * @property {Uint8Array} key The key in the link.
 * @property {object} [signingKeys] Only on the creator's phone.
 * @property {object} [boxKeys] Only on the creator's phone.
 */

function getEntryName(gardenId) {
  return `garden.${gardenId}`;
}

function throwStorageError(error) {
  throw new SharingError('storage_failed', `keychain: ${error.message}`);
}

/** Keeps each garden's key, and its creator's seed, in the system keychain. */
export class Keyring {
  keysByGardenId = new Map();

  constructor(keychain, cipher) {
    this.keychain = keychain;
    this.cipher = cipher;
  }

  async saveSecrets(gardenId, {key, seed}) {
    const entry = JSON.stringify({
      key: this.cipher.encodeBase64(key),
      seed: seed ? this.cipher.encodeBase64(seed) : null,
    });
    await this.keychain
      .setSecret(getEntryName(gardenId), entry)
      .catch(throwStorageError);
  }

  /** @returns {Promise<?GardenKeys>} */
  async findKeys(gardenId) {
    if (!this.keysByGardenId.has(gardenId)) {
      const entry = await this.keychain
        .getSecret(getEntryName(gardenId))
        .catch(throwStorageError);
      if (entry === null) {
        return null;
      }
      const {key, seed} = JSON.parse(entry);
      this.keysByGardenId.set(gardenId, {
        key: this.cipher.decodeBase64(key),
        ...(seed && this.cipher.deriveKeyPairs(this.cipher.decodeBase64(seed))),
      });
    }
    return this.keysByGardenId.get(gardenId);
  }

  /** @returns {Promise<GardenKeys>} */
  async getKeys(gardenId) {
    const keys = await this.findKeys(gardenId);
    if (keys === null) {
      throw new SharingError(
        'missing_key',
        `keychain has no entry for gardenId ${gardenId}`,
      );
    }
    return keys;
  }

  async deleteSecrets(gardenId) {
    await this.keychain
      .deleteSecret(getEntryName(gardenId))
      .catch(throwStorageError);
    this.keysByGardenId.delete(gardenId);
  }
}
