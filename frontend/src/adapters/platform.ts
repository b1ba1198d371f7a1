/* eslint-disable @typescript-eslint/no-require-imports -- An import would load both platforms' native modules. */
import { Platform } from "react-native";

export const { createPlatform } =
  Platform.OS === "ios"
    ? (require("./ios") as typeof import("./ios"))
    : (require("./android") as typeof import("./android"));
