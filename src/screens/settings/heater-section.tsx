import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useHeater } from "@/composition/use-heater";
import { IconTile } from "@/design-system/atoms/icon";
import { ListGroup, ListRow, SectionLabel } from "@/design-system/molecules/list";
import { hasPermission } from "@/domain/heater";
import { getCityName } from "@/domain/timezones";

type EditorRouteName = "HeaterName" | "Timezone" | "HomeLocation" | "TankCapacity";

export function HeaterSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heater = useHeater();
  const canConfigure = hasPermission(heater, "configure");
  const canAdminister = hasPermission(heater, "administer");
  const notReported = t("settings.heater.notReported");

  const createOpener = (name: EditorRouteName, isAllowed: boolean): (() => void) | undefined =>
    isAllowed ? () => navigation.navigate(name) : undefined;

  return (
    <>
      <SectionLabel>{t("settings.heater.title")}</SectionLabel>
      <ListGroup>
        <ListRow
          leading={<IconTile name="label" />}
          title={t("settings.heater.name")}
          subtitle={heater.name}
          onPress={createOpener("HeaterName", canConfigure)}
        />
        <ListRow
          leading={<IconTile name="schedule" />}
          title={t("settings.timezone.title")}
          subtitle={getCityName(heater.timezone)}
          onPress={createOpener("Timezone", canConfigure)}
        />
        <ListRow
          leading={<IconTile name="home" />}
          title={t("settings.location.title")}
          subtitle={t(heater.hasHomeLocation ? "settings.location.isSet" : "settings.notSet")}
          onPress={createOpener("HomeLocation", canAdminister)}
        />
        <ListRow
          leading={<IconTile name="water-drop" />}
          title={t("settings.capacity.title")}
          subtitle={
            heater.tankCapacityL === null
              ? t("settings.notSet")
              : t("common.litres", { value: heater.tankCapacityL })
          }
          onPress={createOpener("TankCapacity", canAdminister && !heater.isCapacityReported)}
        />
        <ListRow
          leading={<IconTile name="heat-pump" />}
          title={t("settings.heater.model")}
          subtitle={heater.model ?? notReported}
        />
        <ListRow
          leading={<IconTile name="tag" />}
          title={t("settings.heater.serial")}
          subtitle={heater.serial ?? notReported}
        />
      </ListGroup>
    </>
  );
}
