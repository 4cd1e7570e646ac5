import { SHEET_OPTIONS } from "@/navigation/route-options";
import { LocationAccessSheet } from "@/screens/homecoming/location-access-sheet";

export const HOMECOMING_ROUTES = {
  LocationAccess: { screen: LocationAccessSheet, options: SHEET_OPTIONS },
};
