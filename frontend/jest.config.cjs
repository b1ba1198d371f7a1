/* global __dirname */

/** Packages that ship only as ES modules or as React Native source. */
const UNCOMPILED =
  "react-native|@react-native|expo|@expo|standard-navigation|immer|react-redux|@reduxjs|@noble|@scure|@stablelib|nanoid";

module.exports = {
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    // A test in a folder named for a platform runs on that platform alone.
    testMatch: ["<rootDir>/src/**/*.test.tsx"],
    testPathIgnorePatterns: [`<rootDir>/src/.*/${platform === "ios" ? "android" : "ios"}/`],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED})`,
      "/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/",
    ],
  })),
  testTimeout: 60_000,
};
