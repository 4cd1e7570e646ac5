import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import type { GaugeView } from "@/components/home/gauge-view";
import { Figure } from "@/design-system/atoms/figure";
import { Icon, type IconName } from "@/design-system/atoms/icon";
import { Level } from "@/design-system/atoms/level";
import { Column } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { usePalette } from "@/design-system/theme";
import { type Accent, SPACING } from "@/design-system/tokens";
import { useHasLargeText, useIsNarrow } from "@/design-system/use-compact-layout";

const GAUGE_MIN_HEIGHT = 280;
// Keeps Fill bath on the first screen of a small phone.
const NARROW_GAUGE_MIN_HEIGHT = 236;
// Above this ratio the fill can reach the caption.
const CAPTION_RATIO = 0.7;
// Longer words would not fit half the screen in the larger type.
const MAX_LARGE_WORD_LENGTH = 3;

type Props = { view: GaugeView; accent: Accent; icon?: IconName; isStale: boolean };

export function GaugeCard({ view, accent, icon, isStale }: Props): ReactElement {
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const color = isStale ? "textSubtle" : "textPrimary";
  const wordVariant = view.value.length <= MAX_LARGE_WORD_LENGTH ? "figure" : "title";
  const summary = [`${view.value}${view.unit ?? ""}`, view.reading, view.caption].filter(Boolean);

  return (
    <Level
      accessible
      role="img"
      aria-label={`${view.label}: ${summary.join(", ")}`}
      ratio={view.ratio}
      accent={accent}
      isStale={isStale}
      style={[styles.card, isNarrow && !hasLargeText && styles.narrowCard]}
    >
      {view.markerRatio !== undefined && !isStale && !hasLargeText && (
        <Marker ratio={view.markerRatio} color={palette.edge[accent]} />
      )}
      <Column gap={4}>
        <Text variant="label" color={color}>
          {view.label}
        </Text>
        {view.caption !== undefined && (
          <Text variant="reading" color={(view.ratio ?? 0) > CAPTION_RATIO ? color : "textSubtle"}>
            {view.caption}
          </Text>
        )}
      </Column>
      <Column gap={6}>
        {icon && view.ratio === 0 && <Icon name={icon} size={34} color={palette.textSubtle} />}
        {view.unit === undefined ? (
          <Text variant={isNarrow ? "heading" : wordVariant} color={color}>
            {view.value}
          </Text>
        ) : (
          <Figure {...view} size={isNarrow ? "figure" : "display"} color={color} />
        )}
        {view.reading !== undefined && (
          <Text variant="reading" color={color}>
            {view.reading}
          </Text>
        )}
      </Column>
    </Level>
  );
}

function Marker(props: { ratio: number; color: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.marker, { bottom: `${props.ratio * 100}%` }]}>
      <Text variant="reading" style={[styles.markerLabel, { color: props.color }]}>
        {t("home.bath.usualLevel")}
      </Text>
      <Svg width="100%" height={2}>
        <Line x2="100%" y1={1} y2={1} stroke={props.color} strokeWidth={2} strokeDasharray="6 4" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: GAUGE_MIN_HEIGHT },
  narrowCard: { minHeight: NARROW_GAUGE_MIN_HEIGHT },
  marker: { position: "absolute", left: 0, right: 0 },
  markerLabel: { position: "absolute", top: 8, left: SPACING.gutter },
});
