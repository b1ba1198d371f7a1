import { CodeGenerator, type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

// In a release build `default()` is nil, and Swift would end the app on unwrapping it.
const START_JAVASCRIPT = `    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default() ?? RCTDevMenuConfiguration())`;

/**
 * With scenes, Expo starts React Native only once a window connects. A launch for a silent push or
 * a background task has no window, and expo-task-manager would queue the task for JavaScript that
 * never starts. So every launch starts it, and a window that connects later joins the same runtime.
 */
export const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: START_JAVASCRIPT,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      tag: "background-launch",
      comment: "//",
    }).contents;
    return mod;
  });
