export const usage = {} as const;

export const usageErrors = {
  dateRangeReversed: "The last day comes before the first. Choose the dates again.",
  dateRangeTooLong: "That is more than a year. Choose a shorter period.",
} as const;
