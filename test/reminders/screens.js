import {act, screen, waitFor} from '@testing-library/react-native';
import {openCreature, pressButton, renderApp} from '../render_app';
import {waitForNextTask} from '../store';

/** Opens the editor on a note titled "Dentist" that has `fields`. */
export async function renderEditor({fields, ...options} = {}) {
  const context = await renderApp({
    notes: [{title: 'Dentist', ...fields}],
    ...options,
  });
  await openCreature(context.user, 'Dentist');
  const getNote = () => context.store.noteStore.getNote(context.noteIds[0]);
  return {...context, ...context.services, getNote};
}

/** Presses a button and lets the work that it starts finish. */
export async function pressAndSettle(user, name) {
  await pressButton(user, name);
  await act(waitForNextTask);
}

export function waitForSheetToClose() {
  return waitFor(() =>
    expect(
      screen.queryByLabelText('Close', {includeHiddenElements: true}),
    ).not.toBeOnTheScreen(),
  );
}

export async function closeSheetWith(user, buttonName) {
  await pressAndSettle(user, buttonName);
  await waitForSheetToClose();
}

export function pressCheckbox(user, name) {
  return user.press(screen.getByRole('checkbox', {name}));
}
