import * as v from 'valibot';
import {isValidDay} from './dates.js';
import {STAGES} from './growth.js';
import {CROWN_IDS} from './decor_items.js';
import {findExceededLimit} from './notes.js';
import {isPhotoUri} from './photos.js';
import {PLACEABLE_ITEM_IDS} from './placements.js';
import {MAX_RADIUS_M, MIN_RADIUS_M} from './places.js';
import {findRangeError} from './schedule.js';
import {ALL_SPECIES, PALETTE_COUNT} from './species.js';

// TileIndex cannot tell the tiles of a wider garden apart.
const MAX_GARDEN_SIDE_TILES = 2 ** 14;
const MAX_INSTANT = Date.UTC(9999, 11, 31);

function buildRangeSchema(minValue, maxValue) {
  return v.pipe(v.number(), v.minValue(minValue), v.maxValue(maxValue));
}

function buildIntegerSchema(minValue, maxValue) {
  return v.pipe(buildRangeSchema(minValue, maxValue), v.integer());
}

function hasValidDateRange({dateStart, dateEnd}) {
  return dateStart === null
    ? dateEnd === null
    : findRangeError(dateStart, dateEnd) === null;
}

export const InstantSchema = buildRangeSchema(0, MAX_INSTANT);
export const CountSchema = buildIntegerSchema(0, Number.MAX_SAFE_INTEGER);
const IdSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,64}$/));
const DaySchema = v.custom(isValidDay);
const TileSchema = buildIntegerSchema(0, MAX_GARDEN_SIDE_TILES - 1);
const GardenSideSchema = buildIntegerSchema(1, MAX_GARDEN_SIDE_TILES);

const ItemSchema = v.object({
  id: v.string(),
  text: v.string(),
  checked: v.boolean(),
  requestedBy: v.optional(v.string()),
});

const NoteSchema = v.pipe(
  v.object({
    id: IdSchema,
    gardenId: v.nullable(IdSchema),
    kind: v.picklist(['text', 'list']),
    title: v.string(),
    body: v.string(),
    items: v.array(ItemSchema),
    createdAt: InstantSchema,
    updatedAt: InstantSchema,
    openCount: CountSchema,
    editChars: CountSchema,
    creationEditChars: v.nullable(CountSchema),
    addedItemCount: CountSchema,
    stage: v.picklist(STAGES),
    species: v.picklist(ALL_SPECIES),
    tileX: v.nullable(TileSchema),
    tileY: v.nullable(TileSchema),
    dateStart: v.nullable(DaySchema),
    dateEnd: v.nullable(DaySchema),
    remindsOnStartDay: v.boolean(),
    remindAt: v.nullable(InstantSchema),
    placeId: v.nullable(IdSchema),
    outfitId: v.nullable(v.picklist(CROWN_IDS)),
    isPinned: v.boolean(),
    deletedAt: v.nullable(InstantSchema),
  }),
  v.check(note => findExceededLimit(note) === null, 'note is past a limit'),
  v.check(hasValidDateRange, 'dateEnd is outside the range of dateStart'),
);

/**
 * The collections of a backup. A field that is not listed here is neither
 * saved nor restored.
 */
export const RECORD_SCHEMAS = {
  gardens: v.object({
    id: IdSchema,
    name: v.string(),
    widthTiles: GardenSideSchema,
    heightTiles: GardenSideSchema,
    order: CountSchema,
  }),
  placements: v.object({
    id: IdSchema,
    gardenId: IdSchema,
    itemId: v.picklist(PLACEABLE_ITEM_IDS),
    tileX: TileSchema,
    tileY: TileSchema,
    rotation: v.picklist([0, 90, 180, 270]),
    photoUri: v.nullable(v.custom(isPhotoUri)),
  }),
  places: v.object({
    id: IdSchema,
    label: v.string(),
    lat: buildRangeSchema(-90, 90),
    lng: buildRangeSchema(-180, 180),
    radiusM: buildRangeSchema(MIN_RADIUS_M, MAX_RADIUS_M),
  }),
  staples: v.object({id: IdSchema, text: v.string(), useCount: CountSchema}),
  metSpecies: v.object({
    id: v.picklist(ALL_SPECIES),
    stage: v.picklist(STAGES),
    palette: buildIntegerSchema(0, PALETTE_COUNT - 1),
  }),
  notes: NoteSchema,
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS);

/** Returns the distinct photos that `placements` show. */
export function listPhotoUris(placements) {
  const photoUris = placements.map(placement => placement.photoUri);
  return Array.from(new Set(photoUris.filter(Boolean)));
}
