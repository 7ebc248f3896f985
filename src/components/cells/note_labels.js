import {countUncheckedItems, getNoteLabel} from '../../domain/notes';
import {t} from '../../i18n';

/** Returns the name under which a note's creature is shown. */
export function getNoteName(note) {
  return getNoteLabel(note) || t(`common.untitled.${note.kind}`);
}

/** Returns "3 left" or "All done" for a list with items, otherwise null. */
export function getListProgress(note) {
  if (note.items.length === 0) {
    return null;
  }
  const count = countUncheckedItems(note);
  return count > 0 ? t('common.itemsLeft', {count}) : t('common.allDone');
}

/** Returns what a screen reader says for a note's creature. */
export function describeCreature(note) {
  const form =
    note.stage === 'egg'
      ? t(`garden.egg.${note.kind}`)
      : t('garden.form', {
          species: t(`art.species.${note.species}`),
          stage: t(`art.stages.${note.stage}`),
        });
  return `${getNoteName(note)}, ${form}`;
}
