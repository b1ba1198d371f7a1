const files = require.context("../../frontend/assets/fonts", false, /\.ttf$/);

/** A phone has the fonts built in, each under its file's name. */
export function loadFonts(): void {
  const rules = files.keys().map((file) => {
    const family = file.slice("./".length, -".ttf".length);
    // The one file serves every weight, so that the browser never thickens it.
    return `@font-face { font-family: "${family}"; font-weight: 1 1000; src: url("${files<string>(file)}"); }`;
  });
  document.head.append(
    Object.assign(document.createElement("style"), { textContent: rules.join("\n") }),
  );
  // A card may be captured before anything on screen has needed its font.
  requestIdleCallback(() => document.fonts.forEach((font) => void font.load()));
}
