import {
  buildSuggestionIndex,
  findSuggestions,
} from '../../src/domain/suggestions';
import {MAX_CHECK_HISTORY_SIZE} from '../../src/stores/StapleStore';
import {buildItemTexts, createListEditor} from '../../test/editor/list_editor';
import {createTestStore, restartStore} from '../../test/store';

async function createStapleStore(texts = []) {
  const {stapleStore} = (await createTestStore()).store;
  texts.forEach(text => stapleStore.saveStaple(text));
  return stapleStore;
}

function getTexts(records) {
  return records.map(record => record.text);
}

/** Checks `text` off on each day of June; returns whether each made an offer. */
function recordChecks(stapleStore, text, daysOfMonth) {
  jest.useFakeTimers();
  const results = daysOfMonth.map(dayOfMonth => {
    jest.setSystemTime(new Date(2020, 5, dayOfMonth, 12));
    return stapleStore.recordCheck(text, 'note');
  });
  jest.useRealTimers();
  return results;
}

describe('staples', () => {
  test.each([
    ['Öl', 'öl'],
    ['Öl', 'O\u0308l'],
    ['İncir', 'incir'],
    ['oat milk', ' Ｏａｔ　milk '],
  ])('%j and %j are one staple', async (first, second) => {
    const stapleStore = await createStapleStore([first, second]);

    expect(getTexts(stapleStore.sortedStaples)).toEqual([first]);
  });

  test.each([
    ['pâte', 'pâté'],
    ['かき', 'かぎ'],
  ])('%j and %j are two staples', async (first, second) => {
    const stapleStore = await createStapleStore([first, second]);

    expect(stapleStore.staples.size).toBe(2);
  });

  test.each([
    ['blank', ' 　'],
    ['tooLong', 'a'.repeat(201)],
  ])('text is refused as %s', async (refusal, text) => {
    const stapleStore = await createStapleStore();

    expect(stapleStore.saveStaple(text)).toBe(refusal);
    expect(stapleStore.staples.size).toBe(0);
  });

  test('a restored staple joins the one with its text, once', async () => {
    const stapleStore = await createStapleStore(['Milk']);
    const restoredStaple = {id: 'restored', text: 'milk', useCount: 4};

    stapleStore.admitStaple(restoredStaple);
    stapleStore.admitStaple(restoredStaple);

    expect(stapleStore.sortedStaples).toMatchObject([
      {text: 'Milk', useCount: 4},
    ]);
  });

  test('they survive a restart with their counts', async () => {
    const {store} = await createTestStore();
    store.stapleStore.saveStaple('milk');
    store.stapleStore.recordUse('milk');

    const {stapleStore} = await restartStore(store);

    expect(stapleStore.sortedStaples).toMatchObject([
      {text: 'milk', useCount: 1},
    ]);
  });
});

describe('check history', () => {
  test('only the check on the third different day makes an offer', async () => {
    const stapleStore = await createStapleStore();

    const results = recordChecks(stapleStore, 'milk', [1, 1, 1, 8, 15, 22]);

    expect(results).toEqual([false, false, false, false, true, false]);
  });

  test('a staple is not offered', async () => {
    const stapleStore = await createStapleStore(['Milk']);

    expect(recordChecks(stapleStore, 'milk', [1, 2, 3])).not.toContain(true);
  });

  test('a deleted staple is not offered again', async () => {
    const stapleStore = await createStapleStore(['milk']);
    recordChecks(stapleStore, 'milk', [1, 2, 3]);

    stapleStore.removeStaple(stapleStore.findStaple('milk'));

    expect(stapleStore.offers).toEqual([]);
  });

  test('a full history drops its oldest entry', async () => {
    const stapleStore = await createStapleStore();
    recordChecks(stapleStore, 'milk', [1]);

    buildItemTexts(MAX_CHECK_HISTORY_SIZE).forEach(text =>
      stapleStore.recordCheck(text, 'note'),
    );

    expect(stapleStore.checkHistory.size).toBe(MAX_CHECK_HISTORY_SIZE);
    expect(stapleStore.findCheckEntry('milk')).toBeUndefined();
  });

  test('deleting a list for good removes its items from it', async () => {
    const {store, listEditor} = await createListEditor(['ring']);
    listEditor.toggleRow(listEditor.rowIds[0]);
    expect(getTexts(store.stapleStore.recentChecks)).toEqual(['ring']);

    store.noteStore.removeNote(listEditor.noteId);

    expect(store.stapleStore.recentChecks).toEqual([]);
  });
});

describe('suggestions', () => {
  function suggestFrom(texts, query) {
    const index = buildSuggestionIndex([texts.map(text => ({text}))]);
    return findSuggestions(index, query);
  }

  test('they rank by where the query matches', () => {
    expect(suggestFrom(['salami', 'oat milk', 'eggs', 'Miso'], 'mi')).toEqual([
      'Miso',
      'oat milk',
      'salami',
    ]);
  });

  test('unconverted kana finds an item in katakana', () => {
    expect(suggestFrom(['バナナ', 'パン'], 'ばな')).toEqual(['バナナ']);
  });

  test.each([
    ['ぎゅうにゅ', '牛乳'],
    ['たまね', '玉ねぎ'],
    ['しょくぱ', '食パン'],
    ['ﾌﾞﾀ', '豚こま切れ肉'],
    ['とうふ', '木綿豆腐'],
  ])('the reading %s finds %s', (query, expected) => {
    const texts = [
      '牛肉',
      '牛乳',
      '卵',
      '玉ねぎ',
      '食パン',
      '豚こま切れ肉',
      '木綿豆腐',
    ];

    expect(suggestFrom(texts, query)).toEqual([expected]);
  });

  test('two spellings of one item are suggested once', () => {
    expect(suggestFrom(['Milk', 'milk '], 'm')).toEqual(['Milk']);
  });
});
