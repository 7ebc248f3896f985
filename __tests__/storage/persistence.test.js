import fc from 'fast-check';
import {getSnapshot} from 'mobx-state-tree';
import {RETRY_DELAY_MS, WriteQueue} from '../../src/storage/WriteQueue';
import {FakeStorage} from '../../test/FakeStorage';
import {createTestStore, restartStore} from '../../test/store';

afterEach(() => jest.useRealTimers());

test('text typed just before the app is killed is stored', async () => {
  const {store, services, noteIds} = await createTestStore({notes: [{}]});
  for (const body of ['oat', 'oat m', 'oat milk']) {
    store.noteStore.editNote(noteIds[0], {body});
  }
  services.appState.setForeground(false);

  const {noteStore} = await restartStore(store);

  expect(noteStore.getNote(noteIds[0]).body).toBe('oat milk');
});

test('an edit writes one record', async () => {
  const {store, services, noteIds} = await createTestStore({notes: [{}, {}]});
  services.storage.writtenKeys = [];

  store.noteStore.editNote(noteIds[1], {body: 'tofu'});
  await store.flushWrites();

  expect(services.storage.writtenKeys).toEqual([`notes:${noteIds[1]}`]);
});

test('3,000 notes of 1 KB all load', async () => {
  const notes = Array(3000).fill({body: 'a'.repeat(1024)});
  const {store} = await createTestStore({notes});

  const {noteStore} = await restartStore(store);

  expect(noteStore.activeNotes).toHaveLength(3000);
});

test('the largest possible note can be read back', async () => {
  const items = Array(2000).fill('\u0001'.repeat(100));
  const {store} = await createTestStore({notes: [{items}]});

  const {noteStore} = await restartStore(store);

  expect(noteStore.activeNotes[0].items).toHaveLength(2000);
});

test('changes made during a write coalesce into one more write', async () => {
  const storage = new FakeStorage();
  const writeQueue = new WriteQueue(storage, () => {});
  writeQueue.enqueue('key', {value: 1});
  await Promise.resolve();

  [2, 3, 4].forEach(value => writeQueue.enqueue('key', {value}));
  await writeQueue.flush();

  expect(storage.writtenKeys).toEqual(['key', 'key']);
  expect(storage.values.get('key')).toBe('{"value":4}');
});

test('a failed write is retried without a further edit', async () => {
  jest.useFakeTimers();
  const storage = new FakeStorage();
  const writeQueue = new WriteQueue(storage, () => {});
  storage.writeError = new Error('database or disk is full');
  writeQueue.enqueue('key', {value: 1});
  await writeQueue.flush();

  storage.writeError = null;
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(storage.values.get('key')).toBe('{"value":1}');
});

const OPERATIONS = {
  editBody: (noteStore, id, text) => noteStore.editNote(id, {body: text}),
  editItems: (noteStore, id, text) =>
    noteStore.editNote(id, {items: [{id: 'item', text, checked: false}]}),
  open: (noteStore, id) => noteStore.openNote(id),
  close: (noteStore, id) => noteStore.closeNote(id),
  trash: (noteStore, id) => noteStore.trashNote(id),
  restore: (noteStore, id) => noteStore.restoreNote(id),
  remove: (noteStore, id) => noteStore.removeNote(id),
  create(noteStore, id, title) {
    const noteId = noteStore.createNote({kind: 'text', title});
    noteStore.openNote(noteId);
    noteStore.closeNote(noteId);
  },
};

test('any sequence of edits reloads identically', async () => {
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    noteIndex: fc.nat(2),
    text: fc.string({unit: 'binary', maxLength: 40}),
    microtaskCount: fc.nat(4),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, {size: 'medium'}), async steps => {
      const {store, noteIds} = await createTestStore({notes: [{}, {}, {}]});
      for (const {name, noteIndex, text, microtaskCount} of steps) {
        if (store.noteStore.getNote(noteIds[noteIndex])) {
          OPERATIONS[name](store.noteStore, noteIds[noteIndex], text);
        }
        // Varies how far the write in flight has come at the next step.
        for (let index = 0; index < microtaskCount; index += 1) {
          await Promise.resolve();
        }
      }
      const expected = getSnapshot(store.noteStore);

      const {noteStore} = await restartStore(store);

      expect(getSnapshot(noteStore)).toEqual(expected);
    }),
    {seed: 3, numRuns: 60},
  );
});
