import {compareShallow, observable} from 'mobx';
import {flow, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {buildLayout} from '../../domain/shared_content';
import {CAPACITIES, isSharedGardenRecord} from '../../domain/shared_gardens';
import {RecordMap} from '../models/RecordMap';

// All are keyed by garden id. Layouts and results are large, so they lie apart
// from the record that every refresh rewrites.
export const SHARED_GARDEN_COLLECTIONS = {
  sharedGardens: isSharedGardenRecord,
  sharedLayouts: record =>
    Array.isArray(record.creatures) && Array.isArray(record.placements),
  sharedResults: record => Array.isArray(record.responses),
};

const NO_RESPONSES = [];

/** The gardens that this phone has created or joined, and their cached state. */
export const SharedGardens = types
  .model({
    sharedGardens: RecordMap,
    sharedLayouts: RecordMap,
    sharedResults: RecordMap,
  })
  .volatile(() => ({
    // By garden id, the error of its last refresh.
    syncErrors: observable.map({}, {deep: false}),
  }))
  .views(self => ({
    get sortedGardens() {
      return Array.from(self.sharedGardens.values()).sort(
        (first, second) => second.joinedAt - first.joinedAt,
      );
    },
    getGarden(gardenId) {
      return self.sharedGardens.get(gardenId);
    },
    getLayout(gardenId) {
      return self.sharedLayouts.get(gardenId) ?? null;
    },
    getResponses(gardenId) {
      return self.sharedResults.get(gardenId)?.responses ?? NO_RESPONSES;
    },
    listAnswers(gardenId) {
      return self
        .getResponses(gardenId)
        .map(response => response.answer)
        .filter(answer => answer !== null);
    },
    getRemainingMs(garden) {
      return garden.expiresAt - getEnv(self).api.getServerTime();
    },
    isClosed(garden) {
      return garden.isGone || self.getRemainingMs(garden) <= 0;
    },
    /** Returns whether this phone can invite to, enlarge and delete `garden`. */
    canManage(garden) {
      return (
        garden.role === 'creator' &&
        !self.isClosed(garden) &&
        self.syncErrors.get(garden.id)?.code !== 'missing_key'
      );
    },
    /** Returns the notes of one of the user's own gardens. */
    listSourceNotes(sourceGardenId) {
      return getRoot(self).noteStore.activeNotes.filter(
        note => note.gardenId === sourceGardenId,
      );
    },
  }))
  .actions(self => {
    // By garden id, the request of the refresh whose result is still expected.
    const refreshRequests = new Map();

    function buildSourceLayout(sourceGardenId, readableNoteIds) {
      const {gardens, placements} = getRoot(self).gardenStore;
      return buildLayout({
        garden: gardens.get(sourceGardenId),
        notes: self.listSourceNotes(sourceGardenId),
        placements: Array.from(placements.values()).filter(
          placement => placement.gardenId === sourceGardenId,
        ),
        readableNoteIds,
      });
    }

    function setResponses(gardenId, responses) {
      if (!compareShallow(responses, self.getResponses(gardenId))) {
        self.sharedResults.set(gardenId, {id: gardenId, responses});
      }
      const {capacity} = self.getGarden(gardenId);
      self.updateGarden(gardenId, {
        isFull: responses.length >= CAPACITIES[capacity],
      });
    }

    /** Resolves to the `responses`, the `status` or the `error` of `garden`. */
    async function fetchChanges(garden) {
      const {encryptedApi} = self;
      try {
        if (garden.role === 'invitee') {
          return {status: await encryptedApi.fetchGardenStatus(garden.id)};
        }
        const cachedResponses = self.getResponses(garden.id);
        return {
          responses: await encryptedApi.fetchResponses(garden, cachedResponses),
        };
      } catch (error) {
        return {error};
      }
    }

    function applyChanges(gardenId, {responses, status, error}) {
      if (error) {
        self.syncErrors.set(gardenId, error);
        self.applyError(gardenId, error);
        return;
      }
      self.syncErrors.delete(gardenId);
      self.updateGarden(gardenId, {...status, lastSync: Date.now()});
      if (responses) {
        setResponses(gardenId, responses);
        self.importFamilyRequests(gardenId);
      }
    }

    function hasGarden(gardenId) {
      return isAlive(self) && self.sharedGardens.has(gardenId);
    }

    return {
      addGarden({role, status, content}) {
        const {id} = status;
        self.sharedGardens.set(id, {
          ...status,
          role,
          survey: content.survey,
          boxPublicKey: content.boxPublicKey,
          isGone: false,
          joinedAt: Date.now(),
          lastSync: Date.now(),
        });
        if (content.layout) {
          self.sharedLayouts.set(id, {id, ...content.layout});
        }
      },

      updateGarden(gardenId, fields) {
        self.sharedGardens.set(gardenId, {
          ...self.getGarden(gardenId),
          ...fields,
        });
      },

      /** Records what a request's `error` says about the garden's state. */
      applyError(gardenId, error) {
        if (error.code === 'gone') {
          self.updateGarden(gardenId, {isGone: true});
          self.sharedLayouts.delete(gardenId);
        } else if (error.code === 'garden_full') {
          self.updateGarden(gardenId, {isFull: true});
        } else if (error.code === 'offline') {
          self.syncErrors.set(gardenId, error);
        }
      },

      /**
       * Awaits a write `request`, and resolves to whether the garden is still
       * here to take its result. A refresh in flight is discarded as stale.
       */
      awaitWrite: flow(function* (gardenId, request) {
        try {
          yield request;
          return hasGarden(gardenId);
        } catch (error) {
          if (hasGarden(gardenId)) {
            self.applyError(gardenId, error);
          }
          throw error;
        } finally {
          refreshRequests.delete(gardenId);
        }
      }),

      /** Resolves to the new garden's id. */
      createGarden: flow(function* ({
        sourceGardenId = null,
        readableNoteIds = [],
        ...fields
      }) {
        const layout =
          sourceGardenId && buildSourceLayout(sourceGardenId, readableNoteIds);
        const garden = yield self.encryptedApi.createGarden({
          ...fields,
          layout,
        });
        if (isAlive(self)) {
          self.addGarden(garden);
        }
        return garden.status.id;
      }),

      /** Never rejects: a failure goes to `syncErrors`. */
      refreshGarden: flow(function* (gardenId) {
        const garden = self.getGarden(gardenId);
        // Requests wait in the cache while their list is full or in the trash.
        self.importFamilyRequests(gardenId);
        if (!garden || garden.isGone) {
          return;
        }
        const request = refreshRequests.get(gardenId) ?? fetchChanges(garden);
        refreshRequests.set(gardenId, request);
        const changes = yield request;
        if (hasGarden(gardenId) && refreshRequests.get(gardenId) === request) {
          refreshRequests.delete(gardenId);
          applyChanges(gardenId, changes);
        }
      }),

      enlargeGarden: flow(function* (gardenId, capacity) {
        const request = self.encryptedApi.enlargeGarden(gardenId, capacity);
        if (yield self.awaitWrite(gardenId, request)) {
          self.updateGarden(gardenId, yield request);
        }
      }),

      deleteResponse: flow(function* (gardenId, responseId) {
        const request = self.encryptedApi.deleteResponse(gardenId, responseId);
        if (yield self.awaitWrite(gardenId, request)) {
          setResponses(
            gardenId,
            self.getResponses(gardenId).filter(({id}) => id !== responseId),
          );
        }
      }),

      /** Deletes the garden for everyone. */
      deleteGarden: flow(function* (gardenId) {
        const request = self.encryptedApi.deleteGarden(gardenId);
        if (yield self.awaitWrite(gardenId, request)) {
          yield self.removeGarden(gardenId);
        }
      }),

      /** Removes the garden and its keys from this phone only. */
      removeGarden: flow(function* (gardenId) {
        const request = self.encryptedApi.deleteSecrets(gardenId);
        if (yield self.awaitWrite(gardenId, request)) {
          self.clearOwnAnswer(self.getGarden(gardenId));
          self.unlinkFamilyList(gardenId);
          self.sharedGardens.delete(gardenId);
          self.sharedLayouts.delete(gardenId);
          self.sharedResults.delete(gardenId);
          self.syncErrors.delete(gardenId);
        }
      }),
    };
  });
