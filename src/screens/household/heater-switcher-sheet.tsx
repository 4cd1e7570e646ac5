import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ROLE_ACCENTS } from "@/components/household/avatar";
import { describeRole } from "@/components/household/role-view";
import { OptionRow } from "@/components/settings/option-row";
import { useContainer } from "@/composition/use-container";
import { useHeater, useHeaterList } from "@/composition/use-heater";
import { IconTile } from "@/design-system/atoms/icon";
import { ListGroup } from "@/design-system/molecules/list";
import { AddHeaterRows } from "@/screens/household/add-heater-rows";
import { SheetPage } from "@/screens/layout/sheet-page";

export function HeaterSwitcherSheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessionStore, services } = useContainer();
  const selectedId = useHeater().id;
  const heaters = useHeaterList().data ?? [];

  function selectHeater(selectedHeaterId: string): void {
    services.device.playHaptic("selection");
    navigation.goBack();
    sessionStore.setState({ selectedHeaterId });
  }

  return (
    <SheetPage title={t("household.switcher.title")}>
      <View role="radiogroup" aria-label={t("household.switcher.title")}>
        <ListGroup>
          {heaters.map((heater) => (
            <OptionRow
              key={heater.id}
              leading={<IconTile name="water-drop" accent={ROLE_ACCENTS[heater.role]} />}
              title={heater.name}
              subtitle={describeRole(t, heater.role, heater.canOperate)}
              isSelected={heater.id === selectedId}
              onSelect={() => selectHeater(heater.id)}
            />
          ))}
        </ListGroup>
      </View>
      {/* On iOS, a page that is pushed over a sheet would be presented as a modal too. */}
      <AddHeaterRows onOpen={(name) => navigation.dispatch(StackActions.replace(name))} />
    </SheetPage>
  );
}
