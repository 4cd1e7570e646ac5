import { SHEET_OPTIONS } from "@/navigation/route-options";
import { ContactScreen } from "@/screens/support/contact-screen";
import { FaultHelpSheet } from "@/screens/support/fault-help-sheet";
import { ManualScreen } from "@/screens/support/manual-screen";

export const SUPPORT_ROUTES = {
  Manual: ManualScreen,
  Contact: ContactScreen,
  FaultHelp: { screen: FaultHelpSheet, options: SHEET_OPTIONS },
};
