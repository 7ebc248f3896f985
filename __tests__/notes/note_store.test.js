import fc from 'fast-check';
import {RecencyIndex} from '../../src/domain/RecencyIndex';
import {createTestStore, restartStore} from '../../test/store';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createStoreWithNote(fields) {
  const {store, noteIds} = await createTestStore({notes: [fields]});
  return {store, noteStore: store.noteStore, noteId: noteIds[0]};
}

test('an edit past the character limit leaves the note unchanged', async () => {
  const {noteStore, noteId} = await createStoreWithNote({body: 'kept'});

  noteStore.editNote(noteId, {body: 'a'.repeat(200_001)});

  expect(noteStore.getNote(noteId).body).toBe('kept');
});

test('an edit past the character limit names the limit', async () => {
  const {store, noteStore, noteId} = await createStoreWithNote({body: 'kept'});

  noteStore.editNote(noteId, {body: 'a'.repeat(200_001)});

  expect(store.toastStore.toast.message).toContain('200,000 characters');
});

test('a list emptied on a later visit is kept', async () => {
  const {noteStore, noteId} = await createStoreWithNote({items: ['milk']});

  noteStore.openNote(noteId);
  noteStore.editNote(noteId, {items: []});
  noteStore.closeNote(noteId);

  expect(noteStore.activeNotes).toHaveLength(1);
});

test('a blank new note does not survive a kill', async () => {
  const {store} = await createTestStore();
  store.noteStore.createNote({kind: 'text'});

  const {noteStore} = await restartStore(store);

  expect(noteStore.activeNotes).toEqual([]);
});

test('a first visit ended by a kill is over at the next launch', async () => {
  const {store} = await createTestStore();
  const noteId = store.noteStore.createNote({kind: 'text', body: 'oat milk'});

  const {noteStore} = await restartStore(store);
  noteStore.openNote(noteId);

  expect(noteStore.getNote(noteId).openCount).toBe(1);
});

test('the trash keeps a note for 30 days', async () => {
  const {store} = await createTestStore({
    notes: [
      {title: 'Recent', deletedAt: Date.now() - 29 * DAY_MS},
      {title: 'Expired', deletedAt: Date.now() - 31 * DAY_MS},
    ],
  });

  const {noteStore} = await restartStore(store);

  expect(noteStore.trashedNotes.map(note => note.title)).toEqual(['Recent']);
});

test('the recency index equals a full sort after any batches of changes', () => {
  const change = fc.record({
    id: fc.constantFrom(...'abcdefgh'),
    updatedAt: fc.option(fc.nat(5)),
  });

  fc.assert(
    fc.property(fc.array(fc.array(change)), batches => {
      const recencyIndex = new RecencyIndex();
      const notesById = new Map();
      for (const batch of batches) {
        for (const note of batch) {
          const value = note.updatedAt === null ? null : note;
          notesById.set(note.id, value);
          recencyIndex.recordChange(note.id, value);
        }
        const expected = Array.from(notesById.values())
          .filter(Boolean)
          .sort(
            (first, second) =>
              second.updatedAt - first.updatedAt ||
              second.id.localeCompare(first.id),
          );
        expect(recencyIndex.listNotes()).toEqual(expected);
      }
    }),
    {seed: 2, numRuns: 500},
  );
});
