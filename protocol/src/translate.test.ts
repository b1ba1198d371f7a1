import { expect, test, vi } from "vitest";

import { chooseLocale, TRANSLATED_LANGUAGES } from "./language";
import { msg } from "./message";
import { translators } from "./translate";

const DAYS = "{count, plural, one {# day} other {# days}}";

function translatorWith(words) {
  const catalogues = Object.fromEntries(
    TRANSLATED_LANGUAGES.map((language) => [language, vi.fn(() => words[language] ?? {})]),
  );
  return { catalogues, translator: translators(catalogues) };
}

test.each([
  [["ko-KR"], "ko-KR"],
  [["pt-PT"], "pt-PT"],
  [["zh-Hans-HK"], "zh-Hans-HK"],
  [["it-IT", "fr-IT", "en-IT"], "fr-IT"],
  [["th-TH-u-ca-buddhist"], "en-TH"],
  [["zh-Hant-TW"], "en-TW"],
  [["zh-HK"], "en-HK"],
  [["kok-IN"], "en-IN"],
  [["ru"], "en"],
  [[], "en"],
])("a reader of %j gets %s", (preferred, locale) => {
  expect(chooseLocale(preferred)).toBe(locale);
});

test("counts by the language's plurals and the region's numbers", () => {
  const { translator } = translatorWith({
    fr: { [DAYS]: "{count, plural, one {# jour} other {# jours}}" },
    de: { [DAYS]: "{count, plural, one {# Tag} other {# Tage}}" },
  });
  expect(translator("fr-FR")(DAYS, { count: 0 })).toBe("0 jour");
  expect(translator("en-US")(DAYS, { count: 0 })).toBe("0 days");
  expect(translator("de-DE")(msg(DAYS, { count: 1000 }))).toBe("1.000 Tage");
});

test("reads only the catalogue in use, once", () => {
  const { translator, catalogues } = translatorWith({ ko: { "Bold|style": "볼드" } });
  expect([translator("ko")("Bold|style"), translator("ko")("Bold|style")]).toEqual([
    "볼드",
    "볼드",
  ]);
  expect(translator("en")("Bold|style")).toBe("Bold");
  const reads = Object.entries(catalogues).flatMap(([name, read]) =>
    read.mock.calls.map(() => name),
  );
  expect(reads).toEqual(["ko"]);
});

test.each(["{count}", "'{'", "#", "$&", "C:\\u0041\\x41\\x5c", "a|b", " ¯\\_(ツ)_/¯ "])(
  "keeps a user's %s as typed, also inside another message",
  (name) => {
    const t = translatorWith({}).translator("en");
    const inner = msg("{count, plural, one {From {name}} other {# from {name}}}", {
      count: 1,
      name,
    });
    expect(t("({inner})", { inner })).toBe(`(From ${name})`);
  },
);
