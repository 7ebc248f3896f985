export function ScheduleChips() {
  return null;
}
