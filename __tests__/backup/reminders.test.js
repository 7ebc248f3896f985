import {MAX_ACTIVE_PLACE_COUNT} from '../../src/domain/places';
import {restoreBackup, saveBackup} from '../../test/backup/jobs';
import {
  addNotesWithPlaces,
  assignMarket,
  MARKET,
} from '../../test/reminders/store';
import {createTestStore} from '../../test/store';

const DAY_MS = 24 * 60 * 60 * 1000;

async function buildBackupWithPlace() {
  const {store} = await createTestStore({notes: [{title: 'Groceries'}]});
  await assignMarket(store);
  return saveBackup(store);
}

test('a restore schedules every upcoming reminder and no past one', async () => {
  const pastInstant = Date.now() - DAY_MS;
  const upcomingInstants = Array.from(
    {length: 10},
    (_, index) => Date.now() + (index + 1) * DAY_MS,
  );
  const oldDevice = await createTestStore({
    notes: [pastInstant, ...upcomingInstants].map(remindAt => ({
      title: 'Call',
      remindAt,
    })),
  });
  const {store, services} = await createTestStore();

  await restoreBackup(store, await saveBackup(oldDevice.store));

  const triggers = services.notifier.listTriggers();
  expect(triggers.map(trigger => trigger.fireAt)).toEqual(upcomingInstants);
  expect(services.notifier.displayed).toHaveLength(0);
});

test('a restore monitors the places of its notes', async () => {
  const {store, services} = await createTestStore();

  await restoreBackup(store, await buildBackupWithPlace());

  expect([...services.notifier.regions]).toEqual([MARKET]);
});

test('a place past the limit is left off its note, and counted', async () => {
  const {store} = await createTestStore();
  addNotesWithPlaces(store, MAX_ACTIVE_PLACE_COUNT);

  const {result} = await restoreBackup(store, await buildBackupWithPlace());

  expect(result.lostPlaceCount).toBe(1);
  expect(store.noteStore.activeNotes).toContainEqual(
    expect.objectContaining({title: 'Groceries', placeId: null}),
  );
});
