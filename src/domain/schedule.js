import {
  addDays,
  DAYS_PER_WEEK,
  getDayDifference,
  getLocalDay,
  getLocalInstant,
  getLocalTime,
  getWeekday,
} from './dates.js';
import {HOUR_MS, MINUTE_MS} from './durations.js';
import {isActiveNote} from './notes.js';

export const MAX_RANGE_DAY_COUNT = 366;
export const START_DAY_REMINDER_TIME = '09:00';
export const TIME_PERMISSIONS = ['notifications'];
export const PLACE_PERMISSIONS = ['location', 'notifications'];

const EVENING_TIME = '18:00';
const SATURDAY = 6;
const PRESET_STEP_MS = 5 * MINUTE_MS;

const SCHEDULE_FIELDS = [
  'dateStart',
  'dateEnd',
  'remindsOnStartDay',
  'remindAt',
  'placeId',
  'deletedAt',
];

/** Returns whether `note` is outside the trash and has a date or a time. */
export function isDatedNote(note) {
  return isActiveNote(note) && Boolean(note.dateStart || note.remindAt);
}

/** Either note may be undefined. */
export function hasSameSchedule(firstNote, secondNote) {
  return SCHEDULE_FIELDS.every(
    field => firstNote?.[field] === secondNote?.[field],
  );
}

/** Returns 'endBeforeStart', 'rangeTooLong' or null. */
export function findRangeError(dateStart, dateEnd) {
  const dayCount = getDayDifference(dateStart, dateEnd ?? dateStart) + 1;
  if (dayCount < 1) {
    return 'endBeforeStart';
  }
  return dayCount > MAX_RANGE_DAY_COUNT ? 'rangeTooLong' : null;
}

/** Returns the range moved to `dateStart`, with its length kept. */
export function moveRange(range, dateStart) {
  const dayCount = getDayDifference(range.dateStart, dateStart);
  return {
    dateStart,
    dateEnd: range.dateEnd && addDays(range.dateEnd, dayCount),
  };
}

/** Returns when `note` reminds, or null. A time replaces 09:00. */
export function getReminderInstant({dateStart, remindsOnStartDay, remindAt}) {
  if (remindAt) {
    return remindAt;
  }
  return dateStart && remindsOnStartDay
    ? getLocalInstant(dateStart, START_DAY_REMINDER_TIME)
    : null;
}

export function hasUpcomingReminder(note, now) {
  return (getReminderInstant(note) ?? 0) > now;
}

export function listDatePresets(today) {
  // On a Sunday, this weekend's Saturday is yesterday.
  const saturday = addDays(
    today,
    SATURDAY - (getWeekday(today) || DAYS_PER_WEEK),
  );
  const weekend = {
    name: 'weekend',
    dateStart: saturday,
    dateEnd: addDays(saturday, 1),
  };
  return [
    {name: 'today', dateStart: today, dateEnd: null},
    {name: 'tomorrow', dateStart: addDays(today, 1), dateEnd: null},
    weekend,
  ].filter(preset => preset.dateStart >= today);
}

/** Returns the first instant after `now` with the weekday and time of `instant`. */
function getNextWeeklyInstant(instant, now) {
  const day = getLocalDay(instant);
  const elapsedWeekCount = Math.floor(
    getDayDifference(day, getLocalDay(now)) / DAYS_PER_WEEK,
  );
  return [elapsedWeekCount, elapsedWeekCount + 1]
    .map(weekCount => addDays(day, weekCount * DAYS_PER_WEEK))
    .map(nextDay => getLocalInstant(nextDay, getLocalTime(instant)))
    .find(nextInstant => nextInstant > now);
}

/** A `remindAt` that has passed adds a preset on its weekday and time. */
export function listTimePresets(now, remindAt = null) {
  const hasPassed = remindAt !== null && remindAt <= now;
  const today = getLocalDay(now);
  return [
    {
      name: 'inAnHour',
      instant: Math.round((now + HOUR_MS) / PRESET_STEP_MS) * PRESET_STEP_MS,
    },
    {name: 'evening', instant: getLocalInstant(today, EVENING_TIME)},
    {
      name: 'morning',
      instant: getLocalInstant(addDays(today, 1), START_DAY_REMINDER_TIME),
    },
    {
      name: 'sameWeekday',
      instant: hasPassed ? getNextWeeklyInstant(remindAt, now) : null,
    },
  ].filter(preset => preset.instant > now);
}

/** Returns the time that the reminder form starts with. */
export function suggestReminderInstant({dateStart, remindAt}, now) {
  return [
    remindAt,
    getReminderInstant({dateStart, remindsOnStartDay: true}),
    listTimePresets(now)[0].instant,
  ].find(instant => instant > now);
}

/** Returns the permissions without which a reminder of `note` cannot fire. */
export function listRequiredPermissions(note, now) {
  if (note.placeId) {
    return PLACE_PERMISSIONS;
  }
  return hasUpcomingReminder(note, now) ? TIME_PERMISSIONS : [];
}
