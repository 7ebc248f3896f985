/** @jest-environment ./test/reminders/TimeZoneEnvironment.js */
import {formatDayRange} from '../../src/i18n/dates';
import {
  AUCKLAND,
  describeInTimeZones,
  LOS_ANGELES,
  parseInstant,
  setClock,
  TOKYO,
} from '../../test/reminders/clock';
import {
  createReminderStore,
  listTitles,
  reopenApp,
} from '../../test/reminders/store';

const HOUR_MS = 60 * 60 * 1000;
const JUNE_10 = {
  dateStart: '2027-06-10',
  dateEnd: null,
  remindsOnStartDay: true,
};

function createStoreWithNote(fields) {
  return createReminderStore({notes: [{title: 'Trip', ...fields}]});
}

function listFireInstants(notifier) {
  return notifier.listTriggers().map(trigger => trigger.fireAt);
}

test('a note dated in Tokyo keeps its day in Los Angeles and fires at 09:00 there', async () => {
  global.setTimeZone(TOKYO);
  setClock('2027-06-01 12:00');
  const {appState, noteId, noteStore, notifier} =
    await createStoreWithNote(JUNE_10);

  global.setTimeZone(LOS_ANGELES);
  await reopenApp(appState);

  expect(formatDayRange(noteStore.getNote(noteId).dateStart)).toBe('Jun 10');
  expect(listFireInstants(notifier)).toEqual([
    Date.parse('2027-06-10T09:00-07:00'),
  ]);
});

test('09:00 reminders across Auckland’s clock change are 23 hours apart', async () => {
  global.setTimeZone(AUCKLAND);
  setClock('2027-09-01 12:00');

  const {notifier} = await createReminderStore({
    notes: ['2027-09-25', '2027-09-26'].map(dateStart => ({
      ...JUNE_10,
      dateStart,
    })),
  });

  const firstInstant = Date.parse('2027-09-25T09:00+12:00');
  expect(listFireInstants(notifier)).toEqual([
    firstInstant,
    firstInstant + 23 * HOUR_MS,
  ]);
});

test('a 09:00 that a flight skipped is shown on arrival', async () => {
  global.setTimeZone(LOS_ANGELES);
  setClock('2027-06-09 08:00');
  const {appState, notifier} = await createStoreWithNote(JUNE_10);

  global.setTimeZone(TOKYO);
  setClock('2027-06-10 14:00');
  await reopenApp(appState);

  expect(listTitles(notifier.displayed)).toEqual(['Trip']);
});

test('a time reminder is set again for the same instant in a new zone', async () => {
  global.setTimeZone(TOKYO);
  setClock('2027-06-01 12:00');
  const remindAt = parseInstant('2027-06-10 18:00');
  const {appState, notifier} = await createStoreWithNote({remindAt});

  global.setTimeZone(LOS_ANGELES);
  await reopenApp(appState);

  expect(notifier.listCalls('schedule')).toMatchObject([
    {fireAt: remindAt},
    {fireAt: remindAt},
  ]);
});

describeInTimeZones(() => {
  beforeEach(() => setClock('2027-06-01 12:00'));

  test('a range reminds at 09:00 on its first day', async () => {
    const {noteId, notifier, reminderStore} = await createStoreWithNote();

    await reminderStore.setDates(noteId, {...JUNE_10, dateEnd: '2027-06-12'});

    expect(listFireInstants(notifier)).toEqual([
      parseInstant('2027-06-10 09:00'),
    ]);
  });

  test('a date alone schedules nothing', async () => {
    const {notifier} = await createStoreWithNote({dateStart: '2027-06-10'});

    expect(notifier.listTriggers()).toEqual([]);
  });

  test('a time replaces 09:00', async () => {
    const {noteId, notifier, reminderStore} =
      await createStoreWithNote(JUNE_10);
    const remindAt = parseInstant('2027-06-10 17:30');

    await reminderStore.setReminder(noteId, {remindAt});

    expect(listFireInstants(notifier)).toEqual([remindAt]);
  });

  test('a time that has fired does not replace a new 09:00', async () => {
    const {noteId, notifier, reminderStore} = await createStoreWithNote({
      remindAt: parseInstant('2027-05-01 17:30'),
    });

    await reminderStore.setDates(noteId, JUNE_10);

    expect(listFireInstants(notifier)).toEqual([
      parseInstant('2027-06-10 09:00'),
    ]);
  });

  test('after 09:00 the date saves without its reminder', async () => {
    setClock('2027-06-10 09:00');
    const {noteId, noteStore, reminderStore} = await createStoreWithNote();

    expect(await reminderStore.setDates(noteId, JUNE_10)).toBe('timePassed');
    expect(noteStore.getNote(noteId)).toMatchObject({
      ...JUNE_10,
      remindsOnStartDay: false,
    });
  });

  test('a range of one day is stored with no end', async () => {
    const {noteId, noteStore, reminderStore} = await createStoreWithNote();

    await reminderStore.setDates(noteId, {...JUNE_10, dateEnd: '2027-06-10'});

    expect(noteStore.getNote(noteId)).toMatchObject(JUNE_10);
  });

  test('a backward range changes nothing', async () => {
    const {noteId, noteStore, reminderStore} = await createStoreWithNote();

    const failure = await reminderStore.setDates(noteId, {
      ...JUNE_10,
      dateEnd: '2027-06-09',
    });

    expect(failure).toBe('endBeforeStart');
    expect(noteStore.getNote(noteId).dateStart).toBeNull();
  });
});
