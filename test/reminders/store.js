import {createTestStore, waitForNextTask} from '../store';

export const MARKET = {
  id: 'market',
  label: 'Corner market',
  lat: 35.6,
  lng: 139.7,
  radiusM: 150,
};

/** createTestStore, with its first reconcile finished and its parts named. */
export async function createReminderStore(options) {
  const context = await createTestStore(options);
  await waitForNextTask();
  const {store, services, noteIds} = context;
  const {noteStore, placeStore, reminderStore} = store;
  return {
    ...context,
    ...services,
    noteStore,
    placeStore,
    reminderStore,
    noteId: noteIds[0],
  };
}

/** Gives every note of `store` the place MARKET. */
export function assignMarket({noteStore, placeStore}) {
  placeStore.putPlace(MARKET);
  noteStore.activeNotes.forEach(note =>
    placeStore.assignPlace(note.id, MARKET.id),
  );
  return waitForNextTask();
}

/** Adds `count` notes, each with a place of its own; returns the notes' ids. */
export function addNotesWithPlaces({noteStore, placeStore}, count) {
  return Array.from({length: count}, (_, index) => {
    const placeId = `place-${index}`;
    placeStore.putPlace({...MARKET, id: placeId, label: `Place ${index}`});
    return noteStore.createNote({
      kind: 'text',
      title: `Note ${index}`,
      placeId,
    });
  });
}

export function listTitles(notifications) {
  return notifications.map(notification => notification.title);
}

/** Sends the app to the background and brings it back. */
export async function reopenApp(appState) {
  for (const isForeground of [false, true]) {
    appState.setForeground(isForeground);
    await waitForNextTask();
  }
}

export const GROCERIES = {title: 'Groceries', items: ['Milk', 'Eggs']};

export async function createMarketStore(notes = [GROCERIES]) {
  const context = await createReminderStore({notes});
  await assignMarket(context.store);
  return context;
}
