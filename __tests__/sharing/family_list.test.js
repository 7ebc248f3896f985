import {getEnv} from 'mobx-state-tree';
import {MAX_NOTE_ITEM_COUNT} from '../../src/domain/notes';
import {buildRecordKey} from '../../src/storage/record_keys';
import {createNetwork, submitDraft} from '../../test/sharing/network';
import {restartStore} from '../../test/store';

let network;
let owner;
let relative;
let noteId;
let gardenId;

async function linkList(items = ['Rice'], title = 'Groceries') {
  network = await createNetwork();
  const phone = await network.startPhone({
    notes: [{title, items}],
  });
  owner = phone.store;
  [noteId] = phone.noteIds;
  await owner.sharingStore.createFamilyGarden(noteId);
  gardenId = owner.sharingStore.getFamilyGarden(noteId).id;
  relative = await network.joinGarden(
    await owner.sharingStore.getGardenUrl(gardenId),
  );
}

function requestItems(itemsText) {
  return submitDraft(relative, gardenId, {name: 'Ben', itemsText});
}

async function refreshItems() {
  await owner.sharingStore.refreshGarden(gardenId);
  return owner.noteStore.getNote(noteId).items;
}

async function refreshItemTexts() {
  return (await refreshItems()).map(item => item.text);
}

function clearList() {
  owner.noteStore.editNote(noteId, {items: []});
}

test("the family sees the list's title and none of its items", async () => {
  await linkList();

  expect(relative.sharingStore.getGarden(gardenId).survey).toEqual({
    type: 'list',
    isFamilyList: true,
    question: 'What should go on “Groceries”?',
  });
});

test.each([
  [
    '$& {{title}} $t(common.ok)',
    'What should go on “$& {{title}} $t(common.ok)”?',
  ],
  ['👨‍👩‍👧‍👦'.repeat(60), 'What should go on the list?'],
])(
  'unusual title %# makes a question that the family can open',
  async (title, expectedQuestion) => {
    await linkList([], title);

    expect(relative.sharingStore.getGarden(gardenId).survey.question).toBe(
      expectedQuestion,
    );
  },
);

test('a request arrives marked with who asked', async () => {
  await linkList();
  await requestItems('- Milk');

  await refreshItemTexts();

  expect(owner.noteStore.getNote(noteId).items[1]).toMatchObject({
    text: 'Milk',
    checked: false,
    requestedBy: 'Ben',
  });
});

test('a request for a checked item unchecks it under the new name', async () => {
  await linkList([{text: 'Milk', checked: true, requestedBy: 'Aki'}]);

  await requestItems('ｍｉｌｋ');

  expect(await refreshItems()).toMatchObject([
    {text: 'Milk', checked: false, requestedBy: 'Ben'},
  ]);
});

test('requests for one item share a row that names each person once', async () => {
  await linkList([{text: 'Milk', requestedBy: 'Aki'}]);

  await requestItems('Milk');
  await requestItems('Milk');

  expect(await refreshItems()).toMatchObject([{requestedBy: 'Aki, Ben'}]);
});

test('a request arrives above the checked items that end the list', async () => {
  await linkList(['Rice', {text: 'Tea', checked: true}]);

  await requestItems('Milk');

  expect(await refreshItemTexts()).toEqual(['Rice', 'Milk', 'Tea']);
});

test('two weeks of daily requests and shopping leave one row per item', async () => {
  await linkList([]);

  for (let dayIndex = 0; dayIndex < 14; dayIndex += 1) {
    network.server.clockOffsetMs = dayIndex * 24 * 60 * 60 * 1000;
    await requestItems('Milk\nEggs\nBread\nTofu');
    const items = await refreshItems();
    expect(items.map(item => item.checked)).toEqual(Array(4).fill(false));
    owner.noteStore.editNote(noteId, {
      items: items.map(item => ({...item, checked: true})),
    });
    owner = await restartStore(owner);
  }
});

test('stopping imports the requests sent since the last refresh', async () => {
  await linkList();
  await requestItems('Milk');

  await owner.sharingStore.deleteFamilyGarden(gardenId);

  expect(await refreshItemTexts()).toEqual(['Rice', 'Milk']);
});

test('a later request does not hide an earlier one', async () => {
  await linkList();

  await requestItems('Milk');
  await requestItems('Eggs');

  expect(await refreshItemTexts()).toEqual(['Rice', 'Milk', 'Eggs']);
});

test('a cleared item does not come back, even after a restart', async () => {
  await linkList();
  await requestItems('Milk');
  await refreshItemTexts();
  clearList();

  await requestItems('Eggs');
  owner = await restartStore(owner);

  expect(await refreshItemTexts()).toEqual(['Eggs']);
});

test('a cleared item comes back when it is requested anew', async () => {
  await linkList();
  await requestItems('Milk');
  await refreshItemTexts();
  clearList();

  await requestItems('Milk');

  expect(await refreshItemTexts()).toEqual(['Milk']);
});

test('a request that is retried after a lost reply arrives once', async () => {
  await linkList();
  network.server.failure = 'lost_reply';
  await expect(requestItems('Milk')).rejects.toThrow();
  network.server.failure = null;
  await refreshItemTexts();

  await requestItems('Milk\nEggs');

  expect(await refreshItemTexts()).toEqual(['Rice', 'Milk', 'Eggs']);
});

test('requests beyond the size of one response all arrive', async () => {
  await linkList([]);
  const texts = Array.from({length: 80}, (_, index) => `Item ${index}`);

  await requestItems(texts.slice(0, 40).join('\n'));
  await requestItems(texts.slice(40).join('\n'));

  expect(await refreshItemTexts()).toEqual(texts);
});

test('items and their imported ids are written in one transaction', async () => {
  await linkList();
  await requestItems('Milk');
  const setMany = jest.spyOn(getEnv(owner).storage, 'setMany');

  await refreshItemTexts();
  await owner.flushWrites();

  expect(
    setMany.mock.calls.map(([entries]) => Object.keys(entries)),
  ).toContainEqual(
    expect.arrayContaining([
      buildRecordKey('notes', noteId),
      buildRecordKey('familyLists', noteId),
    ]),
  );
});

test('a request waits until a full list has room', async () => {
  await linkList(Array(MAX_NOTE_ITEM_COUNT).fill('Rice'));
  await requestItems('Milk');
  expect(await refreshItemTexts()).not.toContain('Milk');

  clearList();

  expect(await refreshItemTexts()).toEqual(['Milk']);
});

test('a request waits while its list is in the trash', async () => {
  await linkList();
  owner.noteStore.trashNote(noteId);
  await requestItems('Milk');
  expect(await refreshItemTexts()).toEqual(['Rice']);

  owner.noteStore.restoreNote(noteId);

  expect(await refreshItemTexts()).toEqual(['Rice', 'Milk']);
});

test('the list outlives its garden', async () => {
  await linkList();
  await requestItems('Milk');
  await refreshItemTexts();

  await owner.sharingStore.deleteGarden(gardenId);

  expect(await refreshItemTexts()).toEqual(['Rice', 'Milk']);
});

test('a new, blank list is kept once the family has been asked', async () => {
  const {store} = await (await createNetwork()).startPhone();
  const newNoteId = store.noteStore.createNote({kind: 'list'});
  store.noteStore.openNote(newNoteId);

  await store.sharingStore.createFamilyGarden(newNoteId);
  store.noteStore.closeNote(newNoteId);

  expect(store.noteStore.activeNotes).toHaveLength(1);
});
