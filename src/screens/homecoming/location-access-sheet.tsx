import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useContainer } from "@/composition/use-container";
import { useLocationAccess, useLocationAccessRequest } from "@/composition/use-permissions";
import { Button } from "@/design-system/atoms/button";
import { IconTile } from "@/design-system/atoms/icon";
import { Column } from "@/design-system/atoms/stack";
import { ListRow } from "@/design-system/molecules/list";
import { Notice } from "@/design-system/molecules/notice";
import { useToast } from "@/design-system/molecules/toast";
import { SheetPage } from "@/screens/layout/sheet-page";

const POINTS = [
  { key: "purpose", icon: "near-me" },
  { key: "privacy", icon: "lock" },
  { key: "choice", icon: "touch-app" },
] as const;

/** Explains background location before the system asks, and what to change if it will not ask. */
export function LocationAccessSheet(): ReactElement {
  const { t } = useTranslation();
  const { device } = useContainer().services;
  const navigation = useNavigation();
  const showToast = useToast();
  const access = useLocationAccess();
  const request = useLocationAccessRequest();
  const needsSettings = request.isSuccess || request.isError || access === "servicesOff";

  useEffect(() => {
    if (access !== "always" || !navigation.isFocused()) return;
    showToast(t("homecoming.access.granted"));
    navigation.goBack();
  }, [access, navigation, showToast, t]);

  return (
    <SheetPage title={t("homecoming.access.title")}>
      {needsSettings && access !== undefined && access !== "always" ? (
        <>
          <Notice
            tone="warning"
            icon="location-off"
            title={t(`homecoming.status.${access}`)}
            message={t(
              access === "servicesOff"
                ? "homecoming.access.turnOnServices"
                : "homecoming.access.changeInSettings",
            )}
          />
          <Button icon="settings" label={t("common.openSettings")} onPress={device.openSettings} />
        </>
      ) : (
        <>
          <Column gap={0}>
            {POINTS.map(({ key, icon }) => (
              <ListRow
                key={key}
                leading={<IconTile name={icon} accent="bath" />}
                title={t(`homecoming.access.${key}.title`)}
                subtitle={t(`homecoming.access.${key}.detail`)}
              />
            ))}
          </Column>
          <Button
            label={t("common.continue")}
            isBusy={request.isPending}
            onPress={request.mutate}
          />
        </>
      )}
      <Button variant="plain" label={t("homecoming.access.notNow")} onPress={navigation.goBack} />
    </SheetPage>
  );
}
