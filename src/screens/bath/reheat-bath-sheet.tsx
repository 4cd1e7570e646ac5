import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UnavailableNotice } from "@/components/common/unavailable-notice";
import { useAvailability, useStatusValue } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";
import { Notice } from "@/design-system/molecules/notice";
import { findReheatRefusal } from "@/domain/bath";
import { useBathProgressLabel, useCommand } from "@/screens/hooks/use-command";
import { CommandSheet } from "@/screens/layout/command-sheet";

export function ReheatBathSheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const availability = useAvailability();
  const refusal = useStatusValue(findReheatRefusal);
  const reheat = useCommand();
  const isLive = availability === "live";
  const progressLabel = useBathProgressLabel() ?? reheat.progressLabel;
  const showProgress = (): void => navigation.dispatch(StackActions.replace("FillBath"));

  return (
    <CommandSheet
      title={t("bath.reheat.title")}
      subtitle={t("bath.reheat.subtitle")}
      capability="reheatBath"
      panelMessage={t("bath.panel.reheat")}
    >
      <UnavailableNotice availability={availability} />
      {isLive && refusal !== null && progressLabel === undefined ? (
        <Notice tone="error" message={t(`errors.${refusal}`)} />
      ) : (
        <Notice icon="bathtub" message={t("bath.reheat.reminder")} />
      )}
      {reheat.errorMessage && <Notice tone="error" message={reheat.errorMessage} />}
      <Button
        label={progressLabel ?? t("bath.reheat.submit")}
        isBusy={progressLabel !== undefined}
        isDisabled={!isLive || refusal !== null}
        onPress={() => reheat.send({ type: "reheatBath" }, showProgress)}
      />
    </CommandSheet>
  );
}
