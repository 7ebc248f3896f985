import {getEnv, getRoot, types} from 'mobx-state-tree';
import {getToday} from '../domain/dates';
import {filterByItemText, joinLines} from '../domain/item_text';
import {
  addCheckedDay,
  compareStaples,
  isStapleCandidate,
  MAX_STAPLE_LENGTH,
} from '../domain/staples';
import {RecordMap} from './models/RecordMap';

export const MAX_CHECK_HISTORY_SIZE = 500;

export const STAPLE_COLLECTIONS = {
  staples: ({text, useCount}) =>
    typeof text === 'string' && typeof useCount === 'number',
  checkHistory: ({text, days}) =>
    typeof text === 'string' && Array.isArray(days),
};

/**
 * `staples` holds `{id, text, useCount}`. `checkHistory` holds one
 * `{id, text, days, checkedAt, noteId, isDeclined}` per item that has been
 * checked off, which outlives the row for suggestions and staple offers.
 */
export const StapleStore = types
  .model('StapleStore', {staples: RecordMap, checkHistory: RecordMap})
  .views(self => ({
    get sortedStaples() {
      return Array.from(self.staples.values()).sort(compareStaples);
    },
    /** The check history, last checked first. */
    get recentChecks() {
      return Array.from(self.checkHistory.values()).sort(
        (first, second) => second.checkedAt - first.checkedAt,
      );
    },
    /** Entries of the check history that are offered as staples. */
    get offers() {
      return self.recentChecks.filter(self.isOffered);
    },
    isOffered(entry) {
      return isStapleCandidate(entry) && !self.findStaple(entry.text);
    },
    findStaple(text) {
      return filterByItemText(Array.from(self.staples.values()), text)[0];
    },
    findCheckEntry(text) {
      return filterByItemText(Array.from(self.checkHistory.values()), text)[0];
    },
  }))
  .actions(self => ({
    start() {
      getRoot(self).noteStore.addChangeListener((note, previousNote) => {
        if (!note && previousNote.kind === 'list') {
          self.removeCheckHistory(previousNote.id);
        }
      });
    },

    /**
     * Adds a staple, or renames the one with `stapleId`.
     * @returns {?('blank' | 'tooLong' | 'duplicate')} Why it was refused.
     */
    saveStaple(inputText, stapleId = getEnv(self).generateId()) {
      const text = joinLines(inputText);
      if (text === '') {
        return 'blank';
      }
      if (text.length > MAX_STAPLE_LENGTH) {
        return 'tooLong';
      }
      const duplicate = self.findStaple(text);
      if (duplicate && duplicate.id !== stapleId) {
        return 'duplicate';
      }
      const useCount = self.staples.get(stapleId)?.useCount ?? 0;
      self.staples.set(stapleId, {id: stapleId, text, useCount});
      return null;
    },

    /** Adds a restored staple. If it is already there, the higher count wins. */
    admitStaple(staple) {
      const existing =
        self.staples.get(staple.id) ?? self.findStaple(staple.text);
      if (!existing) {
        self.staples.set(staple.id, staple);
      } else if (staple.useCount > existing.useCount) {
        self.staples.set(existing.id, {...existing, useCount: staple.useCount});
      }
    },

    removeStaple({id, text}) {
      self.staples.delete(id);
      self.declineOffer(text);
    },

    /** Counts a use of the staple named `text`, if there is one. */
    recordUse(text) {
      const staple = self.findStaple(text);
      if (staple) {
        self.staples.set(staple.id, {...staple, useCount: staple.useCount + 1});
      }
    },

    /** Returns whether this check is the one that makes `text` an offer. */
    recordCheck(text, noteId) {
      if (text.trim() === '' || text.length > MAX_STAPLE_LENGTH) {
        return false;
      }
      const previousEntry = self.findCheckEntry(text) ?? {
        id: getEnv(self).generateId(),
        days: [],
        isDeclined: false,
      };
      const entry = {
        ...previousEntry,
        text: text.trim(),
        days: addCheckedDay(previousEntry.days, getToday()),
        checkedAt: Date.now(),
        noteId,
      };
      self.checkHistory.set(entry.id, entry);
      if (self.checkHistory.size > MAX_CHECK_HISTORY_SIZE) {
        self.checkHistory.delete(self.recentChecks.at(-1).id);
      }
      return self.isOffered(entry) && !isStapleCandidate(previousEntry);
    },

    declineOffer(text) {
      const entry = self.findCheckEntry(text);
      if (entry) {
        self.checkHistory.set(entry.id, {...entry, isDeclined: true});
      }
    },

    /** A list that is deleted for good must not reappear as suggestions. */
    removeCheckHistory(noteId) {
      Array.from(self.checkHistory.values())
        .filter(entry => entry.noteId === noteId)
        .forEach(entry => self.checkHistory.delete(entry.id));
    },
  }));
