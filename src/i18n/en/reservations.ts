export const reservations = {} as const;

export const reservationsErrors = {} as const;
