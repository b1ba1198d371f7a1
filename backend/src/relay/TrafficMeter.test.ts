import { execFileSync } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { promisify } from "node:util";

import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { WebSocket } from "ws";

import { createTestDatabase } from "../../../dev/server/database";
import { spawnReleaseServer } from "../../../dev/server/releaseServer";

const MB = 1024 * 1024;
const LONG = "x".repeat(400_000);
const JOIN = '42["join"]';
let database;
let server;

beforeAll(async () => {
  database = await createTestDatabase();
  server = await spawnReleaseServer({ DATABASE_URL: database.url });
});
afterAll(async () => {
  await server.stop();
  await database.drop();
});

const residentBytes = () => 1024 * Number(execFileSync("ps", ["-o", "rss=", "-p", server.pid]));

function handshake() {
  return `40${JSON.stringify({ deviceId: randomUUID(), sharedId: randomBytes(16).toString("hex") })}`;
}

function openWebSocket(query = "") {
  const socket = new WebSocket(`${server.url}/socket.io/?EIO=4&transport=websocket${query}`);
  onTestFinished(() => socket.terminate());
  return socket;
}

async function connected() {
  const socket = openWebSocket();
  await once(socket, "message");
  socket.send(handshake());
  await once(socket, "message");
  return socket;
}

/** Sends until the relay hangs up, or `times` if it never does. Gives the number sent. */
async function repeat(socket, method, frame, times) {
  const send = promisify(socket[method].bind(socket));
  let sent = 0;
  try {
    for (; sent < times; sent++) await send(frame);
  } catch (error) {
    expect(error.message).toMatch(/EPIPE|ECONNRESET|not open/);
  }
  return sent;
}

// First, while no other test's garbage could hide a rise.
test("the server's memory stays flat however many clients stop reading", async () => {
  async function flood(clients) {
    for (let client = 0; client < clients; client++) {
      const socket = await connected();
      socket.pause();
      await repeat(socket, "send", `40/${LONG},`, 40);
    }
  }
  // The heap first grows to its working size.
  await flood(10);
  const before = residentBytes();
  await flood(20);
  expect(residentBytes() - before).toBeLessThan(64 * MB);
});

test.each([
  ["long names, which Socket.IO repeats back", "send", `40/${LONG},`, 500],
  ["short names", "send", "40/x,", 300_000],
  ["events", "send", JOIN, 300_000],
  ["heartbeats", "send", "3", 300_000],
  ["long heartbeats", "send", `3${LONG}`, 500],
  ["WebSocket pings", "ping", "x".repeat(125), 300_000],
])("a client that reads nothing and repeats %s is dropped", async (_, method, frame, times) => {
  const socket = await connected();
  socket.pause();
  expect(await repeat(socket, method, frame, times)).toBeLessThan(times);
});

test("a connection gets one handshake, so that another can't reset its limits", async () => {
  const socket = await connected();
  socket.send("41");
  await fetch(`${server.url}/health`);
  socket.send(handshake());
  await expect.poll(() => socket.readyState, { timeout: 5000 }).toBe(WebSocket.CLOSED);
});

test("a session can't move to a second WebSocket, which nothing would meter", async () => {
  const [opening] = await once(openWebSocket(), "message");
  const { sid } = JSON.parse(opening.subarray(1));
  await expect(once(openWebSocket(`&sid=${sid}`), "open")).rejects.toThrow("400");
});
