import {compareShallow, computed, makeAutoObservable} from 'mobx';
import {getEnv} from 'mobx-state-tree';
import {filterByItemText} from '../domain/item_text';
import {
  appendItems,
  insertItems,
  isBlankItem,
  moveItem,
  restoreItems,
  setItemsChecked,
  sortCheckedLast,
  updateItem,
} from '../domain/list_edits';
import {hasLineBreak, parseListItems, splitLines} from '../domain/list_items';
import {parseCopiedList} from '../domain/note_text';
import {findExceededLimit} from '../domain/notes';

/**
 * The edits of one visit to a list note.
 *
 * The text of the add field, the draft, is stored as an item that has no row.
 * If the app is killed, it is an ordinary item at the next launch.
 */
export class ListEditor {
  /** `{itemId, isNew, wasChecked}` of the last add, for the list to show. */
  lastAddition = null;
  hasOfferedStaple = false;

  constructor(store, noteId) {
    this.store = store;
    this.noteId = noteId;
    this.draftId = getEnv(store).generateId();
    makeAutoObservable(
      this,
      {
        store: false,
        noteId: false,
        draftId: false,
        rowIds: computed({equals: compareShallow}),
      },
      {deep: false},
    );
  }

  get note() {
    return this.store.noteStore.getNote(this.noteId);
  }

  get items() {
    return this.note?.items ?? [];
  }

  get itemsById() {
    return new Map(this.items.map(item => [item.id, item]));
  }

  get rows() {
    return this.items.filter(item => item.id !== this.draftId);
  }

  /** Unchanged by checking and typing, so those do not re-render the list. */
  get rowIds() {
    return this.rows.map(item => item.id);
  }

  get checkedIds() {
    return this.items.filter(item => item.checked).map(item => item.id);
  }

  get checkedCount() {
    return this.checkedIds.length;
  }

  get draftText() {
    return this.getItemText(this.draftId);
  }

  getItemText(itemId) {
    return this.itemsById.get(itemId)?.text ?? '';
  }

  getItemIndex(itemId) {
    return this.items.findIndex(item => item.id === itemId);
  }

  buildItem(fields) {
    return {id: getEnv(this.store).generateId(), checked: false, ...fields};
  }

  /** Saves an edit. Returns false if the note is gone or past a limit. */
  saveEdit(changes) {
    return (
      Boolean(this.note) && this.store.noteStore.editNote(this.noteId, changes)
    );
  }

  /** Saves `items` with no growth and no new `updatedAt`. */
  saveWithoutGrowth(items) {
    if (!this.note || compareShallow(items, this.items)) {
      return;
    }
    if (findExceededLimit({...this.note, items})) {
      // editNote refuses the change and tells the user which limit it passed.
      this.saveEdit({items});
    } else {
      this.store.noteStore.updateNote(this.noteId, {items});
    }
  }

  startVisit() {
    this.removeBlankRows();
    this.saveWithoutGrowth(sortCheckedLast(this.items));
  }

  endVisit() {
    this.submitDraft();
    this.removeBlankRows();
  }

  removeBlankRows() {
    this.saveWithoutGrowth(this.items.filter(item => !isBlankItem(item)));
  }

  setDraftText(text) {
    if (hasLineBreak(text)) {
      this.submitDraft(text);
    } else {
      const draft = {id: this.draftId, text, checked: false};
      this.saveWithoutGrowth(text === '' ? this.rows : [...this.rows, draft]);
    }
  }

  /** Runs `addItems()` without the draft, which stays if that returns false. */
  replaceDraft(addItems) {
    const previousItems = this.items;
    // The draft has not counted as growth, so the edit starts without it.
    this.saveWithoutGrowth(this.rows);
    const isSaved = addItems();
    if (!isSaved) {
      this.saveWithoutGrowth(previousItems);
    }
    return isSaved;
  }

  submitDraft(text = this.draftText) {
    const lines = splitLines(text);
    if (lines.length === 0) {
      this.saveWithoutGrowth(this.rows);
    } else if (lines.length === 1) {
      const [item = {text: lines[0]}] = parseListItems(text);
      this.replaceDraft(() => this.addItem(item));
    } else {
      this.replaceDraft(() => this.pasteItems(text));
    }
  }

  acceptSuggestion(text) {
    return this.replaceDraft(() => this.addItem({text}));
  }

  /** Adds one item, or unchecks the row that already names it. */
  addItem({text, checked = false}) {
    const matches = filterByItemText(this.rows, text);
    const match = matches.find(item => !item.checked) ?? matches[0];
    const item = match ?? this.buildItem({text, checked});
    const isSaved = this.saveEdit({
      items: match
        ? updateItem(this.items, match.id, {checked})
        : this.buildItemsWith([item]),
    });
    if (isSaved) {
      const wasChecked = item.checked && !checked;
      this.lastAddition = {itemId: item.id, isNew: !match, wasChecked};
    }
    return isSaved;
  }

  buildItemsWith(newItems) {
    const draft = this.itemsById.get(this.draftId);
    return appendItems(this.rows, newItems).concat(draft ?? []);
  }

  /** Adds a row per line. A copied list's title does not become a row. */
  pasteItems(text, title = this.note?.title ?? '') {
    const copiedList = parseCopiedList(text);
    const content =
      copiedList && ['', copiedList.title].includes(title.trim())
        ? copiedList
        : {title, items: parseListItems(text)};
    const newItems = content.items.map(item => this.buildItem(item));
    const items = this.buildItemsWith(newItems);
    const isSaved = this.saveEdit({title: content.title, items});
    if (isSaved && newItems.length > 0) {
      this.lastAddition = {itemId: newItems[0].id, isNew: true};
    }
    return isSaved;
  }

  /** Sets a row's text. Further pasted lines become rows below it. */
  setRowText(itemId, text) {
    const item = this.itemsById.get(itemId);
    if (!item || !hasLineBreak(text)) {
      this.saveEdit({items: updateItem(this.items, itemId, {text})});
      return;
    }
    const [firstLine = {text: ''}, ...otherLines] = parseListItems(text);
    const items = insertItems(
      updateItem(this.items, itemId, {
        text: firstLine.text,
        checked: firstLine.checked || item.checked,
      }),
      this.getItemIndex(itemId) + 1,
      otherLines.map(line => this.buildItem(line)),
    );
    this.saveEdit({items});
  }

  /** Inserts a blank row below `itemId`; returns its id, or null if refused. */
  insertRowAfter(itemId) {
    const item = this.buildItem({text: ''});
    const index = this.getItemIndex(itemId) + 1;
    const items = insertItems(this.items, index, [item]);
    return this.saveEdit({items}) ? item.id : null;
  }

  /**
   * Returns whether to offer the item as a staple now. That is at most once a
   * visit, since every item of a weekly list qualifies on the same day.
   */
  toggleRow(itemId) {
    const {text, checked} = this.itemsById.get(itemId);
    this.saveEdit({items: updateItem(this.items, itemId, {checked: !checked})});
    const isNewOffer =
      !checked && this.store.stapleStore.recordCheck(text, this.noteId);
    if (!isNewOffer || this.hasOfferedStaple) {
      return false;
    }
    this.hasOfferedStaple = true;
    return true;
  }

  /** Takes indexes of `rowIds`, and ignores any outside it. */
  moveRow(fromRowIndex, toRowIndex) {
    const fromIndex = this.getItemIndex(this.rowIds[fromRowIndex]);
    const toIndex = this.getItemIndex(this.rowIds[toRowIndex]);
    if (fromIndex !== -1 && toIndex !== -1) {
      this.saveEdit({items: moveItem(this.items, fromIndex, toIndex)});
    }
  }

  /** Returns a function that undoes the removal, also after the visit. */
  removeRows(itemIds) {
    const previousItems = this.items;
    const ids = new Set(itemIds);
    this.saveEdit({items: previousItems.filter(item => !ids.has(item.id))});
    return () =>
      this.saveWithoutGrowth(restoreItems(this.items, previousItems, ids));
  }

  /** Returns a function that checks the same rows again. */
  uncheckAllRows() {
    const ids = new Set(this.checkedIds);
    this.saveEdit({items: setItemsChecked(this.items, ids, false)});
    return () => this.saveWithoutGrowth(setItemsChecked(this.items, ids, true));
  }
}
