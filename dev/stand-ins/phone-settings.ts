import { createStore } from "zustand";

/** What the user of the simulated phone answers when the app asks for a permission. */
export const phoneSettings = createStore(() => ({
  isPanelOpen: false,
  isCameraAllowed: true,
  isLocationAllowed: true,
}));
