export const activity = {
  title: "Activity",
  emptyTitle: "Nothing yet",
  empty: "Baths, heating changes and who asked for them will appear here.",
  loadMore: "Show earlier",
  type: {
    fillBath: "Fill bath",
    stopBath: "Stop bath",
    reheatBath: "Reheat bath",
    extraHeat: "Extra heating",
    awayStop: "Stop heating",
    cancelAway: "Restart heating",
    setSchedule: "Nightly heating",
    solarShift: "Daytime heating",
  },
  shift: "{{duration}} on {{date}}",
  noShift: "None on {{date}}",
  origin: {
    user: "A former member",
    reservation: "Reservation",
    solar: "Solar heating",
    away: "Away stop",
    autoExtraHeat: "Automatic",
    storm: "Storm reserve",
  },
  outcome: {
    inProgress: "In progress",
    done: "Done",
    failed: "Failed",
    unconfirmed: "Not confirmed",
    replaced: "Cancelled",
  },
} as const;

export const activityErrors = {} as const;
