import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useContainer } from "@/composition/use-container";
import { useOptionalHeater } from "@/composition/use-heater";
import { useLocationAccess } from "@/composition/use-permissions";
import { IconTile } from "@/design-system/atoms/icon";
import { ListRow } from "@/design-system/molecules/list";

export function LocationPermissionRow(): ReactElement {
  const { t } = useTranslation();
  const { device } = useContainer().services;
  const access = useLocationAccess();
  const navigation = useNavigation();
  const hasHeater = useOptionalHeater() !== undefined;
  // iOS lists location in an app's settings only after the app has requested it.
  const shouldRequest = access === "notAsked" && hasHeater;
  return (
    <ListRow
      leading={<IconTile name="location-pin" />}
      title={t("homecoming.location")}
      subtitle={access ? t(`homecoming.status.${access}`) : t("common.loading")}
      onPress={shouldRequest ? () => navigation.navigate("LocationAccess") : device.openSettings}
    />
  );
}
