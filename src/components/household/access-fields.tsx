import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Toggle } from "@/design-system/atoms/toggle";
import { ListGroup, ListRow, SectionLabel } from "@/design-system/molecules/list";
import { SegmentedControl } from "@/design-system/molecules/segmented-control";
import type { MemberAccess } from "@/domain/household";

const ROLES = ["member", "watcher"] as const;

type Props = { value: MemberAccess; onChange(value: MemberAccess): void };

export function AccessFields({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <SectionLabel>{t("household.access.label")}</SectionLabel>
      <SegmentedControl
        label={t("household.access.label")}
        options={ROLES.map((role) => ({ value: role, label: t(`household.role.${role}`) }))}
        value={value.role}
        onChange={(role) => onChange({ ...value, role })}
      />
      <Text color="textSubtle">{t(`household.access.${value.role}`)}</Text>
      {value.role === "watcher" && (
        <ListGroup>
          <ListRow
            title={t("household.access.operation")}
            subtitle={t("household.access.operationHint")}
            trailing={
              <Toggle
                label={t("household.access.operation")}
                isOn={value.isOperationGranted}
                onChange={(isOperationGranted) => onChange({ ...value, isOperationGranted })}
              />
            }
          />
        </ListGroup>
      )}
    </Column>
  );
}
