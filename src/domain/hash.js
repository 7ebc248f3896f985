/* eslint-disable no-bitwise */

/**
 * Returns an unsigned 32-bit hash of `text`: FNV-1a with a final mixing step.
 * Stored notes take their palette from it, so its output must never change.
 */
export function hashString(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  return (hash ^ (hash >>> 13)) >>> 0;
}
