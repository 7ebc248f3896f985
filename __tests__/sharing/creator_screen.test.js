import {act, screen} from '@testing-library/react-native';
import {
  changeText,
  openTab,
  pressButton,
  pressDialogButton,
  selectMenuItem,
} from '../../test/render_app';
import {createNetwork, SURVEYS} from '../../test/sharing/network';
import {pressRole, renderCreator, renderLink} from '../../test/sharing/screens';

const VOTES = [
  {name: 'Aki', optionIndex: 0, comment: 'Pandas!'},
  {name: 'Ben', optionIndex: 0},
  {name: 'Chie', optionIndex: 1},
];

let network;

beforeEach(async () => {
  network = await createNetwork();
});

test('only the creator sees the tallies of a vote with 3 answers', async () => {
  const {url} = await renderCreator(network, {drafts: VOTES});
  expect(screen.getByLabelText('Zoo, 2 people')).toBeOnTheScreen();
  expect(screen.getByLabelText('Museum, 1 person')).toBeOnTheScreen();
  screen.unmount();

  await renderLink(network, url);

  expect(screen.getByRole('radio', {name: 'Zoo'})).toBeOnTheScreen();
  expect(
    screen.queryByText(/\d (people|person|answers)|Aki|Ben|Chie|Results/),
  ).toBeNull();
});

test('a date pick leads with its best day', async () => {
  await renderCreator(network, {
    survey: SURVEYS.datepick,
    drafts: [
      {name: 'Aki', marks: ['yes', 'yes', 'no']},
      {name: 'Ben', marks: ['no', 'maybe', 'no']},
    ],
  });

  expect(screen.getByTestId('best-days')).toHaveTextContent(
    /Best daySat, Jul 3.*2 of 2 can make it/,
  );
});

test('tapping a tally shows the names behind it', async () => {
  const {user} = await renderCreator(network, {drafts: VOTES});

  await pressButton(user, 'Zoo, 2 people');

  expect(screen.getByText('Aki, Ben')).toBeOnTheScreen();
});

test('the share button hands the link to the share sheet', async () => {
  const {services, url, user} = await renderCreator(network);

  await pressButton(user, 'Share link');

  expect(services.links.sharedUrls).toEqual([url]);
});

test('the QR code encodes the link', async () => {
  const {url, user} = await renderCreator(network);

  await pressButton(user, 'QR code');

  const code = screen.getByRole('img', {name: 'QR code of the link'});
  expect(code.findAllByProps({value: url})).toHaveLength(1);
});

test("tapping an invitee's creature shows its answer", async () => {
  const {user} = await renderCreator(network, {drafts: VOTES});
  await pressRole(user, 'tab', 'Garden');

  await pressButton(user, /^Aki,/);

  expect(await screen.findByText('Zoo\n“Pandas!”')).toBeOnTheScreen();
});

test('a deleted answer leaves the tally', async () => {
  const {user} = await renderCreator(network, {drafts: VOTES});
  await pressButton(user, 'Ben, Zoo');

  await pressButton(user, 'Delete this answer');
  await pressDialogButton(user, 'Delete');

  expect(await screen.findByLabelText('Zoo, 1 person')).toBeOnTheScreen();
});

test('a full garden can be enlarged for free from its banner', async () => {
  const {gardenId, user} = await renderCreator(network, {
    drafts: Array(10).fill(VOTES[1]),
  });
  expect(screen.getByText('This garden is full.')).toBeOnTheScreen();

  await pressButton(user, 'Enlarge to 40 (free)');

  expect(screen.queryByText('This garden is full.')).toBeNull();
  expect(network.server.gardens.get(gardenId).capacity).toBe('medium');
});

test('results can be kept as a note', async () => {
  const {store, user} = await renderCreator(network, {drafts: VOTES});

  await pressButton(user, 'Keep results as a note');

  expect(store.noteStore.activeNotes).toMatchObject([
    {
      title: 'Where to?',
      body: '3 answers\nZoo: 2\nMuseum: 1\n\nAki\nZoo\n“Pandas!”\n\nBen\nZoo\n\nChie\nMuseum',
    },
  ]);
});

test('keeping the same results twice makes one note', async () => {
  const {store, user} = await renderCreator(network, {drafts: VOTES});

  await pressButton(user, 'Keep results as a note');
  await pressButton(user, 'Keep results as a note');

  expect(store.noteStore.activeNotes).toHaveLength(1);
});

test('deleting the garden closes it for its invitees', async () => {
  const {url, user} = await renderCreator(network);

  await selectMenuItem(user, 'Garden options', 'Delete garden');
  await pressDialogButton(user, 'Delete');

  expect(screen.queryByText('Where to?')).toBeNull();
  await expect(network.joinGarden(url)).rejects.toMatchObject({code: 'gone'});
});

describe('a closed garden with results', () => {
  async function renderClosedGarden() {
    const context = await renderCreator(network, {drafts: VOTES});
    network.server.failure = '410';
    await act(() => context.store.sharingStore.refreshGarden(context.gardenId));
    return context;
  }

  test('offers to keep them from its banner', async () => {
    const {store, user} = await renderClosedGarden();
    expect(screen.getByText('This garden has closed.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Remove'})).toBeNull();

    await pressButton(user, 'Keep results');

    expect(store.noteStore.activeNotes).toHaveLength(1);
  });

  test('warns that erasing them is final', async () => {
    const {user} = await renderClosedGarden();

    await selectMenuItem(user, 'Garden options', 'Erase these results');

    expect(screen.getByText(/can’t be fetched again/)).toBeOnTheScreen();
  });
});

test('the tab lists a garden with its answer count and countdown', async () => {
  const {user} = await renderCreator(network, {drafts: VOTES});

  await pressButton(user, 'Back');
  await openTab(user, 'Shared');

  expect(screen.getByText('3 answers · 7 days left')).toBeOnTheScreen();
});

test("the creator's own answer joins the results", async () => {
  const {user} = await renderCreator(network, {drafts: VOTES});
  await pressRole(user, 'tab', 'My answer');
  changeText('Your name', 'Dana');
  await pressRole(user, 'radio', 'Zoo');

  await pressButton(user, 'Send answer');
  await pressRole(user, 'tab', 'Results');

  expect(screen.getByLabelText('Zoo, 3 people')).toBeOnTheScreen();
});
