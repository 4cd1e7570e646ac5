import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { usePalette } from "@/design-system/theme";
import { MIN_TOUCH_SIZE, RADII } from "@/design-system/tokens";

type Props = {
  text: string;
  label: string;
  columnCount: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

export function PickerCell(props: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-label={props.label}
      aria-checked={props.isSelected}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={[
        styles.cell,
        { width: `${100 / props.columnCount}%` },
        props.isSelected && { backgroundColor: palette.inverse },
      ]}
    >
      <Text variant="strong" color={props.isSelected ? "onInverse" : "textPrimary"} isCentered>
        {props.text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.control, justifyContent: "center" },
});
