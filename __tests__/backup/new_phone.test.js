import {unzipSync} from 'fflate';
import {addDays, getToday} from '../../src/domain/dates';
import {
  buildFile,
  buildTakeoutFile,
  buildZipFile,
} from '../../test/backup/files';
import {
  importFiles,
  readStoredData,
  restoreBackup,
  saveBackup,
} from '../../test/backup/jobs';
import {addFramedPhoto, buildPosition} from '../../test/decor/helpers';
import {createNetwork} from '../../test/sharing/network';
import {createTestStore} from '../../test/store';

function writeNote({noteStore}, kind, content) {
  const noteId = noteStore.createNote({kind});
  noteStore.openNote(noteId);
  noteStore.editNote(noteId, content);
  noteStore.closeNote(noteId);
  return noteId;
}

async function fillGarden(store, noteCount) {
  const gardenId = store.gardenStore.currentGarden.id;
  await addFramedPhoto(store);
  ['fence', 'fence', 'fence', 'balloons'].forEach((itemId, tileX) =>
    store.decorStore.placeItem(itemId, buildPosition(tileX, 1, gardenId)),
  );
  for (let index = 0; index < noteCount; index += 1) {
    writeNote(store, 'text', {body: `メモ ${index} 🌱`});
  }
}

async function addScheduledNote(store) {
  const {placeStore, reminderStore} = store;
  const noteId = writeNote(store, 'text', {title: 'Trip'});
  await reminderStore.setDates(noteId, {
    dateStart: addDays(getToday(), 3),
    dateEnd: addDays(getToday(), 5),
    remindsOnStartDay: true,
  });
  const place = {label: 'Station', lat: 35.68, lng: 139.76, radiusM: 150};
  placeStore.assignPlace(noteId, placeStore.savePlace(place));
  return noteId;
}

async function addFamilyList(network, {store, sharingStore}) {
  const noteId = writeNote(store, 'list', {title: 'Groceries'});
  await sharingStore.createFamilyGarden(noteId);
  const gardenId = sharingStore.getFamilyGarden(noteId).id;
  await network.answerGarden(await sharingStore.getGardenUrl(gardenId), {
    name: 'Mio',
    itemsText: 'プリン',
  });
  await sharingStore.refreshGarden(gardenId);
}

/**
 * Fills a phone through the stores' own actions, so that its records have
 * every field that the app writes, whether or not a backup knows of it.
 */
async function createUsedDevice(gardenNoteCount) {
  const network = await createNetwork();
  const device = await network.startPhone();
  const {store} = device;
  await store.shopStore.purchaseItem('balloons');
  await store.shopStore.purchaseItem('gold_crown');
  await fillGarden(store, gardenNoteCount);
  for (const name of ['Work', 'レシピ']) {
    store.decorStore.addGarden(name);
    await fillGarden(store, gardenNoteCount);
  }
  store.decorStore.equipCrown(await addScheduledNote(store), 'gold_crown');
  store.noteStore.trashNote(writeNote(store, 'text', {body: 'a'.repeat(500)}));
  store.stapleStore.saveStaple('Öl');
  await addFamilyList(network, device);
  await importFiles(store, [
    buildTakeoutFile([{isPinned: true}, {title: 'Old', isTrashed: true}]),
    buildFile('Packing.md', '- [x] socks'),
  ]);
  return {data: readStoredData(device.services), file: await saveBackup(store)};
}

test('every stored field reaches a new phone', async () => {
  const {data, file} = await createUsedDevice(2);
  const {store, services} = await createTestStore();

  await restoreBackup(store, file);

  expect(JSON.stringify(data)).toContain('"requestedBy":"Mio"');
  expect(readStoredData(services)).toEqual(data);
});

test('of 1,500 notes, only the one whose tile is taken changes', async () => {
  const {data, file} = await createUsedDevice(500);
  const {store, services} = await createTestStore({
    notes: [{title: 'On the fence'}, {title: 'On the first creature'}],
  });
  const [displacedKey, displacedNote] = Object.entries(data).find(
    ([, record]) => record.body === 'メモ 0 🌱',
  );

  await restoreBackup(store, file);

  const {tileX, tileY, ...unchangedFields} = displacedNote;
  expect(readStoredData(services)).toMatchObject({
    ...data,
    [displacedKey]: unchangedFields,
  });
  expect(store.gardenStore.countNotes(displacedNote.gardenId)).toBe(502);
});

test('a backup that was unzipped and zipped again restores', async () => {
  const {data, file} = await createUsedDevice(2);
  const entries = Object.entries(unzipSync(file.bytes)).map(([path, bytes]) => [
    `Memoniwa/${path}`,
    bytes,
  ]);
  const {store, services} = await createTestStore();

  await restoreBackup(
    store,
    buildZipFile({
      '__MACOSX/Memoniwa/._memoniwa.json': 'metadata',
      ...Object.fromEntries(entries),
    }),
  );

  expect(readStoredData(services)).toEqual(data);
});
