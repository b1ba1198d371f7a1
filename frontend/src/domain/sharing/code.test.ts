import { scryptSync } from "node:crypto";

import fc from "fast-check";
import { expect, test } from "vitest";

import { translator } from "@/locales";
import { LANGUAGES } from "@sincewe/protocol/language";

import {
  codeFrom,
  codeInLink,
  inviteLink,
  inviteMessage,
  readCode,
  spacedCode,
  stretchCode,
  whyNoCode,
} from "./code";

const SERVER = "https://sincewe.example";
const t = translator("en");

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
  t(inviteMessage(SERVER, "AB3K90")),
  `[15/06, 12:00] Alex: ${t(inviteMessage(SERVER, "AB3K90")).replaceAll("\n", "")}`,
])("%j reads as AB3K90", (text) => {
  expect(readCode(text)).toBe("AB3K90");
});

const LINK = inviteLink(SERVER, "DXQSTQ");

test.each([
  "code:DXQSTQ",
  'the code is "DXQSTQ"',
  "here you go DXQSTQ",
  "HERE YOU GO DXQSTQ",
  "thanks, the code for the app is dxq stq",
  "here's the code please use it: Dxqstq",
  "邀请码是DXQSTQ。",
  "o código é DXQSTQ, a porta é 482913",
  "현관은 482913, 초대 코드는 DXQSTQ",
  "[15/06, 12:00] Alexei: DXQ-STQ",
  "my code is DXQSTQ and the door is 482913",
  "https://youtu.be/abc123 DXQSTQ",
  `https://l.example.com/l.php?u=${encodeURIComponent(LINK)}&h=AT0abc`,
  `https://safe.example.com/?url=${encodeURIComponent(encodeURIComponent(LINK))}%26data%3D05`,
  `_${LINK}_`,
  `<${LINK}|Join me>`,
  `[${LINK.replace("#", "\\#")}](${LINK})`,
  `\u2066${LINK.replace("join#DX", "jo\u00ADin#\u200BDX\u2060")}\u2069`,
])("%j reads as DXQSTQ", (text) => {
  expect(readCode(text)).toBe("DXQSTQ");
});

test.each(["DXQSTQ or AB3K90?", `${LINK} no wait ${inviteLink(SERVER, "AB3K90")}`])(
  "%j has two readings, and the message says so",
  (text) => {
    expect(readCode(text)).toBeNull();
    expect(t(whyNoCode(text))).toMatch(/more than one code/);
  },
);

test("a code is found among any words, marks and invisible characters", () => {
  const words = "here you go the app thanks please Darling 100 see LOVE 12:30 ❤️ código 邀请".split(
    " ",
  );
  const chatter = fc.array(fc.constantFrom(...words)).map((some) => some.join(", "));
  const marks = fc.constantFrom("  ", '""', "“”", "**", "__", "()", "<>", "``", "「」", "\n.");
  const code = fc.uint8Array({ minLength: 4, maxLength: 4 }).map(codeFrom);
  const form = fc.constantFrom(String, spacedCode, (each) => inviteLink(SERVER, each));
  const hidden = fc.array(fc.tuple(fc.nat(), fc.constantFrom(..."\u00AD\u200B\u200F\u202A\uFEFF")));

  const isFound = fc.property(
    chatter,
    marks,
    code,
    form,
    chatter,
    hidden,
    (before, [open, close], sent, write, after, invisibles) => {
      const text = [...`${before}: ${open}${write(sent)}${close}, ${after}`];
      for (const [at, mark] of invisibles) text.splice(at % text.length, 0, mark);
      expect(readCode(text.join(""))).toBe(sent);
    },
  );
  fc.assert(isFound, { seed: 2, numRuns: 2000 });
});

test("any text gives a well-formed code or none", () => {
  const piece = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.string(),
    fc.constantFrom("/join", "#", "%23", "%", "code ", "https://"),
  );
  const isWellFormed = fc.property(fc.array(piece), (pieces) => {
    expect(readCode(pieces.join("")) ?? "000000").toMatch(/^[0-9A-HJKMNP-TV-Z]{6}$/);
  });
  fc.assert(isWellFormed, { seed: 3, numRuns: 2000 });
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
    const messages = LANGUAGES.map((each) => translator(each)(inviteMessage(SERVER, code)));
    const forms = [spacedCode(code), inviteLink(SERVER, code), ...messages];
    expect(forms.map(readCode)).toEqual(forms.map(() => code));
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
