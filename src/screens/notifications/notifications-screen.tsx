import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { useContainer } from "@/composition/use-container";
import { usePushPermission } from "@/composition/use-permissions";
import { usePushGateway, usePushRegistration } from "@/composition/use-push";
import { useRequestPushPermission } from "@/composition/use-push-permission";
import { useLiveState, useSession } from "@/composition/use-stores";
import { Button } from "@/design-system/atoms/button";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { Text } from "@/design-system/atoms/text";
import { Notice } from "@/design-system/molecules/notice";
import { useToast } from "@/design-system/molecules/toast";
import { hasErrorCode } from "@/domain/api-error";
import { QueryContent } from "@/screens/layout/query-content";
import { StackPage } from "@/screens/layout/stack-page";
import { PreferenceGroups } from "@/screens/notifications/preference-groups";
import { useNotificationPreferences } from "@/screens/notifications/use-notification-preferences";

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const preferences = useNotificationPreferences();
  const skeleton = [200, 260, 130].map((height) => <Skeleton key={height} height={height} />);
  return (
    <StackPage title={t("notifications.title")} onRefresh={preferences.refetch}>
      <Text color="textSubtle">{t("notifications.scope")}</Text>
      <ReachabilityNotice />
      <TestButton />
      <QueryContent query={preferences} skeleton={skeleton}>
        {(data) => <PreferenceGroups preferences={data} />}
      </QueryContent>
    </StackPage>
  );
}

function ReachabilityNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useContainer().services;
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const registration = usePushRegistration();

  if (permission === "askable" || permission === "blocked") {
    const actions = {
      askable: { label: t("notifications.allow"), onPress: requestPermission },
      blocked: { label: t("common.openSettings"), onPress: device.openSettings },
    };
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        title={t("notifications.offOnPhone")}
        message={t("notifications.offDetail")}
        action={actions[permission]}
      />
    );
  }
  // The preferences already have a notice for an unreachable server.
  if (!registration.isError || hasErrorCode(registration.error, "unreachable")) return null;
  return (
    <Notice
      tone="error"
      message={t("notifications.registrationFailed")}
      action={{ label: t("common.retry"), onPress: registration.refetch }}
    />
  );
}

function TestButton(): ReactElement {
  const { t } = useTranslation();
  const gateway = usePushGateway();
  const showToast = useToast();
  const userId = useSession((session) => session.user?.id ?? "");
  const isRegistered = usePushRegistration().data === true;
  const isPhoneOnline = useLiveState((state) => state.isPhoneOnline);
  const send = useMutation({
    mutationFn: () =>
      gateway.send(
        userId,
        t("notifications.test.title"),
        t("notifications.test.body"),
        "Notifications",
      ),
    onSuccess: () => showToast(t("notifications.test.sent")),
  });
  return (
    <>
      <Button
        variant="secondary"
        icon="send"
        label={t("notifications.test.send")}
        isBusy={send.isPending}
        isDisabled={!isRegistered || !isPhoneOnline}
        onPress={send.mutate}
      />
      <ErrorNotice error={send.error} />
    </>
  );
}
