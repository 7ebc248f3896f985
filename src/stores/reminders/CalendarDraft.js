import {autorun} from 'mobx';
import {addDisposer, getRoot, types} from 'mobx-state-tree';
import {getNoteLabel, isOnFirstVisit} from '../../domain/notes';
import {hasSameSchedule} from '../../domain/schedule';

// Persisted, since the app can be killed while the draft is open.
const DRAFT_SETTING = 'calendarDraftId';

/**
 * A note started from the calendar has a date, so NoteStore never finds it
 * blank. This discards it if its first visit adds no text and no schedule.
 */
export const CalendarDraft = types.model('CalendarDraft').actions(self => {
  function getDraftId() {
    return getRoot(self).settingsStore.getValue(DRAFT_SETTING);
  }

  function setDraftId(noteId) {
    getRoot(self).settingsStore.setValue(DRAFT_SETTING, noteId);
  }

  function keepRescheduledDraft(note, previousNote) {
    if (
      previousNote?.id === getDraftId() &&
      !hasSameSchedule(note, previousNote)
    ) {
      setDraftId(null);
    }
  }

  function discardClosedDraft() {
    const {noteStore} = getRoot(self);
    const note = getDraftId() && noteStore.getSettledNote(getDraftId());
    if (note && !isOnFirstVisit(note)) {
      setDraftId(null);
      if (getNoteLabel(note) === '') {
        noteStore.removeNote(note.id);
      }
    }
  }

  return {
    watchCalendarDraft() {
      getRoot(self).noteStore.addChangeListener(keepRescheduledDraft);
      addDisposer(self, autorun(discardClosedDraft));
    },

    /** Returns the id of a new note dated `day`. */
    createNoteOnDay(kind, day) {
      const noteId = getRoot(self).noteStore.createNote({kind, dateStart: day});
      setDraftId(noteId);
      return noteId;
    },
  };
});
