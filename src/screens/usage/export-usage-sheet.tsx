import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "@/components/common/error-message";
import { createUsageFile } from "@/components/usage/usage-csv";
import { useContainer } from "@/composition/use-container";
import { useFormatter } from "@/composition/use-formatter";
import { useHeater } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { Notice } from "@/design-system/molecules/notice";
import { SegmentedControl } from "@/design-system/molecules/segmented-control";
import { ApiError } from "@/domain/api-error";
import { clampDate, getLastTwelveMonths, getPeriod } from "@/domain/usage-period";
import { SheetPage } from "@/screens/layout/sheet-page";
import { useIsUsageEstimated, useToday } from "@/screens/usage/use-usage";

export function ExportUsageSheet({ route }: StaticScreenProps<{ date: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, services } = useContainer();
  const { formatDate } = useFormatter();
  const heater = useHeater();
  const today = useToday();
  const isEstimated = useIsUsageEstimated();
  const [scope, setScope] = useState<"month" | "year">("month");
  const month = getPeriod("month", route.params.date);
  const range =
    scope === "year" ? getLastTwelveMonths(today) : { ...month, to: clampDate(today, month) };

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const path = { heater_id: heater.id };
      const usage = await api.get("/heaters/{heater_id}/usage", { path, query: range });
      await services.shareFile(
        createUsageFile(t, { usage, range, heaterName: heater.name, isEstimated }),
      );
    },
  });

  return (
    <SheetPage title={t("usage.export.title")} subtitle={t("usage.export.subtitle")}>
      <SegmentedControl
        label={t("usage.period")}
        options={[
          { value: "month", label: formatDate(month.from, t("usage.pattern.month")) },
          { value: "year", label: t("usage.export.lastYear") },
        ]}
        value={scope}
        onChange={setScope}
      />
      {error && (
        <Notice
          tone="error"
          message={error instanceof ApiError ? describeError(t, error) : t("usage.export.failed")}
        />
      )}
      <Button
        icon="ios-share"
        label={t("usage.export.share")}
        isBusy={isPending}
        onPress={() => mutate(undefined, { onSuccess: () => navigation.goBack() })}
      />
    </SheetPage>
  );
}
