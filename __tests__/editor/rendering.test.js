import {fireEvent} from '@testing-library/react-native';
import {Menu} from '../../src/components/controls/menu';
import {ScheduleChips} from '../../src/components/reminders/schedule_chips';
import {FamilyListBar} from '../../src/components/sharing/family_list_bar';
import {ShareCardButton} from '../../src/components/sharing/share_card_button';
import {buildItemTexts} from '../../test/editor/list_editor';
import {
  getCheckbox,
  getRowTexts,
  renderEditor,
  submitItem,
} from '../../test/editor/render_editor';
import {changeText, pressButton} from '../../test/render_app';

// Every render of a row also renders its Menu, whose label names the row.
jest.mock('../../src/components/controls/menu', () => ({Menu: jest.fn()}));
jest.mock('../../src/components/reminders/schedule_chips', () => ({
  ScheduleChips: jest.fn(),
}));
jest.mock('../../src/components/sharing/family_list_bar', () => ({
  FamilyListBar: jest.fn(),
}));
jest.mock('../../src/components/sharing/share_card_button', () => ({
  ShareCardButton: jest.fn(),
}));

const SLOTS = [ScheduleChips, FamilyListBar, ShareCardButton];
const ITEMS = ['milk', 'eggs', 'rice'];

/** Returns the rows, and the number of slots, that `runAction()` renders. */
function recordRenders(runAction) {
  [Menu, ...SLOTS].forEach(component => component.mockClear());
  runAction();
  return {
    rows: Menu.mock.calls.flatMap(
      ([{label}]) => label.match(/^Options for (.*)/)?.[1] ?? [],
    ),
    slotCount: SLOTS.flatMap(slot => slot.mock.calls).length,
  };
}

test('checking an item re-renders that row alone', async () => {
  await renderEditor({items: ITEMS});

  const renders = recordRenders(() => fireEvent.press(getCheckbox('eggs')));

  expect(renders).toEqual({rows: ['eggs'], slotCount: 0});
});

test('adding an item renders that row alone', async () => {
  await renderEditor({items: ITEMS});

  const renders = recordRenders(() => submitItem('tofu'));

  expect(renders).toEqual({rows: ['tofu'], slotCount: 0});
});

test('typing in a row re-renders that row alone', async () => {
  const {user} = await renderEditor({items: ITEMS});
  await pressButton(user, 'Edit eggs');

  const renders = recordRenders(() => changeText('Item', '6 eggs'));

  expect(renders).toEqual({rows: ['6 eggs'], slotCount: 0});
});

test.each([
  ['Title', {items: ITEMS}],
  ['Add item', {items: ITEMS}],
  ['Note', {body: 'Gift'}],
])('typing in "%s" re-renders no row or slot', async (label, fields) => {
  await renderEditor(fields);

  const renders = recordRenders(() => changeText(label, 'tea'));

  expect(renders).toEqual({rows: [], slotCount: 0});
});

test('a list of 2,000 items mounts only its first rows', async () => {
  await renderEditor({items: buildItemTexts(2000)});

  expect(getRowTexts().length).toBeLessThan(50);
});
