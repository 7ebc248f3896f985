import {act, screen, waitFor} from '@testing-library/react-native';
import {parseShareLink} from '../../src/domain/share_link';
import {changeText, openTab, pressButton} from '../../test/render_app';
import {createNetwork} from '../../test/sharing/network';
import {
  renderCreationForm,
  renderLink,
  renderPhone,
} from '../../test/sharing/screens';

let network;
let url;
let keylessUrl;

beforeEach(async () => {
  network = await createNetwork();
  ({url} = await network.createGarden());
  [keylessUrl] = url.split('#');
});

function findQuestion() {
  return screen.findByRole('heading', {name: 'Where to?'});
}

test('a link opens its garden from a cold start', async () => {
  await renderLink(network, url);

  expect(await findQuestion()).toBeOnTheScreen();
});

test('a link opens its garden while the app is running', async () => {
  const {services} = await renderPhone(network);

  await act(async () =>
    services.links.emitUrl(
      url.replace('https://memoniwa.test/', 'memoniwa://'),
    ),
  );

  expect(await findQuestion()).toBeOnTheScreen();
});

test('"Paste a link" opens the link in a copied chat message', async () => {
  const {services, user} = await renderPhone(network);
  services.clipboard.setText(`Please answer (${url}).`);
  await openTab(user, 'Shared');

  await pressButton(user, 'Paste a link');

  expect(await findQuestion()).toBeOnTheScreen();
});

test('text without a link is refused at the paste field', async () => {
  const {user} = await renderPhone(network);
  await openTab(user, 'Shared');
  await pressButton(user, 'Paste a link');

  changeText('Link', 'See you tomorrow');
  await pressButton(user, 'Open link');

  expect(
    screen.getByText('There’s no Memoniwa link in this text.'),
  ).toBeOnTheScreen();
});

test('an incomplete link says so, and its paste field completes it', async () => {
  const {user} = await renderLink(network, keylessUrl);
  expect(screen.getByText('This link is incomplete')).toBeOnTheScreen();

  changeText('Link', url);
  await pressButton(user, 'Open link');

  expect(await findQuestion()).toBeOnTheScreen();
});

test('an incomplete link opens a garden whose key is stored', async () => {
  await renderLink(network, keylessUrl, {
    prepareStore: store => store.sharingStore.joinGarden(parseShareLink(url)),
  });

  expect(await findQuestion()).toBeOnTheScreen();
});

test('a wrong key gets its own message and is not stored', async () => {
  const {services} = await renderLink(
    network,
    `${keylessUrl}#${'1'.repeat(32)}`,
  );

  expect(screen.getByText('This link’s key doesn’t fit')).toBeOnTheScreen();
  expect(services.keychain.secrets.size).toBe(0);
});

test('a link to a purged garden says that it has closed', async () => {
  network.server.failure = '410';

  await renderLink(network, url);

  expect(screen.getByText('This garden has closed.')).toBeOnTheScreen();
});

test('a link opened offline can be tried again', async () => {
  network.server.failure = 'offline';
  const {user} = await renderLink(network, url);
  network.server.failure = null;

  await pressButton(user, 'Try again');

  expect(await findQuestion()).toBeOnTheScreen();
});

test('a link leaves a half-filled form to go back to', async () => {
  const {services, store, user} = await renderCreationForm(network);
  changeText('Question', 'Which day?');
  await act(async () => services.links.emitUrl(url));
  await findQuestion();

  await pressButton(user, 'Back');
  await pressButton(user, 'Create garden');

  expect(store.sharingStore.sortedGardens[0].survey.question).toBe(
    'Which day?',
  );
});

test('a link closes the open sheet', async () => {
  const {services, user} = await renderPhone(network);
  await openTab(user, 'Shared');
  await pressButton(user, 'Paste a link');

  await act(async () => services.links.emitUrl(url));

  await findQuestion();
  await waitFor(() => expect(screen.queryByLabelText('Link')).toBeNull());
});
