import { expect, test } from "vitest";

import { LANGUAGES } from "@sincewe/protocol/language";

import { listing } from "./listing";

test.each(LANGUAGES)("the listing in %s fits both stores, and ends with its links", (language) => {
  const { appStore, googlePlay } = listing(language, "https://sincewe.example.com");
  for (const { name, description } of [appStore, googlePlay]) {
    expect(name).toMatch(/^SinceWe.{0,23}$/);
    expect(description.length).toBeLessThanOrEqual(4000);
    expect(description).toMatch(/example\.com\/terms\n.*example\.com\/privacy$/);
  }
  expect(appStore.subtitle).toMatch(/^.{1,30}$/);
  expect(googlePlay.shortDescription).toMatch(/^.{1,80}$/);
  expect(Buffer.byteLength(appStore.keywords)).toBeLessThanOrEqual(100);
  expect(appStore.keywords).not.toMatch(/, |[，、]/);
});
