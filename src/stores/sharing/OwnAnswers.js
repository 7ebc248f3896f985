import {flow, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {SharingError} from '../../api/SharingError';
import {
  buildAnswerSchema,
  buildDraft,
  buildGuestAppearance,
  MAX_ANSWER_ITEM_COUNT,
  parseDraftItems,
} from '../../domain/answers';
import {getPublicAppearance} from '../../domain/appearance';
import {parseForm} from '../../domain/form_schemas';
import {RecordMap} from '../models/RecordMap';

/**
 * @typedef {object} OwnAnswer
 * @property {string} id The garden's id.
 * @property {string} responseId Reused, so that every attempt counts once.
 * @property {?object} draft The form's unsent state.
 * @property {?import('../../domain/answers').Answer} sentAnswer
 * @property {boolean} isUnconfirmed Whether the last attempt failed, so that
 *   the server may hold something other than `sentAnswer`.
 */

export const OWN_ANSWER_COLLECTIONS = {
  ownAnswers: record => typeof record.responseId === 'string',
};

const PROFILE_SETTING = 'answerProfile';
const EMPTY_FIELDS = {draft: null, sentAnswer: null, isUnconfirmed: false};

/** This phone's answer to each garden, from the first keystroke on. */
export const OwnAnswers = types
  .model({ownAnswers: RecordMap})
  .volatile(() => ({
    guestAppearance: buildGuestAppearance(String(Date.now())),
  }))
  .views(self => ({
    /** The name and creature with which a new answer starts. */
    get answerProfile() {
      const {noteStore, settingsStore} = getRoot(self);
      const [note] = noteStore.activeNotes;
      return (
        settingsStore.getValue(PROFILE_SETTING) ?? {
          name: '',
          appearance: note ? getPublicAppearance(note) : self.guestAppearance,
        }
      );
    },
    getOwnAnswer(gardenId) {
      return self.ownAnswers.get(gardenId) ?? EMPTY_FIELDS;
    },
    getDraft(gardenId) {
      const {draft, sentAnswer} = self.getOwnAnswer(gardenId);
      const {survey} = self.getGarden(gardenId);
      return draft ?? buildDraft(survey, sentAnswer ?? self.answerProfile);
    },
    /** Returns parseForm's result for the draft. */
    parseDraft(gardenId) {
      const draft = self.getDraft(gardenId);
      return parseForm(buildAnswerSchema(self.getGarden(gardenId).survey), {
        ...draft,
        items: parseDraftItems(draft, getEnv(self).generateId),
      });
    },
    /** A full garden still accepts a change to an answer that it holds. */
    hasRoomToAnswer(garden) {
      const {sentAnswer, isUnconfirmed} = self.getOwnAnswer(garden.id);
      return !garden.isFull || sentAnswer !== null || isUnconfirmed;
    },
    canAnswer(garden) {
      return (
        !self.isClosed(garden) &&
        self.hasRoomToAnswer(garden) &&
        self.syncErrors.get(garden.id)?.code !== 'offline'
      );
    },
  }))
  .actions(self => {
    function generateId() {
      return getEnv(self).generateId();
    }

    function updateOwnAnswer(gardenId, fields) {
      const record = self.ownAnswers.get(gardenId) ?? {
        ...EMPTY_FIELDS,
        id: gardenId,
        responseId: generateId(),
      };
      self.ownAnswers.set(gardenId, {...record, ...fields});
    }

    // When a response is full it stays on the server, and a new one starts.
    function addEarlierRequests(gardenId, answer) {
      const earlierItems = self.getOwnAnswer(gardenId).sentAnswer?.items ?? [];
      const items = [...earlierItems, ...answer.items];
      if (items.length <= MAX_ANSWER_ITEM_COUNT) {
        return {...answer, items};
      }
      updateOwnAnswer(gardenId, {responseId: generateId(), sentAnswer: null});
      return answer;
    }

    async function uploadAnswer(garden, answer) {
      const {encryptedApi} = self;
      const {responseId} = self.getOwnAnswer(garden.id);
      if (!(await getRoot(self).flushWrites())) {
        throw new SharingError(
          'storage_failed',
          `responseId ${responseId} must be stored before it is sent`,
        );
      }
      await encryptedApi.sendAnswer(garden, responseId, answer);
    }

    return {
      editDraft(gardenId, changes) {
        updateOwnAnswer(gardenId, {
          draft: {...self.getDraft(gardenId), ...changes},
        });
      },

      discardDraft(gardenId) {
        updateOwnAnswer(gardenId, {draft: null});
      },

      /** Sends the draft, or resolves to false if it is invalid. */
      submitDraft: flow(function* (gardenId) {
        const garden = self.getGarden(gardenId);
        const answer = self.parseDraft(gardenId).output;
        if (!answer) {
          return false;
        }
        self.editDraft(gardenId, {items: answer.items ?? []});
        yield self.sendAnswer(
          garden,
          garden.survey.isFamilyList
            ? addEarlierRequests(gardenId, answer)
            : answer,
        );
        return true;
      }),

      sendAnswer: flow(function* (garden, answer) {
        updateOwnAnswer(garden.id, {isUnconfirmed: true});
        try {
          if (yield self.awaitWrite(garden.id, uploadAnswer(garden, answer))) {
            updateOwnAnswer(garden.id, {...EMPTY_FIELDS, sentAnswer: answer});
            getRoot(self).settingsStore.setValue(PROFILE_SETTING, {
              name: answer.name,
              appearance: answer.appearance,
            });
            if (garden.role === 'creator') {
              self.refreshGarden(garden.id);
            }
          }
        } catch (error) {
          // A full garden refuses only a response id that it does not hold.
          if (error.code === 'garden_full' && isAlive(self)) {
            updateOwnAnswer(garden.id, {
              sentAnswer: null,
              isUnconfirmed: false,
            });
          }
          throw error;
        }
      }),

      /**
       * While `garden` still holds an answer, its response id is kept, so that
       * rejoining does not count twice. Requests must not be overwritten.
       */
      clearOwnAnswer(garden) {
        const {sentAnswer, isUnconfirmed} = self.getOwnAnswer(garden.id);
        const canRejoin = garden.role === 'invitee' && !self.isClosed(garden);
        const hasAnswered = sentAnswer !== null || isUnconfirmed;
        if (canRejoin && hasAnswered && !garden.survey.isFamilyList) {
          updateOwnAnswer(garden.id, {...EMPTY_FIELDS, isUnconfirmed: true});
        } else {
          self.ownAnswers.delete(garden.id);
        }
      },
    };
  });
