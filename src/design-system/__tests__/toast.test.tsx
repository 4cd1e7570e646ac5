import { render, screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { ToastProvider, useToast } from "@/design-system/molecules/toast";

function ToastSender() {
  const showToast = useToast();
  useEffect(() => showToast("Saved"), [showToast]);
  return null;
}

test("a toast is in a window overlay on iOS only, so that it shows above a sheet", () => {
  render(<ToastSender />, { wrapper: ToastProvider });
  expect(screen.getByText("Saved")).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(
    Platform.OS === "ios" ? 1 : 0,
  );
});
