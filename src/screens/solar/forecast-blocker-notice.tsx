import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ForecastBlocker } from "@/components/solar/forecast-view";
import { useHeater } from "@/composition/use-heater";
import type { IconName } from "@/design-system/atoms/icon";
import { Notice } from "@/design-system/molecules/notice";
import { hasPermission } from "@/domain/heater";

const ICONS: Record<ForecastBlocker, IconName> = {
  notConfigured: "cloud-off",
  noHomeLocation: "location-off",
  pausedForAway: "luggage",
};

/** Says why no forecast is being used, and what to do about it. */
export function ForecastBlockerNotice({ blocker }: { blocker: ForecastBlocker }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSetHome = hasPermission(useHeater(), "administer");
  const notice = {
    icon: ICONS[blocker],
    title: t(`solar.blocker.${blocker}.title`),
    message: t(`solar.blocker.${blocker}.message`),
  };
  if (blocker !== "noHomeLocation") return <Notice {...notice} />;
  if (!canSetHome) return <Notice {...notice} message={t("solar.blocker.askOwner")} />;
  const openHomeLocation = (): void => navigation.navigate("HomeLocation");
  return (
    <Notice {...notice} action={{ label: t("solar.blocker.setHome"), onPress: openHomeLocation }} />
  );
}
