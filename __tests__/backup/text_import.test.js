import {formatNoteText} from '../../src/domain/note_text';
import {parseTextNote} from '../../src/domain/text_import';

const ITEMS = [
  {text: 'milk', checked: false},
  {text: 'eggs', checked: true},
];

test('a text file is titled with its name', () => {
  expect(parseTextNote('Plan v1.2.txt', 'Paint\n\n  the fence')).toMatchObject({
    kind: 'text',
    title: 'Plan v1.2',
    body: 'Paint\n\n  the fence',
  });
});

test('a decomposed file name gives the same title as a composed one', () => {
  expect(parseTextNote('ピアノ.txt'.normalize('NFD'), 'a').title).toBe(
    'ピアノ',
  );
});

test('a Markdown file is titled with its opening heading', () => {
  expect(parseTextNote('a.md', '# Kyoto\n\nTemples')).toMatchObject({
    title: 'Kyoto',
    body: 'Temples',
  });
});

test.each([
  '- [ ] milk\n- [x] eggs',
  '* [ ] milk\n\n    * [X] eggs\n',
  '- milk\n- [x] eggs',
  '1. [ ] milk\n2. [x] eggs',
  '［　］milk\n［ｘ］eggs',
  '☐ milk\r☑ eggs',
])('%j becomes a list with its checks', text => {
  expect(parseTextNote('Shop.md', text)).toMatchObject({
    kind: 'list',
    title: 'Shop',
    body: '',
    items: ITEMS,
  });
});

test('text after a line separator in a heading is kept', () => {
  expect(parseTextNote('a.md', '# Kyoto\u2028Temples')).toMatchObject({
    title: 'Kyoto',
    body: 'Temples',
  });
});

test.each(['12. März', '○○さんに電話', '[x](https://park.example)'])(
  'the item %j keeps what resembles a marker',
  text => {
    expect(parseTextNote('a.md', `- ${text}`).items).toEqual([
      {text, checked: false},
    ]);
  },
);

test('a list that the app wrote as text comes back as that list', () => {
  const note = {title: 'Groceries', body: '', items: ITEMS};

  expect(parseTextNote('a.txt', formatNoteText(note))).toMatchObject(note);
});

test.each([
  ['numbered steps', '1. Boil\n2. Drain'],
  ['an outline', '- Trip\n  - Kyoto'],
  ['bold lines', '**When** May\n**Where** Nara'],
  ['an ellipsis', '・・・そして朝'],
  ['a link', '[x](https://park.example)'],
  ['prose around a checklist', 'Before\n- [ ] milk\nAfter'],
])('a file of %s stays text, unchanged', (_, body) => {
  expect(parseTextNote('a.md', body)).toMatchObject({kind: 'text', body});
});
