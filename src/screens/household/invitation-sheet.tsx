import type { StaticScreenProps } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { IconAvatar } from "@/components/household/avatar";
import { describeRole } from "@/components/household/role-view";
import { useContainer } from "@/composition/use-container";
import { useFormatter } from "@/composition/use-formatter";
import { useHeater } from "@/composition/use-heater";
import { useNow } from "@/composition/use-now";
import { Button } from "@/design-system/atoms/button";
import { ListGroup, ListRow } from "@/design-system/molecules/list";
import { Notice } from "@/design-system/molecules/notice";
import { hasFailed, type Invitation } from "@/domain/household";
import { useInvitations, useRefreshHousehold } from "@/screens/household/use-household";
import { SheetPage } from "@/screens/layout/sheet-page";
import { useCloseWithToast } from "@/screens/settings/use-close-with-toast";

const INVITATION_PATH = "/heaters/{heater_id}/invitations/{invitation_id}";

export function InvitationSheet({
  route,
}: StaticScreenProps<{ invitation: Invitation }>): ReactElement {
  const { t } = useTranslation();
  const { api } = useContainer();
  const { formatMoment } = useFormatter();
  const now = useNow();
  const refreshHousehold = useRefreshHousehold();
  const closeWithToast = useCloseWithToast();
  const opened = route.params.invitation;
  const invitation = useInvitations().data?.items.find(({ id }) => id === opened.id) ?? opened;
  const path = { heater_id: useHeater().id, invitation_id: invitation.id };

  const resend = useMutation({
    mutationFn: () => api.post(`${INVITATION_PATH}/resend`, { path }),
    onSuccess: ({ email }) => closeWithToast(t("household.invite.done", { email })),
    onSettled: refreshHousehold,
  });
  const revoke = useMutation({
    mutationFn: () => api.delete(INVITATION_PATH, { path }),
    onSuccess: () => closeWithToast(t("household.invitation.revoked")),
    onSettled: refreshHousehold,
  });

  return (
    <SheetPage title={t("household.invitation.title")}>
      <ListGroup>
        <ListRow
          leading={<IconAvatar icon="mail-outline" />}
          title={invitation.email}
          subtitle={describeRole(t, invitation.role, invitation.isOperationGranted)}
        />
      </ListGroup>
      <Notice
        tone={hasFailed(invitation) ? "warning" : "info"}
        message={t(`household.invitation.detail.${invitation.state}`, {
          moment: formatMoment(invitation.expiresAt, now),
        })}
      />
      <ErrorNotice error={revoke.error ?? resend.error} />
      <Button
        label={t("household.invitation.resend")}
        isBusy={resend.isPending}
        isDisabled={revoke.isPending}
        onPress={resend.mutate}
      />
      <Button
        variant="destructive"
        label={t("household.invitation.revoke")}
        isBusy={revoke.isPending}
        isDisabled={resend.isPending}
        onPress={revoke.mutate}
      />
    </SheetPage>
  );
}
