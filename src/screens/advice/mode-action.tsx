import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAvailability, useHeater, useStatusValue } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { Icon } from "@/design-system/atoms/icon";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { useHasLargeText } from "@/design-system/use-compact-layout";
import type { Schemas } from "@/domain/api-types";
import { useEstimateText } from "@/screens/advice/use-estimate-text";

type Props = {
  option: Schemas["ModeOption"];
  currency: Schemas["Currency"] | undefined;
  label: string;
  isPrimary: boolean;
  /** Set while this option's command is in flight. */
  progressLabel: string | undefined;
  isDisabled: boolean;
  onApply(): void;
};

/** What a mode would save or cost, and the button that sets it. */
export function ModeAction({ option, isPrimary, progressLabel, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { canOperate } = useHeater();
  const isLive = useAvailability() === "live";
  const isCurrent = useStatusValue((status) => status?.heatingMode === option.mode);
  const hasLargeText = useHasLargeText();
  const describeEffect = useEstimateText(props.currency);

  if (isCurrent) {
    return (
      <Row gap={8}>
        <Icon name="check-circle" />
        <Text variant="strong">{t("advice.setting.current")}</Text>
      </Row>
    );
  }
  const estimate = option.effect && describeEffect(option.effect);
  return (
    <Row isSpread style={styles.row}>
      {estimate && (
        <Column
          accessible
          gap={0}
          style={[styles.estimate, !isPrimary && !hasLargeText && styles.wrapping]}
        >
          <Text variant={isPrimary ? "figure" : "heading"}>{estimate.value}</Text>
          <Text variant={isPrimary ? "reading" : "caption"}>{estimate.caption}</Text>
        </Column>
      )}
      {canOperate && (
        <Button
          isCompact
          variant={isPrimary ? "primary" : "secondary"}
          label={progressLabel ?? props.label}
          isBusy={progressLabel !== undefined}
          isDisabled={!isLive || props.isDisabled}
          onPress={props.onApply}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", alignItems: "flex-end" },
  estimate: { flexShrink: 1 },
  wrapping: { flexGrow: 1, flexBasis: 150 },
});
