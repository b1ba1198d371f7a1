import { expect, onTestFinished, test } from "vitest";

import { startTestServer } from "../../../dev/server/testServer";

const fingerprint = (byte) => Array(32).fill(byte).join(":");

async function start(settings) {
  const server = await startTestServer(settings);
  onTestFinished(() => server.close());
  return (path) => fetch(server.url + path);
}

test("names the app to iPhone and Android from the config", async () => {
  const get = await start({
    APP_ID: "com.example.app",
    APPLE_TEAM_ID: "TEAM123456",
    ANDROID_CERT_SHA256: `${fingerprint("ab")}, ${fingerprint("CD")}`,
  });
  const apple = await get("/.well-known/apple-app-site-association");
  expect(apple.headers.get("content-type")).toContain("application/json");
  expect((await apple.json()).applinks.details).toEqual([
    { appIDs: ["TEAM123456.com.example.app"], components: [{ "/": "/join" }] },
  ]);
  const [android] = await (await get("/.well-known/assetlinks.json")).json();
  expect(android.target).toMatchObject({
    package_name: "com.example.app",
    sha256_cert_fingerprints: [fingerprint("AB"), fingerprint("CD")],
  });
});

test("makes up no app link, store or address that isn't configured", async () => {
  const get = await start({});
  expect((await get("/.well-known/apple-app-site-association")).status).toBe(404);
  expect((await get("/.well-known/assetlinks.json")).status).toBe(404);
  expect(await (await get("/join")).text()).not.toMatch(/Get it for|undefined/);
  expect(await (await get("/support")).text()).not.toMatch(/mailto|undefined/);
});

test("keeps a setting as text, sets no cookie, and lets a page call nobody", async () => {
  const get = await start({ APP_STORE_URL: 'https://example.com/"><b>' });
  const page = await get("/join");
  expect(await page.text()).toContain('href="https://example.com/&#34;&#62;&#60;b&#62;"');
  expect(page.headers.get("content-security-policy")).toMatch(
    /^default-src 'none';script-src 'self';/,
  );
  expect(page.headers.get("referrer-policy")).toBe("no-referrer");
  expect(page.headers.has("set-cookie")).toBe(false);
});

test("serves a copy of each licence that the licences page names", async () => {
  const get = await start({});
  const links = (await (await get("/licences")).text()).match(/\/assets\/licences\/[^"]+/g);
  expect(await Promise.all(links.map(async (link) => (await get(link)).text()))).toEqual([
    expect.stringMatching(/GNU LESSER GENERAL PUBLIC LICENSE\s+Version 2\.1/),
    expect.stringMatching(/Apache License\s+Version 2\.0/),
  ]);
});
