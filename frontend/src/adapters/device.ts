import Constants from "expo-constants";
import { openSettings, openURL } from "expo-linking";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";

import type { Device } from "@/services/Device";
import { chooseLocale } from "@sincewe/protocol/language";

export const device: Device = {
  platform: Platform.OS === "ios" ? "ios" : "android",
  appVersion: Constants.expoConfig?.version ?? "unknown",
  locale: () => chooseLocale(getLocales().map(({ languageTag }) => languageTag)),
  openSettings,
  openLink: async (url) => void (await openURL(url)),
};
