import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { LANGUAGES } from "@sincewe/protocol/language";

import { galleryStrings, nativeLocales } from "./nativeStrings";

test("every language's texts can be written to the native projects", () => {
  expect(Object.keys(nativeLocales())).toEqual(LANGUAGES);
});

test("the iPhone's widget gallery asks for each of its strings, and has no words of its own", () => {
  const swift = readFileSync(new URL("../targets/widgets/Widgets.swift", import.meta.url), "utf8");
  const literals = [...swift.matchAll(/"(.*?)"/g)].map(([, text]) => text);
  expect(literals).toEqual(Object.keys(galleryStrings("en")));
});
