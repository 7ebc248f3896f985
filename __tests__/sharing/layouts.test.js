import {Cipher} from '../../src/api/Cipher';
import {containsTile, HOME_GARDEN_ID} from '../../src/domain/gardens';
import {parseShareLink} from '../../src/domain/share_link';
import {buildLayout} from '../../src/domain/shared_content';
import {SharedScene} from '../../src/domain/SharedScene';
import {buildTestNote} from '../../test/builders';
import {createNetwork} from '../../test/sharing/network';

const NOTE = {
  title: 'Piano lesson',
  items: [{text: 'Score', requestedBy: 'Ben'}],
  dateStart: '2027-07-03',
};
const FRAME = {itemId: 'photo_frame', tileX: 5, tileY: 5, rotation: 90};
const PUBLIC_FIELD_NAMES = [
  'tileX',
  'tileY',
  'species',
  'stage',
  'palette',
  'outfitId',
];

/** Resolves to the layout as any holder of the link can decrypt it. */
async function uploadLayout({notes = [NOTE], areNotesReadable}) {
  const network = await createNetwork();
  const creator = await network.startPhone({notes});
  creator.store.gardenStore.putPlacement({
    ...FRAME,
    id: 'frame',
    gardenId: HOME_GARDEN_ID,
    photoUri: 'photos/family.jpg',
  });
  const {gardenId, url} = await network.createGarden(
    {
      sourceGardenId: HOME_GARDEN_ID,
      readableNoteIds: areNotesReadable ? creator.noteIds : [],
    },
    creator,
  );
  return new Cipher(network.sodium).decryptContent(
    'garden',
    network.server.gardens.get(gardenId),
    parseShareLink(url).key,
  ).layout;
}

test("by default a layout holds only each creature's look and tile", async () => {
  const {creatures} = await uploadLayout({});

  expect(Object.keys(creatures[0])).toEqual(PUBLIC_FIELD_NAMES);
});

test('readable notes add text and dates, but no place or reminder', async () => {
  const {creatures} = await uploadLayout({areNotesReadable: true});

  expect(Object.keys(creatures[0])).toEqual([
    ...PUBLIC_FIELD_NAMES,
    ...['accessory', 'note', 'dateStart', 'dateEnd'],
  ]);
  expect(creatures[0].note).toEqual({
    kind: 'list',
    title: 'Piano lesson',
    body: '',
    items: [{text: 'Score', checked: false}],
  });
});

test('a photo frame goes without its photo', async () => {
  const {placements} = await uploadLayout({areNotesReadable: true});

  expect(placements).toEqual([FRAME]);
});

test('notes in the trash are left out', async () => {
  const {creatures} = await uploadLayout({
    notes: [{...NOTE, deletedAt: Date.now()}],
    areNotesReadable: true,
  });

  expect(creatures).toEqual([]);
});

test('a garden of 10,000 creatures fits the size limit', () => {
  const note = buildTestNote({
    species: 'butterfly',
    stage: 'hatchling',
    tileX: 150,
    tileY: 200,
  });

  const layout = buildLayout({
    garden: {widthTiles: 160, heightTiles: 240},
    notes: Array(10_000).fill(note),
    placements: [],
  });

  expect(JSON.stringify(layout).length).toBeLessThan(1_000_000);
});

test('100 guests each get a free tile inside the garden', () => {
  const resident = {tileX: 1, tileY: 1};
  const layout = {
    widthTiles: 8,
    heightTiles: 12,
    creatures: [resident],
    placements: [],
  };
  const guests = Array.from({length: 100}, (_, id) => ({id}));

  const scene = new SharedScene(layout, guests);

  const visibleGuests = scene.guestTiles
    .filter(tile => containsTile(scene.size, tile))
    .map(tile => scene.getOccupant(tile).guest);
  expect(visibleGuests).toEqual(guests);
  expect(scene.getOccupant(resident)).toEqual({creature: resident});
});
