export const watchOver = {
  title: "Watch-over",
  off: "Off",
  summary_one: "{{time}} · {{count}} recipient",
  summary_other: "{{time}} · {{count}} recipients",
  introduction: "Once a day, tells the people you choose whether hot water was used at home.",
  askToTurnOn:
    "A daily report on whether hot water was used at home. Ask the owner or a member to turn it on.",
  turnOn: "Turn on watch-over",
  turnedOn: "Watch-over is on",
  turnedOff: "Watch-over is off",
  edit: "Change time or recipients",
  time: "Check every day at",
  timeHint: "On the heater's clock. Each check covers the time since the one before.",
  recipients: "Who gets the report",
  recipientsHint:
    "Anyone whose phone can't be notified gets an e-mail instead. To add someone, invite them in Settings.",
  notForEmergencies:
    "Watch-over isn't an emergency alarm. If you're worried about someone, call them.",
  you: "{{name}} (you)",
  channel: {
    push: "By notification",
    email: "By e-mail",
  },
  sendToMe: "Send me the report",
  noRecipients: "Nobody gets the report now. Checks go on, and appear only here.",
  nextCheck: "Next check at {{moment}}",
  showEarlier: "Show earlier",
  showFewer: "Show fewer",
  result: {
    used: "Hot water used",
    remoteBathOnly: "Remote bath only",
    notUsed: "No hot water used",
    offline: "Heater offline — status unknown",
    dataGap: "Status unknown",
  },
  away: "away",
  late: "sent late",
  dataGap: "readings missing",
  lastUse: "Last used at {{moment}}",
} as const;

export const watchOverErrors = {
  recipientsRequired: "Choose at least one person to get the report.",
  recipientNotInHousehold: "Someone you chose has left the household. Choose again.",
} as const;
