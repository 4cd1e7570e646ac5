export const support = {
  search: "Search questions or error codes",
  searchShort: "Search",
  clearSearch: "Clear search",
  faultAction: "What to do",
  noMatch: {
    title: "No answer found",
    message: "Try fewer words, or ask us and we'll help.",
  },
  faqCategory: {
    connection: "Connection",
    bath: "The bath",
    heating: "Hot water and heating",
    automation: "Automation",
    household: "Household and privacy",
    care: "Care and emergencies",
    faults: "Faults",
  },
  manual: {
    title: "Manual",
    model: "Maker's manual",
    guide: "Hotwell guide",
    unreadable: "This document couldn't be shown. If it happens again, contact us.",
  },
  contact: {
    title: "Contact us",
    category: "What is it about?",
    message: "Message",
    placeholder: "What happened, and when?",
    replyTo: "We'll reply to {{email}}.",
    tooLong: "Keep it under {{max}} characters.",
    attached: "Sent with your message",
    device: "Model {{model}} · Serial {{serial}}",
    send: "Send message",
    stored: "Message saved for sending",
    history: "Your messages",
    sendAgain: "Send again",
    afterSales: "After-sales service",
    cannotOpen: "This phone can't open that link.",
  },
  ticketCategory: {
    fault: "Heater fault",
    connection: "Connection",
    app: "The app",
    account: "My account",
    other: "Something else",
  },
  ticketStatus: {
    pending: "Sending…",
    sent: "Sent",
    failed: "Not sent yet. Your message is saved.",
  },
} as const;

export const supportErrors = {
  supportUnavailable:
    "Messages can't be sent from the app. For help with your heater, contact its installer or maker.",
} as const;
