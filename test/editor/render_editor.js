import {fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {changeText, queryCreatures, renderApp} from '../render_app';
import {formatItems} from './list_editor';

export const {clear: clearMock, setSelection: setSelectionMock} =
  TextInput.prototype;

beforeEach(() => {
  clearMock.mockClear();
  setSelectionMock.mockClear();
});

/** Renders the app and opens its one note, which is built from `fields`. */
export async function renderEditor({staples = [], ...fields} = {}) {
  const context = await renderApp({
    notes: [fields],
    prepareStore: ({stapleStore}) =>
      staples.forEach(text => stapleStore.saveStaple(text)),
  });
  const [noteId] = context.noteIds;
  const getNote = () => context.store.noteStore.getNote(noteId);
  await context.user.press(queryCreatures(/./)[0]);
  return {...context, noteId, getNote, getItems: () => formatItems(getNote())};
}

export function pressReturn(label) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

export function submitItem(text) {
  changeText('Add item', text);
  pressReturn('Add item');
}

/** Focuses a field and selects in it, as a touch does. */
export function selectText(label, start, end = start) {
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent(input, 'selectionChange', {nativeEvent: {selection: {start, end}}});
}

export function getCheckbox(name) {
  return screen.getByRole('checkbox', {name});
}

export function getRowTexts() {
  return screen
    .queryAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);
}

/** Runs the accessibility action that `element` offers under `label`. */
export function runAccessibilityAction(element, label) {
  const {name} = element.props.accessibilityActions.find(
    action => action.label === label,
  );
  fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName: name}});
}
