import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { ViewCapture } from "@/services/ViewCapture";

export const viewCapture: ViewCapture = {
  capture(view, { width, height }) {
    // view-shot takes points on iOS, and pixels elsewhere.
    const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
    return captureRef(view, { format: "png", width: width / scale, height: height / scale });
  },
};
