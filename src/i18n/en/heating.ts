export const heating = {} as const;

export const heatingErrors = {} as const;
