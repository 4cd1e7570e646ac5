import { createContext, useContext } from "react";
import { usePalette } from "@/design-system/theme";

export const IsInSheetContext = createContext(false);

/** The colour of a card or field. A sheet is card-coloured itself, so they differ there. */
export function useSurfaceColor(): string {
  const palette = usePalette();
  return useContext(IsInSheetContext) ? palette.control : palette.card;
}
