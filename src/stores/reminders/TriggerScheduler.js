import {t} from '../../i18n';
import {formatDateTime} from '../../i18n/dates';
import {buildNotification} from './notifications';

/** Waits for all of `promises`, then rejects with the first error, if any. */
export async function settleAll(promises) {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

/** Applies plans from planReminders with as few Notifier calls as it can. */
export class TriggerScheduler {
  // Not persisted, so that each process sets every trigger once: after a force
  // stop, Notifee still lists triggers whose alarms Android has dropped.
  signaturesById = new Map();

  constructor(notifier) {
    this.notifier = notifier;
  }

  async applyPlan(plan, {pendingIds, permissions}) {
    const {scheduledReminders, missedReminders, obsoleteIds, cursor} = plan;
    for (const id of this.signaturesById.keys()) {
      if (!pendingIds.includes(id)) {
        this.signaturesById.delete(id);
      }
    }
    // iOS runs no code on a background delivery, so only the user can refill.
    const refillReminder = cursor && scheduledReminders.at(-1);
    const notifications = scheduledReminders.map(reminder =>
      buildNotification(
        reminder,
        reminder === refillReminder && t('reminders.notification.refill'),
      ),
    );

    // Cancelling first keeps the number of pending triggers within the limit.
    await settleAll(obsoleteIds.map(id => this.notifier.cancel(id)));
    await settleAll([
      ...notifications.map(notification =>
        this.scheduleIfChanged(notification, permissions),
      ),
      ...missedReminders.map(reminder => this.displayMissed(reminder)),
    ]);
  }

  async scheduleIfChanged(notification, permissions) {
    const isExact = permissions.exactAlarms !== 'denied';
    // iOS stores a trigger as a wall-clock time, which a new time zone shifts.
    const utcOffset = new Date(notification.fireAt).getTimezoneOffset();
    const signature = JSON.stringify([
      notification,
      isExact,
      utcOffset,
      permissions.notifications,
    ]);
    if (this.signaturesById.get(notification.id) !== signature) {
      await this.notifier.schedule(notification, {isExact});
      this.signaturesById.set(notification.id, signature);
    }
  }

  displayMissed(reminder) {
    const heading = t('reminders.notification.missed', {
      time: formatDateTime(reminder.fireAt),
    });
    return this.notifier.display(buildNotification(reminder, heading));
  }
}
