export const watchOver = {} as const;

export const watchOverErrors = {} as const;
