import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "@/design-system/atoms/icon";
import { Sheet } from "@/design-system/molecules/sheet";
import { usePalette } from "@/design-system/theme";
import { phoneSettings } from "../stand-ins/phone-settings";
import "../stand-ins/font-scale";
import { ClockSection } from "./clock-section";
import { ForecastSection } from "./forecast-section";
import { HeaterSection } from "./heater-section";
import { MailSection } from "./mail-section";
import { PhoneSection } from "./phone-section";

export function DevPanel(): ReactElement | null {
  const palette = usePalette();
  const isOpen = useStore(phoneSettings, (settings) => settings.isPanelOpen);
  const setIsOpen = (isPanelOpen: boolean): void => phoneSettings.setState({ isPanelOpen });

  if (isOpen) {
    return (
      <View style={StyleSheet.absoluteFill}>
        <Sheet title="Dev panel" dismissLabel="Close dev panel" onDismiss={() => setIsOpen(false)}>
          <HeaterSection />
          <ClockSection />
          <ForecastSection />
          <PhoneSection />
          <MailSection />
        </Sheet>
      </View>
    );
  }
  if (globalThis.hotwellTest?.isPanelHidden) return null;
  return (
    <Pressable
      role="button"
      aria-label="Open dev panel"
      hitSlop={12}
      onPress={() => setIsOpen(true)}
      style={[styles.handle, { backgroundColor: palette.divider }]}
    >
      <Icon name="code" size={13} color={palette.textSubtle} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Inside the screen's gutter, so that it covers nothing.
  handle: {
    position: "absolute",
    right: 0,
    top: "30%",
    width: 14,
    height: 48,
    justifyContent: "center",
    borderTopLeftRadius: 7,
    borderBottomLeftRadius: 7,
  },
});
