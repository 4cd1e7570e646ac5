export const WATCH_OVER_ROUTES = {};
