export const HOMECOMING_ROUTES = {};
