import {getItemKey, getRecordKey} from './item_text.js';
import {appendItems, sortCheckedLast} from './list_edits.js';
import {
  countCharacters,
  MAX_NOTE_CHARACTER_COUNT,
  MAX_NOTE_ITEM_COUNT,
} from './notes.js';

const NAME_SEPARATOR = ', ';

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

// A checked item's earlier requests are fulfilled, so their names are dropped.
function addRequester(item, name) {
  if (item.checked || !item.requestedBy) {
    return name;
  }
  const names = [item.requestedBy, name].flatMap(text =>
    text.split(NAME_SEPARATOR),
  );
  return Array.from(new Set(names)).join(NAME_SEPARATOR);
}

/**
 * Applies `requests` as typing them would: each adds an item, or unchecks the
 * item that already names it. One that exceeds the limits of `note` is skipped.
 * @returns {{items: object[], importedIds: string[]}}
 */
export function importRequests(note, requests, generateId) {
  // Of two items with one key, the later entry wins: the unchecked one.
  const itemsByKey = new Map(
    sortCheckedLast(note.items)
      .reverse()
      .map(item => [getRecordKey(item), item]),
  );
  const itemsById = new Map(note.items.map(item => [item.id, item]));
  const importedIds = [];
  let characterCount = countCharacters(note);

  for (const {id, text, requestedBy} of requests) {
    const key = getItemKey(text);
    const match = itemsByKey.get(key);
    const hasRoom =
      itemsById.size < MAX_NOTE_ITEM_COUNT &&
      characterCount + text.length <= MAX_NOTE_CHARACTER_COUNT;
    if (match || hasRoom) {
      const item = match
        ? {
            ...match,
            checked: false,
            requestedBy: addRequester(match, requestedBy),
          }
        : {id: generateId(), text, checked: false, requestedBy};
      itemsByKey.set(key, item);
      itemsById.set(item.id, item);
      characterCount += match ? 0 : text.length;
      importedIds.push(id);
    }
  }

  const items = Array.from(itemsById.values());
  const newItems = items.splice(note.items.length);
  return {items: appendItems(items, newItems), importedIds};
}
