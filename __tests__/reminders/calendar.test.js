import {screen, within} from '@testing-library/react-native';
import {setLanguage} from '../../src/i18n';
import {stopClock} from '../../test/reminders/clock';
import {createReminderStore} from '../../test/reminders/store';
import {
  changeText,
  openTab,
  pressButton,
  renderApp,
} from '../../test/render_app';
import {restartStore} from '../../test/store';

const DENTIST = {title: 'Dentist', dateStart: '2027-06-15'};
const TRIP = {title: 'Trip', dateStart: '2027-06-18', dateEnd: '2027-06-21'};

async function renderCalendar(options) {
  const context = await renderApp(options);
  await openTab(context.user, 'Calendar');
  return context;
}

function getDayCell(name) {
  return screen.getByLabelText(new RegExp(`${name}, 2027`));
}

async function startNoteOnDay(user, dayName) {
  await user.press(getDayCell(dayName));
  await pressButton(user, 'Add a note');
  await pressButton(user, 'Text');
}

beforeEach(() => stopClock('2027-06-10 12:00'));

test('the calendar opens on today, with a hint for an empty day', async () => {
  await renderCalendar();

  expect(getDayCell('June 10')).toHaveAccessibleName(
    'Thursday, June 10, 2027, Today, selected',
  );
  expect(screen.getByText(/Nothing on this day yet/)).toBeOnTheScreen();
});

test('a day has a dot, and a range has a bar that continues into the next week', async () => {
  await renderCalendar({notes: [DENTIST, TRIP]});

  expect(
    within(getDayCell('June 15')).getByTestId('day-dot'),
  ).toBeOnTheScreen();
  expect(
    within(getDayCell('June 21')).getByTestId('range-bar'),
  ).toBeOnTheScreen();
  expect(screen.getAllByTestId('range-bar')).toHaveLength(4);
});

test('weeks start on the locale’s first weekday', async () => {
  await renderCalendar({
    prepareStore: () => setLanguage('en', {firstWeekday: 1}),
  });

  expect(screen.getAllByLabelText(/, 2027/)[0]).toHaveAccessibleName(
    'Monday, May 31, 2027',
  );
});

test('tapping a day lists only its notes', async () => {
  const {user} = await renderCalendar({notes: [DENTIST, TRIP]});

  await user.press(getDayCell('June 20'));

  expect(screen.getByLabelText('Trip, egg, Jun 18–21')).toBeOnTheScreen();
  expect(screen.queryByText('Dentist')).not.toBeOnTheScreen();
});

test('tapping a listed note opens it', async () => {
  const {user} = await renderCalendar({notes: [DENTIST]});

  await user.press(getDayCell('June 15'));
  await pressButton(user, 'Dentist, egg');

  expect(screen.getByDisplayValue('Dentist')).toBeOnTheScreen();
});

test('"Today" comes back from another month', async () => {
  const {user} = await renderCalendar();
  await pressButton(user, 'Next month');
  expect(screen.getByText('July 2027')).toBeOnTheScreen();

  await pressButton(user, 'Today');

  expect(screen.getByText('June 2027')).toBeOnTheScreen();
});

test('a note written from the calendar is listed on the tapped day', async () => {
  const {user} = await renderCalendar();

  await startNoteOnDay(user, 'June 15');
  changeText('Title', 'Picnic');
  await pressButton(user, 'Back');

  expect(getDayCell('June 15')).toHaveAccessibleName(/1 note/);
  expect(screen.getByLabelText('Picnic, egg')).toBeOnTheScreen();
});

describe('a note started from the calendar', () => {
  async function openDraft() {
    const context = await createReminderStore();
    const noteId = context.reminderStore.createNoteOnDay('text', '2027-06-15');
    context.noteStore.openNote(noteId);
    return {...context, noteId};
  }

  test('is discarded if it is left untouched', async () => {
    const {store, user} = await renderCalendar();

    await startNoteOnDay(user, 'June 15');
    await pressButton(user, 'Back');

    expect(store.noteStore.notes.size).toBe(0);
  });

  test('is discarded if the app is killed before it is touched', async () => {
    const {store} = await openDraft();

    expect((await restartStore(store)).noteStore.notes.size).toBe(0);
  });

  test('is kept if it was given a reminder and no text', async () => {
    const {noteId, noteStore, reminderStore} = await openDraft();

    await reminderStore.setReminder(noteId, {remindAt: Date.now() + 60_000});
    noteStore.closeNote(noteId);

    expect(noteStore.activeNotes).toHaveLength(1);
  });
});
