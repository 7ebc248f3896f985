import {createAtom} from 'mobx';
import {getEnv, getRoot, types} from 'mobx-state-tree';
import {
  applyRegionEvent,
  buildPresence,
  getActivePlaceId,
  getRegionKey,
  isCompletedList,
  isPlaceRecord,
  MAX_ACTIVE_PLACE_COUNT,
} from '../domain/places';
import {t} from '../i18n';
import {RecordMap} from './models/RecordMap';
import {buildNotification} from './reminders/notifications';

export const PLACE_COLLECTIONS = {
  places: isPlaceRecord,
  presences: record => typeof record.regionKey === 'string',
};

/** Saved places, and the regions of those that notes use. */
export const PlaceStore = types
  .model('PlaceStore', {places: RecordMap, presences: RecordMap})
  .extend(self => {
    const {generateId, notifier} = getEnv(self);
    const noteIdsByPlaceId = new Map();
    const usageAtom = createAtom('placeUsage');
    const startedAt = Date.now();
    let isRegistrationCurrent = false;
    let registeredAt = 0;

    function trackUsage(note, previousNote) {
      const placeId = getActivePlaceId(note);
      const previousPlaceId = getActivePlaceId(previousNote);
      if (placeId === previousPlaceId) {
        return;
      }
      if (previousPlaceId) {
        const noteIds = noteIdsByPlaceId.get(previousPlaceId);
        noteIds.delete(previousNote.id);
        if (noteIds.size === 0) {
          noteIdsByPlaceId.delete(previousPlaceId);
        }
      }
      if (placeId) {
        const noteIds = noteIdsByPlaceId.get(placeId) ?? new Set();
        noteIdsByPlaceId.set(placeId, noteIds.add(note.id));
      }
      usageAtom.reportChanged();
    }

    function listNotes(placeId) {
      const {noteStore} = getRoot(self);
      return Array.from(noteIdsByPlaceId.get(placeId) ?? [], noteStore.getNote);
    }

    /** Keeps one presence per place in `places`; returns whether any changed. */
    function syncPresences(places) {
      const unusedIds = Array.from(self.presences.keys()).filter(
        placeId => !noteIdsByPlaceId.has(placeId),
      );
      const changedPlaces = places.filter(
        place =>
          self.presences.get(place.id)?.regionKey !== getRegionKey(place),
      );
      unusedIds.forEach(placeId => self.presences.delete(placeId));
      changedPlaces.forEach(place =>
        self.presences.set(place.id, buildPresence(place, null, Date.now())),
      );
      return unusedIds.length + changedPlaces.length > 0;
    }

    return {
      views: {
        get sortedPlaces() {
          return Array.from(self.places.values()).sort((first, second) =>
            first.label.localeCompare(second.label),
          );
        },

        /** Returns how many notes outside the trash use the place. */
        countNotes(placeId) {
          usageAtom.reportObserved();
          return noteIdsByPlaceId.get(placeId)?.size ?? 0;
        },

        /** Returns whether the note may switch to a place that is not in use. */
        hasFreeRegion(noteId) {
          const note = getRoot(self).noteStore.getNote(noteId);
          const freesOwnRegion = self.countNotes(getActivePlaceId(note)) === 1;
          return (
            freesOwnRegion || noteIdsByPlaceId.size < MAX_ACTIVE_PLACE_COUNT
          );
        },

        canUsePlace(placeId, noteId) {
          return (
            self.places.has(placeId) &&
            (self.countNotes(placeId) > 0 || self.hasFreeRegion(noteId))
          );
        },
      },

      actions: {
        start() {
          const {noteStore} = getRoot(self);
          noteStore.activeNotes
            .filter(note => note.placeId)
            .forEach(note => trackUsage(note));
          noteStore.addChangeListener(trackUsage);
        },

        /** Stores `{id, label, lat, lng, radiusM}`. */
        putPlace({id, label, lat, lng, radiusM}) {
          self.places.set(id, {id, label, lat, lng, radiusM});
          if (noteIdsByPlaceId.has(id)) {
            getRoot(self).reminderStore.reconcile();
          }
        },

        /** Returns false, and changes nothing, if no region is free. */
        assignPlace(noteId, placeId) {
          const isAllowed = self.canUsePlace(placeId, noteId);
          if (isAllowed) {
            getRoot(self).reminderStore.updateSchedule(noteId, {placeId});
          }
          return isAllowed;
        },

        /** Stores a new or edited place and returns its id. */
        savePlace({id = generateId(), isCurrentLocation, ...fields}) {
          const place = {id, ...fields};
          self.putPlace(place);
          if (isCurrentLocation) {
            // Android can take many minutes to report where the phone is.
            self.presences.set(id, buildPresence(place, true, Date.now()));
            isRegistrationCurrent = false;
          }
          return id;
        },

        /** Also takes the place off every note, in the trash too. */
        removePlace(placeId) {
          const {noteStore, reminderStore} = getRoot(self);
          [...listNotes(placeId), ...noteStore.trashedNotes]
            .filter(note => note.placeId === placeId)
            .forEach(note => noteStore.updateNote(note.id, {placeId: null}));
          self.places.delete(placeId);
          reminderStore.reconcile();
        },

        /**
         * One step of ReminderStore's reconcile. Android drops every region
         * when location is switched off, so each return to the foreground
         * registers them again.
         */
        async reconcileRegions() {
          const {isForeground, reminderStore} = getRoot(self);
          const places = Array.from(noteIdsByPlaceId.keys(), placeId =>
            self.places.get(placeId),
          ).filter(Boolean);
          const hasChanges = syncPresences(places);
          const canRegister =
            places.length === 0 ||
            reminderStore.permissions.location === 'granted';
          if (hasChanges || !isForeground || !canRegister) {
            isRegistrationCurrent = false;
          }
          if (
            canRegister &&
            !isRegistrationCurrent &&
            (hasChanges || isForeground)
          ) {
            registeredAt = Date.now();
            isRegistrationCurrent = true;
            await notifier.setRegions(places).catch(error => {
              isRegistrationCurrent = false;
              throw error;
            });
          }
        },

        /**
         * expo-location registers the regions again as each process starts. Call
         * this if it was not a region event that started this one.
         */
        expectInitialReports() {
          registeredAt = Math.max(registeredAt, startedAt);
        },

        async handleRegionEvent({placeId, isInside}) {
          if (!self.presences.has(placeId)) {
            return;
          }
          const {presence, isArrival} = applyRegionEvent(
            self.presences.get(placeId),
            {isInside, registeredAt, now: Date.now()},
          );
          self.presences.set(placeId, presence);
          if (isArrival) {
            await self.notifyArrival(placeId);
          }
        },

        notifyArrival(placeId) {
          const heading = t('reminders.notification.arrival', {
            place: self.places.get(placeId).label,
          });
          const notifications = listNotes(placeId)
            .filter(note => !isCompletedList(note))
            .map(note =>
              buildNotification(
                {id: `${note.id}:place`, fireAt: Date.now(), note},
                heading,
              ),
            );
          return Promise.all(
            notifications.map(notification => notifier.display(notification)),
          );
        },
      },
    };
  });
