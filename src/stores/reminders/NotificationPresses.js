import {getEnv, getRoot, isAlive, types} from 'mobx-state-tree';

const HANDLED_SETTING = 'handledPressKeys';
const MAX_HANDLED_KEY_COUNT = 20;

/** Holds the tap on a notification until the screens can act on it. */
export const NotificationPresses = types
  .model('NotificationPresses')
  .volatile(() => ({pressedNoteId: null}))
  .actions(self => ({
    // iOS reports a cold-start tap twice, and Android reports it again each
    // time it restores the activity, even in a new process.
    recordPress({noteId, fireAt}) {
      const {settingsStore} = getRoot(self);
      const handledKeys = settingsStore.getValue(HANDLED_SETTING) ?? [];
      const key = `${noteId}:${fireAt}`;
      if (!handledKeys.includes(key)) {
        settingsStore.setValue(
          HANDLED_SETTING,
          [...handledKeys, key].slice(-MAX_HANDLED_KEY_COUNT),
        );
        self.pressedNoteId = noteId;
      }
    },

    async loadInitialPress() {
      const press = await getEnv(self).notifier.getInitialPress();
      if (press && isAlive(self)) {
        self.recordPress(press);
      }
    },

    clearPress() {
      self.pressedNoteId = null;
    },
  }));
