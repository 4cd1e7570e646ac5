import { fireEvent, render, screen } from "@testing-library/react-native";
import * as BackgroundTask from "expo-background-task";
import { Camera } from "expo-camera";
import * as SecureStore from "expo-secure-store";
import * as TaskManager from "expo-task-manager";
import { defineBackgroundRefresh } from "@/infrastructure/native/background-refresh";
import { camera, QrScanner } from "@/infrastructure/native/camera";
import { tokenStore } from "@/infrastructure/native/token-store";

jest.mock("expo-background-task", () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  setItemAsync: jest.fn(),
}));
jest.mock("expo-camera", () => {
  const { View } = require("react-native");
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});

test("the token stays readable while the phone is locked", async () => {
  await tokenStore.writeToken("token-1");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    "token-1",
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "askable"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("camera permission %j is %s", async (response, expected) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);
  expect(await camera.requestPermission()).toBe(expected);
});

test("the scanner reports a code's text", () => {
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} />);
  fireEvent(screen.getByTestId("camera"), "barcodeScanned", { type: "qr", data: "A4C138F02B7E" });
  expect(onScan).toHaveBeenCalledWith("A4C138F02B7E");
});

test("a failed background refresh is reported to the system", async () => {
  defineBackgroundRefresh(() => Promise.reject(new Error("offline")));
  const [, runTask] = TaskManager.defineTask.mock.lastCall;
  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});
