import {buildTestNote} from '../../test/builders';
import {parseInstant, setClock, stopClock} from '../../test/reminders/clock';
import {
  createReminderStore,
  listTitles,
  reopenApp,
} from '../../test/reminders/store';
import {restartStore, waitForNextTask} from '../../test/store';

const MINUTE_MS = 60 * 1000;

function setTime(time) {
  setClock(`2027-06-10 ${time}`);
}

function buildTimedNote(time, title = time) {
  return {title, remindAt: parseInstant(`2027-06-10 ${time}`)};
}

/** Returns `count` notes that remind from 10:00 on, titled by their index. */
function buildNoteSeries(count, intervalMs = MINUTE_MS) {
  return Array.from({length: count}, (_, index) => ({
    title: String(index),
    remindAt: parseInstant('2027-06-10 10:00') + index * intervalMs,
  }));
}

function createStoreWithReminder(fields) {
  return createReminderStore({
    notes: [{...buildTimedNote('18:00'), ...fields}],
  });
}

beforeEach(() => stopClock('2027-06-10 07:00'));

describe('the rolling window', () => {
  test('of 70 reminders and then an earlier one, the soonest 50 are pending', async () => {
    const notes = buildNoteSeries(70);
    const {noteStore, notifier, reminderStore} = await createReminderStore({
      notes,
    });
    const {title, remindAt} = buildTimedNote('08:00');

    await reminderStore.setReminder(
      noteStore.createNote({kind: 'text', title}),
      {remindAt},
    );

    expect(listTitles(notifier.listTriggers())).toEqual([
      title,
      ...listTitles(notes.slice(0, 49)),
    ]);
  });

  test('each delivery refills the window until all 70 have fired', async () => {
    const notes = buildNoteSeries(70);
    const {notifier} = await createReminderStore({notes});

    for (const {remindAt} of notes) {
      Date.now.mockReturnValue(remindAt);
      await notifier.deliverDue();
    }

    expect(listTitles(notifier.displayed)).toEqual(listTitles(notes));
  });

  test('70 reminders at one instant each fire once', async () => {
    const notes = buildNoteSeries(70, 0);
    const {notifier} = await createReminderStore({notes});

    setTime('10:00');
    await notifier.deliverDue();

    expect(listTitles(notifier.displayed).sort()).toEqual(
      listTitles(notes).sort(),
    );
  });

  test.each([
    [50, []],
    [51, ['49']],
  ])('with %i reminders, %p asks to open the app', async (count, expected) => {
    const {notifier} = await createReminderStore({
      notes: buildNoteSeries(count),
    });

    const triggers = notifier
      .listTriggers()
      .filter(({body}) => body.includes('Open Memoniwa'));

    expect(listTitles(triggers)).toEqual(expected);
  });

  test('a reminder that never got into the window is shown at the next launch', async () => {
    const {notifier, store} = await createReminderStore({
      notes: buildNoteSeries(51),
    });
    notifier.triggers.clear();

    setTime('20:00');
    await (await restartStore(store)).reminderStore.reconcile();

    expect(notifier.displayed).toMatchObject([
      {title: '50', body: 'Missed: Today 10:50 AM'},
    ]);
  });
});

test('reconciling after the first of three 09:00 deliveries keeps the other two', async () => {
  const {notifier} = await createReminderStore({
    notes: ['a', 'b', 'c'].map(title => buildTimedNote('09:00', title)),
  });

  setTime('09:00:01');
  await notifier.deliverNext();
  expect(notifier.listTriggers()).toHaveLength(2);
  await notifier.deliverDue();

  expect(notifier.listCalls('cancel')).toEqual([]);
  expect(listTitles(notifier.displayed).sort()).toEqual(['a', 'b', 'c']);
});

test('a restart at 12:00 and two reconciles leave only the 18:00 reminder', async () => {
  const {notifier, store} = await createReminderStore({
    notes: [buildTimedNote('08:00'), buildTimedNote('18:00')],
  });
  setTime('08:00');
  await notifier.deliverDue();

  setTime('12:00');
  const {reminderStore} = await restartStore(store);
  await reminderStore.reconcile();
  await reminderStore.reconcile();

  expect(listTitles(notifier.listTriggers())).toEqual(['18:00']);
  expect(listTitles(notifier.displayed)).toEqual(['08:00']);
});

test('a trigger whose alarm the system lost is shown once, as missed', async () => {
  const {appState, notifier} = await createStoreWithReminder();

  setTime('21:00');
  await reopenApp(appState);

  expect(notifier.displayed).toMatchObject([{body: 'Missed: Today 6:00 PM'}]);
  expect(notifier.listTriggers()).toEqual([]);
});

test('a new process sets a listed trigger again', async () => {
  const {notifier, store} = await createStoreWithReminder();

  await (await restartStore(store)).reminderStore.reconcile();

  expect(listTitles(notifier.listCalls('schedule'))).toEqual([
    '18:00',
    '18:00',
  ]);
});

test('a second reconcile only reads', async () => {
  const {notifier, reminderStore} = await createStoreWithReminder();
  notifier.calls = [];

  await reminderStore.reconcile();

  expect(notifier.calls).toEqual([{methodName: 'listPendingIds'}]);
});

test('restoring a note from the trash brings its reminder back', async () => {
  const {noteId, noteStore, notifier} = await createStoreWithReminder({
    deletedAt: Date.now(),
  });
  expect(notifier.listTriggers()).toEqual([]);

  noteStore.restoreNote(noteId);
  await waitForNextTask();

  expect(listTitles(notifier.listTriggers())).toEqual(['18:00']);
});

test('typing reconciles once, after a pause', async () => {
  const {noteId, noteStore, notifier} = await createStoreWithReminder();
  notifier.calls = [];

  for (const title of ['T', 'Te', 'Tea']) {
    noteStore.editNote(noteId, {title});
    await jest.advanceTimersByTimeAsync(500);
  }
  await jest.advanceTimersByTimeAsync(2000);

  expect(notifier.listCalls('listPendingIds')).toHaveLength(1);
  expect(listTitles(notifier.listTriggers())).toEqual(['Tea']);
});

test('leaving the app right after typing updates the notification', async () => {
  const {appState, noteId, noteStore, notifier} =
    await createStoreWithReminder();

  noteStore.editNote(noteId, {title: 'Tea'});
  appState.setForeground(false);
  await waitForNextTask();

  expect(listTitles(notifier.listTriggers())).toEqual(['Tea']);
});

test('restoring 200 reminders one by one takes few reconciles', async () => {
  const {noteStore, notifier} = await createReminderStore();
  notifier.calls = [];

  for (const fields of buildNoteSeries(200)) {
    noteStore.admitNote(buildTestNote(fields));
    await jest.advanceTimersByTimeAsync(20);
  }
  await jest.advanceTimersByTimeAsync(2000);

  expect(notifier.listCalls('listPendingIds').length).toBeLessThanOrEqual(6);
  expect(notifier.listTriggers()).toHaveLength(50);
});

test('a reminder still fires after exact alarms are denied', async () => {
  const {appState, notifier} = await createStoreWithReminder();

  notifier.permissions.exactAlarms = 'denied';
  await reopenApp(appState);
  setTime('18:00');
  await notifier.deliverDue();

  expect(notifier.displayed).toMatchObject([{title: '18:00', isExact: false}]);
});

test('a time that passes during the permission prompt is refused', async () => {
  const {noteId, notifier, reminderStore} = await createReminderStore({
    notes: [{title: 'Tea'}],
  });
  notifier.permissions.notifications = 'undetermined';
  notifier.requestPermission = async () => {
    notifier.permissions.notifications = 'granted';
    setTime('07:02');
  };
  const {remindAt} = buildTimedNote('07:01');

  expect(await reminderStore.setReminder(noteId, {remindAt})).toBe(
    'timePassed',
  );
});

test.each([
  [
    {title: 'Shop', items: [{text: 'Rice', checked: true}, 'Milk', '', 'Eggs']},
    'Shop',
    'Milk, Eggs',
  ],
  [{title: 'Shop', items: [...'abcdefg']}, 'Shop', 'a, b, c, d, e and 2 more'],
  [{title: 'Shop', items: [{text: 'Rice', checked: true}]}, 'Shop', 'All done'],
  [
    {title: 'Call', body: 'Ask Mio\n\nabout Sunday'},
    'Call',
    'Ask Mio about Sunday',
  ],
  [{title: '', body: '\nCall Mio\nabout Sunday'}, 'Call Mio', 'about Sunday'],
  [{title: ''}, 'Reminder', ''],
])('the notification of %j is "%s": "%s"', async (fields, title, body) => {
  const {notifier} = await createStoreWithReminder(fields);

  expect(notifier.listTriggers()).toMatchObject([{title, body}]);
});
