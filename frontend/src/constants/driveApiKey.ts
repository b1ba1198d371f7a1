/** Android's prebuild calls this too, so a missing setting never reaches a phone. */
export function driveApiKey(setting: unknown): string {
  if (typeof setting === "string" && /^[\w-]+$/.test(setting.trim())) return setting.trim();
  throw new Error(
    "Set EXPO_PUBLIC_DRIVE_API_KEY to an API key for Google Drive. See docs/release.md.",
  );
}
