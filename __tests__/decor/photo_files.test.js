import {addFramedPhoto} from '../../test/decor/helpers';
import {createTestStore, restartStore, waitForNextTask} from '../../test/store';

async function createStoreWithPhoto() {
  const {store, services} = await createTestStore();
  const frame = await addFramedPhoto(store);
  await store.flushWrites();
  return {store, services, frame};
}

async function listFiles({photos}) {
  await waitForNextTask();
  return photos.listPhotoUris();
}

test('replacing a photo deletes the previous file', async () => {
  const {store, services, frame} = await createStoreWithPhoto();

  await store.decorStore.choosePhoto(frame.id);

  const {photoUri} = store.decorStore.photoFrames[0];
  expect(photoUri).not.toBe(frame.photoUri);
  expect(await listFiles(services)).toEqual([photoUri]);
});

test.each([
  ['cancelled', {pickedBytes: null}],
  ['failed', {writeError: new Error('disk full')}],
])('a %s pick keeps the current photo', async (expectedResult, switches) => {
  const {store, services, frame} = await createStoreWithPhoto();
  Object.assign(services.photos, switches);

  expect(await store.decorStore.choosePhoto(frame.id)).toBe(expectedResult);
  expect(store.decorStore.photoFrames).toEqual([frame]);
});

test('removing a garden deletes the files of its frames', async () => {
  const {store, services, frame} = await createStoreWithPhoto();
  store.decorStore.addGarden('Work');

  await store.decorStore.removeGarden(frame.gardenId);

  expect(await listFiles(services)).toEqual([]);
});

test('a removed frame’s file is deleted when placement mode ends', async () => {
  const {store, services, frame} = await createStoreWithPhoto();
  store.decorStore.startPlacing();
  store.decorStore.removePlacement(frame.id);

  store.decorStore.stopPlacing();

  expect(await listFiles(services)).toEqual([]);
});

test('undoing a frame’s removal keeps its file', async () => {
  const {store, services, frame} = await createStoreWithPhoto();
  store.decorStore.startPlacing();
  store.decorStore.removePlacement(frame.id);
  await waitForNextTask();

  store.decorStore.restoreOccupant({type: 'placement', record: frame});
  store.decorStore.stopPlacing();

  expect(await listFiles(services)).toEqual([frame.photoUri]);
});

test('a photo picked for a frame that was removed meanwhile is deleted', async () => {
  const {store, services, frame} = await createStoreWithPhoto();

  const pickPromise = store.decorStore.choosePhoto(frame.id);
  store.decorStore.removePlacement(frame.id);
  await pickPromise;

  expect(await listFiles(services)).toEqual([]);
});

test('a file stays while its frame’s removal cannot be saved', async () => {
  const {store, services, frame} = await createStoreWithPhoto();
  services.storage.writeError = new Error('disk full');

  store.decorStore.removePlacement(frame.id);

  expect(await listFiles(services)).toEqual([frame.photoUri]);
});

test('launching deletes files that no frame shows', async () => {
  const {store, services, frame} = await createStoreWithPhoto();
  await services.photos.writeBytes('photos/orphan.jpg', Uint8Array.of(1));

  await restartStore(store);

  expect(await listFiles(services)).toEqual([frame.photoUri]);
});

test('launching keeps the file of an unreadable frame', async () => {
  const {store, services, frame} = await createStoreWithPhoto();
  services.storage.values.set(`placements:${frame.id}`, '{');

  await restartStore(store);

  expect(await listFiles(services)).toEqual([frame.photoUri]);
});

test('a double tap opens one picker', async () => {
  const {store} = await createTestStore();
  const {id} = await addFramedPhoto(store);

  const results = await Promise.all([
    store.decorStore.choosePhoto(id),
    store.decorStore.choosePhoto(id),
  ]);

  expect(results).toEqual(['chosen', 'cancelled']);
});
