export const homecoming = {
  title: "Homecoming",
  off: "Off",
  paused: "Paused",
  summary: "Alert me {{distance}} from home",
  description: "Get an alert when you are nearly home, and fill the bath on the way.",
  viewOnly: "This alert is for filling the bath, so it needs your controls to be on.",
  metres: "{{value}} m",
  kilometres: "{{value}} km",
  radius: "Distance from home",
  mapLabel: "A circle reaching {{distance}} from home",
  shortRadius: "Phones can take a few minutes to notice, so you may be home before the alert.",
  limit: "At most one alert every 6 hours. Your position stays on your phone.",
  lastAlert: "Last alert at {{moment}}. At most one every 6 hours.",
  setHome: "Set the home location",
  askOwnerForHome: "Ask the heater's owner to set the home location first.",
  allowLocation: "Allow location",
  registrationFailed: "Your phone couldn't start watching for your arrival.",
  notificationsOff: "Notifications are off, so this alert can't reach you.",
  openNotifications: "Notification settings",
  location: "Location",
  status: {
    always: "Always allowed",
    whileInUse: "Only while using the app",
    approximate: "Approximate location only",
    notAsked: "Not allowed yet",
    denied: "Not allowed",
    servicesOff: "Turned off on this phone",
  },
  reason: {
    whileInUse: "Location is allowed only while the app is open. This needs “Always”.",
    approximate: "This needs your precise location, set to “Always”.",
    notAsked: "This needs location set to “Always”, to work while the app is closed.",
    denied: "Location isn't allowed for Hotwell. This needs “Always”.",
    servicesOff: "Location is turned off on this phone.",
  },
  access: {
    title: "Allow location",
    purpose: {
      title: "Works while the app is closed",
      detail: "Hotwell uses your location in the background to notice when you are nearly home.",
    },
    privacy: {
      title: "Your position stays on your phone",
      detail: "Hotwell learns only that you are nearly home. Your household sees nothing.",
    },
    choice: {
      title: "Your phone asks twice",
      detail: "First allow it while using the app. Then choose “Always” or “Allow all the time”.",
    },
    changeInSettings:
      "In the phone's settings, set Hotwell's location to “Always” or “Allow all the time”, and turn precise location on.",
    turnOnServices: "Turn location on in the phone's settings, then come back.",
    notNow: "Not now",
    granted: "Location is allowed",
  },
} as const;

export const homecomingErrors = {
  homecomingNeedsHome: "Set where home is first, so that Hotwell knows when you are near.",
} as const;
