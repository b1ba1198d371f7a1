import { setupI18n } from "@lingui/core";
import { compileMessageOrThrow } from "@lingui/message-utils/compileMessage";

import { type Language, languageOf } from "./language";
import { type Literal, type Message, type Values, withoutHint } from "./message";

export type Translate = <Id extends string>(
  message: Literal<Id> | Message,
  values?: Values,
) => string;

/** Translations by message id. */
export type Catalogue = Record<string, string>;

/** Each is behind a function, so that a bundle evaluates only the one in use. */
export type Catalogues = Record<Exclude<Language, "en">, () => Catalogue>;

/** Gives each locale's `Translate`, and the same one every time. */
export function translators(catalogues: Catalogues): (locale: string) => Translate {
  const made = new Map<string, Translate>();
  return (locale) => {
    let translate = made.get(locale);
    if (!translate) {
      const language = languageOf(locale) ?? "en";
      translate = createTranslate(locale, language === "en" ? {} : catalogues[language]());
      made.set(locale, translate);
    }
    return translate;
  };
}

function createTranslate(locale: string, catalogue: Catalogue): Translate {
  const i18n = setupI18n({ locale, messages: { [locale]: {} } });

  function translate(message: string | Message, values?: Values): string {
    if (typeof message !== "string") return translate(message.id, values ?? message.values);
    // A launch shows few messages, so each is compiled on its first use.
    if (!Object.hasOwn(i18n.messages, message)) {
      const source = catalogue[message] || withoutHint(message);
      i18n.load(locale, { [message]: compileMessageOrThrow(source) });
    }
    const entries = Object.entries(values ?? {}).map(([name, value]) => [name, prepare(value)]);
    return i18n._(message, Object.fromEntries(entries) as Record<string, string | number>);
  }

  function prepare(value: Values[string]): string | number {
    if (typeof value === "number") return value;
    // Lingui decodes escapes such as \u0041 in its result, also those that a user typed.
    return (typeof value === "string" ? value : translate(value)).replaceAll("\\", "\\x5c");
  }

  return translate;
}
