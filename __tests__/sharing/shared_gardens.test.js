import {createNetwork, fetchAnswers} from '../../test/sharing/network';
import {restartStore} from '../../test/store';

let network;
let creator;
let gardenId;
let url;

beforeEach(async () => {
  network = await createNetwork();
  ({creator, gardenId, url} = await network.createGarden());
});

test('keys are in the keychain and not in storage', async () => {
  const {keychain, storage} = creator.services;
  await creator.store.flushWrites();

  const {key, seed} = JSON.parse(keychain.secrets.get(`garden.${gardenId}`));

  const storedText = Array.from(storage.values.values()).join();
  expect(storedText).toContain(gardenId);
  for (const secret of [key, seed, url.split('#')[1]]) {
    expect(storedText).not.toContain(secret);
  }
});

test('a link with an encoded # opens, and no request holds its key', async () => {
  const {sharingStore} = await network.joinGarden(url.replace('#', '%23'));

  expect(sharingStore.getGarden(gardenId).role).toBe('invitee');
  expect(JSON.stringify(network.requests)).not.toContain(url.split('#')[1]);
});

test.each([
  ['no key', null],
  ['a wrong key', new Uint8Array(32)],
])('a link with %s leaves the stored key in place', async (_, key) => {
  const {sharingStore} = await network.joinGarden(url);

  await sharingStore.joinGarden({id: gardenId, key});

  expect(await sharingStore.getGardenUrl(gardenId)).toBe(url);
});

test('a creator whose keychain outlived a reinstall is the creator again', async () => {
  await network.addVotes(url, 1);
  const {keychain} = creator.services;

  const phone = await network.joinGarden(url, {services: {keychain}});

  expect(await fetchAnswers(phone, gardenId)).toHaveLength(1);
});

test('starting the app makes no request', async () => {
  network.requests.length = 0;

  await restartStore(creator.store);

  expect(network.requests).toEqual([]);
});

test('results are readable offline after a restart', async () => {
  await network.addVotes(url, 2);
  await fetchAnswers(creator, gardenId);
  network.server.failure = 'offline';

  const store = await restartStore(creator.store);

  expect(await fetchAnswers(store, gardenId)).toHaveLength(2);
});

test('the last results outlast the garden', async () => {
  await network.addVotes(url, 2);
  await fetchAnswers(creator, gardenId);
  network.server.failure = '410';

  const answers = await fetchAnswers(creator, gardenId);

  expect(creator.sharingStore.getGarden(gardenId).isGone).toBe(true);
  expect(answers).toHaveLength(2);
});

test('a poll that finds no change does not rewrite the results', async () => {
  await network.addVotes(url, 2);
  await fetchAnswers(creator, gardenId);
  await creator.store.flushWrites();
  const {writtenKeys} = creator.services.storage;
  writtenKeys.length = 0;

  await fetchAnswers(creator, gardenId);
  await creator.store.flushWrites();

  expect(writtenKeys.join()).not.toContain('sharedResults');
});

test('a slow poll does not bring back a deleted answer', async () => {
  const {sharingStore, services} = creator;
  await network.addVotes(url, 1);
  await fetchAnswers(creator, gardenId);
  const [response] = network.server.responsesByGardenId.get(gardenId).values();
  let resolvePoll;
  const slowPoll = new Promise(resolve => (resolvePoll = resolve));
  jest.spyOn(services.api, 'listResponses').mockReturnValue(slowPoll);
  const refresh = sharingStore.refreshGarden(gardenId);

  await sharingStore.deleteResponse(gardenId, response.id);
  resolvePoll([response]);
  await refresh;

  expect(sharingStore.getResponses(gardenId)).toEqual([]);
});

test('deleting a garden leaves nothing of it on the phone', async () => {
  const {keychain, storage} = creator.services;
  await network.addVotes(url, 1);
  await fetchAnswers(creator, gardenId);

  await creator.sharingStore.deleteGarden(gardenId);
  await creator.store.flushWrites();

  expect(keychain.secrets.size).toBe(0);
  expect(Array.from(storage.values).join()).not.toContain(gardenId);
});

test('a deletion whose reply was lost can be repeated', async () => {
  const {sharingStore} = creator;
  network.server.failure = 'lost_reply';
  await expect(sharingStore.deleteGarden(gardenId)).rejects.toThrow();
  network.server.failure = null;

  await sharingStore.deleteGarden(gardenId);

  expect(sharingStore.sortedGardens).toEqual([]);
});

test('a garden is not created when its key cannot be stored', async () => {
  const phone = await network.startPhone();
  jest
    .spyOn(phone.services.keychain, 'setSecret')
    .mockRejectedValue(new Error('keystore is locked'));

  await expect(network.createGarden({}, phone)).rejects.toMatchObject({
    code: 'storage_failed',
  });

  expect(phone.sharingStore.sortedGardens).toEqual([]);
});

test('enlarging after a lost reply adopts the capacity on the server', async () => {
  const {sharingStore} = creator;
  network.server.failure = 'lost_reply';
  await expect(sharingStore.enlargeGarden(gardenId, 'large')).rejects.toThrow();
  network.server.failure = null;

  await sharingStore.enlargeGarden(gardenId, 'medium');

  expect(sharingStore.getGarden(gardenId).capacity).toBe('large');
});
