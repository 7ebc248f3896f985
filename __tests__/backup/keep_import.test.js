import {parseKeepNote} from '../../src/domain/keep_import';
import {buildKeepRecord} from '../../test/backup/files';

const IMPORTED_AT = 1_800_000_000_000;
const LINK = {source: 'WEBLINK', title: 'Park', url: 'https://park.example/'};

function parseFields(fields) {
  return parseKeepNote(buildKeepRecord(fields), {importedAt: IMPORTED_AT});
}

test('a text note keeps its title, text, times and pin', () => {
  expect(parseFields({isPinned: true})).toMatchObject({
    kind: 'text',
    title: 'Picnic',
    body: 'Bring the red blanket',
    createdAt: 1_600_000_000_000,
    updatedAt: 1_700_000_000_000,
    isPinned: true,
    deletedAt: null,
  });
});

test('a checklist becomes a list with its checks and without empty items', () => {
  const listContent = [
    {text: '1. floor tiles', isChecked: false},
    {text: '', isChecked: false},
    {text: 'おにぎり', isChecked: true},
  ];

  expect(parseFields({listContent})).toMatchObject({
    kind: 'list',
    items: [
      {text: '1. floor tiles', checked: false},
      {text: 'おにぎり', checked: true},
    ],
  });
});

test.each([
  [1500000000000000, 0],
  [1500000000000000, undefined],
  [undefined, 1500000000000000],
  ['1500000000000000', null],
  [1500000000000000, 1e30],
])(
  'creation time %p and edit time %p both import as the known time',
  (createdTimestampUsec, userEditedTimestampUsec) => {
    const expectedTime = Date.parse('2017-07-14T02:40:00Z');

    const note = parseFields({createdTimestampUsec, userEditedTimestampUsec});

    expect(note).toMatchObject({
      createdAt: expectedTime,
      updatedAt: expectedTime,
    });
  },
);

test('a note without times is dated from the import', () => {
  const note = parseFields({
    createdTimestampUsec: 0,
    userEditedTimestampUsec: 0,
  });

  expect(note).toMatchObject({createdAt: IMPORTED_AT, updatedAt: IMPORTED_AT});
});

test('a trashed note goes to the trash, dated from the import', () => {
  expect(parseFields({isTrashed: true}).deletedAt).toBe(IMPORTED_AT);
});

test('a web link is added below the text', () => {
  expect(parseFields({annotations: [LINK]}).body).toBe(
    'Bring the red blanket\n\nhttps://park.example/',
  );
});

test('a web link that the text holds is not repeated', () => {
  const textContent = 'See https://park.example';

  expect(parseFields({textContent, annotations: [LINK]}).body).toBe(
    textContent,
  );
});

test('a web link is added when the text holds only a longer one', () => {
  const textContent = `${LINK.url}map`;

  expect(parseFields({textContent, annotations: [LINK]}).body).toBe(
    `${textContent}\n\n${LINK.url}`,
  );
});

test('a web link of a checklist becomes an item', () => {
  const {items} = parseFields({
    listContent: [{text: 'Tickets'}],
    annotations: [LINK],
  });

  expect(items.map(item => item.text)).toEqual(['Tickets', LINK.url]);
});

test('a title of two lines becomes one line', () => {
  expect(parseFields({title: 'Picnic\r\nin May'}).title).toBe('Picnic in May');
});

test.each([
  [null],
  ['text'],
  [[]],
  [{}],
  [{title: 'IMG_0001.jpg', creationTime: {timestamp: '1500000000'}}],
  [{textContent: 42}],
  [{listContent: [null]}],
])('%j is no Keep note', value => {
  expect(parseKeepNote(value)).toBeNull();
});
