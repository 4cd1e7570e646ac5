import { createPersistedStore, type PersistedStore } from "@/composition/stores/persistence";
import type { ThemeName } from "@/design-system/tokens";
import type { Language } from "@/domain/api-types";
import { type BathChoice, DEFAULT_BATH_CHOICE } from "@/domain/bath";

export type Preferences = {
  theme: ThemeName | "system";
  language: Language | "system";
  lastBath: BathChoice;
};

export function createPreferencesStore(): PersistedStore<Preferences> {
  return createPersistedStore<Preferences>(
    "preferences",
    { theme: "system", language: "system", lastBath: DEFAULT_BATH_CHOICE },
    ["theme", "language", "lastBath"],
  );
}
