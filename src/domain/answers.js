import * as v from 'valibot';
import {getPublicAppearance} from './appearance.js';
import {addDays} from './dates.js';
import {buildLineSchema, buildTextSchema} from './form_schemas.js';
import {hashString} from './hash.js';
import {parseListItems} from './list_items.js';
import {buildIndexSchema, PUBLIC_APPEARANCE_SCHEMA} from './shared_content.js';
import {ALL_SPECIES, selectPalette} from './species.js';

// At 3 bytes per UTF-16 unit, these fit the padded lengths in api/Cipher.js.
export const MAX_ANSWER_ITEM_COUNT = 50;
const MAX_ITEM_LENGTH = 80;
const MAX_NAME_LENGTH = 40;
const MAX_COMMENT_LENGTH = 300;
const MAX_NOTE_LENGTH = 1000;

const MAX_APPEARANCE_CHOICE_COUNT = 30;

/** A day's marks, in the order in which taps go through them. */
export const DAY_MARKS = ['yes', 'maybe', 'no'];

/**
 * @typedef {object} Answer
 * @property {string} name
 * @property {import('./appearance.js').Appearance} appearance
 * @property {string} [text] To a note garden.
 * @property {{id: string, text: string}[]} [items] To a list garden.
 * @property {number} [optionIndex] To a vote.
 * @property {string[]} [marks] To a date pick: one mark per day of the survey.
 * @property {string} [comment] To a vote or a date pick.
 */

const COMMENT_SCHEMA = buildTextSchema(MAX_COMMENT_LENGTH);

const ITEM_SCHEMA = v.object({
  id: v.pipe(v.string(), v.uuid()),
  text: buildLineSchema(MAX_ITEM_LENGTH, 'lineTooLong'),
});

const ENTRY_BUILDERS = {
  note: () => ({
    text: v.pipe(buildTextSchema(MAX_NOTE_LENGTH), v.nonEmpty('required')),
  }),
  list: () => ({
    items: v.pipe(
      v.array(ITEM_SCHEMA),
      v.nonEmpty('required'),
      v.maxLength(MAX_ANSWER_ITEM_COUNT, 'tooManyLines'),
    ),
  }),
  datepick: ({days}) => ({
    marks: v.pipe(v.array(v.picklist(DAY_MARKS)), v.length(days.length)),
    comment: COMMENT_SCHEMA,
  }),
  vote: ({options}) => ({
    optionIndex: buildIndexSchema(options.length, 'noChoice'),
    comment: COMMENT_SCHEMA,
  }),
};

/** The rules of an Answer to `survey`, for its sender and its reader alike. */
export function buildAnswerSchema(survey) {
  return v.object({
    name: buildLineSchema(MAX_NAME_LENGTH),
    appearance: PUBLIC_APPEARANCE_SCHEMA,
    ...ENTRY_BUILDERS[survey.type](survey),
  });
}

/**
 * Returns the state of an answer form, filled from a whole or partial `answer`.
 * A family list's form starts empty, because it adds to the earlier requests.
 */
export function buildDraft(survey, answer) {
  const items = survey.isFamilyList ? [] : (answer.items ?? []);
  return {
    text: '',
    optionIndex: null,
    marks: survey.days?.map(() => 'no') ?? [],
    comment: '',
    ...answer,
    items,
    itemsText: items.map(item => item.text).join('\n'),
  };
}

/**
 * Returns the items of a draft's `itemsText`. A line that an earlier attempt
 * sent keeps its id, so that a retry does not request it twice.
 */
export function parseDraftItems({itemsText, items}, generateId) {
  const unusedItems = [...items];
  return parseListItems(itemsText).map(({text}) => {
    const index = unusedItems.findIndex(item => item.text === text);
    return index === -1
      ? {id: generateId(), text}
      : unusedItems.splice(index, 1)[0];
  });
}

export function getNextMark(mark) {
  return DAY_MARKS[(DAY_MARKS.indexOf(mark) + 1) % DAY_MARKS.length];
}

/** Returns `{startDay, endDay}` for each run of consecutive days with `mark`. */
export function listMarkedRanges(days, marks, mark) {
  const ranges = [];
  for (const day of days.filter((_, index) => marks[index] === mark)) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.endDay, 1) === day) {
      lastRange.endDay = day;
    } else {
      ranges.push({startDay: day, endDay: day});
    }
  }
  return ranges;
}

/** Returns the look of a creature that belongs to no note. */
export function buildGuestAppearance(seed) {
  return {
    species: ALL_SPECIES[hashString(seed) % ALL_SPECIES.length],
    stage: 'hatchling',
    palette: selectPalette(seed),
    outfitId: null,
  };
}

export function getAppearanceId({species, stage, palette, outfitId}) {
  return [species, stage, palette, outfitId].join(':');
}

/** Returns `appearances` without repeats, in order. */
export function listUniqueAppearances(appearances) {
  const appearancesById = new Map(
    appearances.map(appearance => [getAppearanceId(appearance), appearance]),
  );
  return Array.from(appearancesById.values());
}

/**
 * Returns `firstAppearance`, then one of `notes` for each outfit and species,
 * however old it is, then the leading `notes`.
 */
export function listAppearanceChoices(firstAppearance, notes) {
  const notesByTrait = new Map();
  for (const note of notes) {
    const trait = note.outfitId ?? note.species;
    if (note.stage !== 'egg' && !notesByTrait.has(trait)) {
      notesByTrait.set(trait, note);
    }
  }
  const choiceNotes = [
    ...notesByTrait.values(),
    ...notes.slice(0, MAX_APPEARANCE_CHOICE_COUNT),
  ];
  return listUniqueAppearances([
    firstAppearance,
    ...choiceNotes.map(getPublicAppearance),
  ]).slice(0, MAX_APPEARANCE_CHOICE_COUNT);
}
