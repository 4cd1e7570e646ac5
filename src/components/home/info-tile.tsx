import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/design-system/atoms/card";
import { Text } from "@/design-system/atoms/text";
import { useIsNarrow } from "@/design-system/use-compact-layout";

type Props = { label: string; value: string; isStale: boolean };

export function InfoTile({ label, value, isStale }: Props): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Card accessible style={styles.tile}>
      <Text variant="label" color="textSubtle">
        {label}
      </Text>
      <Text
        variant={isNarrow ? "strong" : "heading"}
        color={isStale ? "textSubtle" : "textPrimary"}
      >
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: 4, paddingVertical: 13 } });
