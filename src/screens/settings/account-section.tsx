import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useContainer } from "@/composition/use-container";
import { useOptionalHeater } from "@/composition/use-heater";
import { useSession } from "@/composition/use-stores";
import { IconTile } from "@/design-system/atoms/icon";
import { ListGroup, ListRow, SectionLabel } from "@/design-system/molecules/list";
import { hasPermission } from "@/domain/heater";

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useContainer();
  const user = useSession((state) => state.user);
  const heater = useOptionalHeater();
  const canUnlink = heater !== undefined && hasPermission(heater, "administer");

  return (
    <>
      <SectionLabel>{t("settings.account.title")}</SectionLabel>
      <ListGroup>
        {user && (
          <ListRow
            leading={<IconTile name="person" />}
            title={user.displayName}
            subtitle={user.email}
            onPress={() => navigation.navigate("DisplayName")}
          />
        )}
        <ListRow
          leading={<IconTile name="lock" />}
          title={t("settings.account.changePassword")}
          onPress={() => navigation.navigate("ChangePassword")}
        />
      </ListGroup>
      <ListGroup>
        <ListRow title={t("account.signOut")} trailing={null} onPress={session.signOut} />
        {heater && (
          <ListRow
            title={t(canUnlink ? "settings.unlink.open" : "household.leave.open")}
            isDestructive
            onPress={() => navigation.navigate(canUnlink ? "UnlinkHeater" : "LeaveHousehold")}
          />
        )}
        <ListRow
          title={t("settings.deletion.open")}
          isDestructive
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>
    </>
  );
}
