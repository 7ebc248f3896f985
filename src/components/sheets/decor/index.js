export const DECOR_SHEETS = {};
