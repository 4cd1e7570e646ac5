export const settings = {
  notSet: "Not set",
  heater: {
    title: "Heater",
    name: "Name",
    rename: "Rename the heater",
    model: "Model",
    serial: "Serial number",
    notReported: "Not reported by the heater",
  },
  timezone: {
    title: "Time zone",
    intro: "Reservations, reports and days of usage follow this time zone.",
    search: "Search for a city",
    clearSearch: "Clear the search",
    offset: "UTC{{offset}}",
    ofPhone: "This phone's",
    emptyTitle: "No match",
    emptyMessage: "Try the capital or the largest city of your region.",
  },
  location: {
    title: "Home location",
    isSet: "Set",
    ownerOnly: "Only the owner can set the home location.",
    intro: "Solar heating uses it for the forecast, and the homecoming alert for your distance.",
    remove: "Remove the location",
    removeTitle: "Remove the location?",
    removeMessage:
      "Solar heating, storm reserve and homecoming alerts stop until you set it again.",
    removeConfirm: "Remove",
    removed: "Home location removed",
  },
  capacity: {
    title: "Tank size",
    prompt: "Set the tank size",
    intro:
      "Your heater doesn't report its tank size. Hotwell needs it to show how full the tank is.",
    field: "Litres",
    hint: "It's on the rating plate on the tank, often 370 or 460.",
    range: "Enter a whole number from {{min}} to {{max}}.",
  },
  phone: {
    title: "This phone",
    theme: "Theme",
    language: "Language",
    system: "Auto",
    light: "Light",
    dark: "Dark",
  },
  account: {
    title: "Account",
    rename: "Change your name",
    changePassword: "Change password",
    currentPassword: "Current password",
    passwordIntro: "You stay signed in here. Your other phones are signed out.",
  },
  unlink: {
    open: "Unlink heater",
    title: "Unlink {{name}}?",
    everyone: "Everyone in the household loses this heater.",
    data: "Its usage history, reservations and settings are deleted for good.",
    away: "It keeps working from its wall panel. If it's online, an away stop is cancelled.",
    offlineTitle: "{{name}} is offline",
    offline:
      "We can't tell it to resume heating. An away stop lasts until its return date, unless you end it on the wall panel.",
    confirm: "Unlink",
    done: "{{name}} is unlinked",
  },
  deletion: {
    open: "Delete my data",
    title: "Delete your data?",
    subtitle: "This can't be undone.",
    account: "Your account, e-mail address, settings and support messages are deleted.",
    owned:
      "Everyone loses {{name}}. Its usage history, reservations and settings are deleted. If it's online, an away stop is cancelled.",
    joined: "You leave {{name}}. The rest of its household keeps it.",
    confirm: "Delete for good",
    done: "Your data has been deleted",
  },
} as const;

export const settingsErrors = {} as const;
