export const activity = {} as const;

export const activityErrors = {} as const;
