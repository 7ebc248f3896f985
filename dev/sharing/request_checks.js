import {base64} from '@scure/base';
import * as v from 'valibot';

const STATUSES_BY_CODE = {
  invalid_request: 400,
  invalid_signature: 403,
  timestamp_out_of_range: 403,
  not_found: 404,
  garden_full: 409,
  gone: 410,
  payload_too_large: 413,
  throttled: 429,
  server_error: 500,
};

const MAX_BODY_BYTE_LENGTH = 1.5 * 1024 * 1024;

export const MAX_RESPONSE_COUNTS = {small: 10, medium: 40, large: 100};

export class HttpError extends Error {
  constructor(code) {
    super(`The in-memory server refused the request with code ${code}.`);
    this.code = code;
    this.status = STATUSES_BY_CODE[code];
  }
}

export function rejectIf(condition, code) {
  if (condition) {
    throw new HttpError(code);
  }
}

function buildBytesSchema(minLength, maxLength) {
  return v.pipe(
    v.string(),
    v.base64(),
    v.check(text => {
      const {length} = base64.decode(text);
      return length >= minLength && length <= maxLength;
    }),
  );
}

const CONTENT_ENTRIES = {
  ciphertext: buildBytesSchema(1, 1024 * 1024),
  nonce: buildBytesSchema(24, 24),
};
const CAPACITY_SCHEMA = v.picklist(Object.keys(MAX_RESPONSE_COUNTS));

const BODY_SCHEMAS = {
  garden: v.object({
    ...CONTENT_ENTRIES,
    type: v.picklist(['note', 'list', 'datepick', 'vote']),
    capacity: CAPACITY_SCHEMA,
    expiresAt: v.pipe(v.string(), v.isoTimestamp()),
    creatorPublicKey: buildBytesSchema(32, 32),
  }),
  capacity: v.object({capacity: CAPACITY_SCHEMA}),
  response: v.object({
    ...CONTENT_ENTRIES,
    id: v.pipe(v.string(), v.uuid()),
    ciphertext: buildBytesSchema(1, 16 * 1024),
  }),
  card: v.object(CONTENT_ENTRIES),
};

/** Returns the fields of a request's JSON `data`, or throws an HttpError. */
export function parseRequestBody(schemaName, {data}) {
  rejectIf(data.length > MAX_BODY_BYTE_LENGTH, 'payload_too_large');
  const {success, output} = v.safeParse(
    BODY_SCHEMAS[schemaName],
    JSON.parse(data),
    {abortEarly: true},
  );
  rejectIf(!success, 'invalid_request');
  return output;
}
