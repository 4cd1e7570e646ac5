import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { IconButton } from "@/design-system/atoms/button";
import { IconTile } from "@/design-system/atoms/icon";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { usePalette } from "@/design-system/theme";
import { RADII } from "@/design-system/tokens";
import {
  dismissNotification,
  notificationTray,
  tapNotification,
} from "../stand-ins/fake-notifications";
import { phoneSettings } from "../stand-ins/phone-settings";

const DISPLAY_DURATION_MS = 15_000;

/** The system's banner for the newest notification. The dev panel keeps the earlier ones. */
export function NotificationBanner(): ReactElement | null {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const areBannersShown = useStore(phoneSettings, (settings) => settings.areBannersShown);
  const { sends, dismissedIds } = useStore(notificationTray);
  const send = areBannersShown
    ? sends.filter(({ id }) => !dismissedIds.includes(id)).at(-1)
    : undefined;
  const sendId = send?.id;

  useEffect(() => {
    if (sendId === undefined) return;
    const timer = setTimeout(() => dismissNotification(sendId), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [sendId]);

  if (send === undefined) return null;
  return (
    <Row
      gap={0}
      style={[
        styles.banner,
        { top: insets.top + 6, backgroundColor: palette.card, borderColor: palette.textSubtle },
      ]}
    >
      <Touchable
        aria-label={`Notification: ${send.title}`}
        onPress={() => tapNotification(send)}
        style={styles.content}
      >
        <IconTile name="water-drop" accent="tank" />
        <Column gap={1} style={styles.text}>
          <Text variant="strong">{send.title}</Text>
          <Text variant="caption">{send.body}</Text>
        </Column>
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss notification"
        hasSurface={false}
        onPress={() => dismissNotification(send.id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    left: 8,
    right: 8,
    zIndex: 1,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, padding: 12 },
  text: { flex: 1 },
});
