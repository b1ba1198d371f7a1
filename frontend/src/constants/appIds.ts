export const APP_ID = "app.sincewe";

/** The container and the keychain group that an iPhone's app shares with its extensions. */
export const APP_GROUP = `group.${APP_ID}`;
