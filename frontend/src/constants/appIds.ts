export const APP_ID = "app.sincewe";

/** The container and the keychain group that an iPhone's app shares with its extensions. */
export const APP_GROUP = `group.${APP_ID}`;

export const APP_SCHEME = "sincewe";

/** A launcher knows a placed widget by its class, so these never change. */
export const ANDROID_WIDGETS = { counter: "Counter", countdown: "Countdown", notes: "Notes" };

/** On Android each icon is an alias of the main activity. */
export function launcherAlias(iconName: string): string {
  return `.MainActivity${iconName}`;
}
