import {isActiveNote} from '../../domain/notes';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';
import {getNoteName} from '../cells/note_labels';
import {formatItemMessage} from './messages';

/** Returns a function that takes a note out of the trash and says so. */
export function useRestoreNote() {
  const {noteStore, toastStore} = useStore();
  const {dialogs} = useServices();

  return function restoreNote(noteId) {
    const note = noteStore.getNote(noteId);
    if (!note || isActiveNote(note)) {
      return;
    }
    const {hasLostPlace} = noteStore.restoreNote(noteId);
    const title = formatItemMessage('editor.trash.restored', getNoteName(note));
    if (hasLostPlace) {
      dialogs.showMessage({title, message: t('editor.trash.lostPlace')});
    } else {
      toastStore.showToast({message: title});
    }
  };
}
