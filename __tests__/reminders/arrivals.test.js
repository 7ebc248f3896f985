import {parseInstant, setClock} from '../../test/reminders/clock';
import {
  createMarketStore,
  GROCERIES,
  assignMarket,
  createReminderStore,
  listTitles,
  MARKET,
  reopenApp,
} from '../../test/reminders/store';
import {restartStore, waitForNextTask} from '../../test/store';

const MONDAY = '2027-06-07';
const THURSDAY = '2027-06-10';

async function createStoreInsideMarket() {
  const context = await createReminderStore({notes: [GROCERIES]});
  await context.notifier.enterRegion(MARKET.id);
  await assignMarket(context.store);
  return context;
}

function enterMarket(notifier, time, day = MONDAY) {
  setClock(`${day} ${time}`);
  return notifier.enterRegion(MARKET.id);
}

function exitMarket(notifier, time) {
  setClock(`${MONDAY} ${time}`);
  return notifier.exitRegion(MARKET.id);
}

beforeEach(() => setClock(`${MONDAY} 12:00`));

describe('arriving', () => {
  test('names the place and the unchecked items', async () => {
    const {notifier} = await createMarketStore();

    await enterMarket(notifier, '12:01');

    expect(notifier.displayed).toMatchObject([
      {title: 'Groceries', body: 'You’re near Corner market\nMilk, Eggs'},
    ]);
  });

  test('enter 17:00, exit 17:02, enter 17:03 notifies once', async () => {
    const {notifier} = await createMarketStore();

    await enterMarket(notifier, '17:00');
    await exitMarket(notifier, '17:02');
    await enterMarket(notifier, '17:03');

    expect(notifier.displayed).toHaveLength(1);
  });

  test.each([
    ['17:05', '17:29', 1],
    ['17:05', '17:30', 2],
    ['21:00', '21:02', 1],
  ])(
    'enter 17:00, exit %s, enter %s notifies %i times',
    async (exitTime, enterTime, expected) => {
      const {notifier} = await createMarketStore();

      await enterMarket(notifier, '17:00');
      await exitMarket(notifier, exitTime);
      await enterMarket(notifier, enterTime);

      expect(notifier.displayed).toHaveLength(expected);
    },
  );

  test('visits on Monday and Thursday notify twice', async () => {
    const {notifier} = await createMarketStore();

    await enterMarket(notifier, '17:00');
    await exitMarket(notifier, '17:30');
    await enterMarket(notifier, '17:00', THURSDAY);

    expect(notifier.displayed).toHaveLength(2);
  });

  test('Thursday notifies even if Monday’s exit was never reported', async () => {
    const {notifier} = await createMarketStore();

    await enterMarket(notifier, '17:00');
    await enterMarket(notifier, '17:00', THURSDAY);

    expect(notifier.displayed).toHaveLength(2);
  });

  test('an old exit, learned on opening the app, does not count as drift', async () => {
    const {appState, notifier} = await createMarketStore();
    await enterMarket(notifier, '17:00');
    notifier.enteredPlaceIds.clear();

    setClock(`${THURSDAY} 16:58`);
    await reopenApp(appState);
    await enterMarket(notifier, '17:00', THURSDAY);

    expect(notifier.displayed).toHaveLength(2);
  });

  test('notifies even if the system never reported being outside', async () => {
    const {notifier, store} = await createReminderStore({notes: [GROCERIES]});
    notifier.reportsInitialState = false;
    await assignMarket(store);

    await enterMarket(notifier, '17:00');

    expect(notifier.displayed).toHaveLength(1);
  });

  test('skips lists that are fully checked or cleared', async () => {
    const {notifier} = await createMarketStore([
      GROCERIES,
      {title: 'Memo'},
      {title: 'Checked', items: [{text: 'Milk', checked: true}]},
      {title: 'Cleared', items: [], addedItemCount: 3},
    ]);

    await enterMarket(notifier, '17:00');

    expect(listTitles(notifier.displayed).sort()).toEqual([
      'Groceries',
      'Memo',
    ]);
  });

  test('notifies from a process started in the background', async () => {
    const {appState, notifier, store} = await createMarketStore();
    appState.isForeground = () => false;
    notifier.calls = [];
    await restartStore(store);

    await enterMarket(notifier, '17:00');

    expect(notifier.displayed).toHaveLength(1);
    expect(notifier.listCalls('setRegions')).toEqual([]);
  });
});

describe('a place set while standing there', () => {
  test('notifies only on the next visit', async () => {
    const {notifier} = await createStoreInsideMarket();

    await exitMarket(notifier, '12:10');
    await enterMarket(notifier, '12:20');

    expect(notifier.displayed).toMatchObject([
      {fireAt: parseInstant(`${MONDAY} 12:20`)},
    ]);
  });

  test('stays silent when the app is restarted there days later', async () => {
    const {notifier, store} = await createStoreInsideMarket();

    setClock(`${THURSDAY} 12:00`);
    await restartStore(store);
    await waitForNextTask();

    expect(notifier.displayed).toHaveLength(0);
  });

  test('stays silent when a time reminder starts the app there days later', async () => {
    const {appState, notifier, store} = await createStoreInsideMarket();
    appState.isForeground = () => false;
    setClock(`${THURSDAY} 12:00`);
    await restartStore(store);

    await notifier.emitEvent({type: 'delivery'});
    await notifier.emitEvent({
      type: 'region',
      placeId: MARKET.id,
      isInside: true,
    });

    expect(notifier.displayed).toHaveLength(0);
  });

  test('stays silent when the system’s first report is late', async () => {
    const {noteId, notifier, placeStore} = await createReminderStore({
      notes: [GROCERIES],
    });
    notifier.reportsInitialState = false;
    placeStore.savePlace({...MARKET, isCurrentLocation: true});
    placeStore.assignPlace(noteId, MARKET.id);
    await waitForNextTask();

    await enterMarket(notifier, '12:20');

    expect(notifier.regions).toEqual([MARKET]);
    expect(notifier.displayed).toHaveLength(0);
  });
});
