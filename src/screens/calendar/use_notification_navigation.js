import {useNavigation} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useEffect} from 'react';
import {SheetManager} from 'react-native-actions-sheet';
import {isActiveNote} from '../../domain/notes';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {useOpenNote} from '../../utils/use_open_note';

/** Opens the note of a tapped notification, even one tapped before mounting. */
export function useNotificationNavigation() {
  const {noteStore, reminderStore, toastStore} = useStore();
  const navigation = useNavigation();
  const openNote = useOpenNote();

  useEffect(() => {
    function showPressedNote(noteId) {
      if (noteId === null) {
        return;
      }
      reminderStore.clearPress();
      SheetManager.hideAll();
      if (isActiveNote(noteStore.getNote(noteId))) {
        openNote(noteId);
      } else {
        navigation.navigate('Tabs', {screen: 'Garden'}, {pop: true});
        toastStore.showToast({message: t('reminders.notification.noteGone')});
      }
    }

    // Android reads the launching tap from the activity, which now exists.
    reminderStore.loadInitialPress();
    return reaction(() => reminderStore.pressedNoteId, showPressedNote, {
      fireImmediately: true,
    });
  }, [navigation, noteStore, openNote, reminderStore, toastStore]);
}
