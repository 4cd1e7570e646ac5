export const away = {} as const;

export const awayErrors = {} as const;
