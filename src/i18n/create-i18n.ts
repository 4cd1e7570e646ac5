// Hermes has no Intl.PluralRules.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/ja.js";
import { createInstance, type i18n } from "i18next";
import { en } from "@/i18n/en";
import { ja } from "@/i18n/ja";
import type { Language } from "@/i18n/language";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React Native renders text as text. A user's text is never read as a key or a placeholder.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}
