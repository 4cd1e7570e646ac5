import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLiveState } from "@/composition/use-stores";
import { type IconName, IconTile } from "@/design-system/atoms/icon";
import { Toggle } from "@/design-system/atoms/toggle";
import { ListGroup, ListRow, SectionLabel } from "@/design-system/molecules/list";
import type { Accent } from "@/design-system/tokens";
import {
  type NotificationPreferences,
  useChangePreferences,
} from "@/screens/notifications/use-notification-preferences";

type Group = {
  name: "bath" | "heater" | "household";
  accent: Accent;
  rows: { kind: keyof NotificationPreferences; icon: IconName }[];
};

const GROUPS: Group[] = [
  {
    name: "bath",
    accent: "bath",
    rows: [
      { kind: "bathReady", icon: "bathtub" },
      { kind: "reservationSkipped", icon: "event-busy" },
      { kind: "homecoming", icon: "near-me" },
    ],
  },
  {
    name: "heater",
    accent: "tank",
    rows: [
      { kind: "heaterFault", icon: "warning" },
      { kind: "heaterOffline", icon: "cloud-off" },
      { kind: "tankLow", icon: "water-drop" },
      { kind: "stormReserve", icon: "thunderstorm" },
    ],
  },
  {
    name: "household",
    accent: "saving",
    rows: [
      { kind: "watchOver", icon: "favorite" },
      { kind: "household", icon: "group" },
    ],
  },
];

export function PreferenceGroups({
  preferences,
}: {
  preferences: NotificationPreferences;
}): ReactElement[] {
  const { t } = useTranslation();
  const isPhoneOnline = useLiveState((state) => state.isPhoneOnline);
  const change = useChangePreferences(preferences);
  return GROUPS.map(({ name, accent, rows }) => (
    <Fragment key={name}>
      <SectionLabel>{t(`notifications.groups.${name}`)}</SectionLabel>
      <ListGroup>
        {rows.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            leading={<IconTile name={icon} accent={accent} />}
            title={t(`notifications.kinds.${kind}.title`)}
            subtitle={t(`notifications.kinds.${kind}.detail`)}
            trailing={
              <Toggle
                label={t(`notifications.kinds.${kind}.title`)}
                isOn={preferences[kind]}
                isDisabled={!isPhoneOnline || (change.isPending && kind in change.variables)}
                onChange={(isOn) => change.mutate({ [kind]: isOn })}
              />
            }
          />
        ))}
      </ListGroup>
    </Fragment>
  ));
}
