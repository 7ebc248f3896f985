import {act, fireEvent, screen} from '@testing-library/react-native';
import {MAX_NOTE_ITEM_COUNT} from '../../src/domain/notes';
import {buildCheckedItem, buildItemTexts} from '../../test/editor/list_editor';
import {
  getCheckbox,
  pressReturn,
  renderEditor,
} from '../../test/editor/render_editor';
import {
  changeText,
  pressButton,
  renderApp,
  selectMenuItem,
} from '../../test/render_app';

const STAPLES = ['milk', 'eggs'];

function getStapleTexts({stapleStore}) {
  return stapleStore.sortedStaples.map(staple => staple.text);
}

describe('the sheet', () => {
  function getChipLabels() {
    return screen
      .getAllByLabelText(/^(milk|eggs)(, on the list)?$/)
      .filter(element => element.props.role === 'button')
      .map(chip => chip.props.accessibilityLabel);
  }

  async function renderSheet(items) {
    const context = await renderEditor({items, staples: STAPLES});
    await pressButton(context.user, 'Staples');
    return context;
  }

  test('tapping a staple adds it and makes its useCount 1', async () => {
    const {getItems, store, user} = await renderSheet([]);

    await pressButton(user, 'milk');

    expect(getItems()).toEqual(['milk']);
    expect(store.stapleStore.sortedStaples).toMatchObject([
      {text: 'milk', useCount: 1},
      {text: 'eggs', useCount: 0},
    ]);
  });

  test('it stays open and keeps its order for several taps', async () => {
    const {getItems, user} = await renderSheet([]);

    await pressButton(user, 'milk');
    expect(getChipLabels()).toEqual(['eggs', 'milk, on the list']);
    await pressButton(user, 'eggs');

    expect(getItems()).toEqual(['milk', 'eggs']);
  });

  test('it opens with the most used staple first', async () => {
    const {store, user} = await renderEditor({items: [], staples: STAPLES});
    act(() => store.stapleStore.recordUse('milk'));

    await pressButton(user, 'Staples');

    expect(getChipLabels()).toEqual(['milk', 'eggs']);
  });

  test('it marks only what is still to be bought', async () => {
    await renderSheet(['Milk', buildCheckedItem('Eggs')]);

    expect(getChipLabels()).toEqual(['eggs', 'milk, on the list']);
  });

  test('it says when the list is full', async () => {
    const {store, user} = await renderSheet(
      buildItemTexts(MAX_NOTE_ITEM_COUNT),
    );

    await pressButton(user, 'milk');

    expect(screen.getByText(/This list is full/)).toBeOnTheScreen();
    expect(store.stapleStore.findStaple('milk').useCount).toBe(0);
  });
});

describe('a list', () => {
  /** Opens a list whose `items` have been checked off on two earlier days. */
  async function renderThirdVisit(items) {
    const context = await renderEditor({items});
    const {noteId, store} = context;
    for (const dayOfMonth of [1, 8]) {
      jest.useFakeTimers({now: new Date(2020, 5, dayOfMonth, 12)});
      items.forEach(text => store.stapleStore.recordCheck(text, noteId));
      jest.useRealTimers();
    }
    return context;
  }

  test('any row can be saved as a staple', async () => {
    const {store, user} = await renderEditor({items: ['tofu']});

    await selectMenuItem(user, 'Options for tofu', 'Save as staple');

    expect(getStapleTexts(store)).toEqual(['tofu']);
  });

  test('an item checked off on a third day is offered as a staple', async () => {
    const {store, user} = await renderThirdVisit(['tofu']);

    fireEvent.press(getCheckbox('tofu'));
    await pressButton(user, 'Save as staple');

    expect(getStapleTexts(store)).toEqual(['tofu']);
  });

  test('only the first offer of a visit is shown in a toast', async () => {
    const {store} = await renderThirdVisit(['tofu', 'rice']);

    fireEvent.press(getCheckbox('tofu'));
    fireEvent.press(getCheckbox('rice'));

    expect(screen.getByText('You often buy “tofu”')).toBeOnTheScreen();
    expect(store.stapleStore.offers).toHaveLength(2);
  });

  test('a suggested staple replaces the typed text', async () => {
    const {getItems, user} = await renderEditor({items: [], staples: STAPLES});

    changeText('Add item', 'Mi');
    await pressButton(user, 'Add milk');

    expect(getItems()).toEqual(['milk']);
  });

  test('an item cleared after shopping is still suggested', async () => {
    const {user} = await renderEditor({items: ['tofu']});
    await user.press(getCheckbox('tofu'));
    await selectMenuItem(user, 'Note options', 'Clear checked items');

    changeText('Add item', 'to');

    expect(screen.getByRole('button', {name: 'Add tofu'})).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function renderStaplesScreen() {
    const context = await renderApp({
      prepareStore: ({stapleStore}) =>
        stapleStore.admitStaple({id: 'milk', text: 'milk', useCount: 3}),
    });
    await pressButton(context.user, 'Settings');
    await pressButton(context.user, /^Staples/);
    return context;
  }

  test('a staple can be added', async () => {
    const {store} = await renderStaplesScreen();

    changeText('New staple', ' eggs ');
    pressReturn('New staple');

    expect(getStapleTexts(store)).toEqual(['milk', 'eggs']);
  });

  test('a duplicate is refused beside the field', async () => {
    const {user} = await renderStaplesScreen();

    changeText('New staple', 'MILK');
    await pressButton(user, 'Add');

    expect(screen.getByText('“MILK” is already a staple.')).toBeOnTheScreen();
  });

  test('renaming a staple keeps its useCount', async () => {
    const {store, user} = await renderStaplesScreen();

    await pressButton(user, 'Edit milk');
    changeText('Name', 'oat milk');
    await pressButton(user, 'Save');

    expect(store.stapleStore.sortedStaples).toEqual([
      {id: 'milk', text: 'oat milk', useCount: 3},
    ]);
  });

  test('deleting a staple can be undone', async () => {
    const {store, user} = await renderStaplesScreen();

    await pressButton(user, 'Delete milk');
    expect(screen.getByText('No staples yet')).toBeOnTheScreen();
    await pressButton(user, 'Undo');

    expect(getStapleTexts(store)).toEqual(['milk']);
  });

  test('text left in the field is saved on leaving', async () => {
    const {store, user} = await renderStaplesScreen();
    changeText('New staple', 'eggs');

    await pressButton(user, 'Back');

    expect(getStapleTexts(store)).toEqual(['milk', 'eggs']);
  });
});
