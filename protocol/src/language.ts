/** English is the language of the source. Each of the others has a catalogue. */
export const TRANSLATED_LANGUAGES = ["de", "es", "fr", "ja", "ko", "pt-BR", "zh-Hans"] as const;
export const LANGUAGES = ["en", ...TRANSLATED_LANGUAGES] as const;

export type Language = (typeof LANGUAGES)[number];

const TRADITIONAL_CHINESE = /^zh-(Hant|TW|HK|MO)\b/i;
const REGION = /^[a-z]+(?:-[a-z]{4})?(-(?:[a-z]{2}|\d{3}))\b/i;

/** Which of our languages a reader of this BCP 47 tag can use, if any. */
export function languageOf(locale: string): Language | undefined {
  if (TRADITIONAL_CHINESE.test(locale)) return undefined;
  return LANGUAGES.find((language) => primarySubtag(language) === primarySubtag(locale));
}

/**
 * The first of a person's locales that we have words for. Failing that it is English in their
 * region, so that no date is in another language than the words around it.
 */
export function chooseLocale(preferred: readonly string[]): string {
  return preferred.find(languageOf) ?? `en${REGION.exec(preferred[0] ?? "")?.[1] ?? ""}`;
}

function primarySubtag(locale: string): string {
  return locale.replace(/-.*/, "").toLowerCase();
}
