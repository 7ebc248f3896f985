import {DAY_MS} from './durations.js';
import {applyGrowth, STAGES} from './growth.js';
import {ALL_SPECIES, selectSpecies} from './species.js';
import {truncateText} from './text.js';

// A note within both limits stays under the 2 MB that Android can read back.
export const MAX_NOTE_CHARACTER_COUNT = 200_000;
export const MAX_NOTE_ITEM_COUNT = 2_000;

export const TRASH_RETENTION_DAYS = 30;
const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * DAY_MS;

const MAX_LABEL_GRAPHEME_COUNT = 60;

/**
 * @typedef {object} Note
 * @property {string} id
 * @property {string} gardenId
 * @property {'text' | 'list'} kind
 * @property {string} title
 * @property {string} body
 * @property {{id: string, text: string, checked: boolean}[]} items In order.
 * @property {number} createdAt
 * @property {number} updatedAt
 * @property {number} openCount Visits to the editor after the first.
 * @property {number} editChars Characters ever added.
 * @property {?number} creationEditChars `editChars` at the end of the first
 *   visit; null during it.
 * @property {number} addedItemCount Items ever added.
 * @property {'egg' | 'hatchling' | 'grown' | 'elder'} stage
 * @property {string} species
 * @property {number} tileX
 * @property {number} tileY
 * @property {?string} dateStart A `YYYY-MM-DD` day.
 * @property {?string} dateEnd Null for a single day.
 * @property {boolean} remindsOnStartDay
 * @property {?number} remindAt
 * @property {?string} placeId
 * @property {?string} outfitId
 * @property {boolean} isPinned
 * @property {?number} deletedAt When it went to the trash.
 */

export function countCharacters({title, body, items}) {
  return items.reduce(
    (count, item) => count + item.text.length,
    title.length + body.length,
  );
}

function countFilledItems({items}) {
  return items.filter(item => item.text !== '').length;
}

/**
 * Returns an egg on its first visit, with no tile yet.
 * @returns {Note}
 */
export function buildNote({id, kind, createdAt, ...fields}) {
  const note = {
    id,
    gardenId: null,
    kind,
    title: '',
    body: '',
    items: [],
    createdAt,
    updatedAt: createdAt,
    openCount: 0,
    creationEditChars: null,
    stage: 'egg',
    tileX: null,
    tileY: null,
    dateStart: null,
    dateEnd: null,
    remindsOnStartDay: false,
    remindAt: null,
    placeId: null,
    outfitId: null,
    isPinned: false,
    deletedAt: null,
    ...fields,
  };
  return {
    editChars: countCharacters(note),
    addedItemCount: countFilledItems(note),
    species: selectSpecies(note),
    ...note,
  };
}

/** Returns 'characters' or 'items' if `note` is past that limit, else null. */
export function findExceededLimit(note) {
  if (note.items.length > MAX_NOTE_ITEM_COUNT) {
    return 'items';
  }
  return countCharacters(note) > MAX_NOTE_CHARACTER_COUNT ? 'characters' : null;
}

/**
 * Applies `changes` to the title, body or items, and grows the creature. Only
 * a gain in length counts, so converting composed kana adds nothing.
 */
export function applyContentChanges(note, changes, now) {
  const changedNote = {...note, ...changes};
  const characterGain = countCharacters(changedNote) - countCharacters(note);
  const itemGain = countFilledItems(changedNote) - countFilledItems(note);
  return applyGrowth({
    ...changedNote,
    updatedAt: now,
    editChars: note.editChars + Math.max(0, characterGain),
    addedItemCount: note.addedItemCount + Math.max(0, itemGain),
  });
}

export function isOnFirstVisit(note) {
  return note.creationEditChars === null;
}

export function startVisit(note) {
  return isOnFirstVisit(note)
    ? note
    : applyGrowth({...note, openCount: note.openCount + 1});
}

export function endVisit(note) {
  if (note.stage !== 'egg') {
    return note;
  }
  return {
    ...note,
    creationEditChars: note.creationEditChars ?? note.editChars,
    species: selectSpecies(note),
  };
}

function findFirstLine(text) {
  return text.match(/\S.*/)?.[0].trimEnd();
}

/** Returns the first line of the title, body or items; '' if there is none. */
export function getNoteLabel({title, body, items}) {
  const line =
    findFirstLine(title) ??
    findFirstLine(body) ??
    findFirstLine(items.find(item => item.text.trim())?.text ?? '');
  return truncateText(line ?? '', MAX_LABEL_GRAPHEME_COUNT);
}

export function countUncheckedItems({items}) {
  return items.filter(item => !item.checked && item.text !== '').length;
}

export function isBlankNote(note) {
  return (
    getNoteLabel(note) === '' &&
    note.dateStart === null &&
    note.remindAt === null &&
    note.placeId === null
  );
}

export function isActiveNote(note) {
  return note?.deletedAt === null;
}

/** Returns the instant at which a trashed `note` is deleted for good. */
export function getTrashExpiry(note) {
  return note.deletedAt + TRASH_RETENTION_MS;
}

/** Checks the fields without which a stored record cannot be shown. */
export function isNoteRecord(record) {
  return (
    typeof record.title === 'string' &&
    typeof record.body === 'string' &&
    typeof record.updatedAt === 'number' &&
    (record.deletedAt === null || typeof record.deletedAt === 'number') &&
    STAGES.includes(record.stage) &&
    ALL_SPECIES.includes(record.species) &&
    Array.isArray(record.items) &&
    record.items.every(item => typeof item?.text === 'string')
  );
}
