import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";

import { TRANSLATED_LANGUAGES } from "@sincewe/protocol/language";

import { translator } from "../backend/src/locales";
import { startTestServer } from "../dev/server/testServer";

const APP_STORE_URL = "https://apps.example.com/sincewe";
let server;

test.use({ viewport: { width: 320, height: 568 } });
test.beforeAll(async () => {
  server = await startTestServer({ APP_STORE_URL, SUPPORT_EMAIL: "help@example.com" });
});
test.afterAll(() => server.close());

test("an invite link shows its code and leads to the app, and the server never sees it", async ({
  page,
}) => {
  const requests = [];
  page.on("request", (request) => requests.push(request.url(), request.headers()));
  await page.goto(`${server.url}/join#ab3k90.`);

  await expect(page.getByText("AB3K90", { exact: true })).toBeVisible();
  const link = (name) => page.getByRole("link", { name });
  await expect(link("Open SinceWe")).toHaveAttribute("href", "sincewe://join?code=AB3K90");
  await expect(link("Get it for iPhone")).toHaveAttribute("href", APP_STORE_URL);
  await expect(page.getByText("tap your invite link again")).toBeVisible();
  expect(JSON.stringify(requests)).not.toMatch(/ab3k90/i);
});

test("a link whose # a chat app escaped shows the invite, and no log holds the code", async ({
  page,
}) => {
  for (const path of ["/join%23DXQSTQ", "/join/%23dxqstq.?fbclid=1", "/join%2523DXQSTQ"]) {
    await page.goto(server.url + path);
    await expect(page.getByText("DXQSTQ", { exact: true })).toBeVisible();
    expect(new URL(page.url()).pathname).toBe("/join");
  }
  expect(server.logLines.join()).toContain("302");
  expect(server.logLines.join()).not.toMatch(/DXQSTQ/i);
});

test("a link without a whole code says what to do", async ({ page }) => {
  for (const fragment of ["", "#AB3", "#AB3K90X", "#<b>AB3K90"]) {
    await page.goto(`${server.url}/join${fragment}`);
    await expect(page.getByText("This link has lost its code")).toBeVisible();
    await expect(page.getByText("Open SinceWe")).toBeHidden();
  }
});

test("every page loads whole, fits a small phone and has no axe violation", async ({ page }) => {
  const errors = [];
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
  for (const path of ["/", "/join#AB3K90", "/privacy", "/terms", "/licences", "/support"]) {
    await page.goto(server.url + path);
    await page.evaluate(() => document.fonts.ready);
    expect(errors).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    // Preloading would fetch the style sheet, which the page's policy forbids.
    const { violations } = await new AxeBuilder({ page }).options({ preload: false }).analyze();
    expect(violations).toEqual([]);
  }
});

for (const locale of TRANSLATED_LANGUAGES) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test("an invite leads to the app, and the pages fit a small phone", async ({ page }) => {
      for (const path of ["/", "/support", "/nowhere", "/join#AB3K90"]) {
        await page.goto(server.url + path);
        await page.evaluate(() => document.fonts.ready);
        await expect(page.locator("html")).toHaveAttribute("lang", locale);
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
      }
      const open = page.getByRole("link", { name: translator(locale)("Open SinceWe") });
      await expect(open).toHaveAttribute("href", "sincewe://join?code=AB3K90");
    });
  });
}
