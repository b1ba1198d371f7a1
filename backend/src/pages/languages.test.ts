import { afterAll, beforeAll, expect, test } from "vitest";

import { TRANSLATED_LANGUAGES } from "@sincewe/protocol/language";

import { startTestServer } from "../../../dev/server/testServer";
import { translator } from "../locales";
import { joinPage } from "./joinPage";
import { supportPage } from "./supportPage";

let server;
beforeAll(async () => void (server = await startTestServer({})));
afterAll(() => server.close());

async function read(path, accepted) {
  const response = await fetch(server.url + path, { headers: { "Accept-Language": accepted } });
  const markup = await response.text();
  const language = response.headers.get("content-language");
  expect(response.headers.get("vary")).toBe("Accept-Language");
  expect(markup).toContain(`<html lang="${language}">`);
  return { language, text: markup.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)) };
}

test.each([
  ["ko-KR,ko;q=0.9,en;q=0.8", "ko"],
  ["en;q=0.5, de-AT", "de"],
  ["it, pt-PT;q=0.8", "pt-BR"],
  ["zh-CN", "zh-Hans"],
  ["zh-TW, ja;q=0.7", "ja"],
  ["fr;q=0, th", "en"],
  ["*", "en"],
  ['"><b>;;q=x,', "en"],
])("a browser that asks for %s reads %s", async (accepted, language) => {
  expect(await read("/join", accepted)).toMatchObject({ language });
});

test.each(TRANSLATED_LANGUAGES)("each page but the legal ones is in %s", async (language) => {
  const t = translator(language);
  for (const [path, title] of [
    ["/", "Every day since you began"],
    ["/join", "Count your days together"],
    ["/support", "Support|the help page"],
    ["/nowhere", "We’ve lost the thread|the title of a page that doesn't exist"],
  ]) {
    const text = expect.stringContaining(`<h1>${t(title)}</h1>`);
    expect(await read(path, language)).toEqual({ language, text });
  }
  for (const path of ["/privacy", "/terms", "/licences"]) {
    const text = expect.stringContaining(`"${language}">${t("This page is only in English.")}`);
    expect(await read(path, language)).toEqual({ language: "en", text });
  }
});

test("a reader of English isn't told that a page is in English", async () => {
  expect((await read("/terms", "en-GB")).text).not.toContain("only in English");
});

// The lint rule for unextracted strings doesn't look inside a template.
test.each([joinPage, supportPage])("$name has no words but its messages", (page) => {
  const config = { APP_STORE_URL: "a", PLAY_STORE_URL: "b", SUPPORT_EMAIL: "c" };
  expect(page(() => "", config).body.markup.replace(/<[^>]*>|\s/g, "")).toBe("");
});
