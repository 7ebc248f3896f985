import {normalizeSearchText} from '../../src/domain/search_text';
import {SearchIndex} from '../../src/domain/SearchIndex';
import {buildTestNote} from '../../test/builders';

function isMatch(text, query) {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}

test.each([
  ['明日は卵と牛乳を買う', '卵'],
  ['记得买，USB线2根', 'usb'],
  ['ﾊﾞﾅﾅ', 'ばなな'],
  ['ハ゛ナナ', 'ばなな'],
  ['ＵＳＢ　ケーブル', 'usb けーぶる'],
  ['Crème fraîche', 'creme'],
  ['Smør', 'smor'],
  ['İncir', 'incir'],
  ['Straße', 'STRASSE'],
  ['ΟΔΟΣΤΡΩΜΑ', 'οδος'],
  ['Mia’s birthday', "mia's"],
  ['oat\r\nmilk', ' oat  milk '],
  ['party🎂friday', '🎂'],
  ['love \u2764\ufe0f', '\u2764'],
  ['love \u2764', '\u2764\ufe0f'],
])('%j matches %j', (text, query) => {
  expect(isMatch(text, query)).toBe(true);
});

test.each([
  ['かぎ', 'かき'],
  ['パン', 'ばん'],
  ['milk', 'm.lk'],
])('%j does not match %j', (text, query) => {
  expect(isMatch(text, query)).toBe(false);
});

test.each([{title: 'tofu'}, {body: 'tofu'}, {items: ['rice', 'tofu']}])(
  'a search finds the word in %j',
  fields => {
    const notes = [buildTestNote(fields)];

    expect(new SearchIndex().findMatches(notes, 'tofu').matches).toEqual(notes);
  },
);

test('a query does not match across two items', () => {
  const notes = [buildTestNote({items: ['oat', 'milk']})];

  expect(new SearchIndex().findMatches(notes, 'oat milk').matches).toEqual([]);
});
