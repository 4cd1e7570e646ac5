import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useHeater } from "@/composition/use-heater";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { EmptyState } from "@/design-system/molecules/empty-state";
import { hasCapability } from "@/domain/heater";
import { AwayForm } from "@/screens/away/away-form";
import { AwayPeriodPage } from "@/screens/away/away-period-page";
import { useAwayPeriod } from "@/screens/away/use-away-period";
import { QueryContent } from "@/screens/layout/query-content";
import { StackPage } from "@/screens/layout/stack-page";

const SKELETON_HEIGHTS = [210, 130];

export function AwayScreen(): ReactElement {
  const { t } = useTranslation();
  const heater = useHeater();
  const query = useAwayPeriod();
  const [isEditing, setIsEditing] = useState(false);
  const period = query.data;
  const isSupported = hasCapability(heater, "awayStop");
  const isEditable = period === null || (isEditing && period?.state === "scheduled");

  if (isEditable && heater.canOperate && isSupported) {
    const savedDates = period ? { start: period.start, end: period.end } : undefined;
    return <AwayForm savedDates={savedDates} onClose={() => setIsEditing(false)} />;
  }
  if (period) return <AwayPeriodPage period={period} onEdit={() => setIsEditing(true)} />;
  const skeleton = SKELETON_HEIGHTS.map((height) => <Skeleton key={height} height={height} />);
  return (
    <StackPage title={t("away.title")}>
      <QueryContent query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon="luggage"
            accent="bath"
            title={t("away.emptyTitle")}
            message={t(isSupported ? "away.emptyReadOnly" : "away.panel")}
          />
        )}
      </QueryContent>
    </StackPage>
  );
}
