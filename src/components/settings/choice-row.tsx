import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { ListRow } from "@/design-system/molecules/list";
import { SegmentedControl } from "@/design-system/molecules/segmented-control";
import { useHasLargeText, useIsNarrow } from "@/design-system/use-compact-layout";

/** A list row with its options beside the label, or below it where they would not fit. */
export function ChoiceRow<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const control = <SegmentedControl {...props} />;
  if (!isNarrow && !hasLargeText) {
    return <ListRow title={props.label} trailing={<View style={styles.beside}>{control}</View>} />;
  }
  return (
    <Column style={styles.below}>
      <Text variant="strong">{props.label}</Text>
      {control}
    </Column>
  );
}

const styles = StyleSheet.create({ beside: { width: "68%" }, below: { paddingVertical: 12 } });
