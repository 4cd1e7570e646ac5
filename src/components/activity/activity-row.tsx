import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { type ActivityOutcome, createActivityView } from "@/components/activity/activity-view";
import { Card } from "@/design-system/atoms/card";
import { Icon, type IconName, IconTile } from "@/design-system/atoms/icon";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { usePalette } from "@/design-system/theme";
import type { Accent } from "@/design-system/tokens";
import type { Command } from "@/domain/api-types";
import type { Formatter } from "@/i18n/formatter";

const TYPE_ICONS: Record<Command["type"], { name: IconName; accent?: Accent }> = {
  fillBath: { name: "bathtub", accent: "bath" },
  stopBath: { name: "stop-circle", accent: "bath" },
  reheatBath: { name: "hot-tub", accent: "bath" },
  extraHeat: { name: "local-fire-department", accent: "tank" },
  setSchedule: { name: "tune", accent: "tank" },
  awayStop: { name: "luggage" },
  cancelAway: { name: "home" },
};
const SOLAR_ICON = { name: "wb-sunny", accent: "solar" } as const;

type Props = { command: Command; formatter: Formatter };

export function ActivityRow({ command, formatter }: Props): ReactElement {
  const { t } = useTranslation();
  const view = createActivityView(t, formatter, command);
  return (
    <Card accessible style={styles.card}>
      <IconTile {...(command.origin === "solar" ? SOLAR_ICON : TYPE_ICONS[command.type])} />
      <Column gap={3} style={styles.text}>
        <Row isSpread style={styles.wrapping}>
          <Text variant="strong">{view.title}</Text>
          <OutcomeLabel outcome={view.outcome} />
        </Row>
        {view.detail !== undefined && <Text variant="caption">{view.detail}</Text>}
        <Text variant="reading" color="textSubtle">
          {`${formatter.formatTime(command.createdAt)} · ${view.sender}`}
        </Text>
        {view.reason !== undefined && (
          <Text variant="caption" color="error">
            {view.reason}
          </Text>
        )}
      </Column>
    </Card>
  );
}

function OutcomeLabel({ outcome }: { outcome: ActivityOutcome }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const icons: Record<ActivityOutcome, { name: IconName; color: string }> = {
    inProgress: { name: "timelapse", color: palette.edge.bath },
    done: { name: "check-circle", color: palette.edge.saving },
    failed: { name: "error", color: palette.error },
    unconfirmed: { name: "help", color: palette.edge.solar },
    replaced: { name: "do-not-disturb-on", color: palette.textSubtle },
  };
  return (
    <Row gap={4}>
      <Icon {...icons[outcome]} size={16} />
      <Text variant="captionStrong" style={{ color: icons[outcome].color }}>
        {t(`activity.outcome.${outcome}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 12, paddingVertical: 13 },
  text: { flex: 1 },
  wrapping: { flexWrap: "wrap", rowGap: 2 },
});
