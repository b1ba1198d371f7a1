import { randomUUID, verify } from "node:crypto";
import { once } from "node:events";
import { createSecureServer } from "node:http2";
import { text } from "node:stream/consumers";

import { pino } from "pino";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { MAX_PUSH_SEALED_LENGTH } from "@sincewe/protocol/push";

import { createSelfSigned } from "../../../dev/server/selfSigned";
import { readConfig } from "../config";
import { createApnsSender } from "./apns";

const token = "ab12".repeat(16);
const note = { noteId: randomUUID(), sealed: "c2VhbGVkIG5vdGU=" };
const tls = createSelfSigned();
const logLines = [];
const logger = pino({ base: null }, { write: (line) => logLines.push(line) });
let apple;
let sender;
let answer;
let request;

function senderWith(APNS_KEY_FILE) {
  const ids = { APNS_KEY_ID: "KEY1234567", APPLE_TEAM_ID: "TEAM123456", APP_ID: "com.example.app" };
  const config = readConfig({ DATABASE_URL: "postgres://unused", APNS_KEY_FILE, ...ids });
  const endpoint = {
    address: "localhost",
    port: apple.address().port,
    ca: [tls.cert],
  };
  return createApnsSender(config, logger, endpoint);
}

beforeAll(async () => {
  apple = createSecureServer(tls, async (incoming, response) => {
    const body = await text(incoming);
    request = {
      headers: incoming.headers,
      size: Buffer.byteLength(body),
      payload: JSON.parse(body),
    };
    answer(response);
  });
  await once(apple.listen(0, "localhost"), "listening");
  sender = senderWith(tls.keyFile);
});

beforeEach(() => {
  answer = (response) => response.end();
  request = null;
});

afterAll(async () => {
  await sender.close();
  apple.close();
  tls.remove();
});

test("an alert has fixed words and the sealed note, under a signed token", async () => {
  expect(await sender.send({ token, alert: true, note: { ...note, text: "extra" } })).toBe("sent");
  expect(request.headers).toMatchObject({
    ":path": `/3/device/${token}`,
    "apns-topic": "com.example.app",
    "apns-push-type": "alert",
    "apns-priority": "10",
    "apns-collapse-id": note.noteId,
  });
  expect(request.payload.body).toEqual(note);
  expect(request.payload.aps).toMatchObject({
    alert: { title: "SinceWe", "loc-key": "Your partner left you a note." },
    "mutable-content": 1,
  });

  const parts = request.headers.authorization.replace("bearer ", "").split(".");
  const [header, claims, signature] = parts.map((part) => Buffer.from(part, "base64url"));
  const key = { key: tls.key, dsaEncoding: "ieee-p1363" };
  expect(JSON.parse(header)).toMatchObject({ alg: "ES256", kid: "KEY1234567" });
  expect(JSON.parse(claims)).toMatchObject({ iss: "TEAM123456" });
  expect(verify("sha256", Buffer.from(`${parts[0]}.${parts[1]}`), key, signature)).toBe(true);
});

test("a silent push only wakes the app", async () => {
  expect(await sender.send({ token, alert: false })).toBe("sent");
  expect(request.headers).toMatchObject({ "apns-push-type": "background", "apns-priority": "5" });
  expect(request.payload).toEqual({ aps: { "content-available": 1 }, body: {} });
});

test("the longest note fits in 4 KB, and a longer one stays behind", async () => {
  const longest = { ...note, sealed: "/".repeat(MAX_PUSH_SEALED_LENGTH) };
  await sender.send({ token, alert: true, note: longest });
  expect(request.payload.body).toEqual(longest);
  expect(request.size).toBeLessThanOrEqual(4096);

  expect(
    await sender.send({ token, alert: true, note: { ...note, sealed: `${longest.sealed}AAAA` } }),
  ).toBe("sent");
  expect(request.payload.body).toEqual({});
});

test.each([
  [410, "Unregistered", "dead_token"],
  [400, "BadDeviceToken", "dead_token"],
  [403, "InvalidProviderToken", "unavailable"],
  [429, "TooManyRequests", "unavailable"],
  [503, "ServiceUnavailable", "unavailable"],
])("%i %s is %s, and is logged without the token", async (status, reason, outcome) => {
  answer = (response) => response.writeHead(status).end(JSON.stringify({ reason }));
  expect(await sender.send({ token, alert: true, note })).toBe(outcome);
  expect(logLines.at(-1)).toContain(reason);
  expect(logLines.join("")).not.toMatch(new RegExp(`${token}|${note.sealed}`));
});

test("a broken connection fails one push, and the next goes through", async () => {
  answer = (response) => response.stream.session.destroy();
  expect(await sender.send({ token, alert: true })).toBe("unavailable");
  answer = (response) => response.end();
  expect(await sender.send({ token, alert: true })).toBe("sent");
});

test("with no key nothing is sent, and a file that is no key is named", async () => {
  expect(await senderWith(undefined).send({ token, alert: true })).toBe("unavailable");
  expect(request).toBeNull();
  expect(() => senderWith(tls.certFile)).toThrow("APNS_KEY_FILE must be a readable .p8 key");
});
