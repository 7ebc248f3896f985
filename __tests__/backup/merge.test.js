import {buildGarden, HOME_GARDEN_ID} from '../../src/domain/gardens';
import {MAX_NOTE_CHARACTER_COUNT} from '../../src/domain/notes';
import {restoreBackup, saveBackup} from '../../test/backup/jobs';
import {createTestStore, restartStore} from '../../test/store';

async function buildBackup(notes, prepareStore) {
  const {store} = await createTestStore({notes});
  prepareStore?.(store);
  return saveBackup(store);
}

/** Restores one version of a note over another. */
async function mergeVersions({local, backup}) {
  const fields = {id: 'trip', title: 'Trip', createdAt: 1, updatedAt: 1};
  const file = await buildBackup([{...fields, ...backup}]);
  const {store} = await createTestStore({notes: [{...fields, ...local}]});
  const {result} = await restoreBackup(store, file);
  const notes = Array.from(store.noteStore.notes.values());
  return {
    counts: result.counts,
    note: notes.find(note => note.id === 'trip'),
    copies: notes.filter(note => note.id !== 'trip'),
  };
}

describe('a note that is on the phone and in the backup', () => {
  const OLDER = {body: 'Kyoto', updatedAt: 10};
  const NEWER = {body: 'Nara', updatedAt: 20};

  test.each([
    ['the backup', {local: OLDER, backup: NEWER}],
    ['the phone', {local: NEWER, backup: OLDER}],
  ])(
    'takes the newer text from %s and keeps the older as a copy',
    async (_, versions) => {
      const {note, copies} = await mergeVersions(versions);

      expect(note).toMatchObject({title: 'Trip', body: 'Nara'});
      expect(copies).toMatchObject([
        {title: 'Trip (older copy)', body: 'Kyoto'},
      ]);
    },
  );

  test('gets a copy with the same id on every phone', async () => {
    const first = await mergeVersions({local: OLDER, backup: NEWER});
    const second = await mergeVersions({local: NEWER, backup: OLDER});

    expect(first.copies[0].id).toBe(second.copies[0].id);
  });

  test('gets a copy without reminder, pin or crown', async () => {
    const local = {
      ...OLDER,
      remindAt: 99,
      isPinned: true,
      outfitId: 'gold_crown',
    };

    const {copies} = await mergeVersions({local, backup: NEWER});

    expect(copies).toMatchObject([
      {remindAt: null, isPinned: false, outfitId: null},
    ]);
  });

  test('gets a copy with its own title when it is at the character limit', async () => {
    const body = 'a'.repeat(MAX_NOTE_CHARACTER_COUNT - 'Trip'.length);

    const {copies} = await mergeVersions({local: {body}, backup: NEWER});

    expect(copies[0].title).toBe('Trip');
  });

  test('gets no copy when only its date changed', async () => {
    const backup = {dateStart: '2027-04-03', updatedAt: 20};

    const {note, copies} = await mergeVersions({backup});

    expect(note.dateStart).toBe('2027-04-03');
    expect(copies).toEqual([]);
  });

  test('never goes back a stage', async () => {
    const local = {...OLDER, stage: 'elder', species: 'fox'};

    const {note} = await mergeVersions({local, backup: NEWER});

    expect(note).toMatchObject({stage: 'elder', species: 'fox'});
  });

  test('is not moved to the trash', async () => {
    const backup = {...NEWER, deletedAt: Date.now()};

    const {note} = await mergeVersions({local: OLDER, backup});

    expect(note.deletedAt).toBeNull();
  });

  test('stays in the trash if it was deleted after the backup', async () => {
    const deletedAt = Date.now();

    const {note, counts} = await mergeVersions({local: {deletedAt}});

    expect(note.deletedAt).toBe(deletedAt);
    expect(counts.trashedNotes).toBe(1);
  });

  test('leaves the trash if the backup holds an edit that the phone lacked', async () => {
    const local = {...OLDER, deletedAt: Date.now()};

    const {note} = await mergeVersions({local, backup: NEWER});

    expect(note.deletedAt).toBeNull();
  });
});

test('only the creature whose tile is taken moves', async () => {
  const oldDevice = await createTestStore({
    notes: ['A', 'B', 'C'].map(title => ({title})),
  });
  const {store} = await createTestStore({notes: [{title: 'Local'}]});

  await restoreBackup(store, await saveBackup(oldDevice.store));

  const movedNotes = oldDevice.store.noteStore.activeNotes.filter(
    note => store.gardenStore.getNoteIdAt(note) !== note.id,
  );
  expect(movedNotes).toMatchObject([{title: 'A'}]);
  expect(store.gardenStore.countNotes(HOME_GARDEN_ID)).toBe(4);
});

test('newer text survives a keystroke in a note that was open during the restore', async () => {
  const file = await buildBackup([{id: 'trip', body: 'Nara', updatedAt: 20}]);
  const {store} = await createTestStore({
    notes: [{id: 'trip', body: 'Kyoto', updatedAt: 10}],
  });
  store.noteStore.openNote('trip');
  await restoreBackup(store, file);

  store.noteStore.editNote('trip', {body: 'Kyoto!'});
  store.noteStore.closeNote('trip');

  expect(store.noteStore.activeNotes).toMatchObject([
    {body: 'Kyoto!'},
    {body: 'Nara'},
  ]);
});

test('a fence keeps its tile, and the note written since moves aside', async () => {
  const position = {gardenId: HOME_GARDEN_ID, tileX: 1, tileY: 1};
  const file = await buildBackup([], ({decorStore}) =>
    decorStore.placeItem('fence', position),
  );
  const {store} = await createTestStore({notes: [{title: 'New', ...position}]});

  await restoreBackup(store, file);

  expect(store.decorStore.placements).toMatchObject([position]);
  expect(store.gardenStore.countNotes(HOME_GARDEN_ID)).toBe(1);
});

test('a restored garden gets a name and an order of its own', async () => {
  const file = await buildBackup([], ({decorStore}) =>
    decorStore.addGarden('Work'),
  );
  const {store} = await createTestStore();
  store.decorStore.addGarden('work');

  await restoreBackup(store, file);

  expect(store.gardenStore.sortedGardens.slice(1)).toMatchObject([
    {name: 'work', order: 1},
    {name: 'Work 2', order: 2},
  ]);
});

test('a crown leaves a trashed wearer for the restored one', async () => {
  const file = await buildBackup([{title: 'Restored', outfitId: 'gold_crown'}]);
  const {store} = await createTestStore({
    notes: [{title: 'Local', outfitId: 'gold_crown', deletedAt: Date.now()}],
  });

  await restoreBackup(store, file);

  expect(store.noteStore.activeNotes).toMatchObject([{outfitId: 'gold_crown'}]);
  expect(store.noteStore.trashedNotes).toMatchObject([{outfitId: null}]);
});

test('a crown stays with its wearer on the phone', async () => {
  const file = await buildBackup([{title: 'Restored', outfitId: 'gold_crown'}]);
  const {store} = await createTestStore({
    notes: [{title: 'Local', outfitId: 'gold_crown'}],
  });

  await restoreBackup(store, file);

  const wearers = store.noteStore.activeNotes.filter(note => note.outfitId);
  expect(wearers).toMatchObject([{title: 'Local'}]);
});

test('the trash of an old backup survives the next launch', async () => {
  const file = await buildBackup([{title: 'Old', deletedAt: 1}]);
  const {store} = await createTestStore();

  await restoreBackup(store, file);

  const {noteStore} = await restartStore(store);
  expect(noteStore.trashedNotes).toMatchObject([{title: 'Old'}]);
});

test.each([
  ['', 'Orchard'],
  ['Balcony', 'Balcony'],
])(
  'a first garden named "%s" gets the larger size and the name %s',
  async (name, expectedName) => {
    const homeGarden = buildGarden({id: HOME_GARDEN_ID});
    const file = await buildBackup([], ({gardenStore}) =>
      gardenStore.putGarden({...homeGarden, name: 'Orchard', widthTiles: 20}),
    );
    const {store} = await createTestStore();
    store.gardenStore.putGarden({...homeGarden, name, heightTiles: 30});

    await restoreBackup(store, file);

    expect(store.gardenStore.sortedGardens).toMatchObject([
      {name: expectedName, widthTiles: 20, heightTiles: 30},
    ]);
  },
);

test.each([
  ['leaves a new install', [], ['roof']],
  ['stays on a phone that uses it', [{title: 'A'}], [HOME_GARDEN_ID, 'roof']],
])('a first garden that the backup lacks %s', async (_, notes, expectedIds) => {
  const file = await buildBackup([], ({gardenStore}) => {
    gardenStore.putGarden(buildGarden({id: 'roof', order: 1}));
    gardenStore.deleteEmptyGarden(HOME_GARDEN_ID);
  });
  const {store} = await createTestStore({notes});

  await restoreBackup(store, file);

  expect(store.gardenStore.sortedGardens.map(({id}) => id)).toEqual(
    expectedIds,
  );
});
