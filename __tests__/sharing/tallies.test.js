import {listBestDays, tallyDays, tallyItems} from '../../src/domain/tallies';

const DAYS = ['2027-07-01', '2027-07-02', '2027-07-03'];

function tallyMarks(...markLists) {
  return tallyDays(
    DAYS,
    markLists.map((marks, index) => ({name: `Parent ${index}`, marks})),
  );
}

function buildListAnswer(name, ...texts) {
  return {name, items: texts.map(text => ({text}))};
}

test('the day on which most people are available comes first', () => {
  const tallies = tallyMarks(['yes', 'no', 'maybe'], ['no', 'no', 'maybe']);

  expect(tallies.map(({day}) => day)).toEqual([DAYS[2], DAYS[0], DAYS[1]]);
});

test('firm yeses break a tie between days', () => {
  const tallies = tallyMarks(['maybe', 'yes', 'no']);

  expect(listBestDays(tallies).map(({day}) => day)).toEqual([DAYS[1]]);
});

test('days with equal counts are all best, earliest first', () => {
  const tallies = tallyMarks(['yes', 'no', 'yes']);

  expect(listBestDays(tallies).map(({day}) => day)).toEqual([DAYS[0], DAYS[2]]);
});

test('no day is best when nobody is available', () => {
  expect(listBestDays(tallyMarks(['no', 'no', 'no']))).toEqual([]);
});

test('items are counted across case and width, most requested first', () => {
  const tallies = tallyItems([
    buildListAnswer('Aki', 'Cups', 'Tea'),
    buildListAnswer('Ben', 'ＴＥＡ'),
  ]);

  expect(tallies).toEqual([
    {label: 'Tea', names: ['Aki', 'Ben']},
    {label: 'Cups', names: ['Aki']},
  ]);
});

test('an item that one answer repeats counts once', () => {
  expect(tallyItems([buildListAnswer('Aki', 'tea', 'tea')])).toEqual([
    {label: 'tea', names: ['Aki']},
  ]);
});
