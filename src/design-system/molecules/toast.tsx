import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useEffect,
  useState,
} from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { Icon } from "@/design-system/atoms/icon";
import { Row } from "@/design-system/atoms/stack";
import { Text } from "@/design-system/atoms/text";
import { useHaptics } from "@/design-system/haptics";
import { usePalette } from "@/design-system/theme";
import { RADII, SPACING } from "@/design-system/tokens";

type Tone = "success" | "info" | "error";
type ShowToast = (message: string, tone?: Tone) => void;

const DURATIONS_MS: Record<Tone, number> = { success: 3000, info: 6000, error: 8000 };
const ICONS = { success: "check-circle", info: "info", error: "error" } as const;

const ToastContext = createContext<ShowToast>(() => undefined);

/** Shows, announces and vibrates the result of an action. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const playHaptic = useHaptics();
  const [toast, setToast] = useState<{ message: string; tone: Tone } | null>(null);

  const showToast = useCallback<ShowToast>(
    (message, tone = "success") => {
      setToast({ message, tone });
      if (tone !== "info") playHaptic(tone);
      AccessibilityInfo.announceForAccessibility(message);
    },
    [playHaptic],
  );

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <WindowOverlay>
          <View style={[styles.position, { top: insets.top + 8 }]}>
            <Row role="status" style={[styles.toast, { backgroundColor: palette.inverse }]}>
              <Icon name={ICONS[toast.tone]} color={palette.onInverse} />
              <Text variant="captionStrong" color="onInverse">
                {toast.message}
              </Text>
            </Row>
          </View>
        </WindowOverlay>
      )}
    </ToastContext>
  );
}

/** iOS presents a sheet in a view controller above the root view, which would cover a toast. */
function WindowOverlay({ children }: PropsWithChildren): ReactElement {
  if (Platform.OS !== "ios") return <>{children}</>;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  position: {
    position: "absolute",
    left: SPACING.gutter,
    right: SPACING.gutter,
    pointerEvents: "none",
  },
  toast: { minHeight: 56, paddingHorizontal: 16, paddingVertical: 10, borderRadius: RADII.button },
});
