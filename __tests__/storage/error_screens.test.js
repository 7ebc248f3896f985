import {act, render, screen, userEvent} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ErrorBoundary} from '../../src/screens/errors/ErrorBoundary';
import {StoreProvider} from '../../src/screens/StoreProvider';
import {FakeStorage} from '../../test/FakeStorage';
import {
  changeText,
  openCreature,
  pressButton,
  renderApp,
} from '../../test/render_app';
import {createTestStore, waitForNextTask} from '../../test/store';

async function renderProvider(storage) {
  const loadStore = async () =>
    (await createTestStore({services: {storage}})).store;
  render(
    <StoreProvider loadStore={loadStore}>
      <Text>Loaded</Text>
    </StoreProvider>,
  );
  await act(waitForNextTask);
}

function createUnreadableStorage() {
  const storage = new FakeStorage();
  storage.readError = new Error('disk I/O error');
  return storage;
}

async function renderFailedWrite() {
  const context = await renderApp({notes: [{title: 'Trip'}]});
  await openCreature(context.user, 'Trip');
  context.services.storage.writeError = new Error('database or disk is full');
  changeText('Note', 'Kyoto');
  await act(waitForNextTask);
  return context;
}

test('a failed load shows an error and writes nothing', async () => {
  const storage = createUnreadableStorage();

  await renderProvider(storage);

  expect(screen.getByText('Your garden couldn’t be opened')).toBeOnTheScreen();
  expect(storage.writtenKeys).toEqual([]);
});

test('a failed load can be tried again', async () => {
  const storage = createUnreadableStorage();
  await renderProvider(storage);

  storage.readError = null;
  await pressButton(userEvent.setup(), 'Try again');

  expect(await screen.findByText('Loaded')).toBeOnTheScreen();
});

test('storage from a newer version asks for an update', async () => {
  await renderProvider(new FakeStorage([['formatVersion', '2']]));

  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
});

test('the user is told of an unreadable record', async () => {
  await renderApp({services: {storage: new FakeStorage([['notes:a', '{']])}});

  expect(screen.getByText(/1 saved entry couldn’t be read/)).toBeOnTheScreen();
});

test('a failed write is shown in the editor', async () => {
  await renderFailedWrite();

  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
});

test('a failed write is stored when it is tried again', async () => {
  const {services, noteIds, user} = await renderFailedWrite();

  services.storage.writeError = null;
  await pressButton(user, 'Try again');

  expect(services.storage.values.get(`notes:${noteIds[0]}`)).toContain('Kyoto');
  expect(screen.queryByText(/aren’t saved yet/)).toBeNull();
});

test('a render error shows a screen with a way back', () => {
  function FailingScreen() {
    throw new Error('render failed');
  }
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();

  render(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );
  consoleSpy.mockRestore();

  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});
