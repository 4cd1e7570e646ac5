import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/design-system/atoms/icon";
import { Text } from "@/design-system/atoms/text";
import { usePalette } from "@/design-system/theme";
import type { Accent } from "@/design-system/tokens";
import type { Member, Role } from "@/domain/household";

export const ROLE_ACCENTS: Record<Role, Accent> = {
  owner: "tank",
  member: "bath",
  watcher: "saving",
};

export function MemberAvatar({ member }: { member: Member }): ReactElement {
  const backgroundColor = usePalette().fill[ROLE_ACCENTS[member.role]];
  // Destructuring iterates by code point, so an emoji is not cut in half.
  const [initial] = member.displayName.toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor }]}>
      <Text variant="strong" maxFontSizeMultiplier={1}>
        {initial}
      </Text>
    </View>
  );
}

/** Stands in a list of members for someone who has not joined. */
export function IconAvatar({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={[styles.circle, { backgroundColor: usePalette().control }]}>
      <Icon name={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: "center",
    justifyContent: "center",
  },
});
