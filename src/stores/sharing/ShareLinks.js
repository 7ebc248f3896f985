import {observable} from 'mobx';
import {flow, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {buildNote, endVisit} from '../../domain/notes';

/** Incoming links, and the share cards that they may lead to. */
export const ShareLinks = types
  .model({})
  .volatile(() => ({
    // By id. Keys wait here so that they stay out of the navigation state.
    receivedLinks: observable.map({}, {deep: false}),
  }))
  .actions(self => ({
    /** @param {import('../../domain/share_link').ShareLink} link */
    receiveLink(link) {
      const key = link.key ?? self.receivedLinks.get(link.id)?.key ?? null;
      self.receivedLinks.set(link.id, {...link, key});
    },

    joinGarden: flow(function* ({id, key}) {
      const garden = yield self.encryptedApi.joinGarden(id, key);
      if (isAlive(self)) {
        self.addGarden(garden);
      }
    }),

    getGardenUrl(gardenId) {
      return self.encryptedApi.getGardenUrl(gardenId);
    },

    /** Uploads the result of buildCard, and resolves to its link. */
    createCard(card) {
      return self.encryptedApi.createCard(card);
    },

    fetchCard({id, key}) {
      return self.encryptedApi.fetchCard(id, key);
    },

    /** The note takes the card's id, so that a card is saved only once. */
    saveCard({id, note}) {
      const {noteStore} = getRoot(self);
      if (noteStore.getNote(id)) {
        noteStore.restoreNote(id);
        return;
      }
      const {generateId} = getEnv(self);
      const items = note.items.map(item => ({id: generateId(), ...item}));
      self.addNote({...note, id, items});
    },

    /** Lays an egg whose text is already written. */
    addNote(fields) {
      getRoot(self).noteStore.admitNote(
        endVisit(buildNote({...fields, createdAt: Date.now()})),
      );
    },
  }));
