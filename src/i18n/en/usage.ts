export const usage = {} as const;

export const usageErrors = {} as const;
