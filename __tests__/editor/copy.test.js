import {fireEvent, screen} from '@testing-library/react-native';
import {buildCheckedItem} from '../../test/editor/list_editor';
import {
  renderEditor,
  runAccessibilityAction,
  selectText,
} from '../../test/editor/render_editor';
import {changeText, pressButton, selectMenuItem} from '../../test/render_app';

const GROCERIES = {
  title: 'Groceries',
  items: ['milk', buildCheckedItem('eggs')],
};

function getCopyButton() {
  return screen.getByRole('button', {name: 'Copy'});
}

function startRangeSelection() {
  fireEvent(getCopyButton(), 'longPress');
}

test('Copy gives the whole note, and Copy item then just that item', async () => {
  const {services, user} = await renderEditor(GROCERIES);

  await pressButton(user, 'Copy');
  expect(services.clipboard.text).toBe('Groceries\n\n☐ milk\n☑ eggs');
  expect(screen.getByText('Note copied')).toBeOnTheScreen();
  await selectMenuItem(user, 'Options for eggs', 'Copy item');

  expect(services.clipboard.text).toBe('eggs');
  expect(screen.getByText('Item copied')).toBeOnTheScreen();
});

test('Copy includes what was typed a moment ago', async () => {
  const {services, user} = await renderEditor({title: 'Gift'});
  changeText('Note', 'A blue scarf');

  await pressButton(user, 'Copy');

  expect(services.clipboard.text).toBe('Gift\n\nA blue scarf');
});

test('copying a blank note leaves the clipboard as it is', async () => {
  const {services, user} = await renderEditor();
  services.clipboard.setText('about to be pasted');

  await pressButton(user, 'Copy');

  expect(services.clipboard.text).toBe('about to be pasted');
});

test('a long press on Copy selects a range across rows', async () => {
  const {services, user} = await renderEditor(GROCERIES);

  startRangeSelection();
  selectText('Text to copy', 11, 24);
  await pressButton(user, 'Copy selection');

  expect(services.clipboard.text).toBe('☐ milk\n☑ eggs');
  expect(screen.getByText('Selection copied')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Text to copy')).toBeNull();
});

test('the range starts as the paragraph that held the caret', async () => {
  const {services, user} = await renderEditor({
    title: 'Hotel',
    body: 'Door code\n4821\nRoom 7',
  });
  selectText('Note', 12);

  startRangeSelection();
  await pressButton(user, 'Copy selection');

  expect(services.clipboard.text).toBe('4821');
});

test('an empty range is not copied', async () => {
  const {user} = await renderEditor(GROCERIES);
  startRangeSelection();
  selectText('Text to copy', 3);

  await pressButton(user, 'Copy selection');

  expect(screen.getByText('Select some text first')).toBeOnTheScreen();
});

test('cutting during range selection changes nothing', async () => {
  const {getNote} = await renderEditor({body: 'Door code 4821'});
  startRangeSelection();

  changeText('Text to copy', 'Door');

  expect(screen.getByLabelText('Text to copy')).toHaveDisplayValue(
    'Door code 4821',
  );
  expect(getNote().body).toBe('Door code 4821');
});

test('a screen reader can select and copy a range', async () => {
  const {services, user} = await renderEditor(GROCERIES);

  runAccessibilityAction(getCopyButton(), 'Select a range to copy');
  runAccessibilityAction(
    screen.getByRole('slider'),
    'Select previous character',
  );
  await pressButton(user, 'Copy selection');

  expect(services.clipboard.text).toBe('Grocerie');
});
