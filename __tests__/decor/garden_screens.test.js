import {screen} from '@testing-library/react-native';
import {
  changeText,
  pressButton,
  pressDialogButton,
  queryCreatures,
  renderApp,
  selectMenuItem,
} from '../../test/render_app';

/** Renders the app in an empty "Work" garden; one note is in the home garden. */
function renderTwoGardens() {
  return renderApp({
    notes: [{title: 'Piano'}],
    prepareStore: store => store.decorStore.addGarden('Work'),
  });
}

async function typeNewGardenName(name) {
  const context = await renderApp();
  await pressButton(context.user, 'Settings');
  await pressButton(context.user, 'Add a garden');
  changeText('Garden name', name);
  return context;
}

test('the switcher shows the chosen garden’s creatures', async () => {
  const {user} = await renderTwoGardens();
  expect(queryCreatures(/^Piano/)).toHaveLength(0);

  await selectMenuItem(user, 'Work, switch garden', 'Home garden');

  expect(queryCreatures(/^Piano/)).toHaveLength(1);
});

test('a garden added in Settings becomes the current one', async () => {
  const {user} = await typeNewGardenName('Recipes');

  await pressButton(user, 'Add');

  expect(screen.getByRole('radio', {name: 'Recipes, 0 notes'})).toBeChecked();
});

test('a refused name is explained beside the field', async () => {
  const {user} = await typeNewGardenName('a'.repeat(31));

  await pressButton(user, 'Add');

  expect(screen.getByText('Use up to 30 characters.')).toBeOnTheScreen();
});

test('leaving Settings asks before discarding a typed name', async () => {
  const {user} = await typeNewGardenName('Recipes');

  await pressButton(user, 'Back');
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  await pressDialogButton(user, 'Discard');

  expect(screen.queryByLabelText('Garden name')).not.toBeOnTheScreen();
});

test('a renamed garden has its new name in the switcher', async () => {
  const {user} = await renderApp();
  await pressButton(user, 'Settings');

  await selectMenuItem(user, 'Options for Home garden', 'Rename');
  changeText('Garden name', 'Cottage');
  await pressButton(user, 'Save');
  await pressButton(user, 'Back');

  expect(screen.getByLabelText('Cottage, switch garden')).toBeOnTheScreen();
});

test('removing a garden in Settings moves its notes to the other', async () => {
  const {user} = await renderTwoGardens();
  await pressButton(user, 'Settings');

  await selectMenuItem(user, 'Options for Home garden', 'Remove garden');
  await pressDialogButton(user, 'Remove garden');

  expect(screen.getByRole('radio', {name: 'Work, 1 note'})).toBeChecked();
});

test('the last garden offers no removal', async () => {
  const {user} = await renderApp();
  await pressButton(user, 'Settings');

  await pressButton(user, 'Options for Home garden');

  expect(screen.getByRole('menuitem')).toHaveTextContent('Rename');
});
