import { Camera, CameraView } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { CameraService, QrScannerProps } from "@/domain/ports";
import { convertToPermissionState } from "@/infrastructure/native/permission-state";

export const camera: CameraService = {
  requestPermission: async () =>
    convertToPermissionState(await Camera.requestCameraPermissionsAsync()),
};

export function QrScanner({ onScan }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
