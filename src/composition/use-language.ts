import { useContainer } from "@/composition/use-container";
import { usePreferences } from "@/composition/use-stores";
import type { Language } from "@/domain/api-types";
import { chooseLanguage } from "@/i18n/language";

export function useLanguage(): Language {
  const { device } = useContainer().services;
  const preference = usePreferences((preferences) => preferences.language);
  return preference === "system" ? chooseLanguage(device.getLanguageTags()) : preference;
}
