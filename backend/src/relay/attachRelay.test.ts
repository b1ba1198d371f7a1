import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";

import fc from "fast-check";
import { io } from "socket.io-client";
import { afterEach, beforeEach, expect, onTestFinished, test } from "vitest";

import { createSocketRelay } from "@/adapters/socketRelay";
import { MAX_SEALED_BYTES, MAX_UNREAD_BYTES } from "@sincewe/protocol/relay";

import { attachRelay } from "./attachRelay";

const sharedId = "0123456789abcdef0123456789abcdef";
const noteId = randomUUID();
let relay;
let url;
let wires;
let lastAddress;

beforeEach(async () => {
  wires = [];
  const http = createServer().on("connection", (wire) => wires.push(wire));
  relay = attachRelay(http);
  http.on("upgrade", (request) => (lastAddress = request.url));
  await once(http.listen(0, "127.0.0.1"), "listening");
  url = `http://127.0.0.1:${http.address().port}`;
});

afterEach(async () => {
  for (const wire of wires) wire.destroy();
  await relay.close();
});

function open(options) {
  const auth = { deviceId: randomUUID(), sharedId };
  const socket = io(url, {
    transports: ["websocket"],
    auth,
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => socket.disconnect());
  return socket;
}

const nextEvent = (socket) =>
  new Promise((resolve) => socket.offAny().onAny((...event) => resolve(event)));

function ask(socket, ...event) {
  socket.emit(...event);
  return nextEvent(socket);
}

async function joined() {
  const socket = open();
  await ask(socket, "join");
  return socket;
}

/** What the server itself holds for the first phone to connect, in the engine and in Node. */
function heldBytes(socket) {
  const { writeBuffer } = relay.sockets.sockets.get(socket.id).conn;
  return writeBuffer.reduce((sum, { data }) => sum + (data?.length ?? 0), wires[0].writableLength);
}

test("takes WebSocket only", async () => {
  const [error] = await once(open({ transports: ["polling"] }), "connect_error");
  expect(error.description).toBe(400);
});

test("refuses a note from a phone that hasn't joined", async () => {
  expect(await ask(open(), "note:send", { noteId, sealed: "AAAA" })).toEqual([
    "refused",
    { reason: "unknown_room", noteId },
  ]);
});

test("refuses a note over the limit, as text or as bytes", async () => {
  const a = await joined();
  for (const sealed of ["A".repeat(MAX_SEALED_BYTES + 4), randomBytes(MAX_SEALED_BYTES + 1)]) {
    expect(await ask(a, "note:send", { noteId, sealed })).toEqual([
      "refused",
      { reason: "too_large", noteId },
    ]);
  }
});

test("the app routes on a hash, and sends text under 4 KB and bytes from there", async () => {
  const partner = await joined();
  const app = createSocketRelay(url);
  onTestFinished(() => app.disconnect());
  await new Promise((resolve) => app.connect({ deviceId: randomUUID(), sharedId }, resolve));

  expect(lastAddress).toContain("room=3eb1bd439947eb76&");
  expect(lastAddress).not.toContain(sharedId);

  app.send({ type: "note:send", noteId, sealed: new Uint8Array(4095) });
  expect((await nextEvent(partner))[1].sealed).toBe("A".repeat(5460));
  app.send({ type: "note:send", noteId, sealed: new Uint8Array(9000).subarray(8, 4104) });
  expect((await nextEvent(partner))[1].sealed).toEqual(Buffer.alloc(4096));
});

test("refuses generated malformed events, and passes none on", async () => {
  const junk = fc.anything({ withTypedArray: true, withNullPrototype: true, maxDepth: 3 });
  const notSealed = junk.filter((value) => typeof value !== "string" && !ArrayBuffer.isView(value));
  const event = fc.oneof(
    fc.tuple(fc.constantFrom("note:send", "note:received", "presence"), junk, junk),
    fc.tuple(fc.constantFrom("error", "ack", "note:new", "__proto__", "constructor", "", 7), junk),
    fc.tuple(fc.constant("note:send"), fc.record({ noteId: junk, sealed: fc.constant("AAAA") })),
    fc.tuple(
      fc.constant("note:send"),
      fc.record({
        noteId: fc.constant(noteId),
        sealed: fc.oneof(notSealed, fc.constantFrom("", "\0", "é", "\\", 'A","more":"A')),
      }),
    ),
    fc.constantFrom(["note:send"], ["note:send", null], ["presence", { notificationsEnabled: 1 }]),
  );
  const partner = await joined();
  const firstHeard = nextEvent(partner);

  for (let seed = 0; seed < 10; seed++) {
    const a = open({ auth: { deviceId: noteId, sharedId } });
    await ask(a, "join");
    for (const malformed of fc.sample(event, { seed, numRuns: 100 })) {
      expect(await ask(a, ...malformed)).toMatchObject(["refused", { reason: "invalid" }]);
    }
    if (seed === 9) a.emit("note:received", { noteId });
  }
  expect(await firstHeard).toEqual(["note:received", { noteId }]);
});

test("passes on a note's own fields alone, however deep the rest is", async () => {
  const [a, b] = [await joined(), await joined()];
  const deep = "[".repeat(100_000) + "]".repeat(100_000);
  a.io.engine.write(`2["note:send",{"noteId":"${noteId}","sealed":"AAAA","more":${deep}}]`);
  expect(await nextEvent(b)).toEqual(["note:new", { noteId, sealed: "AAAA" }]);
});

test.each([
  "9",
  "2{",
  '2["disconnect"]',
  '599-["note:send"]',
  Buffer.alloc(8),
  "2".repeat(600_000),
])("closes the connection that sends broken frame %#, and no other", async (frame) => {
  const [a, b] = [await joined(), await joined()];
  a.io.engine.write(frame);
  await once(a, "disconnect");
  expect(await ask(b, "note:send", { noteId, sealed: "AAAA" })).toEqual(["away", { noteId }]);
});

test("generated frames, whole or damaged, disturb nobody else", async () => {
  const packet = fc
    .tuple(
      fc.constantFrom(
        "",
        "0",
        "1",
        "2",
        "3",
        "5",
        "6",
        "b",
        "40",
        "41",
        "42",
        "43",
        "44",
        "451-",
        "461-",
      ),
      fc.constantFrom("", "", "/,", "/other,", "/__proto__,"),
      fc.constantFrom("", "", "7", "9".repeat(400)),
      fc.oneof(
        fc.string({ unit: "binary" }),
        fc.json(),
        fc.json().map((payload) => `["note:send",${payload}]`),
        fc.json().map((num) => `["note:send",{"sealed":{"_placeholder":true,"num":${num}}}]`),
      ),
    )
    .map((parts) => parts.join(""));
  const truncated = fc.tuple(packet, fc.nat(40)).map(([text, end]) => text.slice(0, end));
  const frames = fc.array(fc.oneof(packet, truncated, fc.uint8Array()), { minLength: 1 });
  const partner = await joined();
  const firstHeard = nextEvent(partner);
  async function sender() {
    const socket = open({ auth: { deviceId: noteId, sharedId } });
    await ask(socket, "join");
    return socket;
  }

  for (const run of fc.sample(frames, { seed: 7, numRuns: 300 })) {
    const { ws } = (await sender()).io.engine.transport;
    for (const frame of run) ws.send(frame);
    ws.close();
    await once(ws, "close");
  }
  (await sender()).emit("changed");
  expect(await firstHeard).toEqual(["changed", {}]);
  await expect.poll(() => relay.engine.clientsCount).toBe(2);
});

test("holds at most 1 MB for a phone that stops reading, and resumes when it reads", async () => {
  const [b, a] = [await joined(), await joined()];
  const photo = { noteId, sealed: randomBytes(MAX_SEALED_BYTES) };
  let received = 0;
  b.on("note:new", () => received++);
  b.io.engine.transport.ws.pause();

  const answers = [];
  for (let sent = 0; sent < 100; sent++) {
    answers.push((await ask(a, "note:send", photo))[0]);
    expect(heldBytes(b)).toBeLessThanOrEqual(MAX_UNREAD_BYTES);
  }
  expect(answers.at(-1)).toBe("away");
  expect(heldBytes(b)).toBeGreaterThan(MAX_SEALED_BYTES);

  // The answers to its own events still fit.
  const answered = once(relay.sockets.sockets.get(b.id), "last");
  for (let sent = 0; sent < 100; sent++) b.emit("note:send", { noteId });
  b.emit("last");
  await answered;

  b.io.engine.transport.ws.resume();
  const acked = answers.filter((answer) => answer === "ack").length;
  await expect.poll(() => received, { timeout: 20_000 }).toBe(acked);
  expect(await ask(a, "note:send", photo)).toEqual(["ack", { noteId }]);
});
