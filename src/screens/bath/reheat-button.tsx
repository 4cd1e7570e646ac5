import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAvailability } from "@/composition/use-heater";
import { Button } from "@/design-system/atoms/button";

export function ReheatButton({ variant }: { variant: "primary" | "plain" }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon="hot-tub"
      label={t("bath.reheat.title")}
      isDisabled={useAvailability() !== "live"}
      onPress={() => navigation.dispatch(StackActions.replace("ReheatBath"))}
    />
  );
}
