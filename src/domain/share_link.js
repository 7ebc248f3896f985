import {base58} from '@scure/base';

export const LINK_KEY_BYTE_LENGTH = 32;

const PATH_PREFIXES = {garden: 'g', card: 'c'};

// The host is ignored, because the app only calls its configured server. Chat
// apps may insert a tracking query between the id and the key.
const LINK_PATTERN =
  /\/([gc])\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?![\da-f])\/?(?:\?[^\s#]*)?(?:#([\da-z]{1,64}))?/gi;

// Mail scanners percent-encode a link's delimiters, some more than once.
const ENCODED_DELIMITER_PATTERN = /%(?:25)*(23|2f|3f)/gi;

/**
 * @typedef {object} ShareLink
 * @property {'garden' | 'card'} kind
 * @property {string} id
 * @property {?Uint8Array} key Null if it is missing or malformed.
 */

/** @param {ShareLink} link */
export function formatShareLink(serverUrl, {kind, id, key}) {
  return `${serverUrl}/${PATH_PREFIXES[kind]}/${id}#${base58.encode(key)}`;
}

function decodeKey(encodedKey = '') {
  try {
    const key = base58.decode(encodedKey);
    return key.length === LINK_KEY_BYTE_LENGTH ? key : null;
  } catch {
    return null;
  }
}

function findLinks(text) {
  const decodedText = text.replace(ENCODED_DELIMITER_PATTERN, (_, hexCode) =>
    decodeURIComponent(`%${hexCode}`),
  );
  return Array.from(
    decodedText.matchAll(LINK_PATTERN),
    ([, prefix, id, encodedKey]) => ({
      kind: prefix.toLowerCase() === PATH_PREFIXES.garden ? 'garden' : 'card',
      id: id.toLowerCase(),
      key: decodeKey(encodedKey),
    }),
  );
}

/**
 * Returns the first link in `text` that has a key, or else the first link.
 * @returns {?ShareLink}
 */
export function parseShareLink(text) {
  // NFKC comes second: it would join a following full-width letter to the key.
  const links = [text, text.normalize('NFKC')].flatMap(findLinks);
  return links.find(link => link.key !== null) ?? links[0] ?? null;
}
