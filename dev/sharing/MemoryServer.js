import {
  HttpError,
  MAX_RESPONSE_COUNTS,
  parseRequestBody,
  rejectIf,
} from './request_checks';

const MAX_LIFETIME_MS = 45 * 24 * 60 * 60 * 1000;
const MAX_CLOCK_SKEW_SECONDS = 300;

const ID_PATTERN = /[\da-f-]{36}/g;

const HANDLER_NAMES = {
  'GET /health': 'getHealth',
  'POST /gardens': 'createGarden',
  'GET /gardens/:id': 'getGarden',
  'PATCH /gardens/:id': 'enlargeGarden',
  'DELETE /gardens/:id': 'deleteGarden',
  'POST /gardens/:id/responses': 'saveResponse',
  'GET /gardens/:id/responses': 'listResponses',
  'DELETE /gardens/:id/responses/:id': 'deleteResponse',
  'POST /cards': 'createCard',
  'GET /cards/:id': 'getCard',
};

/** The server's routes on in-memory maps, behind an axios adapter. */
export class MemoryServer {
  gardens = new Map();
  responsesByGardenId = new Map();
  cards = new Map();

  /**
   * The switch that forces a failure.
   * @type {null | '409' | '410' | '429' | '500' | 'timeout' | 'offline' | 'lost_reply'}
   */
  failure = null;

  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs = 0;

  constructor({sodium, generateId}) {
    this.sodium = sodium;
    this.generateId = generateId;
  }

  adapter = async request => {
    if (this.failure === 'timeout') {
      await new Promise(resolve => setTimeout(resolve, request.timeout));
      throw new Error(`timeout of ${request.timeout} ms exceeded`);
    }
    if (this.failure === 'offline') {
      throw new Error('network is unreachable');
    }
    const {status, body} = this.handleRequest(request);
    if (this.failure === 'lost_reply') {
      throw new Error('connection was reset');
    }
    return {
      status,
      data: body === undefined ? '' : JSON.stringify(body),
      headers: {date: new Date(this.getTime()).toUTCString()},
    };
  };

  getTime() {
    return Date.now() + this.clockOffsetMs;
  }

  handleRequest(request) {
    const path = request.url.replace(ID_PATTERN, ':id');
    const name = HANDLER_NAMES[`${request.method.toUpperCase()} ${path}`];
    try {
      rejectIf(this.failure === '429', 'throttled');
      rejectIf(this.failure === '500', 'server_error');
      rejectIf(!name, 'not_found');
      return this[name](request, ...(request.url.match(ID_PATTERN) ?? []));
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const {status, code, message} = error;
      return {status, body: {code, detail: message}};
    }
  }

  /** A null value in `records` marks a deleted id. */
  findRecord(records, id) {
    rejectIf(!records.has(id), 'not_found');
    const record = records.get(id);
    rejectIf(
      this.failure === '410' ||
        record === null ||
        Date.parse(record.expiresAt) <= this.getTime(),
      'gone',
    );
    return record;
  }

  findSignedGarden({method, url, headers, data = ''}, gardenId) {
    const {sodium} = this;
    const garden = this.findRecord(this.gardens, gardenId);
    const timestamp = headers['X-Timestamp'];
    const variant = sodium.base64_variants.ORIGINAL;
    const isSigned = sodium.crypto_sign_verify_detached(
      sodium.from_base64(headers['X-Signature'], variant),
      [method.toUpperCase(), url, timestamp, data].join('\n'),
      sodium.from_base64(garden.creatorPublicKey, variant),
    );
    rejectIf(!isSigned, 'invalid_signature');
    rejectIf(
      Math.abs(this.getTime() / 1000 - timestamp) > MAX_CLOCK_SKEW_SECONDS,
      'timestamp_out_of_range',
    );
    return garden;
  }

  isFull({id, capacity}) {
    return (
      this.responsesByGardenId.get(id).size >= MAX_RESPONSE_COUNTS[capacity]
    );
  }

  serializeGarden(garden) {
    return {...garden, isFull: this.isFull(garden)};
  }

  getHealth() {
    return {status: 200, body: {status: 'ok'}};
  }

  createGarden(request) {
    const fields = parseRequestBody('garden', request);
    const lifetimeMs = Date.parse(fields.expiresAt) - this.getTime();
    rejectIf(
      lifetimeMs <= 0 || lifetimeMs > MAX_LIFETIME_MS,
      'invalid_request',
    );
    const garden = {id: this.generateId(), ...fields};
    this.gardens.set(garden.id, garden);
    this.responsesByGardenId.set(garden.id, new Map());
    return {status: 201, body: this.serializeGarden(garden)};
  }

  getGarden(request, gardenId) {
    const garden = this.findRecord(this.gardens, gardenId);
    return {status: 200, body: this.serializeGarden(garden)};
  }

  enlargeGarden(request, gardenId) {
    const garden = this.findSignedGarden(request, gardenId);
    const {capacity} = parseRequestBody('capacity', request);
    rejectIf(
      MAX_RESPONSE_COUNTS[capacity] < MAX_RESPONSE_COUNTS[garden.capacity],
      'invalid_request',
    );
    garden.capacity = capacity;
    return {status: 200, body: this.serializeGarden(garden)};
  }

  deleteGarden(request, gardenId) {
    this.findSignedGarden(request, gardenId);
    this.gardens.set(gardenId, null);
    this.responsesByGardenId.delete(gardenId);
    return {status: 204};
  }

  saveResponse(request, gardenId) {
    const fields = parseRequestBody('response', request);
    const garden = this.findRecord(this.gardens, gardenId);
    const responses = this.responsesByGardenId.get(gardenId);
    const previousResponse = responses.get(fields.id);
    if (!previousResponse) {
      const isForeignId = Array.from(this.responsesByGardenId.values()).some(
        otherResponses => otherResponses.has(fields.id),
      );
      rejectIf(isForeignId, 'invalid_request');
      rejectIf(this.failure === '409' || this.isFull(garden), 'garden_full');
    }
    const createdAt = new Date(this.getTime()).toISOString();
    const response = {createdAt, ...previousResponse, ...fields};
    responses.set(response.id, response);
    return {status: previousResponse ? 200 : 201, body: response};
  }

  listResponses(request, gardenId) {
    this.findSignedGarden(request, gardenId);
    const responses = this.responsesByGardenId.get(gardenId);
    return {status: 200, body: Array.from(responses.values())};
  }

  deleteResponse(request, gardenId, responseId) {
    this.findSignedGarden(request, gardenId);
    const responses = this.responsesByGardenId.get(gardenId);
    rejectIf(!responses.has(responseId), 'not_found');
    responses.delete(responseId);
    return {status: 204};
  }

  createCard(request) {
    const fields = parseRequestBody('card', request);
    const receipt = {
      id: this.generateId(),
      expiresAt: new Date(this.getTime() + MAX_LIFETIME_MS).toISOString(),
    };
    this.cards.set(receipt.id, {...receipt, ...fields});
    return {status: 201, body: receipt};
  }

  getCard(request, cardId) {
    return {status: 200, body: this.findRecord(this.cards, cardId)};
  }
}
