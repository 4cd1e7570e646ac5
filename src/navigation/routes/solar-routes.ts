export const SOLAR_ROUTES = {};
