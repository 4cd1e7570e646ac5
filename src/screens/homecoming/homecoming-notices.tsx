import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "@/composition/use-formatter";
import { useGeofenceRegistration } from "@/composition/use-geofences";
import { useHeater } from "@/composition/use-heater";
import { useNow } from "@/composition/use-now";
import { usePushPermission } from "@/composition/use-permissions";
import { Text } from "@/design-system/atoms/text";
import { Notice } from "@/design-system/molecules/notice";
import { hasPermission } from "@/domain/heater";
import type { LocationAccess } from "@/domain/ports";
import { useNotificationPreferences } from "@/screens/notifications/use-notification-preferences";

export function MissingHomeNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = hasPermission(useHeater(), "administer");
  const action = {
    label: t("homecoming.setHome"),
    onPress: () => navigation.navigate("HomeLocation"),
  };
  return (
    <Notice
      icon="home"
      message={t(isOwner ? "errors.homecomingNeedsHome" : "homecoming.askOwnerForHome")}
      action={isOwner ? action : undefined}
    />
  );
}

type AccessProps = { access: Exclude<LocationAccess, "always">; isEnabled: boolean };

export function MissingAccessNotice({ access, isEnabled }: AccessProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone={isEnabled ? "warning" : "info"}
      icon="location-off"
      message={t(`homecoming.reason.${access}`)}
      action={{
        label: t("homecoming.allowLocation"),
        onPress: () => navigation.navigate("LocationAccess"),
      }}
    />
  );
}

/** Says why an alert could not arrive, or else how often alerts come. */
export function DeliveryStatus({
  lastTriggeredAt,
}: {
  lastTriggeredAt: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoment } = useFormatter();
  const now = useNow();
  const registration = useGeofenceRegistration();
  const permission = usePushPermission();
  const isMuted = useNotificationPreferences().data?.homecoming === false;

  if (registration.isError) {
    return (
      <Notice
        tone="error"
        message={t("homecoming.registrationFailed")}
        action={{ label: t("common.retry"), onPress: registration.refetch }}
      />
    );
  }
  if (isMuted || permission === "askable" || permission === "blocked") {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        message={t("homecoming.notificationsOff")}
        action={{
          label: t("homecoming.openNotifications"),
          onPress: () => navigation.navigate("Notifications"),
        }}
      />
    );
  }
  return (
    <Text variant="caption" color="textSubtle">
      {lastTriggeredAt === null
        ? t("homecoming.limit")
        : t("homecoming.lastAlert", { moment: formatMoment(lastTriggeredAt, now) })}
    </Text>
  );
}
