import libsodium from 'libsodium-wrappers';

// What the app uses of react-native-libsodium, and behaves the same there.
const UNCHANGED_EXPORT_NAMES = [
  'base64_variants',
  'crypto_box_seal',
  'crypto_box_seal_open',
  'crypto_box_seed_keypair',
  'crypto_kdf_derive_from_key',
  'crypto_sign_detached',
  'crypto_sign_seed_keypair',
  'crypto_sign_verify_detached',
  'from_base64',
  'randombytes_buf',
  'to_base64',
  'to_string',
];

function checkAdditionalData(additionalData) {
  if (typeof additionalData !== 'string') {
    throw new TypeError(
      `additionalData must be a string, got ${typeof additionalData}`,
    );
  }
}

/** Resolves to real libsodium, cut down to what the native binding offers. */
export async function loadSodium() {
  await libsodium.ready;
  return {
    ...Object.fromEntries(
      UNCHANGED_EXPORT_NAMES.map(name => [name, libsodium[name]]),
    ),
    crypto_aead_xchacha20poly1305_ietf_encrypt(...parameters) {
      checkAdditionalData(parameters[1]);
      return libsodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
        ...parameters,
      );
    },
    crypto_aead_xchacha20poly1305_ietf_decrypt(...parameters) {
      checkAdditionalData(parameters[2]);
      return libsodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
        ...parameters,
      );
    },
  };
}
