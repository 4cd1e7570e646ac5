import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeMember, type WatchSetting } from "@/components/watch-over/watch-view";
import { Icon } from "@/design-system/atoms/icon";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { SectionLabel } from "@/design-system/molecules/list";
import { usePalette } from "@/design-system/theme";

type Props = { setting: WatchSetting; ownUserId: string | undefined };

/** Who gets the report, and how each is reached. */
export function RecipientList({ setting, ownUserId }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const recipients = setting.members.filter(({ userId }) => setting.recipients.includes(userId));
  return (
    <Column gap={8} style={{ paddingBottom: 4 }}>
      <SectionLabel>{t("watchOver.recipients")}</SectionLabel>
      {recipients.map((member) => (
        <Row key={member.userId} accessible gap={8}>
          <Icon
            name={member.channel === "push" ? "notifications" : "mail"}
            size={18}
            color={palette.textSubtle}
          />
          <Text variant="captionStrong" style={{ flex: 1 }}>
            {describeMember(t, member, ownUserId)}
          </Text>
          <Text variant="caption" color="textSubtle">
            {t(`watchOver.channel.${member.channel}`)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
