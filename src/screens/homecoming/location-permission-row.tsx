import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useContainer } from "@/composition/use-container";
import { useLocationAccess } from "@/composition/use-permissions";
import { IconTile } from "@/design-system/atoms/icon";
import { ListRow } from "@/design-system/molecules/list";

export function LocationPermissionRow(): ReactElement {
  const { t } = useTranslation();
  const { device } = useContainer().services;
  const access = useLocationAccess();
  return (
    <ListRow
      leading={<IconTile name="location-pin" />}
      title={t("homecoming.location")}
      subtitle={access ? t(`homecoming.status.${access}`) : t("common.loading")}
      onPress={device.openSettings}
    />
  );
}
