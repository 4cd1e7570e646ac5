import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { createAdjustableProps, type IntegerRange } from "@/design-system/adjustable";
import { Figure } from "@/design-system/atoms/figure";
import { Icon } from "@/design-system/atoms/icon";
import { Row } from "@/design-system/atoms/stack";
import { Touchable } from "@/design-system/atoms/touchable";
import { useHaptics } from "@/design-system/haptics";
import { usePalette } from "@/design-system/theme";
import { RADII } from "@/design-system/tokens";

type Props = IntegerRange & {
  label: string;
  unit: string;
  decrementLabel: string;
  incrementLabel: string;
  onChange(value: number): void;
};

export function Stepper(props: Props): ReactElement {
  const { value, min, max, label, unit, onChange } = props;
  const palette = usePalette();
  const playHaptic = useHaptics();

  const renderButton = (step: 1 | -1, buttonLabel: string): ReactElement => (
    <Touchable
      aria-label={buttonLabel}
      disabled={value + step < min || value + step > max}
      style={[styles.button, { backgroundColor: palette.control }]}
      onPress={() => {
        playHaptic("selection");
        onChange(value + step);
      }}
    >
      <Icon name={step > 0 ? "add" : "remove"} size={24} />
    </Touchable>
  );

  return (
    <Row isSpread>
      {renderButton(-1, props.decrementLabel)}
      <View {...createAdjustableProps(label, `${value} ${unit}`, props, onChange)}>
        <Figure value={String(value)} unit={unit} />
      </View>
      {renderButton(1, props.incrementLabel)}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 60,
    height: 60,
    borderRadius: RADII.button,
    alignItems: "center",
    justifyContent: "center",
  },
});
