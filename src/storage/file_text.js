import {FileError} from './FileError';

/** Decodes UTF-8 `bytes`, without their byte-order mark. */
export function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch (error) {
    throw new FileError('notUtf8', `bytes must be UTF-8: ${error.message}`);
  }
}

export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new FileError('damaged', `text must be JSON: ${error.message}`);
  }
}
