import {addDays, getLocalDay, getLocalInstant, isDayWithin} from './dates.js';
import {getReminderInstant} from './schedule.js';

const RANGE_LANE_COUNT = 2;

/**
 * @typedef {object} DayMarks
 * @property {number} noteCount
 * @property {number} dotCount Notes of the day that have no bar.
 * @property {(?{isStart: boolean, isEnd: boolean})[]} bars One entry per lane.
 */

function coversDay({dateStart, dateEnd}, day) {
  return (
    Boolean(dateStart) && isDayWithin(day, dateStart, dateEnd ?? dateStart)
  );
}

/** Returns a predicate for a note's time falling within the given days. */
function createTimeFilter(firstDay, lastDay) {
  const startInstant = getLocalInstant(firstDay);
  const endInstant = getLocalInstant(addDays(lastDay, 1));
  return ({remindAt}) =>
    remindAt !== null && remindAt >= startInstant && remindAt < endInstant;
}

/** Returns the notes dated or timed on `day`: untimed first, then by time. */
export function listDayNotes(notes, day) {
  const isTimedOnDay = createTimeFilter(day, day);
  return notes
    .filter(note => coversDay(note, day) || isTimedOnDay(note))
    .map(note => ({note, instant: getReminderInstant(note) ?? 0}))
    .sort(
      (first, second) =>
        first.instant - second.instant ||
        first.note.createdAt - second.note.createdAt,
    )
    .map(({note}) => note);
}

function listCoveredDays({dateStart, dateEnd}, days) {
  const endDay = dateEnd ?? dateStart;
  if (!dateStart || dateStart > days.at(-1) || endDay < days[0]) {
    return [];
  }
  return days.filter(day => day >= dateStart && day <= endDay);
}

/** Puts `note` in the first free lane; with none free it stays a dot. */
function addRangeBar(marksByDay, {note, coveredDays}) {
  const laneIndex = marksByDay.get(coveredDays[0]).bars.indexOf(null);
  if (laneIndex === -1) {
    return;
  }
  for (const day of coveredDays) {
    const marks = marksByDay.get(day);
    marks.dotCount -= 1;
    marks.bars[laneIndex] = {
      isStart: day === note.dateStart,
      isEnd: day === note.dateEnd,
    };
  }
}

/**
 * Lays out `notes` over consecutive `days`. A range keeps one lane throughout.
 * @returns {Map<string, DayMarks>}
 */
export function buildDayMarks(notes, days) {
  const marksByDay = new Map(
    days.map(day => [
      day,
      {noteCount: 0, dotCount: 0, bars: Array(RANGE_LANE_COUNT).fill(null)},
    ]),
  );
  const rangesByFirstDay = new Map(days.map(day => [day, []]));
  const isTimedInDays = createTimeFilter(days[0], days.at(-1));

  function countNote(day) {
    const marks = marksByDay.get(day);
    marks.noteCount += 1;
    marks.dotCount += 1;
  }

  for (const note of notes) {
    const coveredDays = listCoveredDays(note, days);
    coveredDays.forEach(countNote);
    if (note.dateEnd && coveredDays.length > 0) {
      rangesByFirstDay.get(coveredDays[0]).push({note, coveredDays});
    }
    const reminderDay = isTimedInDays(note) && getLocalDay(note.remindAt);
    if (reminderDay && !coversDay(note, reminderDay)) {
      countNote(reminderDay);
    }
  }
  // In order of first day, a lane that is free on that day stays free.
  for (const ranges of rangesByFirstDay.values()) {
    ranges.forEach(range => addRangeBar(marksByDay, range));
  }
  return marksByDay;
}
