import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "@/composition/use-formatter";
import { IconTile } from "@/design-system/atoms/icon";
import { ListGroup, ListRow } from "@/design-system/molecules/list";
import { type AwayPeriod, hasAwayFailed } from "@/domain/away";
import { PanelStopNotice } from "@/screens/away/panel-stop-notice";
import { useAwayPeriod } from "@/screens/away/use-away-period";
import { useAwayPhase } from "@/screens/away/use-away-phase";

export function AwayBanner(): ReactElement | null {
  const period = useAwayPeriod().data;
  if (period === undefined) return null;
  return period === null ? <PanelStopNotice /> : <PeriodRow period={period} />;
}

function PeriodRow({ period }: { period: AwayPeriod }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { phase, title } = useAwayPhase(period);
  const hasFailed = hasAwayFailed(phase);
  const dates = { start: formatDate(period.start), end: formatDate(period.end) };
  return (
    <ListGroup>
      <ListRow
        leading={
          <IconTile
            name={hasFailed ? "warning" : "luggage"}
            accent={hasFailed ? "solar" : "bath"}
          />
        }
        title={title}
        subtitle={period.isCancelled ? t("away.cancelled") : t("away.dates", dates)}
        isDestructive={hasFailed}
        onPress={() => navigation.navigate("Away")}
      />
    </ListGroup>
  );
}
