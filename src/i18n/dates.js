import moment from 'moment';
import {
  getDayDifference,
  getFirstDay,
  getLocalDay,
  getLocalInstant,
  getMonth,
  getToday,
} from '../domain/dates';
import {t} from './index';

const RELATIVE_DAY_NAMES = {'-1': 'yesterday', 0: 'today', 1: 'tomorrow'};

function applyFormat(day, formatName) {
  return moment(getLocalInstant(day)).format(
    t(`reminders.formats.${formatName}`),
  );
}

function isSameYear(firstDay, secondDay) {
  return firstDay.slice(0, 4) === secondDay.slice(0, 4);
}

/** Adds the year to the format unless `day` is in the current year. */
function formatWithOtherYear(day, formatName) {
  const suffix = isSameYear(day, getToday()) ? '' : 'WithYear';
  return applyFormat(day, formatName + suffix);
}

/**
 * Returns "Apr 3", or "Apr 3–6" if `endDay` is given. The year is named only
 * when no part of the range is in the current one.
 */
export function formatDayRange(startDay, endDay) {
  if (!endDay || endDay === startDay) {
    return formatWithOtherYear(startDay, 'shortDay');
  }
  const isOneMonth = getMonth(startDay) === getMonth(endDay);
  const range = t('reminders.formats.range', {
    start: applyFormat(startDay, 'rangeDay'),
    end: applyFormat(endDay, isOneMonth ? 'rangeDayOfMonth' : 'rangeDay'),
  });
  if ([startDay, endDay].some(day => isSameYear(day, getToday()))) {
    return range;
  }
  return t('reminders.formats.rangeWithYear', {
    range,
    startYear: startDay.slice(0, 4),
    endYear: endDay.slice(0, 4),
  });
}

/** Returns "Sat, Apr 3". */
export function formatDay(day) {
  return formatWithOtherYear(day, 'day');
}

/** Returns "Saturday, April 3, 2027". */
export function formatFullDay(day) {
  return applyFormat(day, 'fullDay');
}

/** Returns "Yesterday", "Today" or "Tomorrow", or else the same as formatDay. */
function formatRelativeDay(day) {
  const name = RELATIVE_DAY_NAMES[getDayDifference(getToday(), day)];
  return name ? t(`reminders.days.${name}`) : formatDay(day);
}

/** Returns "April 2027". */
export function formatMonth(month) {
  return applyFormat(getFirstDay(month), 'month');
}

/** Returns an `HH:mm` time on the user's 12- or 24-hour clock. */
export function formatTime(time) {
  return moment.utc(time, 'HH:mm').format('LT');
}

/** Returns "Sat 5:30 PM". */
export function formatWeekdayTime(instant) {
  const weekday = applyFormat(getLocalDay(instant), 'weekday');
  return `${weekday} ${moment(instant).format('LT')}`;
}

/** Returns "Today 5:30 PM" or "Sat, Apr 3 5:30 PM". */
export function formatDateTime(instant) {
  const day = formatRelativeDay(getLocalDay(instant));
  return `${day} ${moment(instant).format('LT')}`;
}
