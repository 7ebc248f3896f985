import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import {findParagraphRange} from '../../domain/caret';
import {formatNoteText} from '../../domain/note_text';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';
import {useBackHandler} from '../../utils/use_back_handler';

/** Returns the selection of `field` within `text`, or else its paragraph. */
function findInitialSelection(text, field) {
  const offset = field?.text ? text.lastIndexOf(field.text) : -1;
  if (offset === -1) {
    return findParagraphRange(text, 0);
  }
  const {start, end} = field.selection;
  return start === end
    ? findParagraphRange(text, offset + start)
    : {start: offset + start, end: offset + end};
}

/** `range` is `{text, selection}` while the user selects, and otherwise null. */
export function useNoteCopy(noteId, tracker) {
  const {noteStore, toastStore} = useStore();
  const {clipboard, haptics} = useServices();
  const [range, setRange] = useState(null);
  const endRangeSelection = useCallback(() => setRange(null), []);

  useBackHandler(range && endRangeSelection);

  function showMessage(name) {
    toastStore.showToast({message: t(`editor.copy.${name}`)});
  }

  function copyNote() {
    const text = formatNoteText(noteStore.getNote(noteId));
    if (text === '') {
      showMessage('blankNote');
      return;
    }
    clipboard.setText(text);
    showMessage('noteCopied');
  }

  function startRangeSelection() {
    const text = formatNoteText(noteStore.getNote(noteId));
    if (text === '') {
      showMessage('blankNote');
      return;
    }
    const selection = findInitialSelection(text, tracker.focusedField);
    haptics.playTick();
    Keyboard.dismiss();
    setRange({text, selection});
  }

  function copyRange() {
    const {selectedText} = tracker.mainField;
    if (selectedText === '') {
      showMessage('blankSelection');
      return;
    }
    clipboard.setText(selectedText);
    showMessage('selectionCopied');
    endRangeSelection();
  }

  return {range, copyNote, copyRange, startRangeSelection, endRangeSelection};
}
