import {types} from 'mobx-state-tree';

export const REMINDER_COLLECTIONS = {};

export const ReminderStore = types
  .model('ReminderStore')
  .actions(() => ({start() {}}));
