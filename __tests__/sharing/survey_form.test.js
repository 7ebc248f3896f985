import {clampWindowEnd, parseSurveyForm} from '../../src/domain/shared_gardens';

function parseFields({optionsText = 'Zoo\nMuseum', ...fields}) {
  return parseSurveyForm({
    template: 'vote',
    question: 'Where to?',
    optionsTexts: {vote: optionsText},
    startDay: '2027-07-01',
    endDay: '2027-07-07',
    dayFilter: 'all',
    excludedDays: [],
    ...fields,
  });
}

test('blank lines and surrounding spaces are not options', () => {
  const {output} = parseFields({optionsText: '\u3000Zoo \r\n\r\nMuseum\n'});

  expect(output.options).toEqual(['Zoo', 'Museum']);
});

test('the weekend filter keeps Saturdays and Sundays', () => {
  const {output} = parseFields({template: 'datepick', dayFilter: 'weekends'});

  expect(output.days).toEqual(['2027-07-03', '2027-07-04']);
});

test("another template's fields stay out of the survey", () => {
  expect(parseFields({template: 'note'}).output).toEqual({
    type: 'note',
    question: 'Where to?',
  });
});

test.each([
  ['question', 'required', {question: ' \n'}],
  ['question', 'tooLong', {question: 'a'.repeat(301)}],
  ['options', 'tooFewOptions', {optionsText: 'Zoo, Museum'}],
  ['options', 'duplicateOptions', {optionsText: 'Zoo\n Zoo'}],
  ['options', 'lineTooLong', {optionsText: `Zoo\n${'a'.repeat(101)}`}],
  ['options', 'tooManyLines', {optionsText: [...Array(21).keys()].join('\n')}],
  [
    'days',
    'noDays',
    {template: 'datepick', endDay: '2027-07-02', dayFilter: 'weekends'},
  ],
])('the %s field reports %s', (fieldName, code, fields) => {
  expect(parseFields(fields)).toMatchObject({
    output: null,
    errors: {[fieldName]: {code}},
  });
});

test.each([
  ['2027-06-01', '2027-07-01'],
  ['2027-07-10', '2027-07-10'],
  ['2027-12-01', '2027-09-30'],
])('a window from July 1 to %s ends on %s', (endDay, expectedDay) => {
  expect(clampWindowEnd('2027-07-01', endDay)).toBe(expectedDay);
});
