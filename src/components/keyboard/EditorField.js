import {moveByGraphemes, moveByLines} from '../../domain/caret';

/**
 * What an uncontrolled input currently shows. The selection runs from
 * `anchorIndex`, which stays, to `caretIndex`, which moves.
 */
export class EditorField {
  inputRef = {current: null};
  wrapIndexes = [];

  constructor(text) {
    this.resetText(text);
  }

  get selection() {
    return {
      start: Math.min(this.anchorIndex, this.caretIndex),
      end: Math.max(this.anchorIndex, this.caretIndex),
    };
  }

  get selectedText() {
    return this.text.slice(this.selection.start, this.selection.end);
  }

  resetText(text) {
    this.anchorIndex = text.length;
    this.caretIndex = text.length;
    this.recordText(text);
  }

  recordText(text) {
    this.text = text;
    this.anchorIndex = Math.min(this.anchorIndex, text.length);
    this.caretIndex = Math.min(this.caretIndex, text.length);
    this.wrapIndexes = [];
  }

  /** Android reports `select` back, without saying which end is the anchor. */
  recordSelection({start, end}) {
    const isBackward = start < end && end === this.anchorIndex;
    this.anchorIndex = isBackward ? end : start;
    this.caretIndex = isBackward ? start : end;
  }

  /** Returns the index `stepCount` graphemes or lines away from `index`. */
  findIndex(index, axis, stepCount) {
    const startIndex = Math.min(index, this.text.length);
    return axis === 'horizontal'
      ? moveByGraphemes(this.text, startIndex, stepCount)
      : moveByLines(this.text, startIndex, stepCount, this.wrapIndexes);
  }

  /** iOS sends no selection event for this, so it is recorded here. */
  select(anchorIndex, caretIndex) {
    this.anchorIndex = anchorIndex;
    this.caretIndex = caretIndex;
    const {start, end} = this.selection;
    this.inputRef.current?.setSelection(start, end);
  }

  moveCaret(index, {isSelecting}) {
    this.select(isSelecting ? this.anchorIndex : index, index);
  }

  focus() {
    this.inputRef.current?.focus();
  }
}
