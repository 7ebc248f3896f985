import {act, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {ScheduleChips} from '../../src/components/reminders/schedule_chips';
import {StoreContext} from '../../src/stores/context';
import {parseInstant, setClock, stopClock} from '../../test/reminders/clock';
import {
  closeSheetWith,
  pressAndSettle,
  renderEditor,
  pressCheckbox,
} from '../../test/reminders/screens';
import {createReminderStore, reopenApp} from '../../test/reminders/store';
import {changeText, renderApp} from '../../test/render_app';

async function renderChips(fields) {
  const context = await createReminderStore({notes: [fields]});
  const onRender = jest.fn();
  render(
    <StoreContext value={context.store}>
      <Profiler id="chips" onRender={onRender}>
        <ScheduleChips noteId={context.noteId} />
      </Profiler>
    </StoreContext>,
  );
  onRender.mockClear();
  return {...context, onRender};
}

beforeEach(() => stopClock('2027-06-10 12:00'));

test('a dated creature has a sign with its range', async () => {
  await renderApp({
    notes: [{title: 'Trip', dateStart: '2027-04-03', dateEnd: '2027-04-06'}],
  });

  expect(screen.getByText('Apr 3–6')).toBeOnTheScreen();
});

test('a range with its reminder is scheduled while the editor is open', async () => {
  const {notifier, user} = await renderEditor();

  await pressAndSettle(user, 'Add date');
  changeText('Day', '2027-06-18');
  await pressCheckbox(user, 'Several days');
  changeText('Last day', '2027-06-21');
  await pressCheckbox(user, 'Remind me at 9:00 AM');
  await closeSheetWith(user, 'Save');

  expect(
    screen.getByLabelText('Date: Jun 18–21, with a reminder'),
  ).toBeOnTheScreen();
  expect(notifier.listTriggers()).toMatchObject([
    {fireAt: parseInstant('2027-06-18 09:00')},
  ]);
});

test('a range of 367 days cannot be saved', async () => {
  const {user} = await renderEditor();

  await pressAndSettle(user, 'Add date');
  await pressCheckbox(user, 'Several days');
  changeText('Last day', '2028-06-10');

  expect(
    screen.getByText('A range can be up to 366 days long.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('after 09:00, today saves and the sheet asks for a time', async () => {
  const {getNote, user} = await renderEditor();

  await pressAndSettle(user, 'Add date');
  await pressCheckbox(user, 'Remind me at 9:00 AM');
  await pressAndSettle(user, 'Save');

  expect(getNote().dateStart).toBe('2027-06-10');
  expect(screen.getByText(/9:00 AM has already passed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Time')).toHaveDisplayValue('13:00');
});

test('a past time is refused with a message', async () => {
  const {getNote, user} = await renderEditor();

  await pressAndSettle(user, 'Add time');
  changeText('Time', '12:00');
  await pressAndSettle(user, 'Save');

  expect(
    screen.getByText('That time has already passed. Choose a later one.'),
  ).toBeOnTheScreen();
  expect(getNote().remindAt).toBeNull();
});

test('a time is not said to replace a 09:00 that has passed', async () => {
  const {user} = await renderEditor({
    fields: {dateStart: '2027-06-03', remindsOnStartDay: true},
  });

  await pressAndSettle(user, 'Add time');

  expect(screen.queryByText(/This replaces/)).not.toBeOnTheScreen();
});

test('last week’s reminder is set again from a preset', async () => {
  const {getNote, user} = await renderEditor({
    fields: {remindAt: parseInstant('2027-06-05 10:00')},
  });

  await pressAndSettle(user, /^Time reminder:/);
  await user.press(screen.getByRole('radio', {name: 'Again on Sat 10:00 AM'}));
  await closeSheetWith(user, 'Save');

  expect(getNote().remindAt).toBe(parseInstant('2027-06-12 10:00'));
});

test('a preset sets the day and the time', async () => {
  const {user} = await renderEditor();

  await pressAndSettle(user, 'Add time');
  await user.press(screen.getByRole('radio', {name: 'Tomorrow'}));
  await closeSheetWith(user, 'Save');

  expect(screen.getByText('Tomorrow 9:00 AM')).toBeOnTheScreen();
});

test.each([
  [
    'Remove reminder',
    /^Time reminder:/,
    {remindAt: parseInstant('2027-06-18 17:00')},
  ],
  ['Remove date', /^Date:/, {dateStart: '2027-06-18', remindsOnStartDay: true}],
])('"%s" cancels the trigger', async (buttonName, chipName, fields) => {
  const {notifier, user} = await renderEditor({fields});
  expect(notifier.listTriggers()).toHaveLength(1);

  await pressAndSettle(user, chipName);
  await closeSheetWith(user, buttonName);

  expect(notifier.listTriggers()).toEqual([]);
});

test('typing does not render the chips', async () => {
  const {noteId, noteStore, onRender} = await renderChips({
    dateStart: '2027-06-18',
  });

  act(() => {
    noteStore.editNote(noteId, {body: 'a'});
  });

  expect(onRender).not.toHaveBeenCalled();
});

test('"Tomorrow" reads "Today" when the app is reopened the next day', async () => {
  const {appState} = await renderChips({
    remindAt: parseInstant('2027-06-11 17:30'),
  });

  setClock('2027-06-11 07:00');
  await act(() => reopenApp(appState));

  expect(screen.getByText('Today 5:30 PM')).toBeOnTheScreen();
});
