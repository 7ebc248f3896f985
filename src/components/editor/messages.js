import {MAX_STAPLE_LENGTH} from '../../domain/staples';
import {truncateText} from '../../domain/text';
import {t} from '../../i18n';

const MAX_QUOTED_GRAPHEME_COUNT = 24;

/** Returns the message `key`, which quotes the start of `text`. */
export function formatItemMessage(key, text) {
  return t(key, {
    text: truncateText(text.trim(), MAX_QUOTED_GRAPHEME_COUNT),
    limit: MAX_STAPLE_LENGTH,
  });
}

export function buildUndoToast(message, undoChange) {
  return {message, actionLabel: t('common.undo'), onAction: undoChange};
}
