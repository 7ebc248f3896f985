import {countGraphemes} from 'unicode-segmenter/grapheme';
import {isValidPosition} from './coordinates.js';
import {DAY_MS, MINUTE_MS} from './durations.js';
import {countUncheckedItems, isActiveNote} from './notes.js';

// iOS monitors at most 20 regions for one app.
export const MAX_ACTIVE_PLACE_COUNT = 20;
export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 500;
export const DEFAULT_RADIUS_M = 150;
export const MAX_PLACE_LABEL_LENGTH = 40;

// Registering a region makes the system report where the phone already is.
const INITIAL_REPORT_WINDOW_MS = 5 * MINUTE_MS;
// A position that drifts out and back sooner than this is the same visit.
const MIN_ABSENCE_MS = 5 * MINUTE_MS;
const ARRIVAL_COOLDOWN_MS = 30 * MINUTE_MS;
// An exit goes unreported while the phone is off.
const PRESENCE_EXPIRY_MS = DAY_MS;

/**
 * @typedef {object} Presence Where the phone is, relative to one place.
 * @property {string} id The place's id.
 * @property {string} regionKey The circle to which this applies.
 * @property {?boolean} isInside Null until the system first reports.
 * @property {number} updatedAt
 * @property {number} arrivedAt 0 before the first arrival.
 * @property {number} exitedAt 0 before the first exit.
 */

export function isPlaceRecord(record) {
  return (
    typeof record.label === 'string' &&
    isValidPosition(record) &&
    Number.isFinite(record.radiusM) &&
    record.radiusM >= MIN_RADIUS_M &&
    record.radiusM <= MAX_RADIUS_M
  );
}

/** Returns 'labelMissing', 'labelTooLong' or null. */
export function findLabelError(label) {
  if (label === '') {
    return 'labelMissing';
  }
  return countGraphemes(label) > MAX_PLACE_LABEL_LENGTH ? 'labelTooLong' : null;
}

/** Returns the id of the place that `note` keeps in use, or null. */
export function getActivePlaceId(note) {
  return isActiveNote(note) ? note.placeId : null;
}

/** A list is complete when its items are all checked, or all cleared. */
export function isCompletedList(note) {
  return (
    note.kind === 'list' &&
    note.addedItemCount > 0 &&
    countUncheckedItems(note) === 0
  );
}

export function getRegionKey({lat, lng, radiusM}) {
  return `${lat},${lng},${radiusM}`;
}

/** @returns {Presence} */
export function buildPresence(place, isInside, now) {
  return {
    id: place.id,
    regionKey: getRegionKey(place),
    isInside,
    updatedAt: now,
    arrivedAt: 0,
    exitedAt: 0,
  };
}

function isExpired({updatedAt}, now) {
  return now - updatedAt > PRESENCE_EXPIRY_MS;
}

function hasBeenAway(presence, isInitialReport, now) {
  if (presence.isInside === null) {
    return now - presence.updatedAt > INITIAL_REPORT_WINDOW_MS;
  }
  return presence.isInside
    ? isExpired(presence, now) && !isInitialReport
    : now - presence.exitedAt >= MIN_ABSENCE_MS;
}

/**
 * Applies the system's report that the phone is inside or outside.
 * `registeredAt` is when the app last registered its regions.
 * @returns {{presence: Presence, isArrival: boolean}}
 */
export function applyRegionEvent(presence, {isInside, registeredAt, now}) {
  const isInitialReport = now - registeredAt <= INITIAL_REPORT_WINDOW_MS;
  const isArrival =
    isInside &&
    hasBeenAway(presence, isInitialReport, now) &&
    now - presence.arrivedAt >= ARRIVAL_COOLDOWN_MS;
  const isEarlierExit = isInitialReport && isExpired(presence, now);
  const isExit = presence.isInside && !isInside && !isEarlierExit;
  return {
    isArrival,
    presence: {
      ...presence,
      isInside,
      updatedAt: now,
      arrivedAt: isArrival ? now : presence.arrivedAt,
      exitedAt: isExit ? now : presence.exitedAt,
    },
  };
}
