import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useContainer } from "@/composition/use-container";
import { useFormatter } from "@/composition/use-formatter";
import { useLanguage } from "@/composition/use-language";
import { Icon } from "@/design-system/atoms/icon";
import { Column } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { useSurfaceColor } from "@/design-system/surface";
import { usePalette, useThemeName } from "@/design-system/theme";
import { RADII, SPACING } from "@/design-system/tokens";
import type { DateTimePickerProps } from "@/domain/date-time-picker-port";

type Props = Omit<DateTimePickerProps, "language" | "isDark" | "onClose"> & {
  label: string;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
};

/** A time or a date that opens the phone's picker. A time can change many times while it is open. */
export function DateTimeField({ label, hint, error, isDisabled, ...picker }: Props): ReactElement {
  const { DateTimePicker } = useContainer().services;
  const palette = usePalette();
  const backgroundColor = useSurfaceColor();
  const isDark = useThemeName() === "dark";
  const language = useLanguage();
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const isTime = picker.mode === "time";
  const valueText = isTime ? picker.value : formatDate(picker.value);
  const note = error ?? hint;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function changeValue(value: string): void {
    picker.onChange(value);
    if (!isTime) setIsOpen(false);
  }

  return (
    <Column gap={7}>
      <View
        style={[
          styles.frame,
          { backgroundColor, borderColor: error ? palette.error : backgroundColor },
        ]}
      >
        <Touchable
          aria-label={`${label}, ${valueText}`}
          aria-expanded={isOpen}
          accessibilityHint={note}
          disabled={isDisabled}
          onPress={togglePicker}
          style={styles.summary}
        >
          <Column gap={2} style={styles.text}>
            <Text variant="label" color="textSubtle">
              {label}
            </Text>
            <Text variant={isTime ? "figure" : "heading"}>{valueText}</Text>
          </Column>
          <Icon name={isOpen ? "expand-less" : isTime ? "schedule" : "calendar-today"} />
        </Touchable>
        {isOpen && !isDisabled && (
          <DateTimePicker
            {...picker}
            language={language}
            isDark={isDark}
            onChange={changeValue}
            onClose={() => setIsOpen(false)}
          />
        )}
      </View>
      {note !== undefined && (
        <Text
          variant="caption"
          color={error ? "error" : "textSubtle"}
          role={error ? "alert" : undefined}
          style={styles.note}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADII.card, overflow: "hidden" },
  summary: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 13,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
  },
  text: { flex: 1 },
  note: { paddingHorizontal: 2 },
});
