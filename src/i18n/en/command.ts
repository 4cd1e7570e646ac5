export const command = {
  sending: "Sending…",
  waiting: "Waiting for the heater…",
  accepted: "Accepted. Confirming…",
  done: {
    fillBath: "The bath is filling",
    stopBath: "The bath has stopped",
    reheatBath: "The bath is reheating",
    extraHeat: "Extra heating has started",
    awayStop: "Heating has stopped",
    cancelAway: "Heating has resumed",
    setSchedule: "Heating setting changed",
  },
  expired:
    "The heater didn't confirm, so the request expired. Check its status before you try again.",
  noAnswer:
    "No answer from Hotwell, so we can't tell if the heater got this. Check its status before you try again.",
  failed: {
    heaterFault: "The heater refused because it has a fault.",
    heaterNotResponding: "The adapter couldn't get an answer from the heater.",
    notSupported: "This heater can't do that from the app. Use the wall panel.",
    valueRejected: "The heater didn't accept that setting. Try another.",
    notEnoughHotWater: "The heater refused because there is not enough hot water.",
    tankFull: "The heater refused because the tank is full.",
    refused: "The heater refused. Check the wall panel.",
    notConfirmed: "The heater accepted, but hasn't shown the change. Check its status.",
    superseded: "This was replaced by a request to stop the bath.",
  },
  unavailable: {
    phoneOffline: "You're offline. Controls return when you reconnect.",
    serverUnreachable: "Can't reach Hotwell. Controls return when it answers.",
    heaterOffline: "The heater is offline. Controls return when it reconnects.",
  },
} as const;

export const commandErrors = {
  heaterOffline: "The heater is offline, so nothing was sent.",
  heaterFault: "The heater has a fault. Check the wall panel first.",
  notSupported: "This heater can't do that from the app. Use the wall panel.",
  bathCommandInFlight: "Another bath request is on its way. Wait for it to finish.",
  bathAlreadyFilling: "The bath is already filling.",
  bathAlreadyReheating: "The bath is already reheating.",
  notEnoughHotWater: "There is not enough hot water for a bath.",
  tankFull: "The tank is already full.",
  heatingStoppedForAway: "Heating is stopped while you are away. Cancel the away stop first.",
  commandIdInUse: "That request couldn't be sent. Try again.",
} as const;
