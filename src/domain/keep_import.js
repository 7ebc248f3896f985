import * as v from 'valibot';
import {InstantSchema} from './backup_records.js';
import {normalizeBody} from './imported_notes.js';
import {joinLines} from './item_text.js';

const MICROSECONDS_PER_MILLISECOND = 1000;
const URL_CONTINUATION_PATTERN = /^[/.?#]*[\w%&=~-]/;

// Other Takeout products also write `title`, `color` and `isArchived`.
const IDENTIFYING_FIELDS = [
  'textContent',
  'listContent',
  'createdTimestampUsec',
  'userEditedTimestampUsec',
];

const TextSchema = v.nullish(v.string(), '');
const FlagSchema = v.nullish(v.boolean(), false);

function buildListSchema(entries) {
  return v.nullish(v.array(v.object(entries)), []);
}

const KeepRecordSchema = v.pipe(
  v.looseObject({}),
  v.check(record => IDENTIFYING_FIELDS.some(field => field in record)),
  v.object({
    title: TextSchema,
    textContent: TextSchema,
    listContent: buildListSchema({text: TextSchema, isChecked: FlagSchema}),
    annotations: buildListSchema({url: TextSchema}),
    attachments: buildListSchema({filePath: TextSchema}),
    isPinned: FlagSchema,
    isTrashed: FlagSchema,
    createdTimestampUsec: v.optional(v.unknown()),
    userEditedTimestampUsec: v.optional(v.unknown()),
  }),
);

/** Keep writes 0, or nothing, for a time that it does not know. */
function parseInstant(microseconds) {
  const instant = Math.floor(
    Number(microseconds) / MICROSECONDS_PER_MILLISECOND,
  );
  return instant > 0 && v.is(InstantSchema, instant) ? instant : null;
}

/** The start of a longer URL does not count as `url`. */
function containsUrl(text, url) {
  const [, ...followingTexts] = text.split(url.replace(/\/$/, ''));
  return followingTexts.some(
    followingText => !URL_CONTINUATION_PATTERN.test(followingText),
  );
}

/** Returns the URLs of link cards that `text` does not already hold. */
function listMissingUrls(annotations, text) {
  const urls = new Set(annotations.map(({url}) => url.trim()));
  return Array.from(urls).filter(url => url !== '' && !containsUrl(text, url));
}

function parseTextContent({textContent, annotations}) {
  const body = [
    normalizeBody(textContent),
    listMissingUrls(annotations, textContent).join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
  return {kind: 'text', body, items: []};
}

// A list shows no body, so its links and any text become items.
function parseListContent({listContent, textContent, annotations}) {
  const allText = [textContent, ...listContent.map(({text}) => text)].join(' ');
  const extraTexts = [textContent, ...listMissingUrls(annotations, allText)];
  const items = [
    ...listContent,
    ...extraTexts.map(text => ({text, isChecked: false})),
  ]
    .map(item => ({text: joinLines(item.text), checked: item.isChecked}))
    .filter(item => item.text !== '');
  return {kind: 'list', body: '', items};
}

/**
 * Converts the parsed JSON of one Google Keep note.
 * @returns {?import('./imported_notes.js').ImportedNote} Null if `keepRecord`
 *   is no Keep note.
 */
export function parseKeepNote(keepRecord, {importedAt = Date.now()} = {}) {
  const {success, output: record} = v.safeParse(KeepRecordSchema, keepRecord);
  if (!success) {
    return null;
  }
  const editedAt = parseInstant(record.userEditedTimestampUsec);
  const createdAt = parseInstant(record.createdTimestampUsec) ?? editedAt;
  const parseContent =
    record.listContent.length > 0 ? parseListContent : parseTextContent;
  return {
    sourceKey: `keep:${createdAt}`,
    ...parseContent(record),
    title: joinLines(record.title),
    createdAt: createdAt ?? importedAt,
    updatedAt: editedAt ?? createdAt ?? importedAt,
    isPinned: record.isPinned,
    deletedAt: record.isTrashed ? importedAt : null,
    attachmentNames: record.attachments.map(({filePath}) => filePath),
  };
}
