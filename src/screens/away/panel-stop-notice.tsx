import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStatusValue } from "@/composition/use-heater";
import { Notice } from "@/design-system/molecules/notice";

/** For a heater that reports a stop although no away period has started. */
export function PanelStopNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isStopped = useStatusValue((status) => status?.heatingState === "stoppedAway");
  if (!isStopped) return null;
  return (
    <Notice
      tone="warning"
      icon="dialpad"
      title={t("away.panelStop.title")}
      message={t("away.panelStop.message")}
    />
  );
}
