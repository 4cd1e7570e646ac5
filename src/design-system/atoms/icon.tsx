import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { usePalette } from "@/design-system/theme";
import type { Accent } from "@/design-system/tokens";

export type IconName = ComponentProps<typeof MaterialIcons>["name"];

type IconProps = { name: IconName; size?: number; color?: string };

/** Decorative: the text or control beside an icon carries its meaning. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const palette = usePalette();
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? palette.textPrimary} />;
}

type IconTileProps = { name: IconName; accent?: Accent; size?: number };

export function IconTile({ name, accent, size = 40 }: IconTileProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: accent ? palette.fill[accent] : palette.control,
      }}
    >
      <Icon name={name} size={size * 0.55} />
    </View>
  );
}
