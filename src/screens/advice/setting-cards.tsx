import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CoverageChart } from "@/components/advice/coverage-chart";
import { UnavailableNotice } from "@/components/common/unavailable-notice";
import { useAvailability, useHeater } from "@/composition/use-heater";
import { Card } from "@/design-system/atoms/card";
import { Column } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Notice } from "@/design-system/molecules/notice";
import { RADII } from "@/design-system/tokens";
import { useIsNarrow } from "@/design-system/use-compact-layout";
import type { Schemas } from "@/domain/api-types";
import { ModeAction } from "@/screens/advice/mode-action";
import { useRefreshRecommendations } from "@/screens/advice/use-recommendations";
import { useCommand } from "@/screens/hooks/use-command";

type Props = { setting: Schemas["Recommendation"]; currency: Schemas["Currency"] | undefined };

/** The recommended setting, and the safer option when there is one. */
export function SettingCards({ setting, currency }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canOperate } = useHeater();
  const availability = useAvailability();
  const isNarrow = useIsNarrow();
  const command = useCommand();
  const refreshRecommendations = useRefreshRecommendations();
  const [sentMode, setSentMode] = useState<Schemas["HeatingMode"]>();
  const { evidence } = setting;

  function renderAction(option: Schemas["ModeOption"], isPrimary: boolean): ReactElement {
    const isSent = option.mode === sentMode;
    const modeLabel = t("advice.setting.applyMode", {
      mode: t(`home.heating.mode.${option.mode}`),
    });
    return (
      <>
        <ModeAction
          option={option}
          currency={currency}
          isPrimary={isPrimary}
          label={isPrimary ? t("advice.setting.apply") : modeLabel}
          progressLabel={isSent ? command.progressLabel : undefined}
          isDisabled={!isSent && command.progressLabel !== undefined}
          onApply={() => {
            setSentMode(option.mode);
            const params = { heatingMode: option.mode };
            command.send({ type: "setSchedule", params }, refreshRecommendations);
          }}
        />
        {isSent && command.errorMessage && <Notice tone="error" message={command.errorMessage} />}
      </>
    );
  }

  return (
    <>
      {evidence && canOperate && availability !== "phoneOffline" && (
        <UnavailableNotice availability={availability} />
      )}
      <Card accent="saving" style={styles.recommended}>
        <Column gap={8}>
          <Text variant="label">{t("advice.kind.heatSetting")}</Text>
          <Text role="heading" variant={isNarrow ? "heading" : "title"}>
            {setting.title}
          </Text>
          <Text>{setting.body}</Text>
        </Column>
        {evidence && <CoverageChart evidence={evidence} />}
        {evidence && renderAction(evidence.recommended, true)}
      </Card>
      {evidence?.safer && (
        <Card>
          <Column gap={4}>
            <Text variant="label" color="textSubtle">
              {t("advice.setting.safer")}
            </Text>
            <Text role="heading" variant="heading">
              {evidence.safer.title}
            </Text>
            <Text color="textSubtle">{evidence.safer.body}</Text>
          </Column>
          {renderAction(evidence.safer, false)}
        </Card>
      )}
      {evidence && !canOperate && (
        <Notice
          message={t("advice.setting.viewOnly")}
          action={{
            label: t("advice.setting.seeHousehold"),
            onPress: () => navigation.navigate("Settings"),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recommended: { padding: 20, gap: 14, borderRadius: RADII.level },
});
