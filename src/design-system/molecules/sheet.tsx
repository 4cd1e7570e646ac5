import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { Text } from "@/design-system/atoms/text";
import { IsInSheetContext } from "@/design-system/surface";
import { usePalette } from "@/design-system/theme";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/design-system/tokens";

const SLIDE_ANIMATION = { duration: 260 };
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  dismissLabel: string;
  onDismiss(): void;
}>;

export function Sheet({ title, subtitle, dismissLabel, onDismiss, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(useWindowDimensions().height / 2);
  useEffect(() => offset.set(withTiming(0, SLIDE_ANIMATION)), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
      else offset.set(withTiming(0, SLIDE_ANIMATION));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, { backgroundColor: palette.scrim }]}
    >
      <Pressable
        role="button"
        aria-label={dismissLabel}
        onPress={() => onDismiss()}
        style={[styles.backdrop, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[styles.panel, { backgroundColor: palette.card }, slideStyle]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: palette.divider }]} />
            <Text role="heading" variant="title">
              {title}
            </Text>
            {subtitle !== undefined && <Text color="textSubtle">{subtitle}</Text>}
          </View>
        </GestureDetector>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 18 }]}
        >
          <IsInSheetContext value={true}>{children}</IsInSheetContext>
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.level, borderTopRightRadius: RADII.level },
  header: { paddingHorizontal: SPACING.gutter + 2, paddingBottom: 14, gap: 4 },
  handle: { alignSelf: "center", width: 40, height: 5, borderRadius: 3, marginVertical: 10 },
  content: { paddingHorizontal: SPACING.gutter + 2, gap: 14 },
});
