import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useHeater } from "@/composition/use-heater";
import { Notice } from "@/design-system/molecules/notice";
import type { Capability } from "@/domain/api-types";
import { hasCapability } from "@/domain/heater";
import { SheetPage } from "@/screens/layout/sheet-page";

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  capability: Capability;
  /** Replaces the controls on a heater that lacks `capability`. */
  panelMessage: string;
}>;

/** A sheet whose controls appear only for a user and a heater that can use them. */
export function CommandSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const heater = useHeater();
  const canControl = heater.canOperate && hasCapability(heater, props.capability);
  return (
    <SheetPage title={props.title} subtitle={canControl ? props.subtitle : undefined}>
      {canControl ? (
        props.children
      ) : (
        <Notice
          icon={heater.canOperate ? "dialpad" : "visibility"}
          message={heater.canOperate ? props.panelMessage : t("home.viewOnly")}
        />
      )}
    </SheetPage>
  );
}
