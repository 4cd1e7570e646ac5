import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { useForm } from "@/components/common/use-form";
import { describeMember, type WatchSetting } from "@/components/watch-over/watch-view";
import { Button } from "@/design-system/atoms/button";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { Column } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Toggle } from "@/design-system/atoms/toggle";
import { ListGroup, ListRow, SectionLabel } from "@/design-system/molecules/list";
import { Notice } from "@/design-system/molecules/notice";
import { useToast } from "@/design-system/molecules/toast";
import { SPACING } from "@/design-system/tokens";
import { DateTimeField } from "@/screens/layout/date-time-field";
import { QueryContent } from "@/screens/layout/query-content";
import { StackPage } from "@/screens/layout/stack-page";
import {
  useOwnUserId,
  useSaveWatchSetting,
  useWatchSetting,
} from "@/screens/watch-over/use-watch-setting";

export function WatchOverScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useWatchSetting();
  return (
    <StackPage title={t("watchOver.title")}>
      <QueryContent query={query} skeleton={<Skeleton height={280} />}>
        {(setting) => <WatchForm setting={setting} />}
      </QueryContent>
    </StackPage>
  );
}

function WatchForm({ setting }: { setting: WatchSetting }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const userId = useOwnUserId();
  const save = useSaveWatchSetting();
  const form = useForm({
    initialValues: { time: setting.time, recipients: setting.recipients },
    validate: ({ recipients }) =>
      recipients.length === 0 ? { recipients: t("errors.recipientsRequired") } : {},
    async onSubmit(values) {
      await save.mutateAsync({ enabled: true, ...values });
      showToast(t(setting.enabled ? "common.saved" : "watchOver.turnedOn"));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const { time, recipients } = form.values;

  /** Also drops anyone who has left the household since the form opened. */
  function setRecipient(changedId: string, isOn: boolean): void {
    const memberIds = setting.members.map((member) => member.userId);
    const chosenIds = memberIds.filter((id) => (id === changedId ? isOn : recipients.includes(id)));
    void form.setFieldValue("recipients", chosenIds);
  }

  return (
    <>
      <Text color="textSubtle">{t("watchOver.introduction")}</Text>
      <DateTimeField
        mode="time"
        label={t("watchOver.time")}
        hint={t("watchOver.timeHint")}
        value={time}
        onChange={(value) => void form.setFieldValue("time", value)}
      />
      <SectionLabel>{t("watchOver.recipients")}</SectionLabel>
      <ListGroup>
        {setting.members.map((member) => (
          <ListRow
            key={member.userId}
            title={describeMember(t, member, userId)}
            subtitle={t(`watchOver.channel.${member.channel}`)}
            trailing={
              <Toggle
                label={describeMember(t, member, userId)}
                isOn={recipients.includes(member.userId)}
                onChange={(isOn) => setRecipient(member.userId, isOn)}
              />
            }
          />
        ))}
      </ListGroup>
      {form.submitCount > 0 && form.errors.recipients !== undefined && (
        <Text role="alert" variant="caption" color="error">
          {form.errors.recipients}
        </Text>
      )}
      <Text variant="caption" color="textSubtle">
        {t("watchOver.recipientsHint")}
      </Text>
      <Column style={{ marginTop: "auto", paddingTop: SPACING.gap }}>
        <Notice message={t("watchOver.notForEmergencies")} />
        <ErrorNotice error={form.submitError} />
        <Button
          label={t(setting.enabled ? "common.save" : "watchOver.turnOn")}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Column>
    </>
  );
}
