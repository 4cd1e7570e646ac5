import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ErrorNotice } from "@/components/common/error-notice";
import { OptionRow } from "@/components/settings/option-row";
import { useContainer } from "@/composition/use-container";
import { useHeater } from "@/composition/use-heater";
import { Skeleton } from "@/design-system/atoms/skeleton";
import { Text } from "@/design-system/atoms/text";
import { EmptyState } from "@/design-system/molecules/empty-state";
import { SearchField } from "@/design-system/molecules/search-field";
import { usePalette } from "@/design-system/theme";
import { RADII, SPACING } from "@/design-system/tokens";
import {
  formatUtcOffset,
  getAreaName,
  getCityName,
  searchTimezones,
  type Timezone,
} from "@/domain/timezones";
import { useUpdateHeater } from "@/screens/hooks/use-update-heater";
import { QueryContent } from "@/screens/layout/query-content";
import { StackPage } from "@/screens/layout/stack-page";
import { useCloseWithToast } from "@/screens/settings/use-close-with-toast";

export function TimezoneScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useContainer();
  const [search, setSearch] = useState("");
  const timezones = useQuery({ queryKey: ["timezones"], queryFn: () => api.get("/timezones") });

  return (
    <StackPage title={t("settings.timezone.title")} isScrollable={false}>
      <Text color="textSubtle">{t("settings.timezone.intro")}</Text>
      <SearchField
        label={t("settings.timezone.search")}
        clearLabel={t("settings.timezone.clearSearch")}
        value={search}
        onChange={setSearch}
      />
      <QueryContent query={timezones} skeleton={<Skeleton height={420} />}>
        {({ items }) => <TimezoneList timezones={items} search={search} />}
      </QueryContent>
    </StackPage>
  );
}

function TimezoneList(props: { timezones: Timezone[]; search: string }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const phoneTimezone = useContainer().services.device.getTimezone();
  const selectedTimezone = useHeater().timezone;
  const updateHeater = useUpdateHeater();
  const closeWithToast = useCloseWithToast();
  const matches = searchTimezones(props.timezones, props.search, [selectedTimezone, phoneTimezone]);

  function saveTimezone(timezone: string): void {
    updateHeater.mutate({ timezone }, { onSuccess: () => closeWithToast(t("common.saved")) });
  }

  function describeTimezone({ name, utcOffsetMinutes }: Timezone): string {
    const offset = t("settings.timezone.offset", { offset: formatUtcOffset(utcOffsetMinutes) });
    const phoneNote = name === phoneTimezone && t("settings.timezone.ofPhone");
    return [getAreaName(name), offset, phoneNote].filter(Boolean).join(" · ");
  }

  if (matches.length === 0) {
    return (
      <EmptyState
        icon="travel-explore"
        title={t("settings.timezone.emptyTitle")}
        message={t("settings.timezone.emptyMessage")}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={updateHeater.error} />
      <FlatList
        role="radiogroup"
        aria-label={t("settings.timezone.title")}
        data={matches}
        keyExtractor={({ name }) => name}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          backgroundColor: palette.card,
          borderRadius: RADII.card,
          paddingHorizontal: SPACING.gutter,
          marginBottom: insets.bottom + SPACING.gutter,
        }}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <OptionRow
            title={getCityName(item.name)}
            subtitle={describeTimezone(item)}
            isSelected={item.name === selectedTimezone}
            isBusy={updateHeater.isPending && updateHeater.variables.timezone === item.name}
            onSelect={() => saveTimezone(item.name)}
          />
        )}
      />
    </>
  );
}

function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: usePalette().divider }} />;
}
