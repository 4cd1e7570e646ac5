import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/design-system/molecules/notice";
import type { Availability } from "@/domain/heater";

/** Says why a screen's controls are disabled. */
export function UnavailableNotice(props: { availability: Availability }): ReactElement | null {
  const { t } = useTranslation();
  const { availability } = props;
  if (availability === "live" || availability === "updating") return null;
  return (
    <Notice tone="error" icon="cloud-off" message={t(`command.unavailable.${availability}`)} />
  );
}
