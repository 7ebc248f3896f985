import {act, screen} from '@testing-library/react-native';
import {REQUEST_TIMEOUT_MS} from '../../src/api/client';
import {
  POLL_INTERVAL_MS,
  SLOW_POLL_INTERVAL_MS,
} from '../../src/components/sharing/use_garden_sync';
import {HOME_GARDEN_ID} from '../../src/domain/gardens';
import {pressButton} from '../../test/render_app';
import {createNetwork, SURVEYS} from '../../test/sharing/network';
import {renderCreator, renderLink} from '../../test/sharing/screens';

let network;
let context;

function setForeground(isForeground) {
  return act(async () => context.services.appState.setForeground(isForeground));
}

function advanceTime(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

// Returning to the foreground restarts the interval, now on the fake clock.
async function startFakeClock() {
  await setForeground(false);
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  await setForeground(true);
  network.requests.length = 0;
}

async function renderResults(
  options = {drafts: [{name: 'Aki', optionIndex: 0}]},
) {
  context = await renderCreator(network, options);
  await startFakeClock();
}

async function renderFullGarden(notes = []) {
  const creator = await network.startPhone({notes});
  const {gardenId, url} = await network.createGarden(
    {sourceGardenId: HOME_GARDEN_ID, readableNoteIds: creator.noteIds},
    creator,
  );
  await network.addVotes(url, 10);
  context = await renderLink(network, url);
  await startFakeClock();
  return {creator, gardenId};
}

async function expectSlowPolling() {
  await advanceTime(SLOW_POLL_INTERVAL_MS - 1);
  expect(network.requests).toEqual([]);
  await advanceTime(1);
  expect(network.requests).toHaveLength(1);
}

beforeEach(async () => {
  network = await createNetwork();
});

afterEach(() => jest.useRealTimers());

test('a new answer appears with the next poll', async () => {
  await renderResults();
  await network.addVotes(context.url, 1);

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByLabelText('Zoo, 2 people')).toBeOnTheScreen();
});

test('polling stops in the background', async () => {
  await renderResults();
  await setForeground(false);

  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(network.requests).toEqual([]);
});

test('polling stops when the user leaves the garden', async () => {
  await renderResults();
  await pressButton(context.user, 'Back');

  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(network.requests).toEqual([]);
});

test('a refresh that hangs keeps the cached garden, then adds the banner', async () => {
  await renderResults();
  network.server.failure = 'timeout';

  await advanceTime(POLL_INTERVAL_MS);
  await advanceTime(REQUEST_TIMEOUT_MS - 1);
  expect(screen.getByLabelText('Zoo, 1 person')).toBeOnTheScreen();
  expect(screen.queryByText("You're offline")).toBeNull();
  await advanceTime(1);

  expect(screen.getByLabelText('Zoo, 1 person')).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a list with more than 10 answers is polled once a minute', async () => {
  await renderResults({
    survey: SURVEYS.list,
    capacity: 'medium',
    drafts: Array(11).fill({name: 'Aki', itemsText: 'Tea'}),
  });

  await expectSlowPolling();
});

test('an invitee can answer once a full garden has been enlarged', async () => {
  const {creator, gardenId} = await renderFullGarden();
  await creator.sharingStore.enlargeGarden(gardenId, 'medium');

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByRole('button', {name: 'Send answer'})).toBeEnabled();
});

test('an invitee polls a full garden with a large layout once a minute', async () => {
  await renderFullGarden([{body: 'あ'.repeat(60_000)}]);

  await expectSlowPolling();
});
