import fc from 'fast-check';
import {addDays} from '../../src/domain/dates';
import {buildGarden} from '../../src/domain/gardens';
import {STAGES} from '../../src/domain/growth';
import {CROWN_IDS, PHOTO_FRAME_ITEM_ID} from '../../src/domain/decor_items';
import {PLACEABLE_ITEM_IDS} from '../../src/domain/placements';
import {ALL_SPECIES} from '../../src/domain/species';
import {buildTestNote} from '../builders';

// Any UTF-16 code units: control characters and lone surrogates included.
const textArbitrary = fc.oneof(
  fc.string({unit: 'grapheme'}),
  fc.string({unit: fc.nat(0xffff).map(code => String.fromCharCode(code))}),
);
const instantArbitrary = fc.integer({min: 0, max: 4_000_000_000_000});
const positionArbitraries = {
  gardenIndex: fc.nat(),
  tileX: fc.nat(7),
  tileY: fc.nat(11),
};

function buildRecordsArbitrary(model, maxLength) {
  return fc.uniqueArray(fc.record({id: fc.uuid(), ...model}), {
    selector: record => record.id,
    maxLength,
  });
}

const itemArbitrary = fc.record(
  {text: textArbitrary, checked: fc.boolean(), requestedBy: textArbitrary},
  {requiredKeys: ['text', 'checked']},
);

const dateRangeArbitrary = fc
  .tuple(fc.nat(5_000), fc.nat(365))
  .map(([offset, length]) => ({
    dateStart: addDays('2020-01-01', offset),
    dateEnd: length === 0 ? null : addDays('2020-01-01', offset + length),
  }));

/** Everything that a user can have, for `fillStore`. */
export const userDataArbitrary = fc.record({
  gardens: buildRecordsArbitrary({name: textArbitrary}, 2),
  staples: buildRecordsArbitrary({useCount: fc.nat(99)}, 3),
  places: buildRecordsArbitrary(
    {
      label: textArbitrary,
      lat: fc.integer({min: -90e6, max: 90e6}).map(value => value / 1e6),
      lng: fc.integer({min: -180e6, max: 180e6}).map(value => value / 1e6),
      radiusM: fc.integer({min: 100, max: 500}),
    },
    3,
  ),
  placements: buildRecordsArbitrary(
    {
      ...positionArbitraries,
      itemId: fc.constantFrom(...PLACEABLE_ITEM_IDS),
      rotation: fc.constantFrom(0, 90, 180, 270),
      photoBytes: fc.option(fc.uint8Array({minLength: 1}), {freq: 2}),
    },
    5,
  ),
  notes: buildRecordsArbitrary(
    {
      ...positionArbitraries,
      title: textArbitrary,
      content: fc.oneof(
        fc.record({body: textArbitrary}),
        fc.record({items: fc.array(itemArbitrary)}),
      ),
      createdAt: instantArbitrary,
      updatedAt: instantArbitrary,
      openCount: fc.nat(),
      editChars: fc.nat(),
      stage: fc.constantFrom(...STAGES),
      species: fc.constantFrom(...ALL_SPECIES),
      dateRange: fc.option(dateRangeArbitrary),
      remindAt: fc.option(instantArbitrary),
      placeIndex: fc.nat(5),
      isPinned: fc.boolean(),
      state: fc.constantFrom('active', 'active', 'trashed', 'removed'),
    },
    10,
  ),
});

function selectGardenId({gardenStore}, gardenIndex) {
  const gardens = gardenStore.sortedGardens;
  return gardens[gardenIndex % gardens.length].id;
}

function addPlacement({store, services}, {gardenIndex, photoBytes, ...fields}) {
  const gardenId = selectGardenId(store, gardenIndex);
  const placement = {...fields, gardenId, photoUri: null};
  if (photoBytes) {
    placement.itemId = PHOTO_FRAME_ITEM_ID;
    placement.photoUri = `photos/${placement.id}.jpg`;
    services.photos.files.set(placement.photoUri, photoBytes);
  }
  store.gardenStore.putPlacement({
    ...placement,
    ...store.gardenStore.allocateTile(placement),
  });
}

/** Adds a value of `userDataArbitrary` to the result of createTestStore. */
export function fillStore(device, userData) {
  const {store} = device;
  const {gardens, staples, places, placements, notes} = userData;
  gardens.forEach((garden, index) =>
    store.gardenStore.putGarden(buildGarden({...garden, order: index + 1})),
  );
  staples.forEach(staple =>
    store.stapleStore.admitStaple({...staple, text: `Tea ${staple.id}`}),
  );
  places.forEach(place => store.placeStore.putPlace({...place}));
  placements.forEach(placement => addPlacement(device, placement));
  notes.forEach((note, index) => {
    const {gardenIndex, placeIndex, content, dateRange, state, ...fields} =
      note;
    store.noteStore.admitNote(
      buildTestNote({
        ...fields,
        ...content,
        ...dateRange,
        gardenId: selectGardenId(store, gardenIndex),
        placeId: places[placeIndex]?.id ?? null,
        outfitId: CROWN_IDS[index] ?? null,
        deletedAt: state === 'trashed' ? Date.now() : null,
      }),
    );
    if (state === 'removed') {
      store.noteStore.removeNote(note.id);
    }
  });
  return store.flushWrites();
}
