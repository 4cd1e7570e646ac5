import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { Column, Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { useSurfaceColor } from "@/design-system/surface";
import { usePalette, useThemeName } from "@/design-system/theme";
import { FONTS, RADII } from "@/design-system/tokens";

export type TextFieldProps = Omit<TextInputProps, "style"> & {
  label: string;
  error?: string;
  hint?: string;
  isMonospaced?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  error,
  hint,
  isMonospaced = false,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const themeName = useThemeName();
  const backgroundColor = useSurfaceColor();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? palette.textPrimary : palette.divider;
  const note = error ?? hint;

  return (
    <Column gap={7} style={styles.field}>
      <Text variant="label" color="textSubtle" aria-hidden style={styles.inset}>
        {label}
      </Text>
      <Row
        gap={0}
        style={[
          styles.frame,
          { backgroundColor, borderColor: error ? palette.error : restingBorderColor },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          maxFontSizeMultiplier={2}
          keyboardAppearance={themeName}
          placeholderTextColor={palette.textSubtle}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isMonospaced && styles.monospaced,
            inputProps.multiline && styles.multiline,
            { color: palette.textPrimary },
          ]}
          {...inputProps}
        />
        {trailing}
      </Row>
      {note !== undefined && (
        <Text
          variant="caption"
          color={error ? "error" : "textSubtle"}
          role={error ? "alert" : undefined}
          style={styles.inset}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: 6 },
  inset: { paddingHorizontal: 2 },
  frame: { borderWidth: 1, borderRadius: RADII.control, paddingRight: 6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingHorizontal: 16,
    fontFamily: FONTS.regular,
    fontSize: 17,
    // The frame shows focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  monospaced: { fontFamily: FONTS.mono, fontSize: 19 },
  multiline: { minHeight: 150, paddingVertical: 14, textAlignVertical: "top" },
});
