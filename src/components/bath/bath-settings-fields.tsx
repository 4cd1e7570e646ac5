import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/design-system/atoms/figure";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Notice } from "@/design-system/molecules/notice";
import { StepBars } from "@/design-system/molecules/step-bars";
import { Stepper } from "@/design-system/molecules/stepper";
import type { Heater } from "@/domain/api-types";
import { type BathChoice, getBathVolumeL } from "@/domain/bath";
import { hasCapability } from "@/domain/heater";

type Props = {
  heater: Heater;
  choice: BathChoice;
  /** The wall panel's temperature, shown when the app cannot set one. */
  panelTempC: number | null;
  onChange(choice: BathChoice): void;
};

export function BathSettingsFields({ heater, choice, panelTempC, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { rules } = heater;
  const canSetTemperature = hasCapability(heater, "setBathTemperature");
  const canSetLevel = hasCapability(heater, "setBathLevel");
  const maxLevel = rules.bathVolumesL.length;
  const levelText = t("bath.levelValue", {
    level: choice.level,
    max: maxLevel,
    volumeL: getBathVolumeL(rules, choice.level) ?? 0,
  });
  const panelOnlySetting = canSetLevel ? "temperature" : "both";

  return (
    <Column gap={14}>
      {canSetTemperature && (
        <Column gap={4}>
          <Text variant="label" color="textSubtle">
            {t("bath.temperature")}
          </Text>
          <Stepper
            label={t("bath.temperature")}
            unit={t("common.celsiusUnit")}
            decrementLabel={t("bath.cooler")}
            incrementLabel={t("bath.warmer")}
            value={choice.tempC}
            min={rules.minBathTempC}
            max={rules.maxBathTempC}
            onChange={(tempC) => onChange({ ...choice, tempC })}
          />
        </Column>
      )}
      {!canSetTemperature && panelTempC !== null && (
        <Column gap={4}>
          <Text variant="label" color="textSubtle">
            {t("bath.panel.setting")}
          </Text>
          <Figure value={String(panelTempC)} unit={t("common.celsiusUnit")} />
        </Column>
      )}
      {canSetLevel && (
        <Column>
          <Row isSpread style={{ flexWrap: "wrap", rowGap: 2 }}>
            <Text variant="label" color="textSubtle">
              {t("bath.level")}
            </Text>
            <Text variant="reading">{levelText}</Text>
          </Row>
          <StepBars
            label={t("bath.level")}
            valueText={levelText}
            accent="bath"
            value={choice.level}
            max={maxLevel}
            onChange={(level) => onChange({ ...choice, level })}
          />
        </Column>
      )}
      {!(canSetTemperature && canSetLevel) && (
        <Notice
          icon="dialpad"
          message={t(`bath.panel.${canSetTemperature ? "level" : panelOnlySetting}`)}
        />
      )}
    </Column>
  );
}
