import {truncateText} from './text.js';

export const MAX_GARDEN_NAME_LENGTH = 30;

const INVISIBLE_PATTERN = /[\u200b\u2060]/g;

export function cleanGardenName(text) {
  return text.replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').trim();
}

function foldName(name) {
  return name.normalize('NFKC').toLowerCase();
}

function isNameTaken(name, otherNames) {
  return otherNames.map(foldName).includes(foldName(name));
}

/** Returns `name`, numbered if needed to differ from all `otherNames`. */
export function findAvailableName(name, otherNames) {
  let candidate = name;
  for (let number = 2; isNameTaken(candidate, otherNames); number += 1) {
    candidate = `${name} ${number}`;
  }
  return candidate;
}

/** Returns 'blank', 'tooLong' or 'duplicate', or null if `name` is usable. */
export function findGardenNameError(name, otherNames) {
  if (name === '') {
    return 'blank';
  }
  if (truncateText(name, MAX_GARDEN_NAME_LENGTH) !== name) {
    return 'tooLong';
  }
  return isNameTaken(name, otherNames) ? 'duplicate' : null;
}
