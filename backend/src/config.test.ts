import { expect, test } from "vitest";

import { readConfig } from "./config";

const DATABASE_URL = "postgres://db.example/sincewe";

test("needs only the database's address, and reads an empty setting as unset", () => {
  expect(readConfig({ DATABASE_URL, PORT: "", APP_STORE_URL: " " })).toMatchObject({
    PORT: 4000,
    WEB_PUSH_HOSTS: expect.stringContaining("fcm.googleapis.com,ntfy.sh"),
  });
  expect(readConfig({ DATABASE_URL, PORT: "8080\r" }).PORT).toBe(8080);
});

test.each([
  [{ DATABASE_URL: "" }, /^DATABASE_URL is missing/],
  [{ DATABASE_URL: "mysql://me:hunter2@db" }, /^DATABASE_URL must start with postgres:\/\/\.$/],
  [{ PORT: "eighty" }, /^PORT must be a whole number from 0 to 65535\.$/],
  [{ PROXY_HOPS: "true" }, /^PROXY_HOPS must be a whole number/],
  [{ APP_STORE_URL: "javascript:alert(1)" }, /^APP_STORE_URL must be an https/],
  [{ ANDROID_CERT_SHA256: "AB:CD" }, /^ANDROID_CERT_SHA256 must be SHA-256/],
  [{ APNS_KEY_FILE: "missing.p8" }, /APNS_KEY_FILE names no file/],
  [{ APNS_KEY_FILE: import.meta.filename }, /APPLE_TEAM_ID is needed.*\nAPNS_KEY_ID is needed/],
  [{ VAPID_PRIVATE_KEY: "short" }, /VAPID_PRIVATE_KEY must be the private key/],
  [{ VAPID_PRIVATE_KEY: "k".repeat(43) }, /^VAPID_SUBJECT is needed with VAPID_PRIVATE_KEY\.$/],
  [{ VAPID_SUBJECT: "ops@example.com" }, /^VAPID_SUBJECT must be a mailto:/],
  [{ WEB_PUSH_HOSTS: "https://push.example/" }, /^WEB_PUSH_HOSTS must be host names/],
])("names what is wrong with %o", (settings, message) => {
  expect(() => readConfig({ DATABASE_URL, ...settings })).toThrow(message);
});
