import type { ExtractState, StoreApi } from "zustand";
import { createPersistedStore } from "@/composition/stores/persistence";

/** The simulated phone. Each `is…Allowed` is what its user answers when the app asks. */
const store = createPersistedStore(
  "dev-phone",
  {
    isPanelOpen: false,
    areBannersShown: !globalThis.hotwellTest?.isPanelHidden,
    isAtHome: true,
    isCameraAllowed: true,
    isLocationAllowed: true,
    isBackgroundLocationAllowed: true,
    hasAskedForLocation: false,
    areNotificationsAllowed: true,
    hasAskedForNotifications: true,
  },
  [
    "isAtHome",
    "isCameraAllowed",
    "isLocationAllowed",
    "isBackgroundLocationAllowed",
    "hasAskedForLocation",
    "areNotificationsAllowed",
    "hasAskedForNotifications",
  ],
);

void store.persist.rehydrate();

export const phoneSettings: StoreApi<ExtractState<typeof store>> = store;
