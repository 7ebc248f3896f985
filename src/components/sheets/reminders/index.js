export const REMINDER_SHEETS = {};
