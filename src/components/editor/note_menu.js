import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {
  isBlankNote,
  isOnFirstVisit,
  TRASH_RETENTION_DAYS,
} from '../../domain/notes';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';
import {Menu} from '../controls/menu';
import {useCreatureActions} from '../decor/use_creature_actions';
import {useFamilyListActions} from '../sharing/use_family_list_actions';
import {buildUndoToast} from './messages';
import {useComputed} from './use_computed';
import {useListCommands} from './use_list_commands';
import {useRestoreNote} from './use_restore_note';

function useCheckedRowActions(listEditor) {
  const {clearCheckedRows, uncheckAllRows} = useListCommands(listEditor);
  return listEditor?.checkedCount > 0
    ? [
        {title: t('editor.list.uncheckAll'), onPress: uncheckAllRows},
        {title: t('editor.list.clearChecked'), onPress: clearCheckedRows},
      ]
    : [];
}

function useDeleteAction(noteId) {
  const navigation = useNavigation();
  const {noteStore, toastStore} = useStore();
  const {dialogs} = useServices();
  const restoreNote = useRestoreNote();

  async function deleteNote() {
    const isConfirmed = await dialogs.askConfirmation({
      title: t('editor.delete.title'),
      message: t('editor.delete.message', {days: TRASH_RETENTION_DAYS}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    const note = noteStore.getNote(noteId);
    if (!isConfirmed || !note) {
      return;
    }
    navigation.goBack();
    noteStore.trashNote(noteId);
    // A new blank note is discarded as its editor closes.
    if (!(isOnFirstVisit(note) && isBlankNote(note))) {
      toastStore.showToast(
        buildUndoToast(t('editor.delete.done'), () => restoreNote(noteId)),
      );
    }
  }

  return {
    title: t('editor.delete.action'),
    isDestructive: true,
    onPress: deleteNote,
  };
}

/** The header's menu. `listEditor` is null for a text note. */
export const NoteMenu = observer(function NoteMenu({noteId, listEditor}) {
  const {noteStore} = useStore();
  const isPinned = useComputed(() => noteStore.getNote(noteId)?.isPinned);
  const actions = [
    {
      title: t(isPinned ? 'editor.unpin' : 'editor.pin'),
      onPress: () => noteStore.updateNote(noteId, {isPinned: !isPinned}),
    },
    ...useCheckedRowActions(listEditor),
    ...useFamilyListActions(noteId),
    ...useCreatureActions(noteId),
    useDeleteAction(noteId),
  ];
  return <Menu label={t('editor.noteOptions')} actions={actions} />;
});
