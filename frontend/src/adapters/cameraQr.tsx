import { Camera, CameraView, scanFromURLAsync } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { QrReader, ViewfinderProps } from "@/services/QrReader";

function Viewfinder({ onRead }: ViewfinderProps): ReactElement {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onRead(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const cameraQr: QrReader = {
  requestCamera: async () =>
    (await Camera.requestCameraPermissionsAsync()).granted ? "granted" : "denied",
  hasAccess: async () => (await Camera.getCameraPermissionsAsync()).granted,
  Viewfinder,
  readImage: async (uri) => (await scanFromURLAsync(uri, ["qr"]))[0]?.data ?? null,
};
