export const support = {} as const;

export const supportErrors = {} as const;
