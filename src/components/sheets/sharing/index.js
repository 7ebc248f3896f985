export const SHARING_SHEETS = {};
