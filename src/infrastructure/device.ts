import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import { Linking } from "react-native";
import type { Device, HapticFeedback } from "@/domain/ports";

const HAPTICS: Record<HapticFeedback, () => Promise<void>> = {
  selection: Haptics.selectionAsync,
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const device: Device = {
  getNow: () => new Date(),
  getTimezone: () => getCalendars()[0]?.timeZone ?? "UTC",
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  createUuid: randomUUID,
  playHaptic: (feedback) => void HAPTICS[feedback](),
  openSettings: () => Linking.openSettings(),
};
