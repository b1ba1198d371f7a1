import { type FontSource, loadAsync } from "expo-font";

const files = require.context("../../frontend/assets/fonts", false, /\.ttf$/);

/** A phone has the fonts built in, each under its file's name. */
export function loadFonts(): void {
  for (const file of files.keys()) {
    void loadAsync(file.slice("./".length, -".ttf".length), files<FontSource>(file));
  }
}
