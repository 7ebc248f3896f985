import {addSampleNotes} from '../../dev/sample_notes';
import {containsTile, HOME_GARDEN_ID} from '../../src/domain/gardens';
import {selectQuickNotes} from '../../src/domain/quick_notes';
import {getDayPhase} from '../../src/domain/scenery';
import {buildTestNote} from '../../test/builders';
import {createTestStore} from '../../test/store';

const POND_POSITION = {gardenId: HOME_GARDEN_ID, tileX: 0, tileY: 5};

async function createFilledStore(noteCount) {
  const {store} = await createTestStore();
  await addSampleNotes(store, noteCount);
  return store;
}

test('every note gets a tile of its own', async () => {
  const {noteStore} = await createFilledStore(500);

  const tiles = noteStore.activeNotes.map(
    note => `${note.tileX}:${note.tileY}`,
  );

  expect(new Set(tiles).size).toBe(500);
});

test('the garden grows to hold every note', async () => {
  const {gardenStore, noteStore} = await createFilledStore(500);

  const outsideNotes = noteStore.activeNotes.filter(
    note => !containsTile(gardenStore.currentGarden, note),
  );

  expect(outsideNotes).toEqual([]);
});

test('a restored note moves if its tile has been taken', async () => {
  const {noteStore} = await createFilledStore(1);
  const [{id, tileX, tileY}] = noteStore.activeNotes;
  noteStore.trashNote(id);
  const newNoteId = noteStore.createNote({kind: 'text', title: 'New'});

  noteStore.restoreNote(id);

  expect(noteStore.getNote(newNoteId)).toMatchObject({tileX, tileY});
  expect(noteStore.getNote(id)).not.toMatchObject({tileX, tileY});
});

test.each([
  [11, undefined],
  [12, 'pond'],
])('at %i notes the pond site holds %s', async (noteCount, expected) => {
  const {gardenStore} = await createFilledStore(noteCount);

  expect(gardenStore.getLandmarkAt(POND_POSITION)?.id).toBe(expected);
});

test('a landmark never covers a creature', async () => {
  const store = await createFilledStore(1);
  const [note] = store.noteStore.activeNotes;
  store.noteStore.updateNote(note.id, {tileX: 1, tileY: 6});

  await addSampleNotes(store, 12);

  expect(store.gardenStore.getLandmarkAt(POND_POSITION)).toBeNull();
});

test('the field guide keeps a species after its note is deleted', async () => {
  const {store, noteIds} = await createTestStore({
    notes: [{title: 'Trip', stage: 'grown', species: 'fox'}],
  });

  store.noteStore.removeNote(noteIds[0]);

  expect(store.fieldGuideStore.metSpecies.get('fox').stage).toBe('grown');
});

test('the bar holds the newest list however old it is', () => {
  const list = buildTestNote({items: ['milk']});
  const newerNotes = Array.from({length: 30}, () => buildTestNote());

  expect(selectQuickNotes([...newerNotes, list])[0]).toBe(list);
});

test.each([
  [5, 'night'],
  [6, 'day'],
  [17, 'dusk'],
  [19, 'night'],
])('hour %i is %s', (hour, expected) => {
  expect(getDayPhase(hour)).toBe(expected);
});
