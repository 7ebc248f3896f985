import {act, fireEvent, screen} from '@testing-library/react-native';
import {MAX_NOTE_ITEM_COUNT} from '../../src/domain/notes';
import {buildCheckedItem, buildItemTexts} from '../../test/editor/list_editor';
import {
  clearMock,
  getCheckbox,
  getRowTexts,
  pressReturn,
  renderEditor,
  runAccessibilityAction,
  submitItem,
} from '../../test/editor/render_editor';
import {
  changeText,
  openCreature,
  pressButton,
  queryCreatures,
  renderApp,
  selectMenuItem,
} from '../../test/render_app';

const HALF_DONE_ITEMS = [
  'milk',
  buildCheckedItem('eggs'),
  buildCheckedItem('rice'),
];

/** Presses Return in a row, and moves the focus on as a phone does. */
async function startRowAfter(user, text) {
  await pressButton(user, `Edit ${text}`);
  const input = screen.getByLabelText('Item');
  pressReturn('Item');
  fireEvent(input, 'blur');
}

test('a list of 3 items is a winged egg, and a tap checks an item at once', async () => {
  const {store, user} = await renderApp();
  await pressButton(user, 'Add a note');
  await pressButton(user, 'List');
  ['milk', 'eggs', 'rice'].forEach(submitItem);
  await pressButton(user, 'Back');
  expect(queryCreatures('milk, winged egg')).toHaveLength(1);
  const noteId = store.noteStore.activeNotes[0].id;

  await openCreature(user, 'milk');
  fireEvent.press(getCheckbox('eggs'));

  expect(getCheckbox('eggs')).toBeChecked();
  expect(
    store.noteStore.getNote(noteId).items.map(item => item.checked),
  ).toEqual([false, true, false]);
});

test('checking an item plays a haptic tick', async () => {
  const {services, user} = await renderEditor({items: ['milk']});

  await user.press(getCheckbox('milk'));

  expect(services.haptics.tickCount).toBe(1);
});

test('a checked row stays in place until the list is next opened', async () => {
  const {user} = await renderEditor({title: 'Shop', items: ['milk', 'eggs']});

  await user.press(getCheckbox('milk'));
  expect(getRowTexts()).toEqual(['milk', 'eggs']);
  await pressButton(user, 'Back');
  await openCreature(user, 'Shop');

  expect(getRowTexts()).toEqual(['eggs', 'milk']);
});

test('Return empties the add field without replacing or blurring it', async () => {
  await renderEditor({items: []});
  const input = screen.getByLabelText('Add item');

  submitItem('milk');

  expect(clearMock).toHaveBeenCalledTimes(1);
  expect(input).toBeOnTheScreen();
  expect(input).toHaveProp('submitBehavior', 'submit');
});

test('a line break from the keyboard submits the whole item', async () => {
  await renderEditor({items: []});
  changeText('Add item', 'oat milk');

  changeText('Add item', 'oat\n milk');

  expect(getRowTexts()).toEqual(['oat milk']);
});

test('text left in the add field becomes an item on leaving', async () => {
  const {getItems, user} = await renderEditor({items: ['milk']});
  changeText('Add item', 'eggs ');

  await pressButton(user, 'Back');

  expect(getItems()).toEqual(['milk', 'eggs']);
});

test('Return in a row adds the next row below it', async () => {
  const {user} = await renderEditor({items: ['milk', 'rice']});

  await startRowAfter(user, 'milk');
  changeText('Item', 'eggs');

  expect(getRowTexts()).toEqual(['milk', 'eggs', 'rice']);
});

test('a row keeps its input until the next row has the focus', async () => {
  const {user} = await renderEditor({items: ['milk', 'rice']});
  await pressButton(user, 'Edit milk');
  const input = screen.getByLabelText('Item');

  pressReturn('Item');

  expect(input).toBeOnTheScreen();
});

test('a row left blank is removed', async () => {
  const {getItems, user} = await renderEditor({items: ['milk', 'rice']});
  await startRowAfter(user, 'milk');

  fireEvent(screen.getByLabelText('Item'), 'blur');

  expect(getItems()).toEqual(['milk', 'rice']);
});

test('pasting several lines makes several items', async () => {
  await renderEditor({items: []});

  changeText('Add item', '- milk\r\n\r\n* [x] eggs\n2. rice\n・豆腐');

  expect(getRowTexts()).toEqual(['milk', 'eggs', 'rice', '豆腐']);
  expect(getCheckbox('eggs')).toBeChecked();
});

test('a paste past 2,000 items is refused and changes nothing', async () => {
  const {getNote} = await renderEditor({items: ['milk']});
  changeText('Add item', 'tea');
  const noteBefore = getNote();

  changeText(
    'Add item',
    ['tea', ...buildItemTexts(MAX_NOTE_ITEM_COUNT - 1)].join('\n'),
  );

  expect(screen.getByText(/up to 2,000 items/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add item')).toHaveDisplayValue('tea');
  expect(getNote()).toEqual(noteBefore);
});

test('submitting a checked item unchecks it and says so', async () => {
  const {getItems} = await renderEditor({items: HALF_DONE_ITEMS});

  submitItem('Eggs');

  expect(getItems()).toEqual(['milk', 'eggs', '[x] rice']);
  expect(screen.getByText('“eggs” is back on the list')).toBeOnTheScreen();
});

test('deleting a row can be undone', async () => {
  const {user} = await renderEditor({items: ['milk', 'eggs', 'rice']});

  await selectMenuItem(user, 'Options for eggs', 'Delete');
  expect(getRowTexts()).toEqual(['milk', 'rice']);
  await pressButton(user, 'Undo');

  expect(getRowTexts()).toEqual(['milk', 'eggs', 'rice']);
});

test('clearing checked items can be undone after leaving the editor', async () => {
  const {getItems, user} = await renderEditor({items: HALF_DONE_ITEMS});

  await pressButton(user, 'Clear 2 checked items');
  await pressButton(user, 'Back');
  expect(getItems()).toEqual(['milk']);
  await pressButton(user, 'Undo');

  expect(getItems()).toEqual(['milk', '[x] eggs', '[x] rice']);
});

test('Uncheck all can be undone', async () => {
  const {getItems, user} = await renderEditor({items: HALF_DONE_ITEMS});

  await selectMenuItem(user, 'Note options', 'Uncheck all');
  expect(getItems()).toEqual(['milk', 'eggs', 'rice']);
  await pressButton(user, 'Undo');

  expect(getItems()).toEqual(['milk', '[x] eggs', '[x] rice']);
});

test('a screen reader can reorder rows', async () => {
  await renderEditor({items: ['milk', 'eggs', 'rice']});

  runAccessibilityAction(screen.getByLabelText('Reorder milk'), 'Move down');
  runAccessibilityAction(screen.getByLabelText('Reorder rice'), 'Move to top');

  expect(getRowTexts()).toEqual(['rice', 'eggs', 'milk']);
});

test('a relative’s request appears with their name during typing', async () => {
  const {getNote, noteId, store} = await renderEditor({items: ['milk']});
  const request = {id: 'jam', text: 'jam', checked: false, requestedBy: 'Mum'};
  changeText('Add item', 'te');

  act(() => {
    store.noteStore.editNote(noteId, {items: [...getNote().items, request]});
  });
  submitItem('tea');

  expect(getRowTexts()).toEqual(['milk', 'jam', 'tea']);
  expect(screen.getByText('From Mum')).toBeOnTheScreen();
});
