import {fireEvent, screen, within} from '@testing-library/react-native';
import {when} from 'mobx';
import {changeText, pressButton, renderApp} from '../../test/render_app';
import {createTestStore} from '../../test/store';

async function searchNotes(notes, query) {
  const context = await renderApp({notes});
  await pressButton(context.user, 'Whistle search');
  changeText('Whistle search', query);
  return context;
}

function getMatches() {
  return within(screen.getByTestId('search-matches')).getAllByRole('button');
}

function buildRecipes(count) {
  return Array.from({length: count}, (_, index) => ({
    title: `Recipe ${index}`,
    updatedAt: index,
  }));
}

test('a hiragana query gathers only the katakana note', async () => {
  await searchNotes([{title: 'ピアノ'}, {title: 'Groceries'}], 'ぴあの');

  expect(getMatches()).toHaveLength(1);
  expect(getMatches()[0]).toHaveAccessibleName('ピアノ, egg');
});

test('tapping a match opens its note', async () => {
  const {user} = await searchNotes([{title: 'Kyoto trip'}], 'kyo');

  await user.press(getMatches()[0]);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kyoto trip');
});

test('an empty result says that no one answered', async () => {
  await searchNotes([{title: 'Groceries'}], 'piano');

  expect(screen.getByText('No one answered the whistle.')).toBeOnTheScreen();
});

test('more than 50 matches are reported', async () => {
  await searchNotes(buildRecipes(51), 'recipe');

  expect(screen.getByText(/These are the newest 50/)).toBeOnTheScreen();
});

test('scrolling reaches all 50 matches', async () => {
  await searchNotes(buildRecipes(51), 'recipe');

  fireEvent.scroll(screen.getByTestId('search-matches'));

  expect(getMatches()).toHaveLength(50);
});

test('the 50 newest matches are returned, newest first', async () => {
  const {store, noteIds} = await createTestStore({notes: buildRecipes(60)});

  const {matches} = store.searchStore.findMatches('recipe');

  expect(matches.map(note => note.id)).toEqual(noteIds.slice(10).reverse());
});

test('a search straight after an edit finds the new text', async () => {
  const {store, noteIds} = await createTestStore({notes: [{body: 'milk'}]});
  store.searchStore.findMatches('tofu');

  store.noteStore.editNote(noteIds[0], {body: 'tofu'});

  expect(store.searchStore.findMatches('tofu').matches).toHaveLength(1);
});

test('a note in the trash is not found', async () => {
  const {store} = await createTestStore({
    notes: [{body: 'milk', deletedAt: Date.now()}],
  });

  expect(store.searchStore.findMatches('milk').matches).toEqual([]);
});

test('a search started before indexing ends completes by itself', async () => {
  const longNotes = Array(10).fill({body: 'a'.repeat(30_000)});
  const {store} = await createTestStore({
    notes: [...longNotes, {body: 'tofu', updatedAt: 0}],
  });
  const {searchStore} = store;
  searchStore.startIndexing();
  expect(searchStore.findMatches('tofu').isComplete).toBe(false);

  await when(() => searchStore.findMatches('tofu').isComplete);

  expect(searchStore.findMatches('tofu').matches).toHaveLength(1);
});
