/** @jest-environment ./test/reminders/TimeZoneEnvironment.js */
import {
  addDays,
  addMonths,
  getDayDifference,
  getLocalInstant,
  getToday,
  isValidDay,
  listDays,
  listMonthWeeks,
} from '../../src/domain/dates';
import {
  findRangeError,
  listDatePresets,
  listTimePresets,
  moveRange,
} from '../../src/domain/schedule';
import {setLanguage} from '../../src/i18n';
import {formatDateTime, formatDayRange, formatTime} from '../../src/i18n/dates';
import {
  AUCKLAND,
  describeInTimeZones,
  LOS_ANGELES,
  parseInstant,
  setClock,
  TOKYO,
} from '../../test/reminders/clock';

test.each([
  [TOKYO, '2027-06-10T00:00:00.000Z'],
  [LOS_ANGELES, '2027-06-10T16:00:00.000Z'],
  [AUCKLAND, '2027-06-09T21:00:00.000Z'],
])('09:00 on June 10 in %s is %s', (timeZone, expected) => {
  global.setTimeZone(timeZone);

  expect(getLocalInstant('2027-06-10', '09:00')).toBe(Date.parse(expected));
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-6-1', false],
  ['0027-06-01', false],
  [null, false],
])('isValidDay(%p) is %p', (value, expected) => {
  expect(isValidDay(value)).toBe(expected);
});

describeInTimeZones(() => {
  beforeEach(() => {
    setClock('2027-06-01 12:00');
    setLanguage('en');
  });

  test.each(['00:00', '23:59'])('today at %s is the local day', time => {
    setClock(`2027-06-10 ${time}`);

    expect(getToday()).toBe('2027-06-10');
  });

  test('a year of days has no gap or repeat at a clock change', () => {
    const days = listDays('2027-01-01', '2027-12-31');

    expect(new Set(days).size).toBe(365);
    expect(days.at(-1)).toBe('2027-12-31');
  });

  test('day and month arithmetic crosses leap days and years', () => {
    expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
    expect(getDayDifference('2027-12-31', '2028-03-01')).toBe(61);
    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });

  test.each([
    ['2027-02', 1, 4, '2027-02-01'],
    ['2027-02', 0, 5, '2027-01-31'],
    ['2027-05', 0, 6, '2027-04-25'],
    ['2027-05', 6, 5, '2027-05-01'],
  ])(
    '%s from weekday %i has %i weeks from %s',
    (month, weekday, weekCount, startDay) => {
      const weeks = listMonthWeeks(month, weekday);

      expect(weeks).toHaveLength(weekCount);
      expect(weeks[0][0]).toBe(startDay);
    },
  );

  test.each([
    ['2026-12-31', 'endBeforeStart'],
    ['2027-01-01', null],
    ['2028-01-01', null],
    ['2028-01-02', 'rangeTooLong'],
  ])('a range from 2027-01-01 to %s has the error %p', (dateEnd, expected) => {
    expect(findRangeError('2027-01-01', dateEnd)).toBe(expected);
  });

  test('moving a range keeps its length', () => {
    const range = {dateStart: '2027-03-01', dateEnd: '2027-03-04'};

    expect(moveRange(range, '2027-03-13').dateEnd).toBe('2027-03-16');
  });

  test.each([
    ['2027-06-07', '2027-06-12'],
    ['2027-06-12', '2027-06-12'],
    ['2027-06-13', undefined],
  ])('on %s the weekend preset starts on %s', (today, expected) => {
    const weekend = listDatePresets(today).find(({name}) => name === 'weekend');

    expect(weekend?.dateStart).toBe(expected);
  });

  test.each([
    ['2027-06-05 10:00', '2027-06-05 10:00', '2027-06-12 10:00'],
    ['2027-06-05 10:00', '2027-06-19 08:00', '2027-06-19 10:00'],
    ['2027-03-13 10:00', '2027-04-05 12:00', '2027-04-10 10:00'],
  ])(
    'a reminder of %s, seen on %s, has a preset for %s',
    (remindAt, now, expected) => {
      const presets = listTimePresets(
        parseInstant(now),
        parseInstant(remindAt),
      );

      expect(presets).toContainEqual({
        name: 'sameWeekday',
        instant: parseInstant(expected),
      });
    },
  );

  test('the evening preset is gone once the evening has started', () => {
    const presets = listTimePresets(parseInstant('2027-06-01 18:00'));

    expect(presets.map(({name}) => name)).toEqual(['inAnHour', 'morning']);
  });

  test.each([
    ['en', '2027-04-03', null, 'Apr 3'],
    ['en', '2027-04-03', '2027-04-06', 'Apr 3–6'],
    ['en', '2027-12-28', '2028-01-03', 'Dec 28–Jan 3'],
    ['en', '2027-04-03', '2028-04-02', 'Apr 3–Apr 2'],
    ['en', '2028-04-03', '2028-04-06', 'Apr 3–6, 2028'],
    ['ja', '2027-04-03', null, '4月3日'],
    ['ja', '2027-04-28', '2027-05-06', '4/28〜5/6'],
    ['ja', '2028-04-03', null, '2028/4/3'],
  ])('in %s, %s to %s reads "%s"', (language, startDay, endDay, expected) => {
    setLanguage(language);

    expect(formatDayRange(startDay, endDay)).toBe(expected);
  });

  test.each([
    ['2027-06-01 17:30', 'Today 5:30 PM'],
    ['2027-06-02 00:00', 'Tomorrow 12:00 AM'],
    ['2027-06-10 09:00', 'Thu, Jun 10 9:00 AM'],
  ])('%s reads "%s"', (localText, expected) => {
    expect(formatDateTime(parseInstant(localText))).toBe(expected);
  });

  test('times follow a 24-hour clock', () => {
    setLanguage('en', {uses24HourClock: true});

    expect(formatTime('17:30')).toBe('17:30');
  });
});
