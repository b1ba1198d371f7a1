import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";

import { afterEach, beforeEach, expect, test } from "vitest";

import { createSupportApi } from "@/adapters/supportApi";

import { startTestServer } from "../../../dev/server/testServer";
import { DAY_MS } from "../time";

let server;

beforeEach(async () => {
  server = await startTestServer({ SUPPORT_MESSAGES_PER_HOUR: "10" });
});
afterEach(() => server.close());

function send(fields) {
  const message = {
    id: randomUUID(),
    message: "Hello",
    replyTo: null,
    appVersion: "1.0.0 (4)",
    platform: "ios",
  };
  return createSupportApi(server.url).send({ ...message, ...fields });
}

const stored = () => server.database.query("select message, reply_to from support_messages");

function operate(...words) {
  const env = { ...process.env, DATABASE_URL: server.database.url };
  return promisify(execFile)("npm", ["run", "-s", "support", "-w", "backend", "--", ...words], {
    env,
  });
}

test("stores a message once however often it is sent, with its latest words", async () => {
  const id = randomUUID();
  await Promise.all([send({ id }), send({ id }), send({ id })]);
  await send({ id, message: " Hello again\n", replyTo: " 민지@예시.한국 " });
  expect(await stored()).toEqual([{ message: "Hello again", reply_to: "민지@예시.한국" }]);
});

test("keeps any text as text", async () => {
  const messages = ["'); drop table invites; --", "👩‍❤️‍👨".repeat(4000)];
  for (const message of [...messages, "a\0b"]) await send({ message, replyTo: " " });
  expect(await stored()).toEqual(
    [...messages, "a\uFFFDb"].map((message) => ({ message, reply_to: null })),
  );
});

test("refuses what is empty, too long or malformed", async () => {
  const wrong = [
    { message: " \n" },
    { message: "a".repeat(4001) },
    { replyTo: "me@home" },
    { id: "1" },
    { platform: "web" },
  ];
  for (const fields of wrong)
    await expect(send(fields)).rejects.toMatchObject({ failure: "invalid" });
  expect(await stored()).toEqual([]);
});

test("limits the messages from an address, not counting tries while it is down", async () => {
  server.databaseLink.cut();
  for (let tries = 0; tries < 12; tries++)
    await expect(send()).rejects.toMatchObject({ failure: "unavailable" });
  server.databaseLink.mend();
  for (let sent = 0; sent < 10; sent++) await send();
  await expect(send()).rejects.toMatchObject({ failure: "rate_limited" });
});

test("erases a message after 180 days", async () => {
  await send();
  server.clock.time += 180 * DAY_MS - 1;
  await server.sweep();
  expect(await stored()).toHaveLength(1);
  server.clock.time += 1;
  await server.sweep();
  expect(await stored()).toEqual([]);
});

test("the operator reads messages as plain text, and deletes them", async () => {
  const id = randomUUID();
  server.clock.time = Date.UTC(2027, 0, 7);
  await send({
    id,
    message: "Hi 👩‍❤️‍👨\x1b[2J\x9b\r\nNo reply address\u202e",
    replyTo: "a\x07@example.com",
  });
  expect((await operate()).stdout.trimEnd().split("\n")).toEqual([
    `${id}  2027-01-07T00:00:00.000Z  ios 1.0.0 (4)`,
    "Reply to a\\u0007@example.com",
    "> Hi 👩‍❤️‍👨\\u001b[2J\\u009b",
    "> No reply address\\u202e",
  ]);

  await expect(operate("delete", id, id)).rejects.toMatchObject({
    stdout: `Deleted ${id}.\n`,
    stderr: expect.stringContaining(`No message has the id ${id}.`),
  });
  expect(await stored()).toEqual([]);
});
