import { createContext, useContext } from "react";

type PlayHaptic = (feedback: "selection" | "success" | "error") => void;

export const HapticsContext = createContext<PlayHaptic>(() => undefined);

export function useHaptics(): PlayHaptic {
  return useContext(HapticsContext);
}
