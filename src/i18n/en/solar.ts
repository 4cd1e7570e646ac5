export const solar = {} as const;

export const solarErrors = {} as const;
