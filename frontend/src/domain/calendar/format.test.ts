import { beforeAll, expect, test, vi } from "vitest";

import { formatDay } from "./format";

// Hermes on an iPhone makes nothing of the `calendar` option.
beforeAll(() => {
  const { DateTimeFormat } = Intl;
  const spy = vi.spyOn(Intl, "DateTimeFormat").mockImplementation(function (locale, options) {
    return new DateTimeFormat(locale, { ...options, calendar: undefined });
  });
  return () => spy.mockRestore();
});

test.each([
  "th-TH",
  "fa-IR-u-nu-latn",
  "en-JP-u-ca-japanese",
  "en-US-u-ca-islamic-civil-mu-celsius",
  "th-TH-x-phone",
])("a phone set to %s shows the Gregorian date", (locale) => {
  expect(formatDay("2024-02-14", locale).match(/\d+/g).sort()).toEqual(["14", "2024"]);
});
