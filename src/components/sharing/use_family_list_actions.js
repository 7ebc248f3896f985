import {untracked} from 'mobx';
import {useMemo} from 'react';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {showSheet} from '../sheets/show_sheet';

export function showFamilyListSheet(noteId) {
  showSheet('familyList', {noteId});
}

/** Returns the MenuActions that a list note offers for its family list. */
export function useFamilyListActions(noteId) {
  const {noteStore} = useStore();
  return useMemo(() => {
    // A note's kind never changes, while its record does on every keystroke.
    const kind = untracked(() => noteStore.getNote(noteId)?.kind);
    const action = {
      title: t('sharing.family.ask'),
      onPress: () => showFamilyListSheet(noteId),
    };
    return kind === 'list' ? [action] : [];
  }, [noteId, noteStore]);
}
