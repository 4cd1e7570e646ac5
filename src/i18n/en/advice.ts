export const advice = {} as const;

export const adviceErrors = {} as const;
