export const ADVICE_ROUTES = {};
