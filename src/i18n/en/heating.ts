export const heating = {
  extra: {
    title: "Extra heating",
    subtitle: "Starts now, on top of tonight's heating.",
    amountLabel: "Amount",
    amount: { small: "Small", medium: "Medium", large: "Large" },
    submit: "Heat {{volumeL}} L now",
    duration: "~{{minutes}} min",
    capped: "The tank has room for only {{volumeL}} L more.",
    running: "Extra heating is already running.",
    dismiss: "OK",
    panel: "Use the wall panel for extra heating.",
  },
  mode: {
    title: "Nightly heating",
    subtitle: "How much of the tank is heated each night.",
    current: "The heater is set to {{mode}}",
    choose: "Choose a new setting",
    submit: "Change to {{mode}}",
    panel: "Use the wall panel to change how much is heated each night.",
  },
} as const;
