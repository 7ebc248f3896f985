import {action, makeObservable, observableRef} from 'mobx';
import {createContext, useContext} from 'react';

/** Knows which EditorField of an editor the bottom bar acts on. */
export class FieldTracker {
  /** The body, a list's add field, or the range selector that covers them. */
  mainField = null;
  focusedField = null;
  /** The field whose line wrapping is being measured for the cursor stick. */
  measuredField = null;

  constructor() {
    makeObservable(this, {
      focusedField: observableRef,
      measuredField: observableRef,
      recordFocus: action,
      recordBlur: action,
      setMeasuredField: action,
    });
  }

  /** Returns a function that unregisters `field`. */
  registerField(field, {isMain}) {
    const previousMainField = this.mainField;
    if (isMain) {
      this.mainField = field;
    }
    return () => {
      this.recordBlur(field);
      if (isMain) {
        this.mainField = previousMainField;
      }
    };
  }

  recordFocus(field) {
    this.focusedField = field;
  }

  recordBlur(field) {
    if (this.focusedField === field) {
      this.focusedField = null;
    }
  }

  setMeasuredField(field) {
    this.measuredField = field;
  }

  /** Returns the focused field, after focusing the main one if none is. */
  activateField() {
    const field = this.focusedField ?? this.mainField;
    field.focus();
    this.setMeasuredField(field);
    return field;
  }
}

export const FieldTrackerContext = createContext(null);

export function useFieldTracker() {
  return useContext(FieldTrackerContext);
}
