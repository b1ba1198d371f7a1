import type { ExpoConfig } from "expo/config";
import { AndroidConfig, type ConfigPlugin, withStringsXml } from "expo/config-plugins";

import { type Language, LANGUAGES } from "@sincewe/protocol/language";
import type { Message } from "@sincewe/protocol/message";
import { FIXED_ALERT_WORDS } from "@sincewe/protocol/push";

import { translator } from "./locales";
import { PERMISSION_PROMPTS, UNOPENED_NOTE, WIDGET_GALLERY } from "./systemTexts";

type Strings = Record<string, string>;

/** react-native-android-widget sets the form of these keys, and `Widgets.swift` uses them too. */
const GALLERY = Object.fromEntries(
  Object.entries(WIDGET_GALLERY).flatMap(([kind, { name, description }]) => [
    [`widget_${kind}_name`, name],
    [`widget_${kind}_description`, description],
  ]),
);

export function galleryStrings(language: Language): Strings {
  return translated(GALLERY, language);
}

export function permissionStrings(language: Language): Strings {
  return translated(PERMISSION_PROMPTS, language);
}

/** Expo writes these to the app's `.lproj` and `values-b+` folders. */
export function nativeLocales(): ExpoConfig["locales"] {
  const locales = LANGUAGES.map((language) => {
    // Expo writes a key as it is, and one with spaces needs quotes.
    const pushes = translated({ [`"${FIXED_ALERT_WORDS.body}"`]: UNOPENED_NOTE }, language);
    const ios = { ...permissionStrings(language), "Localizable.strings": pushes };
    return [language, { ios, android: galleryStrings(language) }] as const;
  });
  return Object.fromEntries(locales);
}

/** Android's build fails on a translation of a string that has no default. */
export const withDefaultStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(galleryStrings("en")).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

function translated(messages: Record<string, Message>, language: Language): Strings {
  const t = translator(language);
  const entries = Object.entries(messages).map(([key, message]) => {
    const text = t(message);
    // Expo puts each text between straight quotes, and escapes nothing.
    if (/["\\]/.test(text)) throw new Error(`Use curly quotes, and no backslash, in: ${text}`);
    return [key, text] as const;
  });
  return Object.fromEntries(entries);
}
