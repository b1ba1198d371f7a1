import { describe, expect, test } from "vitest";

import { TRANSLATED_LANGUAGES } from "@sincewe/protocol/language";
import { withoutHint } from "@sincewe/protocol/message";

import { messagesIn, readCatalogue, SOURCES } from "./catalogues";
import { findMessages } from "./findMessages";
import { placeholdersOf } from "./placeholders";

const namesOf = (text) => [...new Set(placeholdersOf(text).map(({ name }) => name))].sort();

/** Whether each plural has the forms that the language uses for counts under a million. */
function hasItsPlurals(text, language) {
  const rules = new Intl.PluralRules(language);
  const forms = ["other", ...[1, 2, 3, 5, 11, 100].map((count) => rules.select(count))];
  return placeholdersOf(text)
    .filter(({ type }) => type === "plural")
    .every(({ cases }) => forms.every((form) => cases.includes(form)));
}

describe.each(Object.entries(SOURCES))("%s", (folder, sources) => {
  const uses = messagesIn(sources);

  test("each call gives a value for every placeholder", () => {
    const lacksOne = ({ id, valueNames }) =>
      valueNames && namesOf(withoutHint(id)).some((name) => !valueNames.includes(name));
    expect(uses.filter(lacksOne)).toEqual([]);
  });

  test("the English has its plurals", () => {
    expect(uses.filter(({ id }) => !hasItsPlurals(withoutHint(id), "en"))).toEqual([]);
  });

  describe.each(TRANSLATED_LANGUAGES)("in %s", (language) => {
    const catalogue = readCatalogue(folder, language);
    const translated = Object.entries(catalogue).filter(([, text]) => text);

    test("has each message and no other: run `npm run messages`, then translate", () => {
      const ids = new Set(uses.map(({ id }) => id));
      expect([...ids].filter((id) => !catalogue[id])).toEqual([]);
      expect(Object.keys(catalogue).filter((id) => !ids.has(id))).toEqual([]);
    });

    test("keeps the placeholders of the English", () => {
      const differs = ([id, text]) => `${namesOf(text)}` !== `${namesOf(withoutHint(id))}`;
      expect(translated.filter(differs)).toEqual([]);
    });

    test("has the language's plurals", () => {
      expect(translated.filter(([, text]) => !hasItsPlurals(text, language))).toEqual([]);
    });
  });
});

test("finds messages on both sides of a choice, and refuses an id that is built", () => {
  const found = findMessages("a.tsx", `<A b={t(c ? "Yes, {name}" : "No", { name })} d={t(e)} />`);
  expect(found).toMatchObject([{ id: "Yes, {name}", valueNames: ["name"] }, { id: "No" }]);
  expect(() => findMessages("a.ts", "t(`Hello, ${name}`)")).toThrow("builds a message's id");
});
