import {DAY_MS} from './durations.js';

// A day is a `YYYY-MM-DD` string, a month `YYYY-MM` and a time of day `HH:mm`.
// None has a time zone, and each kind sorts and compares as a string.

export const DAYS_PER_WEEK = 7;

const DAY_PATTERN = /^[1-9]\d{3}-\d\d-\d\d$/;

function padNumber(number, length = 2) {
  return String(number).padStart(length, '0');
}

function buildDay(year, monthIndex, dayOfMonth) {
  return `${padNumber(year, 4)}-${padNumber(monthIndex + 1)}-${padNumber(dayOfMonth)}`;
}

/** Returns `[year, monthIndex, dayOfMonth]`, as Date takes them. */
function splitDay(day) {
  return [Number(day.slice(0, 4)), day.slice(5, 7) - 1, getDayOfMonth(day)];
}

// UTC serves only as a calendar in which every day has 24 hours.
function toEpochDay(day) {
  return Date.UTC(...splitDay(day)) / DAY_MS;
}

function fromEpochDay(epochDay) {
  const date = new Date(epochDay * DAY_MS);
  return buildDay(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

export function getDayOfMonth(day) {
  return Number(day.slice(8));
}

export function isValidDay(value) {
  return (
    typeof value === 'string' &&
    DAY_PATTERN.test(value) &&
    addDays(value, 0) === value
  );
}

/** Returns the day of `instant` in the phone's time zone. */
export function getLocalDay(instant) {
  const date = new Date(instant);
  return buildDay(date.getFullYear(), date.getMonth(), date.getDate());
}

/** Returns the time of day of `instant` in the phone's time zone. */
export function getLocalTime(instant) {
  const date = new Date(instant);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

/** Returns the instant of `time` on `day` in the phone's time zone. */
export function getLocalInstant(day, time = '00:00') {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(...splitDay(day), hours, minutes).getTime();
}

export function getToday() {
  return getLocalDay(Date.now());
}

export function addDays(day, dayCount) {
  return fromEpochDay(toEpochDay(day) + dayCount);
}

/** Returns `endDay` minus `startDay`: 0 for the same day. */
export function getDayDifference(startDay, endDay) {
  return toEpochDay(endDay) - toEpochDay(startDay);
}

/** Returns the days from `startDay` to `endDay`, both included. */
export function listDays(startDay, endDay) {
  const length = getDayDifference(startDay, endDay) + 1;
  return Array.from({length}, (_, index) => addDays(startDay, index));
}

/** Both limits are included, and either may be absent. */
export function isDayWithin(day, minimumDay, maximumDay) {
  return day >= (minimumDay ?? day) && day <= (maximumDay ?? day);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(day) {
  return new Date(toEpochDay(day) * DAY_MS).getUTCDay();
}

export function getMonth(day) {
  return day.slice(0, 7);
}

export function getFirstDay(month) {
  return `${month}-01`;
}

export function addMonths(month, monthCount) {
  const [year, monthIndex] = splitDay(getFirstDay(month));
  const firstEpochDay = Date.UTC(year, monthIndex + monthCount) / DAY_MS;
  return getMonth(fromEpochDay(firstEpochDay));
}

/**
 * Returns the whole weeks that cover `month`, each an array of seven days that
 * starts on `firstWeekday`.
 */
export function listMonthWeeks(month, firstWeekday) {
  const firstDay = getFirstDay(month);
  const leadingDayCount =
    (getWeekday(firstDay) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startDay = addDays(firstDay, -leadingDayCount);
  const [year, monthIndex] = splitDay(firstDay);
  const dayCount =
    Date.UTC(year, monthIndex + 1) / DAY_MS - toEpochDay(startDay);
  const length = Math.ceil(dayCount / DAYS_PER_WEEK);
  return Array.from({length}, (_, weekIndex) => {
    const weekStartDay = addDays(startDay, weekIndex * DAYS_PER_WEEK);
    return listDays(weekStartDay, addDays(weekStartDay, DAYS_PER_WEEK - 1));
  });
}
