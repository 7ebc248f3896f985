export const DECOR_ROUTES = [];
