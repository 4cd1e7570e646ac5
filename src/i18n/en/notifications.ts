export const notifications = {
  title: "Notifications",
  scope: "Your own choices, on all your phones.",
  enabledCount: "{{enabled}} of {{total}} on",
  offOnPhone: "Off on this phone",
  offDetail: "You won't hear when the bath is ready or the heater has a fault.",
  allow: "Allow notifications",
  registrationFailed: "This phone couldn't be set up for notifications, so they may not arrive.",
  signInToJoin: "Sign in or create an account to join the household",
  heaterUnavailable: "That heater isn't on your account",
  groups: { bath: "Bath", heater: "Heater", household: "Household" },
  kinds: {
    bathReady: { title: "Bath ready", detail: "When the bath has filled" },
    reservationSkipped: {
      title: "Reservation skipped",
      detail: "When a bath couldn't start, and why",
    },
    homecoming: { title: "Nearly home", detail: "The homecoming alert" },
    heaterFault: { title: "Heater fault", detail: "When the heater reports an error" },
    heaterOffline: { title: "Heater offline", detail: "After an hour without contact" },
    tankLow: { title: "Hot water running low", detail: "Before the tank runs out" },
    stormReserve: { title: "Storm reserve", detail: "When the tank fills before a storm" },
    watchOver: { title: "Watch-over report", detail: "If this is off, it comes by e-mail" },
    household: { title: "New members", detail: "When someone joins the household" },
  },
  test: {
    send: "Send a test notification",
    title: "Test notification",
    body: "Notifications from Hotwell reach this phone.",
    sent: "Sent. It should arrive in a moment",
  },
} as const;

export const notificationsErrors = {} as const;
