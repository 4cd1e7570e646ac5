export const advice = {
  kind: {
    heatSetting: "Recommended setting",
    saving: "Savings",
    properUse: "Proper use",
    bathSalt: "Bath salts",
  },
  learning: {
    title: "Learning how you use hot water",
    message_one: "Your recommended setting and tips appear after {{count}} more full day at home.",
    message_other:
      "Your recommended setting and tips appear after {{count}} more full days at home.",
    progress: "{{count}} of {{required}} days",
  },
  setting: {
    safer: "Safer option",
    apply: "Apply",
    applyMode: "Use {{mode}}",
    current: "Current setting",
    viewOnly: "Someone who operates this heater can change the setting.",
    seeHousehold: "See the household",
    chartLabel:
      "Daily use from {{minL}} to {{maxL}} litres. {{covered}} of {{total}} days are within {{usableL}} litres.",
    chartCaption: "Dashed line: the {{usableL}} L left to use after heat loss",
  },
  effect: {
    moneySaving: "less a month, est.",
    moneyCost: "more a month, est.",
    timeSaving: "less heating a month, est.",
    timeCost: "more heating a month, est.",
    tipMoney: "Saves about {{value}} a month",
    tipTime: "About {{value}} less heating a month",
  },
  tips: "Tips for your home",
  topUp: {
    title: "Top up automatically",
    on: "On",
    off: "Off",
    turnedOn: "Automatic top-up is on",
    turnedOff: "Automatic top-up is off",
    description:
      "Starts extra heating when the tank holds less than a bath ({{usualBathL}} L), or too little for your busy hours. Daytime electricity may cost more.",
    wallPanel: "This heater can't start extra heating from the app. Use the wall panel.",
    noReading: "The tank level is unknown, so nothing can be topped up for now.",
    activity: "See top-ups in Activity",
  },
  tariff: {
    title: "Electricity price",
    unset: "Not set. Add it to see savings in money.",
    unsetViewOnly: "Not set, so savings are shown in heating time.",
    value: "{{price}} per kWh",
    intro:
      "Your electricity bill shows the price of one kWh. If it differs by time of day, enter the night rate.",
    currency: "Currency",
    price: "Price per kWh ({{currency}})",
    tooLow: "Enter a price above zero.",
    tooHigh: "That is too high for one kWh. Enter {{max}} or less.",
    remove: "Remove the price",
    removed: "Price removed",
  },
} as const;
