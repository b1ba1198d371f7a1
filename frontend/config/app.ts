import type { ConfigContext, ExpoConfig } from "expo/config";

import { LANGUAGES } from "@sincewe/protocol/language";

import { version } from "../package.json";
import { androidConfig } from "./android";
import { iosConfig } from "./ios";
import { nativeLocales } from "./nativeStrings";
import type { Plugin } from "./PlatformConfig";
import { ALTERNATE_APP_ICONS, MAIN_APP_ICON } from "../src/constants/appIcons";
import { APP_SCHEME } from "../src/constants/appIds";
import { serverAddress } from "../src/constants/serverAddress";
import { colors } from "../src/theme/colors";

/** Two plugins would each ask for the microphone. The prompts that we need are in `ios.infoPlist`. */
const NO_MICROPHONE = { microphonePermission: false };

const ALTERNATE_ICONS = ALTERNATE_APP_ICONS.map(({ name, ground }) => ({
  name,
  ios: `./assets/icons/${name}.png`,
  android: {
    foregroundImage: `./assets/icons/${name}-adaptive.png`,
    monochromeImage: "./assets/icons/monochrome.png",
    backgroundColor: ground[1],
  },
}));

const PLUGINS: Plugin[] = [
  "expo-router",
  "expo-background-task",
  ["expo-alternate-app-icons", ALTERNATE_ICONS],
  ["expo-camera", { ...NO_MICROPHONE, recordAudioAndroid: false }],
  ["expo-font", { fonts: ["./assets/fonts"] }],
  ["expo-image-picker", NO_MICROPHONE],
  "expo-local-authentication",
  ["expo-localization", { supportedLocales: LANGUAGES }],
  ["expo-media-library", { granularPermissions: [] }],
  [
    "expo-notifications",
    {
      icon: "./assets/icons/notification.png",
      color: MAIN_APP_ICON.thread,
      enableBackgroundRemoteNotifications: true,
    },
  ],
  "expo-secure-store",
  [
    "expo-splash-screen",
    { image: "./assets/icons/splash.png", imageWidth: 180, backgroundColor: colors.ground },
  ],
];

export function appConfig({ config }: ConfigContext): ExpoConfig {
  const server = serverAddress(process.env.EXPO_PUBLIC_SERVER_URL);
  const [forAndroid, forIos] = [androidConfig(server), iosConfig(server)];
  return {
    ...config,
    name: "SinceWe",
    slug: "sincewe",
    scheme: APP_SCHEME,
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: colors.ground,
    icon: `./assets/icons/${MAIN_APP_ICON.name}.png`,
    updates: { enabled: false },
    locales: nativeLocales(),
    android: forAndroid.android,
    ios: forIos.ios,
    // An earlier plugin has the last word. Expo takes functions here, though its type has none.
    plugins: [...forAndroid.plugins, ...forIos.plugins, ...PLUGINS] as ExpoConfig["plugins"],
  };
}
