import {getNoteLabel} from '../../domain/notes';
import {isCompletedList} from '../../domain/places';
import {truncateText} from '../../domain/text';
import {t} from '../../i18n';

const MAX_NAMED_ITEM_COUNT = 5;
const MAX_ITEM_LENGTH = 30;
const MAX_BODY_LENGTH = 160;

/**
 * @typedef {object} Notification
 * @property {string} id A later notification with this id replaces it.
 * @property {string} noteId
 * @property {number} fireAt
 * @property {string} title Plain text.
 * @property {string} body Plain text, which may be empty.
 */

function summarizeList(note) {
  if (isCompletedList(note)) {
    return t('common.allDone');
  }
  const items = note.items.filter(item => !item.checked && item.text.trim());
  const names = items
    .slice(0, MAX_NAMED_ITEM_COUNT)
    .map(item => truncateText(item.text.trim(), MAX_ITEM_LENGTH))
    .join(t('reminders.notification.itemSeparator'));
  const count = items.length - MAX_NAMED_ITEM_COUNT;
  return count > 0
    ? t('reminders.notification.moreItems', {names, count})
    : names;
}

function summarizeText(note, label) {
  const body = note.body.trim();
  const isLabelFromBody = !note.title.trim() && body.startsWith(label);
  const text = isLabelFromBody ? body.slice(label.length).trim() : body;
  return truncateText(text, MAX_BODY_LENGTH).replace(/\s+/g, ' ');
}

/**
 * `heading` is an optional first line of the body.
 * @returns {Notification}
 */
export function buildNotification({id, fireAt, note}, heading) {
  const label = getNoteLabel(note);
  const summary =
    note.kind === 'list' ? summarizeList(note) : summarizeText(note, label);
  return {
    id,
    noteId: note.id,
    fireAt,
    title: label || t('reminders.notification.untitled'),
    body: [heading, summary].filter(Boolean).join('\n'),
  };
}
