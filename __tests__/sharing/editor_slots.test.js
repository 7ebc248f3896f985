import {act, cleanup, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildCard} from '../../src/domain/shared_content';
import {buildTestNote} from '../../test/builders';
import {
  openCreature,
  pressButton,
  pressDialogButton,
  selectMenuItem,
} from '../../test/render_app';
import {createNetwork} from '../../test/sharing/network';
import {pressRole, renderLink, renderPhone} from '../../test/sharing/screens';

const LIST = {
  title: 'Groceries',
  items: ['Rice', {text: 'Tea', checked: true}],
};

let network;

beforeEach(async () => {
  network = await createNetwork();
});

describe('share cards', () => {
  async function createCardUrl() {
    const {sharingStore} = await network.startPhone();
    return sharingStore.createCard(buildCard(buildTestNote(LIST)));
  }

  async function openCardSheet() {
    const context = await renderPhone(network, {
      notes: [{title: 'Curry', body: 'Two onions'}],
    });
    await openCreature(context.user, 'Curry');
    await pressButton(context.user, 'Share as a card');
    return context;
  }

  test('nothing is uploaded until the user asks for a link', async () => {
    await openCardSheet();

    expect(screen.getByRole('button', {name: 'Create link'})).toBeOnTheScreen();
    expect(network.requests).toEqual([]);
  });

  test('the recipient sees the note as it was when the link was made', async () => {
    const {noteIds, services, store, user} = await openCardSheet();
    await pressButton(user, 'Create link');
    await pressButton(user, 'Copy link');
    screen.unmount();
    store.noteStore.editNote(noteIds[0], {body: 'Three onions'});

    await renderLink(network, services.clipboard.text);

    expect(screen.getByText('Two onions')).toBeOnTheScreen();
  });

  test('the recipient can save a card to their garden', async () => {
    const {store, user} = await renderLink(network, await createCardUrl());

    await pressButton(user, 'Save to my garden');

    expect(store.noteStore.activeNotes).toMatchObject([
      {
        kind: 'list',
        title: 'Groceries',
        items: [
          {text: 'Rice', checked: false},
          {text: 'Tea', checked: true},
        ],
      },
    ]);
  });

  test('a card has expired after 45 days', async () => {
    const url = await createCardUrl();
    network.server.clockOffsetMs = 45 * 24 * 60 * 60 * 1000;

    await renderLink(network, url);

    expect(screen.getByText('This card has expired.')).toBeOnTheScreen();
  });
});

describe('the family list', () => {
  // The automatic cleanup waits one task, in which FlatList's timer can fire.
  afterEach(cleanup);

  async function renderLinkedList() {
    const context = await renderPhone(network, {notes: [LIST]});
    const {sharingStore} = context.store;
    await act(() => sharingStore.createFamilyGarden(context.noteIds[0]));
    const url = await sharingStore.getGardenUrl(
      sharingStore.sortedGardens[0].id,
    );
    return {...context, url};
  }

  test('"Ask the family" makes a link whose requests arrive on refresh', async () => {
    const {services, user} = await renderPhone(network, {notes: [LIST]});
    await openCreature(user, 'Groceries');
    await selectMenuItem(user, 'Note options', 'Ask the family');
    await pressButton(user, 'Create link');
    await pressButton(user, 'Copy link');
    await network.answerGarden(services.clipboard.text, {
      name: 'Ben',
      itemsText: 'Milk',
    });

    await pressButton(user, 'Check for requests');

    expect(screen.getByRole('checkbox', {name: /Milk/})).not.toBeChecked();
    expect(screen.getByText('1 new request')).toBeOnTheScreen();
  });

  test('requests arrive with their names when the list is opened', async () => {
    const {url, user} = await renderLinkedList();
    await network.answerGarden(url, {name: 'Ben', itemsText: 'Milk'});

    await openCreature(user, 'Groceries');

    expect(
      await screen.findByRole('checkbox', {name: /Milk/}),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Ben/)).toBeOnTheScreen();
  });

  test('"Stop asking" removes the bar and keeps the items', async () => {
    const {user} = await renderLinkedList();
    await openCreature(user, 'Groceries');
    await pressButton(user, /^Family list/);

    await pressButton(user, 'Stop asking');
    await pressDialogButton(user, 'Stop');

    expect(screen.queryByText('Family list')).toBeNull();
    expect(screen.getByRole('checkbox', {name: 'Rice'})).toBeOnTheScreen();
  });

  test('a linked list announces that it is offline', async () => {
    const {user} = await renderLinkedList();
    AccessibilityInfo.announceForAccessibility.mockClear();
    network.server.failure = 'offline';

    await openCreature(user, 'Groceries');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "You're offline",
    );
  });

  test('an expired link leads to a new one', async () => {
    const {user} = await renderLinkedList();
    network.server.failure = '410';
    await openCreature(user, 'Groceries');

    await pressButton(user, /The link has expired/);

    expect(screen.getByRole('button', {name: 'Create link'})).toBeOnTheScreen();
  });

  test('a linked list stays editable offline', async () => {
    const {user} = await renderLinkedList();
    network.server.failure = 'offline';
    await openCreature(user, 'Groceries');

    await pressRole(user, 'checkbox', 'Rice');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', {name: 'Rice'})).toBeChecked();
  });
});
