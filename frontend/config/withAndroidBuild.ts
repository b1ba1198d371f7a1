import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAndroidStyles,
  withGradleProperties,
} from "expo/config-plugins";

import { MAIN_APP_ICON } from "../src/constants/appIcons";
import { driveApiKey } from "../src/constants/driveApiKey";

const { BuildProperties, Styles } = AndroidConfig;

/** Asking for the camera would otherwise keep SinceWe off phones that lack these. */
const OPTIONAL_HARDWARE = ["android.hardware.camera", "android.hardware.camera.autofocus"];

export const withGradleProperty: ConfigPlugin<[name: string, value: string]> = (config, property) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = BuildProperties.updateAndroidBuildProperty(mod.modResults, ...property);
    return mod;
  });

export const withAndroidBuild: ConfigPlugin = (config) => {
  // The usual 6 MB would fill after some years of notes.
  config = withGradleProperty(config, ["AsyncStorage_db_size_in_MB", "200"]);

  // The date and time dialogs, and a text field's handles, take their colour from the theme.
  config = withAndroidStyles(config, (mod) => {
    const accent = { name: "colorAccent", value: MAIN_APP_ICON.thread };
    const parent = Styles.getAppThemeGroup();
    mod.modResults = Styles.assignStylesValue(mod.modResults, { ...accent, parent, add: true });
    return mod;
  });

  return withAndroidManifest(config, (mod) => {
    // Checked here, where an iPhone's build doesn't need it.
    driveApiKey(process.env.EXPO_PUBLIC_DRIVE_API_KEY);
    mod.modResults.manifest["uses-feature"] = OPTIONAL_HARDWARE.map((name) => ({
      $: { "android:name": name, "android:required": "false" },
    }));
    return mod;
  });
};
