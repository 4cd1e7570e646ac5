import { SHEET_OPTIONS } from "@/navigation/route-options";
import { ExportUsageSheet } from "@/screens/usage/export-usage-sheet";
import { HeatingRecordScreen } from "@/screens/usage/heating-record-screen";

export const USAGE_ROUTES = {
  HeatingRecord: HeatingRecordScreen,
  ExportUsage: { screen: ExportUsageSheet, options: SHEET_OPTIONS },
};
