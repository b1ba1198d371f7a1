import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { Camera } from "@/services/Camera";

import { pickerGone } from "./pickerGone";

export const camera: Camera = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return "denied";
    const { assets } = await launchCameraAsync({ mediaTypes: "images" });
    await pickerGone();
    const uri = assets?.[0]?.uri;
    return uri ? { uri, fileName: null } : null;
  },
  hasAccess: async () => (await getCameraPermissionsAsync()).granted,
};
