import {createAtom, observable} from 'mobx';
import {getEnv, getRoot, types} from 'mobx-state-tree';
import {
  applyContentChanges,
  buildNote,
  endVisit,
  findExceededLimit,
  getTrashExpiry,
  isActiveNote,
  isBlankNote,
  isNoteRecord,
  isOnFirstVisit,
  MAX_NOTE_CHARACTER_COUNT,
  MAX_NOTE_ITEM_COUNT,
  startVisit,
} from '../domain/notes';
import {RecencyIndex} from '../domain/RecencyIndex';
import {t} from '../i18n';
import {RecordMap} from './models/RecordMap';

export const NOTE_COLLECTIONS = {notes: isNoteRecord};

const LIMITS = {
  characters: MAX_NOTE_CHARACTER_COUNT,
  items: MAX_NOTE_ITEM_COUNT,
};

/**
 * While a note is open in the editor, every other screen sees it as it was
 * when the visit started: its settled record. Typing therefore re-renders
 * nothing behind the editor, and growth shows when the user comes back.
 */
export const NoteStore = types
  .model('NoteStore', {notes: RecordMap})
  .volatile(() => ({
    // `{noteId, isNew, previousStage}`, until the garden has shown the visit.
    lastVisit: null,
  }))
  .extend(self => {
    const recencyIndex = new RecencyIndex();
    const trashedNotesById = new Map();
    const settledAtom = createAtom('settledNotes');
    const visitStartRecords = observable.map({}, {deep: false});
    const changeListeners = [];

    function indexNote(noteId, note) {
      recencyIndex.recordChange(noteId, isActiveNote(note) ? note : null);
      if (note && !isActiveNote(note)) {
        trashedNotesById.set(noteId, note);
      } else {
        trashedNotesById.delete(noteId);
      }
    }

    function settleNote(noteId) {
      indexNote(noteId, self.notes.get(noteId));
      settledAtom.reportChanged();
    }

    /** The only place that changes `notes`. An undefined `note` removes it. */
    function writeNote(noteId, note) {
      const previousNote = self.notes.get(noteId);
      if (note === previousNote) {
        return;
      }
      if (note) {
        self.notes.set(noteId, note);
      } else {
        self.notes.delete(noteId);
      }
      if (!visitStartRecords.has(noteId)) {
        settleNote(noteId);
      }
      changeListeners.forEach(listener => listener(note, previousNote));
    }

    // Only a new note is discarded: a list cleared after shopping lives on.
    function finishVisit(note) {
      if (!isBlankNote(note)) {
        writeNote(note.id, endVisit(note));
      } else if (isOnFirstVisit(note)) {
        self.removeNote(note.id);
      }
    }

    return {
      views: {
        /** The current record, which changes on every keystroke. */
        getNote(noteId) {
          return self.notes.get(noteId);
        },
        getSettledNote(noteId) {
          return visitStartRecords.get(noteId) ?? self.notes.get(noteId);
        },
        /** Settled records outside the trash, newest first. */
        get activeNotes() {
          settledAtom.reportObserved();
          return recencyIndex.listNotes();
        },
        /** Settled records in the trash, last deleted first. */
        get trashedNotes() {
          settledAtom.reportObserved();
          return Array.from(trashedNotesById.values()).sort(
            (first, second) => second.deletedAt - first.deletedAt,
          );
        },
      },

      actions: {
        /** Indexes the loaded `notes`, and ends visits that a kill cut short. */
        start(notes) {
          notes.forEach(note => indexNote(note.id, note));
          getRoot(self).gardenStore.start(notes);
          notes
            .filter(isOnFirstVisit)
            .forEach(note => finishVisit(self.notes.get(note.id)));
          self.purgeTrash();
        },

        /** Calls `listener(note, previousNote)`; either may be undefined. */
        addChangeListener(listener) {
          changeListeners.push(listener);
        },

        /** Lays an egg in the current garden and returns its id. */
        createNote(fields) {
          const id = getEnv(self).generateId();
          self.admitNote(buildNote({id, createdAt: Date.now(), ...fields}));
          return id;
        },

        /**
         * Stores a whole record, on a free tile and within the limit of places.
         * @returns {{hasLostPlace: boolean}}
         */
        admitNote(note) {
          if (!isActiveNote(note)) {
            writeNote(note.id, note);
            return {hasLostPlace: false};
          }
          const {gardenStore, placeStore} = getRoot(self);
          const hasLostPlace =
            note.placeId !== null &&
            !placeStore.canUsePlace(note.placeId, note.id);
          writeNote(note.id, {
            ...note,
            ...gardenStore.allocateTile(note),
            placeId: hasLostPlace ? null : note.placeId,
          });
          return {hasLostPlace};
        },

        openNote(noteId) {
          const note = self.notes.get(noteId);
          if (note && !visitStartRecords.has(noteId)) {
            visitStartRecords.set(noteId, note);
            writeNote(noteId, startVisit(note));
          }
        },

        closeNote(noteId) {
          const startRecord = visitStartRecords.get(noteId);
          if (!startRecord) {
            return;
          }
          if (self.notes.has(noteId)) {
            finishVisit(self.notes.get(noteId));
          }
          visitStartRecords.delete(noteId);
          settleNote(noteId);
          self.lastVisit = {
            noteId,
            isNew: isOnFirstVisit(startRecord),
            previousStage: startRecord.stage,
          };
        },

        clearLastVisit() {
          self.lastVisit = null;
        },

        /**
         * Changes the title, body or items. Past a size limit it tells the
         * user, changes nothing and returns false.
         */
        editNote(noteId, changes) {
          const note = self.notes.get(noteId);
          const limitName = findExceededLimit({...note, ...changes});
          if (limitName) {
            getRoot(self).toastStore.showToast({
              message: t(`common.limits.${limitName}`, {
                limit: LIMITS[limitName],
              }),
            });
            return false;
          }
          writeNote(noteId, applyContentChanges(note, changes, Date.now()));
          return true;
        },

        /** Sets `fields` as given, with no growth and no new `updatedAt`. */
        updateNote(noteId, fields) {
          writeNote(noteId, {...self.notes.get(noteId), ...fields});
        },

        trashNote(noteId) {
          self.updateNote(noteId, {deletedAt: Date.now()});
        },

        restoreNote(noteId) {
          return self.admitNote({...self.notes.get(noteId), deletedAt: null});
        },

        removeNote(noteId) {
          writeNote(noteId, undefined);
        },

        purgeTrash() {
          self.trashedNotes
            .filter(note => getTrashExpiry(note) <= Date.now())
            .forEach(note => self.removeNote(note.id));
        },
      },
    };
  });
