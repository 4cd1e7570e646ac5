import type { ReactElement } from "react";
import { StyleSheet, TextInput } from "react-native";
import { IconButton } from "@/design-system/atoms/button";
import { Icon } from "@/design-system/atoms/icon";
import { Row } from "@/design-system/atoms/stack";
import { useSurfaceColor } from "@/design-system/surface";
import { usePalette, useThemeName } from "@/design-system/theme";
import { FONTS, RADII } from "@/design-system/tokens";

type Props = { label: string; clearLabel: string; value: string; onChange(value: string): void };

export function SearchField({ label, clearLabel, value, onChange }: Props): ReactElement {
  const palette = usePalette();
  const backgroundColor = useSurfaceColor();
  return (
    <Row style={[styles.frame, { backgroundColor, borderColor: palette.divider }]}>
      <Icon name="search" size={24} color={palette.textSubtle} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textSubtle}
        keyboardAppearance={useThemeName()}
        maxFontSizeMultiplier={2}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: palette.textPrimary }]}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          label={clearLabel}
          hasSurface={false}
          onPress={() => onChange("")}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: 14, paddingRight: 6, borderWidth: 1, borderRadius: RADII.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
