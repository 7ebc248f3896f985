import {createAtom} from 'mobx';
import {addDisposer, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {isActiveNote} from '../domain/notes';
import {getActivePlaceId} from '../domain/places';
import {planReminders} from '../domain/reminder_plan';
import {
  findRangeError,
  hasSameSchedule,
  hasUpcomingReminder,
  isDatedNote,
} from '../domain/schedule';
import {CalendarDraft} from './reminders/CalendarDraft';
import {coalesceCalls} from './reminders/coalesce_calls';
import {NotificationPresses} from './reminders/NotificationPresses';
import {Permissions} from './reminders/Permissions';
import {settleAll, TriggerScheduler} from './reminders/TriggerScheduler';

export const REMINDER_COLLECTIONS = {};

const CURSOR_SETTING = 'reminderCursor';

// Typing reconciles only after a pause. So does a burst of schedule changes,
// such as a restore, once its first few have been handled at once.
const DEBOUNCE_MS = 1500;
const MAX_IMMEDIATE_CHANGE_COUNT = 5;

/** Keeps what the system has scheduled equal to what the notes ask for. */
export const ReminderStore = types
  .compose('ReminderStore', Permissions, NotificationPresses, CalendarDraft)
  .volatile(() => ({hasReconcileError: false}))
  .extend(self => {
    const {appState, notifier} = getEnv(self);
    const scheduler = new TriggerScheduler(notifier);
    const datedNotesById = new Map();
    const scheduleAtom = createAtom('schedule');
    let debounceTimer = null;
    let recentChangeCount = 0;

    async function reconcileTriggers() {
      const pendingIds = await notifier.listPendingIds();
      if (!isAlive(self)) {
        return;
      }
      const {settingsStore} = getRoot(self);
      const plan = planReminders({
        notes: self.listDatedNotes(),
        pendingIds,
        cursor: settingsStore.getValue(CURSOR_SETTING),
        now: Date.now(),
      });
      settingsStore.setValue(CURSOR_SETTING, plan.cursor);
      await scheduler.applyPlan(plan, {
        pendingIds,
        permissions: self.permissions,
      });
    }

    async function reconcileAll() {
      await self.refreshPermissions();
      if (isAlive(self)) {
        await settleAll([
          reconcileTriggers(),
          getRoot(self).placeStore.reconcileRegions(),
        ]);
      }
    }

    const requestReconcile = coalesceCalls(async () => {
      if (!isAlive(self)) {
        return;
      }
      const [{status}] = await Promise.allSettled([reconcileAll()]);
      if (isAlive(self)) {
        self.setReconcileError(status === 'rejected');
      }
    });

    function debounceReconcile() {
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(() => {
        recentChangeCount = 0;
        requestReconcile();
      }, DEBOUNCE_MS);
    }

    function handleNoteChange(note, previousNote) {
      const hasSchedule = [note, previousNote].some(
        record => isDatedNote(record) || getActivePlaceId(record),
      );
      if (!hasSchedule) {
        return;
      }
      if (isDatedNote(note)) {
        datedNotesById.set(note.id, note);
      } else {
        datedNotesById.delete(previousNote?.id);
      }
      if (!hasSameSchedule(note, previousNote)) {
        scheduleAtom.reportChanged();
        recentChangeCount += 1;
        if (recentChangeCount <= MAX_IMMEDIATE_CHANGE_COUNT) {
          requestReconcile();
        }
      }
      debounceReconcile();
    }

    return {
      views: {
        /** Live records. An observer runs again only when a schedule changes. */
        listDatedNotes() {
          scheduleAtom.reportObserved();
          return Array.from(datedNotesById.values());
        },
      },

      actions: {
        start() {
          const {noteStore} = getRoot(self);
          noteStore.activeNotes
            .filter(isDatedNote)
            .forEach(note => datedNotesById.set(note.id, note));
          noteStore.addChangeListener(handleNoteChange);
          addDisposer(self, () => clearTimeout(debounceTimer));
          // Leaving counts too: the debounce timer stops in the background.
          addDisposer(self, appState.subscribe(requestReconcile));
          addDisposer(self, notifier.subscribe(self.handleEvent));
          self.watchCalendarDraft();
          requestReconcile();
        },

        /** Idempotent. A failure sets `hasReconcileError`; it never rejects. */
        reconcile: requestReconcile,

        setReconcileError(hasError) {
          self.hasReconcileError = hasError;
        },

        async handleEvent(event) {
          if (event.type !== 'region') {
            getRoot(self).placeStore.expectInitialReports();
          }
          if (event.type === 'press') {
            self.recordPress(event);
          }
          await requestReconcile();
          if (event.type === 'region' && isAlive(self)) {
            await getRoot(self).placeStore.handleRegionEvent(event);
          }
        },

        /** Sets schedule `fields` unchecked; resolves once they are in force. */
        updateSchedule(noteId, fields) {
          const {noteStore} = getRoot(self);
          if (isActiveNote(noteStore.getNote(noteId))) {
            noteStore.updateNote(noteId, {...fields, updatedAt: Date.now()});
          }
          return requestReconcile();
        },

        /**
         * Resolves to null, or to why not all was saved. With 'timePassed' or
         * 'permissionRefused' the dates are saved without their reminder.
         */
        async setDates(noteId, {dateStart, dateEnd, remindsOnStartDay}) {
          const rangeError = findRangeError(dateStart, dateEnd);
          if (rangeError) {
            return rangeError;
          }
          const dates = {
            dateStart,
            dateEnd: dateEnd === dateStart ? null : dateEnd,
          };
          const {remindAt} = getRoot(self).noteStore.getNote(noteId);
          await self.updateSchedule(noteId, {
            ...dates,
            remindsOnStartDay: false,
          });
          if (!remindsOnStartDay || !isAlive(self)) {
            return null;
          }
          return self.setReminder(noteId, {
            dateStart,
            remindsOnStartDay,
            // A time that has already fired must not replace 09:00.
            remindAt: remindAt > Date.now() ? remindAt : null,
          });
        },

        /**
         * Sets `fields`, such as `{remindAt}`, if their reminder can fire.
         * Resolves to null, 'timePassed' or 'permissionRefused'.
         */
        async setReminder(noteId, fields) {
          const isGranted =
            hasUpcomingReminder(fields, Date.now()) &&
            (await self.requestPermission('notifications'));
          // The time can also pass while the system's prompt is open.
          if (!hasUpcomingReminder(fields, Date.now())) {
            return 'timePassed';
          }
          if (!isGranted) {
            return 'permissionRefused';
          }
          await self.updateSchedule(noteId, fields);
          return null;
        },
      },
    };
  });
