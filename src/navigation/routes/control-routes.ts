import { SHEET_OPTIONS } from "@/navigation/route-options";
import { ActivityScreen } from "@/screens/activity/activity-screen";
import { AwayScreen } from "@/screens/away/away-screen";
import { FillBathSheet } from "@/screens/bath/fill-bath-sheet";
import { ExtraHeatingSheet } from "@/screens/heating/extra-heating-sheet";
import { ReservationsScreen } from "@/screens/reservations/reservations-screen";

export const CONTROL_ROUTES = {
  FillBath: { screen: FillBathSheet, options: SHEET_OPTIONS },
  ExtraHeating: { screen: ExtraHeatingSheet, options: SHEET_OPTIONS },
  Reservations: ReservationsScreen,
  Away: AwayScreen,
  Activity: ActivityScreen,
};
