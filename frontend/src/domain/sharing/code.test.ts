import { scryptSync } from "node:crypto";

import fc from "fast-check";
import { expect, test } from "vitest";

import {
  codeFrom,
  codeInLink,
  inviteLink,
  inviteMessage,
  readCode,
  spacedCode,
  stretchCode,
} from "./code";

const SERVER = "https://sincewe.example";

test.each([
  "AB3K90",
  "ab3 k9o",
  " ab3-k90\n",
  "A B 3 K 9 O",
  "“AB3 K90”.",
  "\u200EAB3\u00A0K90",
  "ＡＢ３Ｋ９０",
  "my code is ab3 k9o, see you!",
  `${SERVER}/join#AB3K90`,
  `${SERVER}/join/?fbclid=Zx81#ab3k90`,
  `${SERVER}/join%23AB3K90`,
  "sincewe://join?code=AB3K90",
  inviteMessage(SERVER, "AB3K90"),
  `[15/06, 12:00] Alex: ${inviteMessage(SERVER, "AB3K90").replaceAll("\n", "")}`,
])("%j reads as AB3K90", (text) => {
  expect(readCode(text)).toBe("AB3K90");
});

test("I and L read as 1", () => {
  expect(readCode("il1 IL1")).toBe("111111");
});

test.each([
  "",
  "AB3K9",
  "AB3K901",
  "AB3K9U",
  `${SERVER}/join`,
  `${SERVER}/join#AB3K9`,
  "see you at nine",
])("%j holds no code", (text) => {
  expect(readCode(text)).toBeNull();
});

test("a scanned or opened text counts only if it is an invite's link", () => {
  expect(codeInLink("sincewe://join#ab3k90")).toBe("AB3K90");
  expect(codeInLink("TABLE7")).toBeNull();
  expect(codeInLink("/photos")).toBeNull();
});

test("every code reads back from each form that it is shown in", () => {
  const readsBack = fc.property(fc.uint8Array({ minLength: 4, maxLength: 4 }), (bytes) => {
    const code = codeFrom(bytes);
    const forms = [spacedCode(code), inviteLink(SERVER, code), inviteMessage(SERVER, code)];
    expect(forms.map(readCode)).toEqual([code, code, code]);
  });
  fc.assert(readsBack, { seed: 1 });
});

test("a code stretches as OpenSSL's scrypt does", async () => {
  const bytes = scryptSync("AB3K90", "sincewe/invite/1", 64, { N: 8192, r: 8, p: 1 });
  expect(await stretchCode("AB3K90")).toEqual({
    id: bytes.toString("hex", 0, 32),
    key: bytes.toString("base64", 32),
  });
});
