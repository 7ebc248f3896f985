import {
  addNotesWithPlaces,
  assignMarket,
  createMarketStore,
  createReminderStore,
  GROCERIES,
  MARKET,
  reopenApp,
} from '../../test/reminders/store';
import {restartStore, waitForNextTask} from '../../test/store';

describe('with 20 places in use', () => {
  async function createFullStore() {
    const context = await createReminderStore({notes: [GROCERIES]});
    context.placeStore.putPlace(MARKET);
    const [placedNoteId] = addNotesWithPlaces(context.store, 20);
    return {...context, placedNoteId};
  }

  test('the 21st is refused, also after a restart', async () => {
    const {noteId, store} = await createFullStore();
    const {noteStore, placeStore} = await restartStore(store);

    expect(placeStore.assignPlace(noteId, MARKET.id)).toBe(false);
    expect(noteStore.getNote(noteId).placeId).toBeNull();
  });

  test('another note can share one of them', async () => {
    const {noteId, placeStore} = await createFullStore();

    expect(placeStore.assignPlace(noteId, 'place-0')).toBe(true);
  });

  test('a note can swap a place that only it uses', async () => {
    const {placedNoteId, placeStore} = await createFullStore();

    expect(placeStore.assignPlace(placedNoteId, MARKET.id)).toBe(true);
  });

  test('a restored note loses a place whose region was taken', async () => {
    const {noteId, noteStore, placedNoteId, placeStore} =
      await createFullStore();
    noteStore.trashNote(placedNoteId);
    placeStore.assignPlace(noteId, MARKET.id);

    expect(noteStore.restoreNote(placedNoteId)).toEqual({hasLostPlace: true});
  });
});

describe('regions', () => {
  test('a shared region stays until its last note is deleted', async () => {
    const {noteIds, noteStore, notifier} = await createMarketStore([
      GROCERIES,
      GROCERIES,
    ]);
    const regionCounts = [];

    for (const noteId of noteIds) {
      noteStore.trashNote(noteId);
      await waitForNextTask();
      regionCounts.push(notifier.regions.length);
    }

    expect(regionCounts).toEqual([1, 0]);
  });

  test('editing a place updates its region', async () => {
    const {notifier, placeStore} = await createMarketStore();

    placeStore.savePlace({...MARKET, radiusM: 500});
    await waitForNextTask();

    expect(notifier.regions).toEqual([{...MARKET, radiusM: 500}]);
  });

  test('deleting a place takes it off notes in and out of the trash', async () => {
    const {noteIds, noteStore, placeStore} = await createMarketStore([
      GROCERIES,
      GROCERIES,
    ]);
    noteStore.trashNote(noteIds[0]);

    placeStore.removePlace(MARKET.id);

    expect(noteIds.map(noteId => noteStore.getNote(noteId).placeId)).toEqual([
      null,
      null,
    ]);
  });

  test('they are registered once the permission is granted', async () => {
    const {appState, location, notifier, store} = await createReminderStore({
      notes: [GROCERIES],
    });
    location.permission = 'denied';
    await assignMarket(store);
    expect(notifier.regions).toHaveLength(0);

    location.permission = 'granted';
    await reopenApp(appState);

    expect(notifier.regions).toEqual([MARKET]);
  });

  test('a failed registration is retried', async () => {
    const {notifier, reminderStore, store} = await createReminderStore({
      notes: [GROCERIES],
    });
    notifier.error = new Error('Geofencing is unavailable');
    await assignMarket(store);
    expect(reminderStore.hasReconcileError).toBe(true);

    notifier.error = null;
    await reminderStore.reconcile();

    expect(notifier.regions).toEqual([MARKET]);
  });
});
