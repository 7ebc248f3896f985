import {action, makeObservable, observable} from 'mobx';
import {isBlankItem} from '../../domain/list_edits';

/**
 * Knows which rows show an input instead of plain text. A row keeps its input
 * until the next one has taken the focus: removing a focused input would close
 * the keyboard for a moment.
 */
export class RowFocus {
  // Unlike an observable set, a map notifies only the readers of one key.
  editedRows = observable.map();

  constructor(listEditor, rowScroller) {
    this.listEditor = listEditor;
    this.rowScroller = rowScroller;
    makeObservable(this, {startEditing: action, endEditing: action});
  }

  isEditing(itemId) {
    return this.editedRows.has(itemId);
  }

  startEditing(itemId) {
    this.editedRows.set(itemId, true);
    this.rowScroller.setTarget(itemId);
  }

  /** Removes the row if it was left blank. */
  endEditing(itemId) {
    this.editedRows.delete(itemId);
    const item = this.listEditor.itemsById.get(itemId);
    if (item && isBlankItem(item)) {
      this.listEditor.removeRows([itemId]);
    }
  }
}
