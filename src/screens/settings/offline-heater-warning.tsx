import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { refreshHeater } from "@/composition/heater-refresh";
import { useContainer } from "@/composition/use-container";
import { useLiveState } from "@/composition/use-stores";
import { Notice } from "@/design-system/molecules/notice";
import type { Heater } from "@/domain/api-types";

/** Unlinking cannot cancel the away stop of a heater that is offline. */
export function OfflineHeaterWarning({ heater }: { heater: Heater }): ReactElement | null {
  const { t } = useTranslation();
  const container = useContainer();
  const { id, name } = heater;
  const isOffline = useLiveState((state) => state.statuses[id]?.online === false);
  // The app keeps only the selected heater's status current by itself.
  useEffect(() => void refreshHeater(container, id), [container, id]);

  if (!isOffline) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off"
      title={t("settings.unlink.offlineTitle", { name })}
      message={t("settings.unlink.offline")}
    />
  );
}
