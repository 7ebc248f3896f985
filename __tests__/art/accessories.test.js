import {selectAccessory} from '../../src/domain/accessories';
import {ACCESSORY_KEYWORDS} from '../../src/domain/accessory_keywords';
import {getAppearance, getPublicAppearance} from '../../src/domain/appearance';
import {buildTestNote} from '../../test/builders';

describe('selectAccessory', () => {
  test.each(Object.entries(ACCESSORY_KEYWORDS))(
    'every %s keyword selects that accessory',
    (accessoryId, keywordLists) => {
      const keywords = Object.values(keywordLists).join(' ').split(' ');

      const mismatches = keywords.filter(
        title => selectAccessory(buildTestNote({title})) !== accessoryId,
      );

      expect(mismatches).toEqual([]);
    },
  );

  test('returns null for a blank note', () => {
    expect(selectAccessory(buildTestNote({}))).toBeNull();
  });

  test('the title outranks the body', () => {
    const note = buildTestNote({
      title: 'Piano',
      body: 'flight, hotel, passport',
    });

    expect(selectAccessory(note)).toBe('music');
  });

  test('uses the body when the title has no keyword', () => {
    const note = buildTestNote({title: 'Tuesday', body: 'Call the dentist.'});

    expect(selectAccessory(note)).toBe('health');
  });

  test('uses list items when the title has no keyword', () => {
    const note = buildTestNote({items: [{text: '豆腐'}, {text: '牛乳'}]});

    expect(selectAccessory(note)).toBe('shopping');
  });

  test('the accessory with the most keywords wins', () => {
    expect(selectAccessory(buildTestNote({body: 'cake, milk, eggs'}))).toBe(
      'shopping',
    );
  });

  test('the earlier accessory in the table wins a tie', () => {
    expect(selectAccessory(buildTestNote({title: 'Buy a guitar'}))).toBe(
      'music',
    );
  });

  test.each([
    'PIANO',
    'Ｐｉａｎｏ',
    'pianos',
    'ピアノ',
    'ぴあの',
    'ﾋﾟｱﾉ',
    'ピアノレッスン',
  ])('matches the variant %s', title => {
    expect(selectAccessory(buildTestNote({title}))).toBe('music');
  });

  test.each([
    'apartment',
    'category',
    'team',
    'パンダ',
    'いっぱん',
    '日本',
    'カーペット',
    'アップデート',
    '食べすぎたー',
  ])('ignores a keyword inside %s', title => {
    expect(selectAccessory(buildTestNote({title}))).toBeNull();
  });

  test.each(['ねこのえさ', 'うちのネコのえさ', '猫のえさ'])(
    'matches a short keyword before a particle in %s',
    title => {
      expect(selectAccessory(buildTestNote({title}))).toBe('pet');
    },
  );

  test('scans only the start of a long body', () => {
    const body = `piano ${'x '.repeat(99_000)}flight hotel`;

    expect(selectAccessory(buildTestNote({body}))).toBe('music');
  });
});

describe('appearance', () => {
  test('getAppearance includes the accessory', () => {
    expect(getAppearance(buildTestNote({title: 'Kyoto trip'})).accessory).toBe(
      'travel',
    );
  });

  test('getAppearance follows an edit of the note', () => {
    const note = buildTestNote({title: 'Kyoto trip'});
    getAppearance(note);

    expect(getAppearance({...note, title: 'Curry'}).accessory).toBe('cooking');
  });

  test('getPublicAppearance omits the accessory', () => {
    expect(
      getPublicAppearance(buildTestNote({title: 'Dentist'})),
    ).not.toHaveProperty('accessory');
  });
});
