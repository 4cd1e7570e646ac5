import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useContainer } from "@/composition/use-container";
import { Button } from "@/design-system/atoms/button";
import { Hatch } from "@/design-system/atoms/hatch";
import { IconTile } from "@/design-system/atoms/icon";
import { Text } from "@/design-system/atoms/text";
import { Notice } from "@/design-system/molecules/notice";
import { usePalette, useThemeName } from "@/design-system/theme";
import { RADII } from "@/design-system/tokens";
import type { Coordinates } from "@/domain/ports";

type Props = { value: Coordinates | null; onChange(value: Coordinates): void };

export function HomeLocationPicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isDark = useThemeName() === "dark";
  const { location, device, HomeMap } = useContainer().services;
  const locate = useMutation({
    mutationFn: location.getCurrentPosition,
    onSuccess: (position) => position && onChange(position),
  });
  const hint = t(HomeMap ? "link.location.mapHint" : "link.location.notSet");

  return (
    <>
      <View style={[styles.map, { backgroundColor: palette.card }]}>
        {HomeMap ? (
          <HomeMap pin={value} color={palette.edge.bath} isDark={isDark} onPick={onChange} />
        ) : (
          <>
            {value === null && <Hatch />}
            <IconTile name="home" accent={value ? "bath" : undefined} size={72} />
          </>
        )}
      </View>
      <Text variant="reading" color="textSubtle" isCentered>
        {value ? `${value.latitude.toFixed(4)}, ${value.longitude.toFixed(4)}` : hint}
      </Text>
      {locate.data === null && (
        <Notice
          tone="warning"
          icon="location-off"
          message={t("link.location.denied")}
          action={{ label: t("common.openSettings"), onPress: device.openSettings }}
        />
      )}
      {locate.isError && <Notice tone="error" message={t("link.location.failed")} />}
      <Button
        variant="secondary"
        icon="my-location"
        label={t("link.location.useCurrent")}
        isBusy={locate.isPending}
        onPress={locate.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    flexGrow: 1,
    minHeight: 220,
    borderRadius: RADII.card,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
});
