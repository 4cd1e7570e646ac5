import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOptionalHeater } from "@/composition/use-heater";
import { IconTile } from "@/design-system/atoms/icon";
import { ListGroup, ListRow } from "@/design-system/molecules/list";

type Props = { onOpen(routeName: "LinkHeater" | "AcceptInvitation"): void };

export function AddHeaterRows({ onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const hasHeater = useOptionalHeater() !== undefined;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile name="add-link" />}
        title={t(hasHeater ? "household.switcher.linkAnother" : "link.prompt.start")}
        onPress={() => onOpen("LinkHeater")}
      />
      <ListRow
        leading={<IconTile name="mail-outline" />}
        title={t("household.accept.open")}
        onPress={() => onOpen("AcceptInvitation")}
      />
    </ListGroup>
  );
}
