export const homecoming = {} as const;

export const homecomingErrors = {} as const;
