import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconAvatar, MemberAvatar } from "@/components/household/avatar";
import { describeRole } from "@/components/household/role-view";
import { useHeater } from "@/composition/use-heater";
import { useSession } from "@/composition/use-stores";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { ListGroup, ListRow, SectionLabel } from "@/design-system/molecules/list";
import { hasPermission } from "@/domain/heater";
import { hasFailed, type Invitation, type Member } from "@/domain/household";
import { OwnControlsRow } from "@/screens/household/own-controls-row";
import { useInvitations, useMembers } from "@/screens/household/use-household";
import { QueryContent } from "@/screens/layout/query-content";

export function HouseholdSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t("household.title")}</SectionLabel>
      <QueryContent query={useMembers()} skeleton={<Skeleton height={125} />}>
        {({ items }) => <HouseholdList members={items} />}
      </QueryContent>
    </>
  );
}

function HouseholdList({ members }: { members: Member[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAdminister = hasPermission(useHeater(), "administer");
  const invitations = useInvitations();
  const userId = useSession((session) => session.user?.id);
  const ownMember = members.find((member) => member.userId === userId);

  return (
    <ListGroup>
      {members.map((member) => (
        <ListRow
          key={member.userId}
          leading={<MemberAvatar member={member} />}
          title={member === ownMember ? t("household.you") : member.displayName}
          subtitle={describeRole(t, member.role, member.canOperate)}
          onPress={
            canAdminister && member !== ownMember
              ? () => navigation.navigate("Member", { member })
              : undefined
          }
        />
      ))}
      {invitations.data?.items.map((invitation) => (
        <InvitationRow key={invitation.id} invitation={invitation} />
      ))}
      {invitations.isLoadingError && (
        <ListRow
          leading={<IconAvatar icon="refresh" />}
          title={t("household.invitation.loadFailed")}
          subtitle={t("common.retry")}
          trailing={null}
          onPress={invitations.refetch}
        />
      )}
      {canAdminister && (
        <ListRow
          leading={<IconAvatar icon="add" />}
          title={t("household.invite.title")}
          trailing={null}
          onPress={() => navigation.navigate("Invite")}
        />
      )}
      {ownMember?.role === "watcher" && <OwnControlsRow isGranted={ownMember.isOperationGranted} />}
    </ListGroup>
  );
}

function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, role, state } = invitation;
  return (
    <ListRow
      leading={<IconAvatar icon={hasFailed(invitation) ? "error-outline" : "mail-outline"} />}
      title={email}
      subtitle={`${t(`household.invitation.state.${state}`)} · ${t(`household.role.${role}`)}`}
      onPress={() => navigation.navigate("Invitation", { invitation })}
    />
  );
}
