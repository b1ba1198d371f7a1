const HTTPS_ORIGIN = /^https:\/\/[^\s/?#@]+\/?$/i;

/** The build's configuration calls this too, so a bad setting never reaches a phone. */
export function serverAddress(setting: unknown): URL {
  if (typeof setting === "string" && HTTPS_ORIGIN.test(setting.trim())) {
    return new URL(setting.trim());
  }
  throw new Error(
    "Set EXPO_PUBLIC_SERVER_URL to the SinceWe server's https address, with no path, " +
      "such as https://sincewe.example.com. See docs/release.md.",
  );
}
