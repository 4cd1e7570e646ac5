import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePushPermission } from "@/composition/use-permissions";
import { IconTile } from "@/design-system/atoms/icon";
import { ListRow } from "@/design-system/molecules/list";
import { useNotificationPreferences } from "@/screens/notifications/use-notification-preferences";

export function NotificationSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const permission = usePushPermission();
  const { data: preferences } = useNotificationPreferences();
  const isOff = permission === "askable" || permission === "blocked";
  const values = Object.values(preferences ?? {});
  const summary =
    preferences &&
    t("notifications.enabledCount", {
      enabled: values.filter(Boolean).length,
      total: values.length,
    });
  return (
    <ListRow
      leading={<IconTile name={isOff ? "notifications-off" : "notifications"} />}
      title={t("notifications.title")}
      subtitle={isOff ? t("notifications.offOnPhone") : summary}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
