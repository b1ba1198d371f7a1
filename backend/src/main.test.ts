import { randomUUID } from "node:crypto";

import { afterEach, beforeEach, expect, onTestFailed, onTestFinished, test } from "vitest";

import { createInviteApi } from "@/adapters/inviteApi";
import { createSocketRelay } from "@/adapters/socketRelay";
import { createSupportApi } from "@/adapters/supportApi";

import { createTestDatabase } from "../../dev/server/database";
import { startDatabaseProxy } from "../../dev/server/databaseProxy";
import { spawnReleaseServer } from "../../dev/server/releaseServer";

const PATIENTLY = { timeout: 20_000 };
const claim = { id: "a".repeat(64), secret: "b".repeat(64) };
const message = {
  id: randomUUID(),
  message: "Marked words",
  replyTo: "me@example.com",
  appVersion: "1.0.0",
  platform: "ios",
};
let database;
let link;

beforeEach(async () => {
  database = await createTestDatabase();
  link = await startDatabaseProxy(database.url);
});
afterEach(async () => {
  await link.close();
  await database.drop();
});

async function start(settings) {
  const server = await spawnReleaseServer({
    DATABASE_URL: link.url,
    LOG_LEVEL: "debug",
    ...settings,
  });
  onTestFinished(() => server.stop());
  return server;
}

const health = async ({ url }) => (await fetch(`${url}/health`)).json();

async function joinedPhone({ url }) {
  const relay = createSocketRelay(url);
  const heard = [];
  relay.connect({ deviceId: randomUUID(), sharedId: "c".repeat(32) }, ({ type }) =>
    heard.push(type),
  );
  onTestFinished(() => relay.disconnect());
  await expect.poll(() => heard, PATIENTLY).toContain("joined");
  return { relay, heard };
}

test("says in a line why it can't start", async () => {
  await expect(spawnReleaseServer({})).rejects.toThrow(/^DATABASE_URL is missing.*$/);
  const { port } = await start();
  await expect(start({ PORT: String(port) })).rejects.toThrow(/^PORT is already in use\.$/m);
});

test("relays with the database down, from the start or mid-run, and recovers by itself", async () => {
  link.cut();
  const server = await start();
  const [invites, support] = [createInviteApi(server.url), createSupportApi(server.url)];
  const [a, b] = [await joinedPhone(server), await joinedPhone(server)];
  const parts = { preview: "cHJldmlldw==", rest: "dGhlIHJlc3Q=" };
  const unavailable = { failure: "unavailable", cause: expect.stringContaining("503") };

  for (const outage of [1, 2]) {
    link.cut();
    await expect(support.send(message)).rejects.toMatchObject(unavailable);
    await expect(invites.create(claim, parts)).rejects.toMatchObject(unavailable);
    expect(await health(server)).toEqual({ status: "ok", database: "down" });
    a.relay.send({ type: "note:send", noteId: randomUUID(), sealed: new Uint8Array(40) });
    await expect
      .poll(() => b.heard.filter((type) => type === "note:new"), PATIENTLY)
      .toHaveLength(outage);

    link.mend();
    await support.send(message);
    await invites.create(claim, parts);
    expect(await invites.lookUp(claim.id)).toEqual({ preview: parts.preview });
    expect(await health(server)).toEqual({ status: "ok", database: "up" });
  }

  await fetch(`${server.url}/join/AB3K90?code=AB3K90`);
  await server.stop();
  const log = server.logLines.join("\n");
  expect(log.match(/The database is back/g)).toHaveLength(2);
  expect(log).not.toMatch(/127\.0\.0\.1|Marked|example\.com|aaaa|bbbb|cccc|cHJl|AB3K90/);
});

test("stops when npm, which started it, gets SIGTERM", async () => {
  const settings = { DATABASE_URL: link.url, PATH: process.env.PATH };
  const npm = await spawnReleaseServer(settings, [
    "npm",
    "start",
    "--silent",
    "--offline",
    "--no-update-notifier",
  ]);
  const { pid } = JSON.parse(npm.logLines.at(-1));
  onTestFailed(() => process.kill(pid));

  const stopping = npm.stop();
  await expect.poll(() => npm.logLines.at(-1), PATIENTLY).toContain("Stopping");
  expect(await stopping).toBe(0);
});

test("on SIGTERM, finishes the call under way and lets phones go", async () => {
  const server = await start();
  const phone = await joinedPhone(server);
  const waiting = (event) =>
    database.query(
      "select pid from pg_stat_activity where datname = current_database() and wait_event = $1",
      [event],
    );
  const locked = database
    .query("begin; lock support_messages; select pg_sleep(30)")
    .catch(({ code }) => code);
  await expect.poll(() => waiting("PgSleep"), PATIENTLY).toHaveLength(1);
  const sending = createSupportApi(server.url).send(message);
  await expect.poll(() => waiting("relation"), PATIENTLY).toHaveLength(1);

  const stopping = server.stop();
  await expect.poll(() => phone.heard, PATIENTLY).toContain("disconnected");
  await database.query("select pg_cancel_backend($1)", [(await waiting("PgSleep"))[0].pid]);
  await Promise.all([locked, sending]);
  expect(await stopping).toBe(0);
  expect(await database.dump()).toContain(message.message);
});
