import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "@/design-system/atoms/stack";
import { usePalette } from "@/design-system/theme";
import { SPACING } from "@/design-system/tokens";

// Keeps the note under a focused field above the keyboard.
const KEYBOARD_CLEARANCE = 48;

export type PageProps = PropsWithChildren<{
  header?: ReactNode;
  /** Sits at the bottom, and scrolls with the content when that is too tall. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  /** The tab bar already clears the home indicator. */
  isAboveTabBar?: boolean;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
}>;

export function Page({
  header,
  footer,
  onRefresh,
  isAboveTabBar = false,
  isScrollable = true,
  children,
}: PageProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom = isAboveTabBar ? 12 : insets.bottom + SPACING.gutter;

  function refreshContent(): void {
    setIsRefreshing(true);
    void Promise.allSettled([onRefresh?.()]).then(() => setIsRefreshing(false));
  }

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={palette.textSubtle}
    />
  );

  return (
    <View
      style={[styles.page, { backgroundColor: palette.background, paddingTop: insets.top + 8 }]}
    >
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          // A hardware keyboard can then scroll a page that has no enabled control.
          tabIndex={0}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.page, styles.content]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, gap: SPACING.gap },
  footer: { marginTop: "auto", paddingTop: SPACING.gap },
});
