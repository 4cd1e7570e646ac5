import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "@/composition/use-formatter";
import { useAvailability, useStatusValue } from "@/composition/use-heater";
import { useNow } from "@/composition/use-now";
import { Notice } from "@/design-system/molecules/notice";
import { type Availability, hasFault } from "@/domain/heater";

export function ConnectionBanner(): ReactElement | null {
  const availability = useAvailability();
  if (availability === "live" || availability === "updating") return null;
  return <OfflineBanner cause={availability} />;
}

function OfflineBanner(props: { cause: Exclude<Availability, "live" | "updating"> }): ReactElement {
  const { t } = useTranslation();
  const { formatMoment } = useFormatter();
  const now = useNow();
  const reportedAt = useStatusValue((status) => status?.reportedAt);
  const readings = reportedAt
    ? t("home.banner.readingsFrom", { moment: formatMoment(reportedAt, now) })
    : t("home.banner.noReadings");
  const isHeaterOffline = props.cause === "heaterOffline";
  return (
    <Notice
      tone="error"
      icon={isHeaterOffline ? "power-off" : "cloud-off"}
      title={t(`home.banner.${props.cause}`)}
      message={isHeaterOffline ? t("home.banner.heaterAdvice", { readings }) : readings}
    />
  );
}

export function FaultBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFaulty = useStatusValue((status) => status !== undefined && hasFault(status));
  const code = useStatusValue((status) => status?.errorCode ?? null);
  if (!isFaulty) return null;
  return (
    <Notice
      tone="error"
      icon="report"
      title={code ? t("home.fault.titleWithCode", { code }) : t("home.fault.title")}
      message={t("home.fault.message")}
      action={{
        label: t("support.faultAction"),
        onPress: () => navigation.navigate("FaultHelp", { code }),
      }}
    />
  );
}
