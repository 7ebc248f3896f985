import fs from 'node:fs';
import path from 'node:path';
import moment from 'moment';
import {setLanguage, t} from '../../src/i18n';
import {EN_MESSAGES} from '../../src/i18n/en';
import {JA_MESSAGES} from '../../src/i18n/ja';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

function listKeys(messages, prefix = '') {
  const keys = Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name.replace(/_(zero|one|other)$/, '')
      : listKeys(value, `${prefix}${name}.`),
  );
  return Array.from(new Set(keys)).sort();
}

afterEach(() => setLanguage('en'));

test('English and Japanese have the same messages', () => {
  expect(listKeys(JA_MESSAGES)).toEqual(listKeys(EN_MESSAGES));
});

test('every key that the source names has a message', () => {
  const namespaces = Object.keys(EN_MESSAGES).join('|');
  const keyPattern = new RegExp(`(?<=')(?:${namespaces})\\.[\\w.]+(?=')`, 'g');
  const definedKeys = listKeys(EN_MESSAGES);

  const missingKeys = fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName)))
    .flatMap(source => String(source).match(keyPattern) ?? [])
    .filter(key => !definedKeys.includes(key));

  expect(missingKeys).toEqual([]);
});

test.each(['{{name}}', '$t(common.back)', '$& <b>&amp;'])(
  'the value %s is inserted as text',
  name => {
    expect(t('garden.hatched', {name})).toBe(`${name} hatched!`);
  },
);

test('a value that names another placeholder is inserted as text', () => {
  const values = {species: '{{stage}}', stage: 'elder'};

  expect(t('garden.form', values)).toBe('{{stage}}, elder');
});

test('times follow the 24-hour setting of the phone', () => {
  setLanguage('en', {uses24HourClock: true});

  expect(moment('2027-06-10T17:30').format('LT')).toBe('17:30');
});

test('weeks start on the first weekday of the phone', () => {
  setLanguage('en', {firstWeekday: 1});

  expect(moment('2027-06-10').startOf('week').format('dddd')).toBe('Monday');
});
