import {runInAction} from 'mobx';
import {addDays, getLocalInstant, getToday} from '../../src/domain/dates';
import {hashString} from '../../src/domain/hash';

export const NOTES_PER_DATED_NOTE = 5;

const PAST_DAY_COUNT = 30;
const SPREAD_DAY_COUNT = 365;

function buildSchedule(noteId) {
  const drawInteger = (name, bound) => hashString(`${noteId}:${name}`) % bound;
  const day = addDays(
    getToday(),
    drawInteger('day', SPREAD_DAY_COUNT) - PAST_DAY_COUNT,
  );
  const schedules = [
    {dateStart: day, remindsOnStartDay: true},
    {
      dateStart: day,
      dateEnd: addDays(day, 1 + drawInteger('length', 10)),
      remindsOnStartDay: true,
    },
    {dateStart: day, remindAt: getLocalInstant(day, '17:30')},
  ];
  return schedules[drawInteger('kind', schedules.length)];
}

/** Gives every fifth note a date and a reminder, spread over a year. */
export function addSampleDates({noteStore}) {
  runInAction(() =>
    noteStore.activeNotes
      .filter((_, index) => index % NOTES_PER_DATED_NOTE === 0)
      .forEach(note => noteStore.updateNote(note.id, buildSchedule(note.id))),
  );
}
