import {memo, useEffect, useRef} from 'react';
import {t} from '../../i18n';
import {EditorInput} from '../keyboard/editor_input';
import {useFieldTracker} from '../keyboard/FieldTracker';
import {useList} from './list_context';

// While a word is being composed, Android reports Backspace just after the
// change that it made, when the row is already empty.
const KEY_EVENT_DELAY_MS = 50;

/** The input of the row that is being edited. */
export const RowInput = memo(function RowInput({itemId}) {
  const {listEditor, rowFocus} = useList();
  const tracker = useFieldTracker();
  const lastChangeTime = useRef(0);
  const getText = () => listEditor.getItemText(itemId);

  // The input also goes when its row is reordered or scrolled far away.
  useEffect(() => () => rowFocus.endEditing(itemId), [itemId, rowFocus]);

  function saveText(text) {
    lastChangeTime.current = Date.now();
    listEditor.setRowText(itemId, text);
  }

  function startNextRow() {
    if (getText().trim() === '' || listEditor.rowIds.at(-1) === itemId) {
      tracker.mainField.focus();
      return;
    }
    const nextId = listEditor.insertRowAfter(itemId);
    if (nextId) {
      rowFocus.startEditing(nextId);
    }
  }

  function handleKeyPress(event) {
    const {rowIds} = listEditor;
    const previousId = rowIds[rowIds.indexOf(itemId) - 1];
    if (
      event.nativeEvent.key === 'Backspace' &&
      getText() === '' &&
      previousId &&
      Date.now() - lastChangeTime.current > KEY_EVENT_DELAY_MS
    ) {
      event.preventDefault();
      rowFocus.startEditing(previousId);
    }
  }

  return (
    <EditorInput
      autoFocus
      label={t('editor.list.item')}
      returnKeyType="next"
      initialSelection={{start: getText().length, end: getText().length}}
      getText={getText}
      onChangeText={saveText}
      onSubmit={startNextRow}
      onKeyPress={handleKeyPress}
      onBlur={() => rowFocus.endEditing(itemId)}
    />
  );
});
