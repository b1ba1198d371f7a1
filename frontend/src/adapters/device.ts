import Constants from "expo-constants";
import { openSettings, openURL } from "expo-linking";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";

import type { Device } from "@/services/Device";

export const device: Device = {
  platform: Platform.OS === "ios" ? "ios" : "android",
  appVersion: Constants.expoConfig?.version ?? "unknown",
  locale: () => getLocales()[0].languageTag,
  openSettings,
  openLink: async (url) => void (await openURL(url)),
};
