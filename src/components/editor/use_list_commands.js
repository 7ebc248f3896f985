import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';
import {buildUndoToast, formatItemMessage} from './messages';

/** Returns the edits of `listEditor` that come with a tick or a toast. */
export function useListCommands(listEditor) {
  const {stapleStore, toastStore} = useStore();
  const {clipboard, haptics} = useServices();
  const {showToast} = toastStore;

  function saveStaple(text) {
    const result = stapleStore.saveStaple(text) ?? 'saved';
    showToast({message: formatItemMessage(`editor.staples.${result}`, text)});
  }

  function toggleRow({id, text}) {
    haptics.playTick();
    const isOffered = listEditor.toggleRow(id);
    if (isOffered) {
      showToast({
        message: formatItemMessage('editor.staples.offer', text),
        actionLabel: t('editor.list.saveAsStaple'),
        onAction: () => saveStaple(text),
      });
    }
  }

  function copyRow({text}) {
    clipboard.setText(text);
    showToast({message: t('editor.copy.itemCopied')});
  }

  function deleteRow({id, text}) {
    const undoRemoval = listEditor.removeRows([id]);
    if (text.trim() !== '') {
      const message = formatItemMessage('editor.list.deleted', text);
      showToast(buildUndoToast(message, undoRemoval));
    }
  }

  function clearCheckedRows() {
    const {checkedIds} = listEditor;
    const message = t('editor.list.cleared', {count: checkedIds.length});
    showToast(buildUndoToast(message, listEditor.removeRows(checkedIds)));
  }

  function uncheckAllRows() {
    const count = listEditor.checkedCount;
    const message = t('editor.list.unchecked', {count});
    showToast(buildUndoToast(message, listEditor.uncheckAllRows()));
  }

  return {
    saveStaple,
    toggleRow,
    copyRow,
    deleteRow,
    clearCheckedRows,
    uncheckAllRows,
  };
}
