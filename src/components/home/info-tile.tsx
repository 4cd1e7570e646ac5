import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/design-system/atoms/card";
import { Icon } from "@/design-system/atoms/icon";
import { Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { usePalette } from "@/design-system/theme";
import { useIsNarrow } from "@/design-system/use-compact-layout";

type Props = { label: string; value: string; isStale: boolean; onPress?(): void };

export function InfoTile({ label, value, isStale, onPress }: Props): ReactElement {
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const card = (
    <Card accessible={!onPress} style={styles.card}>
      <Row isSpread gap={0}>
        <Text variant="label" color="textSubtle">
          {label}
        </Text>
        {onPress && <Icon name="chevron-right" size={16} color={palette.textSubtle} />}
      </Row>
      <Text
        variant={isNarrow ? "strong" : "heading"}
        color={isStale ? "textSubtle" : "textPrimary"}
      >
        {value}
      </Text>
    </Card>
  );
  if (!onPress) return <View style={styles.tile}>{card}</View>;
  return (
    <Touchable aria-label={`${label}, ${value}`} onPress={() => onPress()} style={styles.tile}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, gap: 4, paddingVertical: 13, paddingRight: 12 },
});
