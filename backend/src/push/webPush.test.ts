import { randomUUID, subtle } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:https";
import { buffer } from "node:stream/consumers";

import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from "vitest";
import { generateVAPIDKeys } from "web-push";

import { callServer } from "@/adapters/callServer";
import { MAX_PUSH_SEALED_LENGTH } from "@sincewe/protocol/push";

import { createTestDatabase } from "../../../dev/server/database";
import { PushSubscriber } from "../../../dev/server/PushSubscriber";
import { spawnReleaseServer } from "../../../dev/server/releaseServer";
import { createSelfSigned } from "../../../dev/server/selfSigned";

const tls = createSelfSigned();
const vapid = generateVAPIDKeys();
const phone = new PushSubscriber();
const note = { noteId: randomUUID(), sealed: "c2VhbGVkIG5vdGU=" };
let database, server, listed, unlisted, answer;

async function startPushService() {
  const service = { requests: [], connections: 0 };
  service.https = createServer(tls, async (request, response) => {
    service.requests.push({
      url: request.url,
      headers: request.headers,
      body: await buffer(request),
    });
    answer(response);
  }).on("connection", () => service.connections++);
  await once(service.https.listen(0, "127.0.0.1"), "listening");
  service.host = `127.0.0.1:${service.https.address().port}`;
  return service;
}

async function push(fields, { url } = server) {
  const token = phone.tokenFor(`https://${listed.host}/secret-topic?up=1`);
  return (await callServer(url, "/v1/push", { token, alert: true, ...fields })).outcome;
}

beforeAll(async () => {
  database = await createTestDatabase();
  [listed, unlisted] = [await startPushService(), await startPushService()];
  server = await spawnReleaseServer({
    DATABASE_URL: database.url,
    NODE_EXTRA_CA_CERTS: tls.certFile,
    VAPID_PRIVATE_KEY: vapid.privateKey,
    VAPID_SUBJECT: "mailto:ops@example.com",
    WEB_PUSH_HOSTS: listed.host,
  });
});

beforeEach(() => {
  listed.requests = [];
  answer = (response) => response.writeHead(201).end();
});

afterAll(async () => {
  await server.stop();
  await database.drop();
  for (const { https } of [listed, unlisted]) https.close().closeAllConnections();
  tls.remove();
});

test("the decoder opens the example of RFC 8291", () => {
  const [privateKey, auth, message] = [
    "q1dXpw3UpT5VOmu_cf_v6ih07Aems3njxI-JWgLcM94",
    "BTBZMqHH6r4Tts7J_aSIgg",
    "DGv6ra1nlYgDCS1FRnbzlwAAEABBBP4z9KsN6nGRTbVYI_c7VJSPQTBtkgcy27mlmlMoZIIgDll6e3vCYLocInmYWAmS6TlzAC8wEqKK6PBru3jl7A_yl95bQpu6cVPTpK4Mqgkf1CXztLVBSt2Ks3oZwbuwXPXLWyouBWLVWGNWQexSgSxsj_Qulcy4a-fN",
  ].map((text) => Buffer.from(text, "base64url"));
  expect(new PushSubscriber(privateKey, auth).open(message)).toMatch(/^When I .* watermelon$/);
});

test("a note is urgent, opens on the phone, and is signed with the key that phones get", async () => {
  expect(await push({ note: { ...note, text: "extra" } })).toBe("sent");
  const [{ url, headers, body }] = listed.requests;
  expect(url).toBe("/secret-topic?up=1");
  expect(headers).toMatchObject({ "content-encoding": "aes128gcm", urgency: "high" });
  expect(headers.topic).toBeUndefined();
  expect(JSON.parse(phone.open(body))).toEqual(note);

  const [, signed, claims, signature, publicKey] = headers.authorization.match(
    /^vapid t=(.+\.(.+))\.(.+), k=(.+)$/,
  );
  const bytes = (text) => Buffer.from(text, "base64url");
  const es256 = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
  const key = await subtle.importKey("raw", bytes(publicKey), es256, false, ["verify"]);
  expect(await subtle.verify(es256, key, bytes(signature), Buffer.from(signed))).toBe(true);
  expect(JSON.parse(bytes(claims)).aud).toBe(`https://${listed.host}`);
  expect(await callServer(server.url, "/v1/push/settings", {})).toEqual({
    publicKey,
    hosts: [listed.host],
  });
});

test("a bare wake-up has a payload, and replaces one that still waits", async () => {
  await push({ alert: false });
  const [{ headers, body }] = listed.requests;
  expect(headers).toMatchObject({ urgency: "normal", topic: "wake" });
  expect(phone.open(body)).toBe("{}");
});

test("the longest note fits in 4 KB, and a longer one stays behind", async () => {
  const longest = { ...note, sealed: "/".repeat(MAX_PUSH_SEALED_LENGTH) };
  await push({ note: longest });
  await push({ note: { ...note, sealed: `${longest.sealed}AAAA` } });
  expect(listed.requests.map(({ body }) => JSON.parse(phone.open(body)))).toEqual([longest, {}]);
  expect(listed.requests[0].body.length).toBeLessThanOrEqual(4096);
});

test.each([
  [404, "dead_token"],
  [410, "dead_token"],
  [403, "unavailable"],
  [429, "unavailable"],
  [503, "unavailable"],
])("%i is %s, and is logged without the endpoint", async (status, outcome) => {
  answer = (response) => response.writeHead(status).end("secret-topic");
  expect(await push({ note })).toBe(outcome);
  await expect.poll(() => server.logLines.join()).toContain(`"status":${status}`);
  expect(server.logLines.join()).not.toMatch(/secret-topic|127\.0\.0\.1|c2Vh/);
});

test("a token whose key is no key is dead", async () => {
  const token = `https://${listed.host}/topic#${"B".repeat(87)}.${"A".repeat(22)}`;
  expect(await push({ token })).toBe("dead_token");
  expect(listed.requests).toEqual([]);
});

test("posts only over https to a listed host, and follows no redirect", async () => {
  for (const endpoint of [
    `https://${unlisted.host}/topic`,
    `https://${listed.host}@${unlisted.host}/topic`,
    `https://${unlisted.host}\\@${listed.host}/topic`,
    `https://${unlisted.host}/https://${listed.host}/`,
  ]) {
    expect(await push({ token: phone.tokenFor(endpoint) }), endpoint).toBe("dead_token");
  }
  const plain = phone.tokenFor(`http://${listed.host}/topic`);
  await expect(push({ token: plain })).rejects.toMatchObject({ failure: "invalid" });
  expect(listed.requests).toEqual([]);

  answer = (response) => response.writeHead(302, { location: `https://${unlisted.host}/` }).end();
  expect(await push()).toBe("unavailable");
  expect(unlisted.connections).toBe(0);
});

test.each([
  ["never answers", () => undefined, "unavailable"],
  ["never ends its answer", (response) => response.writeHead(201).write("."), "sent"],
])("hangs up on a service that %s", async (_, stall, outcome) => {
  let closed;
  answer = (response) => {
    closed = once(response, "close");
    stall(response);
  };
  expect(await push()).toBe(outcome);
  await closed;
});

test("a server with no key tells phones so, and sends nothing", async () => {
  const bare = await spawnReleaseServer({ DATABASE_URL: database.url });
  onTestFinished(() => bare.stop());
  expect(await callServer(bare.url, "/v1/push/settings", {})).toMatchObject({ publicKey: null });
  expect(await push({}, bare)).toBe("unavailable");
  expect(listed.requests).toEqual([]);
});
