import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "@/composition/use-formatter";
import { useAvailability, useHeater, useStatusValue } from "@/composition/use-heater";
import { useNow } from "@/composition/use-now";
import { Button } from "@/design-system/atoms/button";
import { Icon } from "@/design-system/atoms/icon";
import { Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { usePalette } from "@/design-system/theme";
import { MIN_TOUCH_SIZE } from "@/design-system/tokens";
import { useIsNarrow } from "@/design-system/use-compact-layout";
import { hasPermission } from "@/domain/heater";

// A healthy adapter reports every 60 s.
const JUST_NOW_MS = 90_000;

export function HomeTitle(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heater = useHeater();
  const isNarrow = useIsNarrow();
  return (
    <>
      <Touchable
        accessibilityHint={t("household.switcher.hint")}
        style={styles.switcher}
        onPress={() => navigation.navigate("HeaterSwitcher")}
      >
        <Row gap={2}>
          <Text role="heading" variant={isNarrow ? "heading" : "title"} numberOfLines={2}>
            {heater.name}
          </Text>
          <Icon name="expand-more" size={26} />
        </Row>
        <UpdateTime />
      </Touchable>
      {heater.tankCapacityL === null && hasPermission(heater, "administer") && (
        <Row style={styles.capacityPrompt}>
          <Button
            variant="secondary"
            isCompact
            icon="water-drop"
            label={t("settings.capacity.prompt")}
            onPress={() => navigation.navigate("TankCapacity")}
          />
        </Row>
      )}
    </>
  );
}

function UpdateTime(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatMoment } = useFormatter();
  const now = useNow();
  const availability = useAvailability();
  const reportedAt = useStatusValue((status) => status?.reportedAt);
  const isLive = availability === "live";
  // In every other state the banner gives the time.
  if (!isLive && availability !== "updating") return null;

  function describeUpdate(): string {
    if (!reportedAt) return t("home.updating");
    if (isLive && now.getTime() - Date.parse(reportedAt) < JUST_NOW_MS) {
      return t("home.updatedJustNow");
    }
    return t("home.updatedAt", { moment: formatMoment(reportedAt, now) });
  }

  return (
    <Row gap={7}>
      <View
        style={[styles.dot, { backgroundColor: isLive ? palette.edge.saving : palette.divider }]}
      />
      <Text variant="reading" color="textSubtle">
        {describeUpdate()}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  switcher: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  capacityPrompt: { marginTop: 8 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
