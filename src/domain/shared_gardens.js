import * as v from 'valibot';
import {
  addDays,
  getDayDifference,
  getLocalInstant,
  getWeekday,
  listDays,
} from './dates.js';
import {DAY_MS} from './durations.js';
import {buildLineSchema, parseForm} from './form_schemas.js';
import {splitLines} from './list_items.js';
import {CONTENT_VERSION, DAY_SCHEMA, LAYOUT_SCHEMA} from './shared_content.js';

export const CAPACITIES = {small: 10, medium: 40, large: 100};
export const CAPACITY_TIERS = Object.keys(CAPACITIES);

export const MAX_LIFETIME_DAYS = 45;
const MAX_LIFETIME_MS = MAX_LIFETIME_DAYS * DAY_MS;

const MAX_WINDOW_DAY_COUNT = 92;
const MAX_QUESTION_LENGTH = 300;
const MAX_OPTION_LENGTH = 100;
const MIN_OPTION_COUNT = 2;
const MAX_OPTION_COUNT = 20;

/** The weekdays that each filter of a date window keeps; 0 is Sunday. */
export const WEEKDAYS_BY_FILTER = {
  all: [0, 1, 2, 3, 4, 5, 6],
  weekdays: [1, 2, 3, 4, 5],
  weekends: [0, 6],
};

/**
 * What a shared garden asks.
 * @typedef {object} Survey
 * @property {'note' | 'list' | 'datepick' | 'vote'} type
 * @property {string} question
 * @property {string[]} [options] Of a vote.
 * @property {string[]} [days] Of a date pick, ascending.
 * @property {boolean} [isFamilyList] Of a list.
 */

/**
 * @typedef {object} SharedGarden
 * @property {string} id
 * @property {'creator' | 'invitee'} role
 * @property {Survey} survey
 * @property {string} boxPublicKey The creator's, in base64.
 * @property {'small' | 'medium' | 'large'} capacity
 * @property {number} expiresAt
 * @property {boolean} isFull
 * @property {number} ciphertextLength In base64 characters.
 * @property {boolean} isGone Whether the server has reported its deletion.
 * @property {number} joinedAt
 * @property {number} lastSync
 */

function isAscending(days) {
  return days.every((day, index) => index === 0 || days[index - 1] < day);
}

function fitsWindow(days) {
  return days.every(
    day => getDayDifference(days[0], day) < MAX_WINDOW_DAY_COUNT,
  );
}

function buildSurveySchema(type, entries) {
  return v.object({
    type: v.literal(type),
    question: buildLineSchema(MAX_QUESTION_LENGTH),
    ...entries,
  });
}

const SURVEY_SCHEMA = v.variant('type', [
  buildSurveySchema('note'),
  buildSurveySchema('list', {isFamilyList: v.optional(v.boolean(), false)}),
  buildSurveySchema('datepick', {
    days: v.pipe(
      v.array(DAY_SCHEMA),
      v.nonEmpty('noDays'),
      v.check(isAscending),
      v.check(fitsWindow),
    ),
  }),
  buildSurveySchema('vote', {
    options: v.pipe(
      v.array(buildLineSchema(MAX_OPTION_LENGTH, 'lineTooLong')),
      v.minLength(MIN_OPTION_COUNT, 'tooFewOptions'),
      v.maxLength(MAX_OPTION_COUNT, 'tooManyLines'),
      v.check(
        options => new Set(options).size === options.length,
        'duplicateOptions',
      ),
    ),
  }),
]);

export const GARDEN_CONTENT_SCHEMA = v.object({
  version: v.literal(CONTENT_VERSION),
  survey: SURVEY_SCHEMA,
  layout: v.nullable(LAYOUT_SCHEMA),
  // 32 bytes in base64.
  boxPublicKey: v.pipe(v.string(), v.regex(/^[\da-z+/]{43}=$/i)),
});

/** Returns the days of the creation form's window that pass its filter. */
export function listWindowDays({startDay, endDay, dayFilter}) {
  return listDays(startDay, endDay).filter(day =>
    WEEKDAYS_BY_FILTER[dayFilter].includes(getWeekday(day)),
  );
}

/** Returns parseForm's result for the fields of the creation form. */
export function parseSurveyForm(form) {
  const {template, question, optionsTexts, excludedDays} = form;
  return parseForm(SURVEY_SCHEMA, {
    type: template === 'attendance' ? 'vote' : template,
    question,
    options: splitLines(optionsTexts[template] ?? ''),
    days: listWindowDays(form).filter(day => !excludedDays.includes(day)),
  });
}

export function getLastDeletionDay(today) {
  return addDays(today, MAX_LIFETIME_DAYS);
}

export function getLastWindowDay(startDay) {
  return addDays(startDay, MAX_WINDOW_DAY_COUNT - 1);
}

/** Returns the allowed end of a window from `startDay` nearest to `endDay`. */
export function clampWindowEnd(startDay, endDay) {
  return [startDay, endDay, getLastWindowDay(startDay)].sort()[1];
}

/** Returns the last second of `deletionDay` here, within the server's limit. */
export function computeExpiry(deletionDay, serverTime) {
  const endOfDay = getLocalInstant(addDays(deletionDay, 1)) - 1000;
  return Math.min(endOfDay, serverTime + MAX_LIFETIME_MS);
}

export function listLargerTiers(capacity) {
  return CAPACITY_TIERS.slice(CAPACITY_TIERS.indexOf(capacity) + 1);
}

export function isValidSurvey(survey) {
  return v.is(SURVEY_SCHEMA, survey);
}

export function isSharedGardenRecord(record) {
  return (
    isValidSurvey(record.survey) &&
    CAPACITY_TIERS.includes(record.capacity) &&
    typeof record.expiresAt === 'number'
  );
}
