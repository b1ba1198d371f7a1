import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";

import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { createSocketRelay } from "@/adapters/socketRelay";
import { attachRelay } from "@sincewe/backend/relay/attachRelay";
import { MAX_SEALED_BYTES } from "@sincewe/protocol/relay";

import { MemoryRelay } from "./MemoryRelay";

async function startSocketRelay() {
  const listen = async (port) => {
    const http = createServer();
    const io = attachRelay(http);
    await once(http.listen(port, "127.0.0.1"), "listening");
    return { io, port: http.address().port };
  };
  let server = await listen(0);
  return {
    client: () => createSocketRelay(`http://127.0.0.1:${server.port}`),
    async restart() {
      await server.io.close();
      server = await listen(server.port);
    },
    stop: () => server.io.close(),
  };
}

let relay;
let phones;
let room;

const note = (size = 64) => ({ noteId: randomUUID(), sealed: new Uint8Array(randomBytes(size)) });

function connect({ deviceId = randomUUID(), sharedId = room } = {}) {
  const client = relay.client();
  const events = [];
  client.connect({ deviceId, sharedId }, (event) => events.push(event));
  phones.push(client);
  const next = () => vi.waitUntil(() => events.shift(), { timeout: 30_000, interval: 2 });
  return { client, deviceId, events, next };
}

async function joined(auth) {
  const phone = connect(auth);
  expect(await phone.next()).toMatchObject({ type: "joined" });
  return phone;
}

async function expectDelivery(from, to, sent = note()) {
  expect(from.client.send({ type: "note:send", ...sent })).toBe(true);
  expect(await from.next()).toEqual({ type: "ack", noteId: sent.noteId });
  const { sealed, ...rest } = await to.next();
  expect(rest).toEqual({ type: "note:new", noteId: sent.noteId });
  expect(Buffer.compare(sealed, sent.sealed)).toBe(0);
}

async function answerTo(phone, sent = note()) {
  phone.client.send({ type: "note:send", ...sent });
  return phone.next();
}

function runOn(start) {
  beforeEach(async () => {
    relay = await start();
    phones = [];
    room = randomBytes(16).toString("hex");
  });
  afterEach(async () => {
    for (const phone of phones) phone.disconnect();
    await relay.stop();
  });
}

describe.each([
  ["the Socket.IO adapter on the real relay", startSocketRelay],
  ["the in-memory relay", () => new MemoryRelay()],
])("%s", (_name, start) => {
  runOn(start);

  test("tells a joiner that the partner is there, and their last presence", async () => {
    const a = connect();
    expect(await a.next()).toEqual({ type: "joined", partnerOnline: false });
    a.client.send({ type: "presence", notificationsEnabled: true });
    a.client.send({ type: "presence", notificationsEnabled: false });
    await answerTo(a);

    const b = connect();
    expect(await b.next()).toEqual({ type: "joined", partnerOnline: true });
    expect(await b.next()).toEqual({ type: "presence", notificationsEnabled: false });
  });

  test.each([1, 4095, 4096, MAX_SEALED_BYTES])("carries %i bytes both ways", async (size) => {
    const [a, b] = [await joined(), await joined()];
    await expectDelivery(a, b, note(size));
    await expectDelivery(b, a, note(size));
  });

  test.each([
    { type: "note:received", noteId: randomUUID() },
    { type: "note:received", noteId: randomUUID(), sealed: "A".repeat(128) },
    { type: "presence", notificationsEnabled: false },
    { type: "edited", sealed: "A".repeat(16 * 1024) },
    { type: "changed" },
  ])("passes $type to the partner alone", async (signal) => {
    const [a, b] = [await joined(), await joined()];
    const stranger = await joined({ sharedId: "f".repeat(32) });
    a.client.send(signal);
    expect(await b.next()).toEqual(signal);
    expect(await answerTo(a)).toMatchObject({ type: "ack" });
    expect(await answerTo(stranger)).toMatchObject({ type: "away" });
  });

  test("keeps nothing for a partner who is away", async () => {
    const a = await joined();
    const missed = note();
    expect(await answerTo(a, missed)).toEqual({ type: "away", noteId: missed.noteId });
    await expectDelivery(a, await joined());
  });

  test("sends nothing before joining or after disconnecting", async () => {
    const b = await joined();
    const a = connect();
    expect(a.client.send({ type: "changed" })).toBe(false);
    await a.next();
    await expectDelivery(a, b);

    a.client.disconnect();
    expect(a.client.send({ type: "changed" })).toBe(false);
    await expect.poll(() => answerTo(b), { timeout: 5000 }).toMatchObject({ type: "away" });
    expect(a.events).toEqual([]);
  });

  test("admits two phones to a room", async () => {
    const [a, b] = [await joined(), await joined()];
    const third = connect();
    expect(await third.next()).toEqual({ type: "refused", reason: "room_full" });
    expect(third.client.send({ type: "changed" })).toBe(false);
    third.client.disconnect();
    await expectDelivery(a, b);
  });

  test("admits a waiting phone once another leaves", async () => {
    const [old, b] = [await joined(), await joined()];
    const replacement = connect();
    await replacement.next();
    old.client.disconnect();
    expect(await replacement.next()).toEqual({ type: "joined", partnerOnline: true });
    await expectDelivery(b, replacement);
  });

  test.each([0, 1])("lets device %i replace its own connection", async (index) => {
    const pair = [await joined(), await joined()];
    const again = await joined({ deviceId: pair[index].deviceId });
    expect(await pair[index].next()).toEqual({ type: "disconnected" });
    await expectDelivery(pair[1 - index], again);
    expect(pair[index].events).toEqual([]);
  });

  test.each([MAX_SEALED_BYTES + 1, 3_000_000])("refuses %i bytes, and goes on", async (size) => {
    const [a, b] = [await joined(), await joined()];
    const { noteId, sealed } = note(size);
    expect(await answerTo(a, { noteId, sealed })).toEqual({
      type: "refused",
      reason: "too_large",
      noteId,
    });
    await expectDelivery(a, b);
  });

  test("refuses a malformed handshake or note", async () => {
    const invalid = { type: "refused", reason: "invalid" };
    expect(await connect({ sharedId: "ours" }).next()).toEqual(invalid);
    expect(await connect({ deviceId: "mine" }).next()).toEqual(invalid);
    expect(await answerTo(await joined(), { ...note(), noteId: "7" })).toEqual(invalid);
  });

  test.each([
    ["invalid", "not base64"],
    ["too_large", "A".repeat(132)],
  ])("refuses a receipt whose seal is %s", async (reason, sealed) => {
    const [a, noteId] = [await joined(), randomUUID()];
    a.client.send({ type: "note:received", noteId, sealed });
    expect(await a.next()).toEqual({ type: "refused", reason, noteId });
  });

  test("refuses a phone that sends too fast, and not its partner", async () => {
    const a = await joined();
    // Joining was its first event.
    for (let sent = 1; sent < 120; sent++) a.client.send({ type: "changed" });
    const { noteId, sealed } = note();
    expect(await answerTo(a, { noteId, sealed })).toEqual({
      type: "refused",
      reason: "rate_limited",
      noteId,
    });
    await expectDelivery(await joined(), a);
  });

  test("joins again after a restart", async () => {
    const pair = [await joined(), await joined()];
    await relay.restart();
    for (const phone of pair) {
      expect(await phone.next()).toEqual({ type: "disconnected" });
      expect(await phone.next()).toMatchObject({ type: "joined" });
    }
    await expectDelivery(...pair);
  });
});

describe("the Socket.IO adapter", () => {
  runOn(startSocketRelay);

  test("lets nothing that was sent on waking overtake its next join", async () => {
    const [a, b] = [await joined(), await joined()];
    vi.setSystemTime(Date.now() + 3_600_000);
    a.client.send({ type: "note:send", ...note() });
    vi.useRealTimers();
    expect(await a.next()).toEqual({ type: "disconnected" });
    expect(await a.next()).toMatchObject({ type: "joined" });
    await expectDelivery(a, b);
  });
});

describe("the in-memory relay's faults", () => {
  runOn(() => new MemoryRelay());

  test("a dropped ack still delivers the note", async () => {
    const [a, b] = [await joined(), await joined()];
    a.client.dropAcks(true);
    a.client.send({ type: "note:send", ...note() });
    expect(await b.next()).toMatchObject({ type: "note:new" });
    a.client.dropAcks(false);
    await expectDelivery(a, b);
  });

  test("a dead connection takes acked notes and delivers none", async () => {
    const [a, b] = [await joined(), await joined()];
    b.client.goDead();
    expect(b.client.send({ type: "changed" })).toBe(true);
    expect(await answerTo(a)).toMatchObject({ type: "ack" });
    b.client.drop();
    expect(await b.next()).toEqual({ type: "disconnected" });
    expect(await b.next()).toMatchObject({ type: "joined" });
    await expectDelivery(a, b);
  });

  test("an offline phone is away until it is back", async () => {
    const [a, b] = [await joined(), await joined()];
    b.client.setOnline(false);
    expect(await b.next()).toEqual({ type: "disconnected" });
    expect(await answerTo(a)).toMatchObject({ type: "away" });
    b.client.setOnline(true);
    expect(await b.next()).toEqual({ type: "joined", partnerOnline: true });
  });
});
