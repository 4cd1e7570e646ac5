import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useContainer } from "@/composition/use-container";
import { useSession } from "@/composition/use-stores";
import { IconTile } from "@/design-system/atoms/icon";
import { ListGroup, ListRow } from "@/design-system/molecules/list";
import { StackPage } from "@/screens/layout/stack-page";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useContainer();
  const user = useSession((state) => state.user);
  return (
    <StackPage title={t("common.settings")}>
      <ListGroup>
        {user && (
          <ListRow
            leading={<IconTile name="person" />}
            title={user.displayName}
            subtitle={user.email}
          />
        )}
        <ListRow title={t("account.signOut")} trailing={null} onPress={session.signOut} />
      </ListGroup>
    </StackPage>
  );
}
