export const away = {} as const;

export const awayErrors = {
  awayStartInPast: "That day has passed. Choose today or later.",
  awayStartTooLate: "Choose a day within the next year.",
  awayEndBeforeStart: "Your return can't be before you leave.",
  awayTooLong: "An away stop can't be longer than 14 days.",
  awayAlreadyStarted: "An away stop has already started. Cancel it before you set another.",
} as const;
