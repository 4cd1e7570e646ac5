import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { type BathStep, createBathSteps } from "@/components/bath/bath-steps-view";
import { describeBathTemperature } from "@/components/home/gauge-view";
import { Figure } from "@/design-system/atoms/figure";
import { Icon } from "@/design-system/atoms/icon";
import { Level } from "@/design-system/atoms/level";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { usePalette } from "@/design-system/theme";
import type { Heater, HeaterStatus } from "@/domain/api-types";
import { calculateFillMinutesLeft, isBathFull } from "@/domain/bath";
import type { Formatter } from "@/i18n/formatter";

type Props = { heater: Heater; status: HeaterStatus; formatter: Formatter; isStale: boolean };

export function BathProgress({ heater, status, formatter, isStale }: Props): ReactElement {
  const { t } = useTranslation();
  const isFull = isBathFull(status);
  const fillPct = isFull ? 100 : status.bathFillPct;
  const minutesLeft = isFull || isStale ? null : calculateFillMinutesLeft(heater.rules, status);
  const level =
    status.bathLevel === null ? null : t("bath.levelShort", { level: status.bathLevel });
  const settings = [describeBathTemperature(t, heater, status), level].filter(Boolean).join(" · ");

  return (
    <>
      <Level
        accessible
        ratio={fillPct === null ? null : fillPct / 100}
        accent="bath"
        isStale={isStale}
        style={styles.level}
      >
        <Text variant="label">{settings}</Text>
        {minutesLeft === null ? (
          <Text variant="figure">{t(`home.bath.state.${status.bathState ?? "off"}`)}</Text>
        ) : (
          <Figure value={String(minutesLeft)} unit={t("bath.progress.minutesToGo")} />
        )}
      </Level>
      {!isStale && (
        <Column gap={0}>
          {createBathSteps(t, formatter, heater.rules, status).map((step) => (
            <StepRow key={step.label} {...step} />
          ))}
        </Column>
      )}
    </>
  );
}

function StepRow({ label, state, time }: BathStep): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const icon = (
    {
      finished: { name: "check-circle", color: palette.edge.saving },
      current: { name: "timelapse", color: palette.edge.bath },
      upcoming: { name: "radio-button-unchecked", color: palette.divider },
    } as const
  )[state];
  return (
    <Row
      accessible
      accessibilityHint={t(`bath.progress.stepState.${state}`)}
      gap={14}
      style={styles.step}
    >
      <Icon {...icon} size={28} />
      <Text
        variant="strong"
        color={state === "upcoming" ? "textSubtle" : "textPrimary"}
        style={styles.stepLabel}
      >
        {label}
      </Text>
      <Text variant="reading" color="textSubtle">
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  level: { minHeight: 170 },
  step: { minHeight: 44 },
  stepLabel: { flex: 1 },
});
