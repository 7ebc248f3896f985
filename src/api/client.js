import axios from 'axios';
import * as v from 'valibot';
import {CAPACITY_TIERS} from '../domain/shared_gardens';
import {SharingError} from './SharingError';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {(message: string) => string} Signer Returns a base64 signature.
 */

export const REQUEST_TIMEOUT_MS = 10_000;

const SERVER_URL =
  process.env.EXPO_PUBLIC_SERVER_URL || 'http://127.0.0.1:8000';

const INSTANT_SCHEMA = v.pipe(v.string(), v.isoTimestamp());
const ENVELOPE_ENTRIES = {
  id: v.string(),
  ciphertext: v.string(),
  nonce: v.string(),
};
const GARDEN_SCHEMA = v.looseObject({
  ...ENVELOPE_ENTRIES,
  capacity: v.picklist(CAPACITY_TIERS),
  expiresAt: INSTANT_SCHEMA,
  isFull: v.boolean(),
});
const ENVELOPE_SCHEMA = v.looseObject(ENVELOPE_ENTRIES);
const RECEIPT_SCHEMA = v.object({id: v.string(), expiresAt: INSTANT_SCHEMA});
const HEALTH_SCHEMA = v.object({status: v.string()});
const NO_CONTENT_SCHEMA = v.literal('');
const ERROR_SCHEMA = v.object({code: v.string(), detail: v.string()});

// A proxy or a captive portal may answer in the server's place, so the body
// decides the result and the status alone does not.
function parseBody({status, data}, schema) {
  if (status < 300 && v.is(schema, data)) {
    return data;
  }
  throw v.is(ERROR_SCHEMA, data)
    ? new SharingError(data.code, data.detail)
    : new SharingError('server_error', `unexpected body with status ${status}`);
}

/** The routes of server/openapi.yaml. Every failure is a SharingError. */
class ApiClient {
  clockOffsetMs = 0;

  constructor({serverUrl, adapter}) {
    this.serverUrl = serverUrl.replace(/\/+$/, '');
    this.http = axios.create({
      adapter,
      baseURL: this.serverUrl,
      headers: {'Content-Type': 'application/json'},
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    });
  }

  /** Returns the current instant, corrected by the last `Date` header. */
  getServerTime() {
    return Date.now() + this.clockOffsetMs;
  }

  async sendRequest({method, url, body, headers, schema}) {
    const response = await this.http
      .request({method, url, headers, data: body && JSON.stringify(body)})
      .catch(error => {
        throw new SharingError('offline', `${method} ${url}: ${error.message}`);
      });
    const serverTime = Date.parse(response.headers.date);
    if (!Number.isNaN(serverTime)) {
      this.clockOffsetMs = serverTime - Date.now();
    }
    return parseBody(response, schema);
  }

  signRequest(request, signMessage) {
    const {method, url, body} = request;
    const timestamp = String(Math.floor(this.getServerTime() / 1000));
    const signature = signMessage(
      [method, url, timestamp, body ? JSON.stringify(body) : ''].join('\n'),
    );
    return {
      ...request,
      headers: {'X-Timestamp': timestamp, 'X-Signature': signature},
    };
  }

  async sendSignedRequest(request, signMessage) {
    try {
      return await this.sendRequest(this.signRequest(request, signMessage));
    } catch (error) {
      if (error.code !== 'timestamp_out_of_range') {
        throw error;
      }
      // The refusal's Date header has corrected `clockOffsetMs`.
      return this.sendRequest(this.signRequest(request, signMessage));
    }
  }

  /** Resolves to the server's current instant, at most a second early. */
  async fetchServerTime() {
    await this.sendRequest({
      method: 'GET',
      url: '/health',
      schema: HEALTH_SCHEMA,
    });
    return this.getServerTime();
  }

  /**
   * @param {Schemas['GardenRequest']} body
   * @returns {Promise<Schemas['Garden']>}
   */
  createGarden(body) {
    const url = '/gardens';
    return this.sendRequest({method: 'POST', url, body, schema: GARDEN_SCHEMA});
  }

  /** @returns {Promise<Schemas['Garden']>} */
  getGarden(gardenId) {
    const url = `/gardens/${gardenId}`;
    return this.sendRequest({method: 'GET', url, schema: GARDEN_SCHEMA});
  }

  /**
   * @param {Schemas['GardenCapacityRequest']} body
   * @param {Signer} signMessage
   * @returns {Promise<Schemas['Garden']>}
   */
  enlargeGarden(gardenId, body, signMessage) {
    const url = `/gardens/${gardenId}`;
    return this.sendSignedRequest(
      {method: 'PATCH', url, body, schema: GARDEN_SCHEMA},
      signMessage,
    );
  }

  /** @param {Signer} signMessage */
  deleteGarden(gardenId, signMessage) {
    const url = `/gardens/${gardenId}`;
    return this.sendSignedRequest(
      {method: 'DELETE', url, schema: NO_CONTENT_SCHEMA},
      signMessage,
    );
  }

  /**
   * @param {Schemas['GardenResponseRequest']} body
   * @returns {Promise<Schemas['GardenResponse']>}
   */
  saveResponse(gardenId, body) {
    return this.sendRequest({
      method: 'POST',
      url: `/gardens/${gardenId}/responses`,
      body,
      schema: ENVELOPE_SCHEMA,
    });
  }

  /**
   * @param {Signer} signMessage
   * @returns {Promise<Schemas['GardenResponse'][]>}
   */
  listResponses(gardenId, signMessage) {
    const url = `/gardens/${gardenId}/responses`;
    return this.sendSignedRequest(
      {method: 'GET', url, schema: v.array(ENVELOPE_SCHEMA)},
      signMessage,
    );
  }

  /** @param {Signer} signMessage */
  deleteResponse(gardenId, responseId, signMessage) {
    const url = `/gardens/${gardenId}/responses/${responseId}`;
    return this.sendSignedRequest(
      {method: 'DELETE', url, schema: NO_CONTENT_SCHEMA},
      signMessage,
    );
  }

  /**
   * @param {Schemas['ShareCardRequest']} body
   * @returns {Promise<Schemas['ShareCardReceipt']>}
   */
  createCard(body) {
    return this.sendRequest({
      method: 'POST',
      url: '/cards',
      body,
      schema: RECEIPT_SCHEMA,
    });
  }

  /** @returns {Promise<Schemas['ShareCard']>} */
  getCard(cardId) {
    const url = `/cards/${cardId}`;
    return this.sendRequest({method: 'GET', url, schema: ENVELOPE_SCHEMA});
  }
}

/** `adapter` is an axios adapter; by default axios selects the platform's. */
export function createApiClient({serverUrl = SERVER_URL, adapter} = {}) {
  return new ApiClient({serverUrl, adapter});
}
