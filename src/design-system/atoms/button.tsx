import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type ViewStyle } from "react-native";
import { Icon, type IconName } from "@/design-system/atoms/icon";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { usePalette } from "@/design-system/theme";
import { MIN_TOUCH_SIZE, type Palette, RADII, type TextColor } from "@/design-system/tokens";

type Variant = "primary" | "secondary" | "destructive" | "plain";

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
};

const TEXT_COLORS: Record<Variant, TextColor> = {
  primary: "onInverse",
  secondary: "textPrimary",
  destructive: "error",
  plain: "textPrimary",
};

function getSurfaceStyle(variant: Variant, palette: Palette): ViewStyle {
  const surfaces: Record<Variant, ViewStyle> = {
    primary: { backgroundColor: palette.inverse },
    secondary: { borderWidth: 1, borderColor: palette.divider },
    destructive: { backgroundColor: palette.errorBackground },
    plain: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 4, flexShrink: 1 },
  };
  return surfaces[variant];
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        getSurfaceStyle(variant, palette),
        isBusy && styles.busy,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && <Icon name={icon} color={palette[color]} />}
      <Text variant={isCompact ? "captionStrong" : "strong"} color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
  hasSurface?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  hasSurface = true,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.iconButton, hasSurface && { backgroundColor: palette.card }]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 58,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADII.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 9,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.control },
  busy: { opacity: 0.8 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
