import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { UnavailableNotice } from "@/components/common/unavailable-notice";
import { listModeOptions } from "@/components/heating/heating-options";
import { LevelOptions } from "@/components/heating/level-options";
import { useAvailability, useHeater, useStatusValue } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { Text } from "@/design-system/atoms/text";
import { Notice } from "@/design-system/molecules/notice";
import type { HeatingMode } from "@/domain/heating";
import { useCommand } from "@/screens/hooks/use-command";
import { CommandSheet } from "@/screens/layout/command-sheet";

export function HeatingModeSheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heater = useHeater();
  const availability = useAvailability();
  const reportedMode = useStatusValue((status) => status?.heatingMode ?? null);
  const { send, progressLabel, errorMessage } = useCommand();
  const [chosenMode, setChosenMode] = useState<HeatingMode | null>(null);
  const mode = chosenMode ?? reportedMode;
  const newMode = mode === reportedMode ? null : mode;
  const getModeName = (value: HeatingMode): string => t(`home.heating.mode.${value}`);
  const submitLabel = newMode
    ? t("heating.mode.submit", { mode: getModeName(newMode) })
    : t("heating.mode.choose");

  function sendMode(): void {
    if (newMode) send({ type: "setSchedule", params: { heatingMode: newMode } }, navigation.goBack);
  }

  return (
    <CommandSheet
      title={t("heating.mode.title")}
      subtitle={t("heating.mode.subtitle")}
      capability="setHeatingMode"
      panelMessage={t("heating.mode.panel")}
    >
      <LevelOptions
        label={t("heating.mode.title")}
        options={listModeOptions(t, heater)}
        value={mode}
        isDisabled={progressLabel !== undefined}
        onChange={setChosenMode}
      />
      {reportedMode && (
        <Text variant="reading" color="textSubtle">
          {t("heating.mode.current", { mode: getModeName(reportedMode) })}
        </Text>
      )}
      <UnavailableNotice availability={availability} />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        label={progressLabel ?? submitLabel}
        isBusy={progressLabel !== undefined}
        isDisabled={availability !== "live" || newMode === null}
        onPress={sendMode}
      />
    </CommandSheet>
  );
}
