export const notifications = {} as const;

export const notificationsErrors = {} as const;
