import { SHEET_OPTIONS } from "@/navigation/route-options";
import { ActivityScreen } from "@/screens/activity/activity-screen";
import { AwayScreen } from "@/screens/away/away-screen";
import { FillBathSheet } from "@/screens/bath/fill-bath-sheet";
import { ReheatBathSheet } from "@/screens/bath/reheat-bath-sheet";
import { ExtraHeatingSheet } from "@/screens/heating/extra-heating-sheet";
import { HeatingModeSheet } from "@/screens/heating/heating-mode-sheet";
import { ReservationFormScreen } from "@/screens/reservations/reservation-form-screen";
import { ReservationsScreen } from "@/screens/reservations/reservations-screen";

export const CONTROL_ROUTES = {
  FillBath: { screen: FillBathSheet, options: SHEET_OPTIONS },
  ReheatBath: { screen: ReheatBathSheet, options: SHEET_OPTIONS },
  HeatingMode: { screen: HeatingModeSheet, options: SHEET_OPTIONS },
  ExtraHeating: { screen: ExtraHeatingSheet, options: SHEET_OPTIONS },
  Reservations: ReservationsScreen,
  ReservationForm: ReservationFormScreen,
  Away: AwayScreen,
  Activity: ActivityScreen,
};
