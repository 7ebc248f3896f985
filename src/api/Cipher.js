import {LINK_KEY_BYTE_LENGTH} from '../domain/share_link';
import {SharingError} from './SharingError';

const NONCE_BYTE_LENGTH = 24;
const TAG_BYTE_LENGTH = 16;
const SEAL_OVERHEAD_BYTE_LENGTH = 48;
const SEED_BYTE_LENGTH = 32;

const MAX_CONTENT_BYTE_LENGTH = 1024 * 1024 - TAG_BYTE_LENGTH;

// Every answer of a garden type is padded to one length, so that the length
// reveals nothing. A list fills the 16 KiB that the server allows.
const ANSWER_BYTE_LENGTHS = {
  vote: 2048,
  datepick: 2048,
  note: 4096,
  list: 16 * 1024 - SEAL_OVERHEAD_BYTE_LENGTH - TAG_BYTE_LENGTH,
};

// libsodium reads exactly 8 bytes of the context.
const KDF_CONTEXT = 'memoniwa';
const SIGNING_SUBKEY_ID = 1;
const BOX_SUBKEY_ID = 2;

/** @typedef {{ciphertext: string, nonce: string}} Envelope Both in base64. */

function getContentLabel(kind) {
  return `memoniwa:${kind}:v1`;
}

function getResponseLabel(responseId) {
  return `memoniwa:response:v1:${responseId}`;
}

// react-native-libsodium reads seeds without a bounds check, and subtracts the
// overhead from a ciphertext's length without checking for underflow.
function checkMinLength(name, bytes, minLength) {
  if (bytes.length < minLength) {
    throw new RangeError(
      `${name} must be at least ${minLength} bytes, got ${bytes.length}`,
    );
  }
}

function encodeJson(value, maxLength) {
  const bytes = new TextEncoder().encode(JSON.stringify(value));
  if (bytes.length > maxLength) {
    throw new SharingError(
      'payload_too_large',
      `value must encode to at most ${maxLength} bytes, got ${bytes.length}`,
    );
  }
  return bytes;
}

function padBytes(bytes, length) {
  const paddedBytes = new Uint8Array(length);
  paddedBytes.set(bytes);
  return paddedBytes;
}

// JSON escapes U+0000, so the first zero byte starts the padding.
function unpadBytes(bytes) {
  const paddingIndex = bytes.indexOf(0);
  return paddingIndex === -1 ? bytes : bytes.subarray(0, paddingIndex);
}

/** All of the app's cryptography. docs/sharing.md describes the formats. */
export class Cipher {
  constructor(sodium) {
    this.sodium = sodium;
  }

  encodeBase64(bytes) {
    return this.sodium.to_base64(bytes, this.sodium.base64_variants.ORIGINAL);
  }

  decodeBase64(text) {
    return this.sodium.from_base64(text, this.sodium.base64_variants.ORIGINAL);
  }

  generateKey() {
    return this.sodium.randombytes_buf(LINK_KEY_BYTE_LENGTH);
  }

  generateSeed() {
    return this.sodium.randombytes_buf(SEED_BYTE_LENGTH);
  }

  deriveSubkey(seed, subkeyId) {
    checkMinLength('seed', seed, SEED_BYTE_LENGTH);
    return this.sodium.crypto_kdf_derive_from_key(
      SEED_BYTE_LENGTH,
      subkeyId,
      KDF_CONTEXT,
      seed,
    );
  }

  /** Returns the creator's `signingKeys` and `boxKeys`. */
  deriveKeyPairs(seed) {
    return {
      signingKeys: this.sodium.crypto_sign_seed_keypair(
        this.deriveSubkey(seed, SIGNING_SUBKEY_ID),
      ),
      boxKeys: this.sodium.crypto_box_seed_keypair(
        this.deriveSubkey(seed, BOX_SUBKEY_ID),
      ),
    };
  }

  /** @returns {import('./client').Signer} */
  createSigner({privateKey}) {
    return message =>
      this.encodeBase64(this.sodium.crypto_sign_detached(message, privateKey));
  }

  /** @returns {Envelope} */
  encryptBytes(bytes, additionalData, key) {
    const nonce = this.sodium.randombytes_buf(NONCE_BYTE_LENGTH);
    const ciphertext = this.sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
      bytes,
      additionalData,
      null,
      nonce,
      key,
    );
    return {
      ciphertext: this.encodeBase64(ciphertext),
      nonce: this.encodeBase64(nonce),
    };
  }

  /** @param {Envelope} envelope */
  decryptBytes(envelope, additionalData, key) {
    const ciphertext = this.decodeBase64(envelope.ciphertext);
    checkMinLength('ciphertext', ciphertext, TAG_BYTE_LENGTH);
    return this.sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
      null,
      ciphertext,
      additionalData,
      this.decodeBase64(envelope.nonce),
      key,
    );
  }

  /** Encrypts the JSON `content` of a 'garden' or a 'card'. */
  encryptContent(kind, content, key) {
    const bytes = encodeJson(content, MAX_CONTENT_BYTE_LENGTH);
    return this.encryptBytes(bytes, getContentLabel(kind), key);
  }

  /** Returns JSON that the caller must validate. */
  decryptContent(kind, envelope, key) {
    try {
      const bytes = this.decryptBytes(envelope, getContentLabel(kind), key);
      return JSON.parse(this.sodium.to_string(bytes));
    } catch {
      throw new SharingError('wrong_key', `key does not decrypt the ${kind}`);
    }
  }

  /** Returns a response that only the creator's box key opens. */
  sealAnswer(answer, {responseId, type, boxPublicKey, key}) {
    const length = ANSWER_BYTE_LENGTHS[type];
    const sealedBytes = this.sodium.crypto_box_seal(
      padBytes(encodeJson(answer, length), length),
      this.decodeBase64(boxPublicKey),
    );
    return {
      id: responseId,
      ...this.encryptBytes(sealedBytes, getResponseLabel(responseId), key),
    };
  }

  /** Returns JSON that the caller must validate, or null if there is none. */
  openAnswer(response, {key, boxKeys}) {
    try {
      const label = getResponseLabel(response.id);
      const sealedBytes = this.decryptBytes(response, label, key);
      checkMinLength('sealedBytes', sealedBytes, SEAL_OVERHEAD_BYTE_LENGTH);
      const bytes = this.sodium.crypto_box_seal_open(
        sealedBytes,
        boxKeys.publicKey,
        boxKeys.privateKey,
      );
      return JSON.parse(this.sodium.to_string(unpadBytes(bytes)));
    } catch {
      return null;
    }
  }
}
