import * as v from 'valibot';
import {buildAnswerSchema} from '../domain/answers';
import {formatShareLink} from '../domain/share_link';
import {CARD_CONTENT_SCHEMA, CONTENT_VERSION} from '../domain/shared_content';
import {computeExpiry, GARDEN_CONTENT_SCHEMA} from '../domain/shared_gardens';
import {Cipher} from './Cipher';
import {Keyring} from './Keyring';
import {SharingError} from './SharingError';

/** @param {import('./client').Schemas['Garden']} garden */
function getGardenStatus({id, capacity, expiresAt, isFull, ciphertext}) {
  return {
    id,
    capacity,
    expiresAt: Date.parse(expiresAt),
    isFull,
    ciphertextLength: ciphertext.length,
  };
}

function parseContent(schema, json) {
  const {success, output, issues} = v.safeParse(schema, json);
  if (!success) {
    throw new SharingError(
      'unsupported_content',
      `content is invalid at ${v.getDotPath(issues[0])}`,
    );
  }
  return output;
}

function checkLinkKey(id, key) {
  if (!key) {
    throw new SharingError('incomplete_link', `link to id ${id} has no key`);
  }
}

// `codes` are those that a write gets when an earlier one, whose reply was lost,
// has already done its work.
async function ignoreErrorCodes(promise, codes) {
  try {
    await promise;
  } catch (error) {
    if (!codes.includes(error.code)) {
      throw error;
    }
  }
}

/**
 * The server as the stores see it: plaintext goes in and comes out, while only
 * ciphertext reaches `api` and secrets reach only `keychain`.
 */
export class EncryptedApi {
  constructor({api, keychain, sodium}) {
    this.api = api;
    this.cipher = new Cipher(sodium);
    this.keyring = new Keyring(keychain, this.cipher);
  }

  async getSigner(gardenId) {
    const {signingKeys} = await this.keyring.getKeys(gardenId);
    return this.cipher.createSigner(signingKeys);
  }

  async getGardenUrl(id) {
    const {key} = await this.keyring.getKeys(id);
    return formatShareLink(this.api.serverUrl, {kind: 'garden', id, key});
  }

  async createGarden({survey, layout, capacity, deletionDay}) {
    const key = this.cipher.generateKey();
    const seed = this.cipher.generateSeed();
    const {signingKeys, boxKeys} = this.cipher.deriveKeyPairs(seed);
    const content = {
      version: CONTENT_VERSION,
      survey,
      layout,
      boxPublicKey: this.cipher.encodeBase64(boxKeys.publicKey),
    };
    const envelope = this.cipher.encryptContent('garden', content, key);

    const serverTime = await this.api.fetchServerTime();
    const expiresAt = computeExpiry(deletionDay, serverTime);
    if (expiresAt <= serverTime) {
      throw new SharingError(
        'expiry_in_past',
        `deletionDay ${deletionDay} has ended by the server's clock`,
      );
    }
    const garden = await this.api.createGarden({
      type: survey.type,
      capacity,
      expiresAt: new Date(expiresAt).toISOString(),
      creatorPublicKey: this.cipher.encodeBase64(signingKeys.publicKey),
      ...envelope,
    });
    await this.keyring.saveSecrets(garden.id, {key, seed});
    return {role: 'creator', status: getGardenStatus(garden), content};
  }

  /**
   * Stored keys take precedence over `linkKey`, and are never overwritten. The
   * iOS keychain outlives a reinstall, so they may even be the creator's.
   */
  async joinGarden(gardenId, linkKey) {
    const storedKeys = await this.keyring.findKeys(gardenId);
    const key = storedKeys?.key ?? linkKey;
    checkLinkKey(gardenId, key);
    const garden = await this.api.getGarden(gardenId);
    const content = parseContent(
      GARDEN_CONTENT_SCHEMA,
      this.cipher.decryptContent('garden', garden, key),
    );
    if (!storedKeys) {
      await this.keyring.saveSecrets(gardenId, {key});
    }
    const role = storedKeys?.signingKeys ? 'creator' : 'invitee';
    return {role, status: getGardenStatus(garden), content};
  }

  async fetchGardenStatus(gardenId) {
    return getGardenStatus(await this.api.getGarden(gardenId));
  }

  async enlargeGarden(gardenId, capacity) {
    const signMessage = await this.getSigner(gardenId);
    await ignoreErrorCodes(
      this.api.enlargeGarden(gardenId, {capacity}, signMessage),
      ['invalid_request'],
    );
    return this.fetchGardenStatus(gardenId);
  }

  async deleteGarden(gardenId) {
    const signMessage = await this.getSigner(gardenId);
    await ignoreErrorCodes(this.api.deleteGarden(gardenId, signMessage), [
      'gone',
      'not_found',
    ]);
  }

  deleteSecrets(gardenId) {
    return this.keyring.deleteSecrets(gardenId);
  }

  async sendAnswer({id, survey, boxPublicKey}, responseId, answer) {
    const {key} = await this.keyring.getKeys(id);
    const response = this.cipher.sealAnswer(answer, {
      responseId,
      type: survey.type,
      boxPublicKey,
      key,
    });
    await this.api.saveResponse(id, response);
  }

  /**
   * Resolves to `{id, nonce, answer}` records, oldest first; `answer` is null
   * if it is unreadable. A changed answer has a new nonce, so the records of
   * `cachedResponses` whose nonce still matches are returned as they are.
   */
  async fetchResponses({id, survey}, cachedResponses) {
    const keys = await this.keyring.getKeys(id);
    const signMessage = await this.getSigner(id);
    const responses = await this.api.listResponses(id, signMessage);
    const cachedById = new Map(cachedResponses.map(item => [item.id, item]));
    const schema = v.fallback(buildAnswerSchema(survey), null);
    return responses.map(response => {
      const cachedResponse = cachedById.get(response.id);
      if (cachedResponse?.nonce === response.nonce) {
        return cachedResponse;
      }
      const answer = v.parse(schema, this.cipher.openAnswer(response, keys));
      return {id: response.id, nonce: response.nonce, answer};
    });
  }

  async deleteResponse(gardenId, responseId) {
    const signMessage = await this.getSigner(gardenId);
    await ignoreErrorCodes(
      this.api.deleteResponse(gardenId, responseId, signMessage),
      ['not_found'],
    );
  }

  /** Resolves to the link of a new card that shows `note` and `appearance`. */
  async createCard({note, appearance}) {
    const key = this.cipher.generateKey();
    const content = {version: CONTENT_VERSION, note, appearance};
    const {id} = await this.api.createCard(
      this.cipher.encryptContent('card', content, key),
    );
    return formatShareLink(this.api.serverUrl, {kind: 'card', id, key});
  }

  async fetchCard(id, key) {
    checkLinkKey(id, key);
    const card = await this.api.getCard(id);
    const {note, appearance} = parseContent(
      CARD_CONTENT_SCHEMA,
      this.cipher.decryptContent('card', card, key),
    );
    return {id, note, appearance, expiresAt: Date.parse(card.expiresAt)};
  }
}
