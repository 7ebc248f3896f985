import {
  countCharacters,
  MAX_NOTE_CHARACTER_COUNT,
  MAX_NOTE_ITEM_COUNT,
} from './notes.js';

/** Returns `{id, text, requestedBy}` for each item that is not yet imported. */
export function listPendingRequests(answers, importedItemIds) {
  const seenIds = new Set(importedItemIds);
  const requests = [];
  for (const {name, items} of answers) {
    for (const {id, text} of items) {
      if (!seenIds.has(id)) {
        seenIds.add(id);
        requests.push({id, text, requestedBy: name});
      }
    }
  }
  return requests;
}

/** Returns the leading `requests` that fit within the limits of `note`. */
export function listFittingRequests(requests, note) {
  let characterCount = countCharacters(note);
  return requests
    .slice(0, MAX_NOTE_ITEM_COUNT - note.items.length)
    .filter(({text}) => {
      characterCount += text.length;
      return characterCount <= MAX_NOTE_CHARACTER_COUNT;
    });
}
