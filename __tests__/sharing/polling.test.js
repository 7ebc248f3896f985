import {act, screen} from '@testing-library/react-native';
import {REQUEST_TIMEOUT_MS} from '../../src/api/client';
import {POLL_INTERVAL_MS} from '../../src/components/sharing/use_garden_sync';
import {pressButton} from '../../test/render_app';
import {createNetwork} from '../../test/sharing/network';
import {renderCreator} from '../../test/sharing/screens';

let network;
let context;

function setForeground(isForeground) {
  return act(async () => context.services.appState.setForeground(isForeground));
}

function advanceTime(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

beforeEach(async () => {
  network = await createNetwork();
  context = await renderCreator(network, {
    drafts: [{name: 'Aki', optionIndex: 0}],
  });
  // Returning to the foreground restarts the interval, now on the fake clock.
  await setForeground(false);
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  await setForeground(true);
  network.requests.length = 0;
});

afterEach(() => jest.useRealTimers());

test('a new answer appears with the next poll', async () => {
  await network.addVotes(context.url, 1);

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByLabelText('Zoo, 2 people')).toBeOnTheScreen();
});

test('polling stops in the background', async () => {
  await setForeground(false);

  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(network.requests).toEqual([]);
});

test('polling stops when the user leaves the garden', async () => {
  await pressButton(context.user, 'Back');

  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(network.requests).toEqual([]);
});

test('a refresh that hangs keeps the cached garden, then adds the banner', async () => {
  network.server.failure = 'timeout';

  await advanceTime(POLL_INTERVAL_MS);
  await advanceTime(REQUEST_TIMEOUT_MS - 1);
  expect(screen.getByLabelText('Zoo, 1 person')).toBeOnTheScreen();
  expect(screen.queryByText("You're offline")).toBeNull();
  await advanceTime(1);

  expect(screen.getByLabelText('Zoo, 1 person')).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
