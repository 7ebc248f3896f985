import {getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {t} from '../../i18n';

const REQUESTED_SETTING = 'hasRequestedNotifications';

/**
 * The status of each permission, null until it is first read:
 * - `notifications`: 'granted', 'denied' or 'undetermined';
 * - `exactAlarms`: 'granted', 'denied', or 'unavailable' on iOS;
 * - `location`: as `notifications`, or 'limited' (only in the foreground, or
 *   approximate), or 'disabled' (location is off for the whole phone).
 */
export const Permissions = types
  .model('Permissions')
  .volatile(() => ({
    permissions: {notifications: null, exactAlarms: null, location: null},
  }))
  .views(self => ({
    /** Returns the first of `names` that is known not to be granted. */
    findMissingPermission(names) {
      return names.find(
        name =>
          ![null, 'granted', 'unavailable'].includes(self.permissions[name]),
      );
    },

    /** Like findMissingPermission, but skips those not yet asked for. */
    findRefusedPermission(names) {
      return self.findMissingPermission(
        names.filter(name => self.permissions[name] !== 'undetermined'),
      );
    },
  }))
  .actions(self => {
    const {dialogs, location, notifier} = getEnv(self);

    async function requestNotifications() {
      await notifier.requestPermission();
      if (isAlive(self)) {
        getRoot(self).settingsStore.setValue(REQUESTED_SETTING, true);
      }
    }

    // Google Play requires this disclosure before a background location request.
    function confirmLocationUse() {
      return dialogs.askConfirmation({
        title: t('reminders.permissions.locationReasonTitle'),
        message: t('reminders.permissions.locationReason'),
        confirmLabel: t('reminders.permissions.continue'),
      });
    }

    async function requestLocation(status) {
      const canAsk = status === 'undetermined' || status === 'limited';
      if (canAsk && (await confirmLocationUse())) {
        await location.requestPermission();
      }
    }

    return {
      setPermissions({notifications, exactAlarms}, locationStatus) {
        // Android reports notifications as denied before it has ever asked.
        const isUndetermined =
          notifications === 'denied' &&
          [null, 'undetermined'].includes(self.permissions.notifications) &&
          !getRoot(self).settingsStore.getValue(REQUESTED_SETTING);
        const permissions = {
          notifications: isUndetermined ? 'undetermined' : notifications,
          exactAlarms,
          location: locationStatus,
        };
        if (JSON.stringify(permissions) !== JSON.stringify(self.permissions)) {
          self.permissions = permissions;
        }
      },

      async refreshPermissions() {
        const statuses = await Promise.all([
          notifier.getPermissions(),
          location.getPermission(),
        ]);
        if (isAlive(self)) {
          self.setPermissions(...statuses);
        }
      },

      /** Asks for 'notifications' or 'location'; resolves to whether it is granted. */
      async requestPermission(name) {
        await self.refreshPermissions();
        if (self.permissions[name] !== 'granted') {
          await (name === 'location'
            ? requestLocation(self.permissions.location)
            : requestNotifications());
          if (isAlive(self)) {
            await self.reconcile();
          }
        }
        return isAlive(self) && self.permissions[name] === 'granted';
      },

      /** Asks for a permission, or opens the settings if it was refused. */
      resolvePermission(name) {
        const status = self.permissions[name];
        if (status === 'undetermined') {
          return self.requestPermission(name);
        }
        return name === 'location'
          ? location.openSettings(status)
          : notifier.openSettings(name);
      },
    };
  });
