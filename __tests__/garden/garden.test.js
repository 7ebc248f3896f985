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
