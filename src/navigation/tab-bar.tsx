import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { usePalette } from "@/design-system/theme";

const TABS = {
  Home: { icon: "home", labelKey: "common.tabs.home" },
  Usage: { icon: "bar-chart", labelKey: "common.tabs.usage" },
  Advice: { icon: "tips-and-updates", labelKey: "common.tabs.advice" },
  Automation: { icon: "auto-mode", labelKey: "common.tabs.automation" },
  Support: { icon: "support", labelKey: "common.tabs.support" },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: palette.background,
          borderTopColor: palette.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof typeof TABS];
        const color = index === state.index ? "textPrimary" : "textSubtle";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={index === state.index}
            style={styles.tab}
            onPress={() => navigation.navigate(route.name, route.params)}
          >
            <Icon name={icon} size={26} color={palette[color]} />
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flex: 1, height: 58, alignItems: "center", justifyContent: "center", gap: 2 },
  label: { fontSize: 11, lineHeight: 15 },
});
