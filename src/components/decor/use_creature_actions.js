import {CROWN_IDS} from '../../domain/decor_items';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {showSheet} from '../sheets/show_sheet';

/**
 * Returns the menu actions for a note's creature; call it in an observer. It
 * reads only the settled note, so typing does not re-render the caller.
 */
export function useCreatureActions(noteId) {
  const {gardenStore, noteStore, shopStore} = useStore();
  const hasCrown =
    CROWN_IDS.some(shopStore.isOwned) ||
    Boolean(noteStore.getSettledNote(noteId)?.outfitId);

  function buildAction(title, sheetId) {
    return {
      title,
      onPress() {
        showSheet(sheetId, {noteId});
      },
    };
  }

  return [
    gardenStore.gardens.size > 1 &&
      buildAction(t('decor.gardens.moveCreature'), 'MoveCreature'),
    hasCrown && buildAction(t('decor.crowns.choose'), 'Crowns'),
  ].filter(Boolean);
}
