/** @jest-environment ./test/reminders/TimeZoneEnvironment.js */
import {buildDayMarks, listDayNotes} from '../../src/domain/calendar';
import {listDays} from '../../src/domain/dates';
import {buildTestNote} from '../../test/builders';
import {describeInTimeZones, parseInstant} from '../../test/reminders/clock';

const JUNE_DAYS = listDays('2027-06-01', '2027-06-30');
const MIDDLE = {isStart: false, isEnd: false};

function buildMarks(...notes) {
  return buildDayMarks(notes.map(buildTestNote), JUNE_DAYS);
}

function buildRange(start, end) {
  return {dateStart: `2027-${start}`, dateEnd: `2027-${end}`};
}

describeInTimeZones(() => {
  test('a range has a bar from its first day to its last', () => {
    const marks = buildMarks(buildRange('06-05', '06-07'));

    expect(
      listDays('2027-06-04', '2027-06-08').map(day => marks.get(day).bars[0]),
    ).toEqual([
      null,
      {isStart: true, isEnd: false},
      MIDDLE,
      {isStart: false, isEnd: true},
      null,
    ]);
  });

  test('a range that spans the whole month is open at both ends', () => {
    const marks = buildMarks(buildRange('05-01', '07-31'));

    expect(marks.get('2027-06-01').bars[0]).toEqual(MIDDLE);
    expect(marks.get('2027-06-30').bars[0]).toEqual(MIDDLE);
  });

  test('a bar keeps its lane after the bar above it ends', () => {
    const marks = buildMarks(
      buildRange('06-03', '06-12'),
      buildRange('06-01', '06-04'),
    );

    expect(marks.get('2027-06-10').bars).toEqual([null, MIDDLE]);
  });

  test('a range with no free lane shows as dots', () => {
    const range = buildRange('06-01', '06-04');

    expect(buildMarks(range, range, range).get('2027-06-02')).toEqual({
      noteCount: 3,
      dotCount: 1,
      bars: [MIDDLE, MIDDLE],
    });
  });

  test.each(['00:00', '23:59'])(
    'a reminder at %s marks its local day',
    time => {
      const marks = buildMarks({remindAt: parseInstant(`2027-06-10 ${time}`)});

      expect(marks.get('2027-06-10').dotCount).toBe(1);
    },
  );

  test('a note dated and timed on one day counts once', () => {
    const marks = buildMarks({
      dateStart: '2027-06-10',
      remindAt: parseInstant('2027-06-10 17:00'),
    });

    expect(marks.get('2027-06-10').noteCount).toBe(1);
  });

  test('a day lists untimed notes first, then the rest by time', () => {
    const notes = [
      {title: 'Evening', remindAt: parseInstant('2027-06-10 18:00')},
      {title: 'Morning', dateStart: '2027-06-10', remindsOnStartDay: true},
      {title: 'Other day', dateStart: '2027-06-11'},
      {title: 'Trip', ...buildRange('06-08', '06-10')},
    ].map(buildTestNote);

    expect(listDayNotes(notes, '2027-06-10').map(note => note.title)).toEqual([
      'Trip',
      'Morning',
      'Evening',
    ]);
  });
});
