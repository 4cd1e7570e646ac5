export const homecoming = {} as const;

export const homecomingErrors = {
  homecomingNeedsHome: "Set the home location first.",
} as const;
