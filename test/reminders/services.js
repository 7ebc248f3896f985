export function createReminderServices() {
  return {};
}
