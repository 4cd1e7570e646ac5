import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { useToast } from "@/design-system/molecules/toast";
import { MIN_TOUCH_SIZE } from "@/design-system/tokens";

// The data's licence (CC BY 4.0) asks for this link beside it.
const ATTRIBUTION_URL = "https://open-meteo.com/";

export function ForecastAttribution(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const openLink = (): Promise<unknown> =>
    Linking.openURL(ATTRIBUTION_URL).catch(() => showToast(t("solar.cannotOpenLink"), "error"));
  return (
    <Touchable role="link" onPress={openLink} style={styles.target}>
      <Text variant="caption" color="textSubtle" style={styles.text}>
        {t("solar.attribution")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -10,
    paddingVertical: 10,
    alignSelf: "flex-start",
    justifyContent: "center",
  },
  text: { textDecorationLine: "underline" },
});
