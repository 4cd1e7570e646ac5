export const USAGE_ROUTES = {};
