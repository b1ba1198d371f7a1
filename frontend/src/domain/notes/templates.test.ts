import { expect, test } from "vitest";

import { LANGUAGES } from "@sincewe/protocol/language";

import { noteTemplates } from "./templates";
import { decodeFit } from "../widget/text/TextFit";

test.each(LANGUAGES)("in %s, none of the Notes widget's own words is cut short", (language) => {
  const cut = ["Alex", null]
    .map((partner) => noteTemplates(partner, false, language))
    .flatMap(({ slots, tug, ages }) => [slots, tug, ...ages.map((age) => age.slots)])
    .flatMap((slots) =>
      Object.keys(slots)
        .filter((name) => name.includes(".") && decodeFit(slots[name])?.isCut)
        .map((name) => `${name}: ${slots[name.split(".")[1]]}`),
    );
  expect(cut).toEqual([]);
});
