import {screen} from '@testing-library/react-native';
import {
  openCreature,
  pressButton,
  queryCreatures,
  renderApp,
} from '../../test/render_app';

async function writeTextNote(user, text) {
  await pressButton(user, 'Add a note');
  await pressButton(user, 'Text');
  await user.type(screen.getByLabelText('Note'), text);
  await pressButton(user, 'Back');
}

async function rereadNote(user, noteName) {
  await openCreature(user, noteName);
  await pressButton(user, 'Back');
}

test('a fresh install shows the sign and no creatures', async () => {
  await renderApp();

  expect(screen.getByText('Write your first note.')).toBeOnTheScreen();
  expect(queryCreatures(/./)).toEqual([]);
});

test('a new note appears in the garden as an egg', async () => {
  const {user} = await renderApp();

  await writeTextNote(user, 'Gift idea');

  expect(queryCreatures('Gift idea, egg')).toHaveLength(1);
});

test('reopening a new note twice hatches its egg', async () => {
  const {store, user} = await renderApp();
  await writeTextNote(user, 'Gift idea');

  await rereadNote(user, 'Gift idea');
  expect(store.noteStore.activeNotes[0].stage).toBe('egg');
  await rereadNote(user, 'Gift idea');

  expect(store.noteStore.activeNotes[0].stage).toBe('hatchling');
  expect(screen.getByText('Gift idea hatched!')).toBeOnTheScreen();
});

test('hatching plays a haptic tick', async () => {
  const {services, user} = await renderApp({
    notes: [{title: 'Gift idea', openCount: 1}],
  });

  await rereadNote(user, 'Gift idea');

  expect(services.haptics.tickCount).toBe(1);
});

test('a note left blank leaves no egg', async () => {
  const {user} = await renderApp();

  await writeTextNote(user, ' ');

  expect(screen.getByText('Write your first note.')).toBeOnTheScreen();
});

test('the bar opens a pinned note in one tap', async () => {
  const {user} = await renderApp({
    notes: [{title: 'Groceries', items: ['milk', 'eggs'], isPinned: true}],
  });

  await pressButton(user, 'Pinned: Groceries, 2 left');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Groceries');
});

test('the list of all notes is ordered newest first', async () => {
  const {user} = await renderApp({
    notes: [
      {title: 'Older', updatedAt: 1000},
      {title: 'Newer', updatedAt: 2000},
    ],
  });

  await pressButton(user, 'All notes');

  const titles = screen.getAllByText(/^(Older|Newer)$/);
  expect(titles.map(title => title.props.children)).toEqual(['Newer', 'Older']);
});

test('the field guide counts hatched species only', async () => {
  const {user} = await renderApp({
    notes: [
      {title: 'Hatched', stage: 'grown', species: 'fox'},
      {title: 'Egg', species: 'cat'},
    ],
  });

  await pressButton(user, 'All notes');
  await pressButton(user, 'Field guide');

  expect(screen.getByText('1 of 18 species met')).toBeOnTheScreen();
});

test('the garden is in Japanese on a Japanese phone', async () => {
  await renderApp({language: 'ja'});

  expect(screen.getByText('最初のメモを書こう')).toBeOnTheScreen();
});
