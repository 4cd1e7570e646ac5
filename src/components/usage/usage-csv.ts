import type { TFunction } from "i18next";
import type { Usage } from "@/components/usage/usage-view";
import { type CsvCell, formatCsv } from "@/domain/csv";
import type { TextFile } from "@/domain/file-sharing-port";
import type { DateRange } from "@/domain/usage-period";

type Options = { usage: Usage; range: DateRange; heaterName: string; isEstimated: boolean };

/** One row for each day of the heater's history in `range`. A day without data has empty cells. */
export function createUsageFile(t: TFunction, options: Options): TextFile {
  const { usage, range, heaterName, isEstimated } = options;
  const header = [
    t("usage.csv.date"),
    t("usage.csv.heater"),
    t(isEstimated ? "usage.csv.estimatedLitres" : "usage.csv.litres"),
    t("usage.csv.bathCount"),
    t("usage.csv.heatingMinutes"),
    t("usage.csv.heatingStart"),
    t("usage.csv.heatingEnd"),
    t("usage.csv.missingHours"),
    t("usage.away"),
  ];
  const rows = usage.days
    .filter((day) => day.date >= usage.firstDate)
    .map((day): CsvCell[] => [
      day.date,
      heaterName,
      day.hotWaterL,
      day.hotWaterL === null ? null : day.bathCount,
      day.heatingMinutes,
      day.heatingStart,
      day.heatingEnd,
      day.missingHours.length,
      day.isAway ? t("usage.csv.yes") : null,
    ]);
  return {
    name: `hotwell-usage-${range.from}-to-${range.to}.csv`,
    mimeType: "text/csv",
    content: formatCsv([header, ...rows]),
  };
}
