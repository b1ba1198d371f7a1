const { getDefaultConfig } = require("expo/metro-config");

/** The release and the dev project bundle the same way. */
module.exports = function metroConfig(project) {
  const config = getDefaultConfig(project);

  // The router's drawer has Reanimated installed, and Gesture Handler loads it whenever it can be
  // found. Nothing here uses it, and it would be a tenth of the bundle and slow every launch.
  // package.json keeps the same two out of native linking: one half without the other can crash.
  config.resolver.blockList.push(/node_modules[\\/]react-native-(reanimated|worklets)[\\/]/);

  config.transformer.getTransformOptions = async () => ({
    transform: {
      // Leaves imports to Babel. Expo's own transform writes a function for most exports.
      experimentalImportSupport: false,
      // A module runs when it is first used, so the first screen doesn't wait for the others.
      inlineRequires: true,
    },
  });

  return config;
};
