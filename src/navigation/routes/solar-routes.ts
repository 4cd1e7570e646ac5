import { SHEET_OPTIONS } from "@/navigation/route-options";
import { SolarPanelsSheet } from "@/screens/solar/solar-panels-sheet";

export const SOLAR_ROUTES = {
  SolarPanels: { screen: SolarPanelsSheet, options: SHEET_OPTIONS },
};
