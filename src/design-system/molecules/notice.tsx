import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/design-system/atoms/button";
import { Icon, type IconName } from "@/design-system/atoms/icon";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { usePalette } from "@/design-system/theme";
import { RADII } from "@/design-system/tokens";

export type NoticeTone = "info" | "warning" | "error";
export type NoticeAction = { label: string; onPress(): void };

type Props = {
  tone?: NoticeTone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: NoticeAction;
};

const DEFAULT_ICONS: Record<NoticeTone, IconName> = {
  info: "info",
  warning: "warning",
  error: "error",
};

export function Notice({ tone = "info", icon, title, message, action }: Props): ReactElement {
  const palette = usePalette();
  const { backgroundColor, iconColor } = {
    info: { backgroundColor: palette.control, iconColor: palette.textSubtle },
    warning: { backgroundColor: palette.fill.solar, iconColor: palette.edge.solar },
    error: { backgroundColor: palette.errorBackground, iconColor: palette.error },
  }[tone];
  return (
    <Row
      role={tone === "info" ? undefined : "alert"}
      gap={12}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={iconColor} size={24} />
      <Column gap={1} style={styles.content}>
        {title !== undefined && <Text variant="strong">{title}</Text>}
        <Text variant={title === undefined ? "body" : "caption"}>{message}</Text>
        {action && (
          <Row style={styles.action}>
            <Button variant="plain" icon="arrow-forward" isCompact {...action} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: 12, borderRadius: RADII.control },
  content: { flex: 1 },
  action: { marginLeft: -6, marginTop: -4, marginBottom: -10 },
});
