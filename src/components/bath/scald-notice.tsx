import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/design-system/molecules/notice";

export function ScaldNotice({ tempC }: { tempC: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      icon="whatshot"
      title={t("bath.confirm.scaldTitle", { tempC })}
      message={t("bath.confirm.scald")}
    />
  );
}
