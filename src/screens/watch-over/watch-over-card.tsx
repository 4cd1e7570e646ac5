import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/error-notice";
import { FeatureCard } from "@/components/common/feature-card";
import { CheckRow } from "@/components/watch-over/check-row";
import { RecipientList } from "@/components/watch-over/recipient-list";
import { summarizeSetting, type WatchSetting } from "@/components/watch-over/watch-view";
import { useFormatter } from "@/composition/use-formatter";
import { useHeater } from "@/composition/use-heater";
import { useNow } from "@/composition/use-now";
import { useLiveState } from "@/composition/use-stores";
import { Button } from "@/design-system/atoms/button";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Toggle } from "@/design-system/atoms/toggle";
import { ListRow } from "@/design-system/molecules/list";
import { Notice } from "@/design-system/molecules/notice";
import { useToast } from "@/design-system/molecules/toast";
import { QueryContent } from "@/screens/layout/query-content";
import {
  useOwnUserId,
  useSaveWatchSetting,
  useSetOwnSubscription,
  useWatchSetting,
} from "@/screens/watch-over/use-watch-setting";

const COLLAPSED_CHECK_COUNT = 3;

type Props = { setting: WatchSetting };

export function WatchOverCard(): ReactElement {
  const query = useWatchSetting();
  return (
    <QueryContent query={query} skeleton={<Skeleton height={120} />} hasCacheNotice={false}>
      {(setting) => <SettingCard setting={setting} />}
    </QueryContent>
  );
}

function SettingCard({ setting }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const userId = useOwnUserId();
  const save = useSaveWatchSetting();
  const canConfigure = useHeater().permissions.includes("configure");
  const isPhoneOnline = useLiveState((state) => state.isPhoneOnline);
  const { enabled, time, recipients } = setting;
  const openEditor = (): void => navigation.navigate("WatchOver");

  function changeEnabled(isOn: boolean): void {
    if (isOn && recipients.length === 0) {
      openEditor();
      return;
    }
    save.mutate(
      { enabled: isOn, time, recipients },
      { onSuccess: () => showToast(t(isOn ? "watchOver.turnedOn" : "watchOver.turnedOff")) },
    );
  }

  const toggle = canConfigure && (
    <Toggle
      label={t("watchOver.title")}
      isOn={enabled}
      isDisabled={!isPhoneOnline || save.isPending}
      onChange={changeEnabled}
    />
  );
  return (
    <FeatureCard
      icon="favorite"
      accent="saving"
      title={t("watchOver.title")}
      summary={summarizeSetting(t, setting)}
      control={toggle}
    >
      <ErrorNotice error={save.error} />
      {!enabled && (
        <Text color="textSubtle">
          {t(canConfigure ? "watchOver.introduction" : "watchOver.askToTurnOn")}
        </Text>
      )}
      {enabled && recipients.length === 0 && (
        <Notice tone="warning" message={t("watchOver.noRecipients")} />
      )}
      {enabled && <LatestChecks setting={setting} />}
      {enabled && recipients.length > 0 && <RecipientList setting={setting} ownUserId={userId} />}
      {enabled && !canConfigure && <OwnSubscription setting={setting} />}
      {enabled && canConfigure && (
        <Button
          variant="secondary"
          isCompact
          label={t("watchOver.edit")}
          isDisabled={!isPhoneOnline}
          onPress={openEditor}
        />
      )}
    </FeatureCard>
  );
}

function LatestChecks({ setting }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const { checks, nextCheckAt } = setting;
  return (
    <Column gap={0}>
      {checks.slice(0, isExpanded ? undefined : COLLAPSED_CHECK_COUNT).map((check) => (
        <CheckRow
          key={check.scheduledAt}
          check={check}
          formatter={formatter}
          now={now}
          onPress={() =>
            navigation.navigate("Main", { screen: "Usage", params: { date: check.date } })
          }
        />
      ))}
      <Row isSpread style={{ flexWrap: "wrap", rowGap: 0 }}>
        {nextCheckAt !== null && (
          <Text variant="caption" color="textSubtle">
            {t("watchOver.nextCheck", { moment: formatter.formatMoment(nextCheckAt, now) })}
          </Text>
        )}
        {checks.length > COLLAPSED_CHECK_COUNT && (
          <Button
            variant="plain"
            isCompact
            label={t(isExpanded ? "watchOver.showFewer" : "watchOver.showEarlier")}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
    </Column>
  );
}

function OwnSubscription({ setting }: Props): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const userId = useOwnUserId();
  const subscription = useSetOwnSubscription();
  const isPhoneOnline = useLiveState((state) => state.isPhoneOnline);
  const toggle = (
    <Toggle
      label={t("watchOver.sendToMe")}
      isOn={setting.recipients.some((id) => id === userId)}
      isDisabled={!isPhoneOnline || subscription.isPending}
      onChange={(isOn) =>
        subscription.mutate(isOn, { onSuccess: () => showToast(t("common.saved")) })
      }
    />
  );
  return (
    <>
      <ListRow title={t("watchOver.sendToMe")} trailing={toggle} />
      <ErrorNotice error={subscription.error} />
    </>
  );
}
