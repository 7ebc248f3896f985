import * as v from 'valibot';
import {ACCESSORY_IDS} from './accessories.js';
import {getAppearance, getPublicAppearance} from './appearance.js';
import {isValidDay} from './dates.js';
import {STAGES} from './growth.js';
import {CROWN_IDS, FREE_DECORATION_IDS} from './decor_items.js';
import {findExceededLimit} from './notes.js';
import {PLACEABLE_ITEM_IDS} from './placements.js';
import {ALL_SPECIES, PALETTE_COUNT} from './species.js';

export const CONTENT_VERSION = 1;

const MAX_SIZE_TILES = 2 ** 14;

export function buildIndexSchema(length, errorCode) {
  return v.pipe(
    v.number(errorCode),
    v.integer(),
    v.minValue(0),
    v.maxValue(length - 1),
  );
}

// Art from a newer version of the app is replaced, so that the rest still shows.
function buildArtSchema(ids, fallbackId = ids[0]) {
  return v.fallback(v.picklist(ids), fallbackId);
}

export const DAY_SCHEMA = v.custom(isValidDay);

export const PUBLIC_APPEARANCE_SCHEMA = v.object({
  species: buildArtSchema(ALL_SPECIES),
  stage: buildArtSchema(STAGES),
  palette: v.fallback(buildIndexSchema(PALETTE_COUNT), 0),
  outfitId: buildArtSchema(CROWN_IDS, null),
});

const APPEARANCE_SCHEMA = v.object({
  ...PUBLIC_APPEARANCE_SCHEMA.entries,
  accessory: buildArtSchema(ACCESSORY_IDS, null),
});

const NOTE_SNAPSHOT_SCHEMA = v.pipe(
  v.object({
    kind: v.picklist(['text', 'list']),
    title: v.string(),
    body: v.string(),
    items: v.array(v.object({text: v.string(), checked: v.boolean()})),
  }),
  v.check(note => findExceededLimit(note) === null),
);

const TILE_ENTRIES = {
  tileX: buildIndexSchema(MAX_SIZE_TILES),
  tileY: buildIndexSchema(MAX_SIZE_TILES),
};

export const LAYOUT_SCHEMA = v.object({
  widthTiles: buildIndexSchema(MAX_SIZE_TILES),
  heightTiles: buildIndexSchema(MAX_SIZE_TILES),
  creatures: v.array(
    v.object({
      ...TILE_ENTRIES,
      ...APPEARANCE_SCHEMA.entries,
      note: v.optional(NOTE_SNAPSHOT_SCHEMA),
      dateStart: v.nullish(DAY_SCHEMA),
      dateEnd: v.nullish(DAY_SCHEMA),
    }),
  ),
  placements: v.array(
    v.object({
      ...TILE_ENTRIES,
      itemId: buildArtSchema(PLACEABLE_ITEM_IDS, FREE_DECORATION_IDS[0]),
      rotation: v.picklist([0, 90, 180, 270]),
    }),
  ),
});

export const CARD_CONTENT_SCHEMA = v.object({
  version: v.literal(CONTENT_VERSION),
  note: NOTE_SNAPSHOT_SCHEMA,
  appearance: APPEARANCE_SCHEMA,
});

// The builders below name every field that leaves the phone. None spreads a
// stored record, so a field that is added later stays private.

function buildNoteSnapshot({kind, title, body, items}) {
  return {
    kind,
    title,
    body,
    items: items
      .filter(item => item.text.trim() !== '')
      .map(({text, checked}) => ({text, checked})),
  };
}

function buildPrivateCreature(note) {
  return {tileX: note.tileX, tileY: note.tileY, ...getPublicAppearance(note)};
}

function buildReadableCreature(note) {
  return {
    ...buildPrivateCreature(note),
    accessory: getAppearance(note).accessory,
    note: buildNoteSnapshot(note),
    dateStart: note.dateStart,
    dateEnd: note.dateEnd,
  };
}

export function buildCard(note) {
  return {note: buildNoteSnapshot(note), appearance: getAppearance(note)};
}

/**
 * Returns what invitees see of `garden`, its `notes` and its `placements`. Only
 * the notes in `readableNoteIds` include their content.
 */
export function buildLayout({garden, notes, placements, readableNoteIds}) {
  const readableIds = new Set(readableNoteIds);
  return {
    widthTiles: garden.widthTiles,
    heightTiles: garden.heightTiles,
    creatures: notes.map(note =>
      readableIds.has(note.id)
        ? buildReadableCreature(note)
        : buildPrivateCreature(note),
    ),
    placements: placements.map(({tileX, tileY, itemId, rotation}) => ({
      tileX,
      tileY,
      itemId,
      rotation,
    })),
  };
}
