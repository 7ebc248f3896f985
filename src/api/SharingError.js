/**
 * @typedef {import('./schema').components['schemas']['ErrorCode']
 *   | 'offline' | 'incomplete_link' | 'wrong_key' | 'unsupported_content'
 *   | 'missing_key' | 'storage_failed' | 'expiry_in_past'} SharingErrorCode
 */

/** An expected failure, whose `code` selects the message that the user sees. */
export class SharingError extends Error {
  /** @param {SharingErrorCode} code */
  constructor(code, message) {
    super(message);
    this.name = 'SharingError';
    this.code = code;
  }
}
