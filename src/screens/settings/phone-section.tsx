import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/components/settings/choice-row";
import { useContainer } from "@/composition/use-container";
import { usePreferences } from "@/composition/use-stores";
import { ListGroup, SectionLabel } from "@/design-system/molecules/list";
import { LocationPermissionRow } from "@/screens/homecoming/location-permission-row";
import { NotificationSettingsRow } from "@/screens/notifications/notification-settings-row";

const THEMES = ["system", "light", "dark"] as const;
// Each language is named in itself, so that its speakers can find it.
const LANGUAGE_OPTIONS = [
  { value: "en", label: "English" },
  { value: "ja", label: "日本語" },
] as const;

export function PhoneSection(): ReactElement {
  const { t } = useTranslation();
  const { preferencesStore } = useContainer();
  return (
    <>
      <SectionLabel>{t("settings.phone.title")}</SectionLabel>
      <ListGroup>
        <NotificationSettingsRow />
        <LocationPermissionRow />
        <ChoiceRow
          label={t("settings.phone.theme")}
          options={THEMES.map((value) => ({ value, label: t(`settings.phone.${value}`) }))}
          value={usePreferences((preferences) => preferences.theme)}
          onChange={(theme) => preferencesStore.setState({ theme })}
        />
        <ChoiceRow
          label={t("settings.phone.language")}
          options={[{ value: "system", label: t("settings.phone.system") }, ...LANGUAGE_OPTIONS]}
          value={usePreferences((preferences) => preferences.language)}
          onChange={(language) => preferencesStore.setState({ language })}
        />
      </ListGroup>
    </>
  );
}
