import {flow, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {getToday} from '../../domain/dates';
import {importRequests, listPendingRequests} from '../../domain/family_lists';
import {
  endVisit,
  getNoteLabel,
  isActiveNote,
  isBlankNote,
} from '../../domain/notes';
import {getLastDeletionDay, isValidSurvey} from '../../domain/shared_gardens';
import {t} from '../../i18n';
import {RecordMap} from '../models/RecordMap';

// Each record is `{id, gardenId, importedItemIds}`, under its list note's id.
export const FAMILY_LIST_COLLECTIONS = {
  familyLists: record =>
    typeof record.gardenId === 'string' &&
    Array.isArray(record.importedItemIds),
};

// Of the list, only its title is shown to the family.
function buildFamilySurvey({title}) {
  const label = getNoteLabel({title, body: '', items: []});
  const survey = {
    type: 'list',
    isFamilyList: true,
    question: t('sharing.family.question', {title: label}),
  };
  // A label of compound emoji can exceed the length of a question.
  return label !== '' && isValidSurvey(survey)
    ? survey
    : {...survey, question: t('sharing.family.untitledQuestion')};
}

/** Links between list notes and the gardens that collect their requests. */
export const FamilyLists = types
  .model({familyLists: RecordMap})
  .views(self => ({
    getFamilyGarden(noteId) {
      const familyList = self.familyLists.get(noteId);
      return familyList && self.getGarden(familyList.gardenId);
    },
    findFamilyList(gardenId) {
      return Array.from(self.familyLists.values()).find(
        familyList => familyList.gardenId === gardenId,
      );
    },
    listPendingRequests(noteId) {
      const {gardenId, importedItemIds} = self.familyLists.get(noteId);
      return listPendingRequests(self.listAnswers(gardenId), importedItemIds);
    },
  }))
  .actions(self => ({
    createFamilyGarden: flow(function* (noteId) {
      const {noteStore} = getRoot(self);
      const gardenId = yield self.createGarden({
        survey: buildFamilySurvey(noteStore.getNote(noteId)),
        capacity: 'large',
        deletionDay: getLastDeletionDay(getToday()),
      });
      if (!isAlive(self)) {
        return;
      }
      self.familyLists.set(noteId, {id: noteId, gardenId, importedItemIds: []});
      // A list that ends its first visit blank would be discarded.
      const note = noteStore.getNote(noteId);
      if (note && isBlankNote(note)) {
        noteStore.updateNote(noteId, endVisit(note));
      }
    }),

    /** One action, so that the items and their ids share a transaction. */
    importFamilyRequests(gardenId) {
      const {noteStore} = getRoot(self);
      const familyList = self.findFamilyList(gardenId);
      const note = familyList && noteStore.getNote(familyList.id);
      if (!isActiveNote(note)) {
        return;
      }
      const {items, importedIds} = importRequests(
        note,
        self.listPendingRequests(note.id),
        getEnv(self).generateId,
      );
      if (importedIds.length === 0) {
        return;
      }
      noteStore.editNote(note.id, {items});
      self.familyLists.set(note.id, {
        ...familyList,
        importedItemIds: [...familyList.importedItemIds, ...importedIds],
      });
    },

    /** Imports the requests sent since the last refresh, then deletes. */
    deleteFamilyGarden: flow(function* (gardenId) {
      yield self.refreshGarden(gardenId);
      if (isAlive(self)) {
        yield self.deleteGarden(gardenId);
      }
    }),

    unlinkFamilyList(gardenId) {
      const familyList = self.findFamilyList(gardenId);
      if (familyList) {
        self.familyLists.delete(familyList.id);
      }
    },
  }));
