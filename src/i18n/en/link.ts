export const link = {
  title: "Link your heater",
  progress: "Step {{step}} of {{total}}",
  prompt: {
    title: "Welcome, {{name}}",
    heading: "No heater yet",
    message:
      "Link your heater to fill the bath from anywhere. You'll need its wireless adapter and your home Wi-Fi.",
    start: "Link a heater",
  },
  button: {
    title: "Press the pairing button",
    message: "It's on the adapter, next to the light. You then have 10 minutes to finish.",
    next: "I've pressed it",
  },
  wifi: {
    title: "Join your home Wi-Fi",
    message:
      "Press WPS on your router, or follow the adapter's leaflet. Skip this if the adapter is already on your network.",
    next: "It's connected",
  },
  id: {
    title: "Find the adapter's label",
    message: "It's on the side of the adapter, beside the pairing button.",
    scan: "Scan the label",
    stopScanning: "Stop scanning",
    field: "Or type the adapter ID",
    label: "Adapter ID",
    alreadyListed: "You already have this heater. It's {{name}} on your Home screen.",
    foreignCode: "That isn't an adapter's label. Try the code beside the ID.",
    cameraDenied: "Hotwell can't use the camera. Allow it in settings, or type the ID below.",
  },
  search: {
    title: "Looking for your adapter",
    message: "This can take up to 3 minutes.",
    waiting: "Waiting for {{adapterId}}",
    timeoutTitle: "We couldn't find it",
    timeout: "Check the ID, that the adapter is on your Wi-Fi, and press its pairing button again.",
    linkedTitle: "Already linked",
    changeId: "Change the ID",
  },
  name: {
    title: "Found it. Give it a name",
    message: "Everyone in your household sees this name.",
    field: "Heater name",
    placeholder: "Home",
  },
  location: {
    title: "Where is home?",
    message: "For solar heating and the homecoming alert. You can set it later.",
    mapHint: "Tap the map to place the pin.",
    notSet: "No location set",
    useCurrent: "Use my current position",
    denied: "Hotwell can't see your position. Allow location in settings to use it.",
    failed: "Couldn't find your position. Check that location is on, and try again.",
    finish: "Finish",
    skip: "Skip and finish",
  },
  done: "{{name}} is linked",
} as const;

export const linkErrors = {
  adapterNotPairing:
    "The adapter isn't in pairing mode any more. Press its pairing button and try again.",
  adapterAlreadyLinked:
    "This heater belongs to a household already. Ask its owner to invite you, or to unlink it.",
} as const;
