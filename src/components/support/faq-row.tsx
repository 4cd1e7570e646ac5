import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { useSurfaceColor } from "@/design-system/surface";
import { usePalette } from "@/design-system/theme";
import { RADII, SPACING } from "@/design-system/tokens";
import type { FaqEntry } from "@/domain/faq-search";

type Props = {
  entry: FaqEntry;
  isFirst: boolean;
  isLast: boolean;
  isOpen: boolean;
  onToggle(): void;
};

/** One slice of a category's card, so that the list can recycle it. */
export function FaqRow({ entry, isFirst, isLast, isOpen, onToggle }: Props): ReactElement {
  const palette = usePalette();
  const backgroundColor = useSurfaceColor();
  return (
    <View style={[styles.row, { backgroundColor }, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        aria-expanded={isOpen}
        onPress={onToggle}
        style={[
          styles.question,
          !isFirst && { borderTopWidth: 1, borderTopColor: palette.divider },
        ]}
      >
        <Text variant="strong" style={styles.questionText}>
          {entry.question}
        </Text>
        <Icon name={isOpen ? "expand-less" : "expand-more"} size={24} color={palette.textSubtle} />
      </Touchable>
      {isOpen && (
        <Text color="textSubtle" selectable style={styles.answer}>
          {entry.answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.gutter },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  question: {
    minHeight: 60,
    paddingVertical: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  questionText: { flex: 1 },
  answer: { marginTop: -6, paddingBottom: SPACING.gutter },
});
