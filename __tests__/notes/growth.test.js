import fc from 'fast-check';
import {STAGES} from '../../src/domain/growth';
import {
  applyContentChanges,
  buildNote,
  endVisit,
  startVisit,
} from '../../src/domain/notes';
import {buildTestNote} from '../../test/builders';

function writeBody(note, body) {
  return applyContentChanges(note, {body}, 0);
}

function writeItems(note, itemCount) {
  const {items} = buildTestNote({items: Array(itemCount).fill('rice')});
  return applyContentChanges(note, {items}, 0);
}

test('the first visit never hatches the egg', () => {
  const note = startVisit(buildNote({id: 'a', kind: 'text', createdAt: 0}));

  const writtenNote = endVisit(writeBody(note, 'a'.repeat(2000)));

  expect(writtenNote).toMatchObject({stage: 'egg', openCount: 0});
});

test.each([
  [19, 'egg'],
  [20, 'hatchling'],
  [299, 'hatchling'],
  [300, 'grown'],
  [1499, 'grown'],
  [1500, 'elder'],
])('adding %i characters after creation gives %s', (length, expected) => {
  expect(writeBody(buildTestNote(), 'a'.repeat(length)).stage).toBe(expected);
});

test('characters from the first visit count once the egg has hatched', () => {
  const note = buildTestNote({body: 'a'.repeat(300)});

  expect(startVisit(startVisit(note)).stage).toBe('grown');
});

test.each([
  [9, 'hatchling'],
  [10, 'grown'],
  [39, 'grown'],
  [40, 'elder'],
])('a list of %i items is %s', (itemCount, expected) => {
  const list = buildTestNote({items: []});

  expect(writeItems(list, itemCount).stage).toBe(expected);
});

test('a list that is cleared every week still matures', () => {
  const list = [5, 0, 5].reduce(writeItems, buildTestNote({items: []}));

  expect(list.stage).toBe('grown');
});

test('converting composed kana adds no characters', () => {
  const composedNote = writeBody(buildTestNote(), 'ぎゅうにゅう');

  expect(writeBody(composedNote, '牛乳').editChars).toBe(6);
});

test('the species is fixed at hatching', () => {
  const hatchling = writeBody(buildTestNote(), 'a note of only six words');

  const elder = writeBody(hatchling, '長い日記。'.repeat(400));

  expect(elder.species).toBe(hatchling.species);
});

test('no sequence of visits and edits takes a stage back', () => {
  const operation = fc.oneof(
    fc.constantFrom(startVisit, endVisit),
    fc.nat(900).map(length => note => writeBody(note, 'あ'.repeat(length))),
    fc.nat(25).map(itemCount => note => writeItems(note, itemCount)),
  );
  const kinds = fc.constantFrom('text', 'list');

  fc.assert(
    fc.property(kinds, fc.array(operation, {size: 'medium'}), (kind, steps) => {
      let note = buildNote({id: 'a', kind, createdAt: 0});
      for (const applyStep of steps) {
        const previousIndex = STAGES.indexOf(note.stage);
        note = applyStep(note);
        expect(STAGES.indexOf(note.stage)).toBeGreaterThanOrEqual(
          previousIndex,
        );
      }
    }),
    {seed: 1},
  );
});
