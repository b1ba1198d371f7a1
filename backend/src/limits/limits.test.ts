import { randomBytes } from "node:crypto";

import pg from "pg";
import { expect, onTestFinished, test } from "vitest";

import { startTestServer } from "../../../dev/server/testServer";
import { HOUR_MS, MINUTE_MS } from "../time";
import { isLocalProxy } from "./caller";

const CARRIER = "198.51.100.1";
const hex = () => randomBytes(32).toString("hex");
const newInvite = () => ({ id: hex(), secret: hex(), preview: "AAAA", rest: "AAAA" });
const addressOf = (index) => `192.0.2.${index}`;

/** Makes the calls at once, and counts each status. */
async function tally(length, call) {
  const statuses = await Promise.all(Array.from({ length }, (_, index) => call(index)));
  return statuses.reduce((sum, status) => ({ ...sum, [status]: (sum[status] ?? 0) + 1 }), {});
}

/** Each call comes from loopback, as through a local proxy that forwards `from`. */
async function start(settings = {}) {
  const server = await startTestServer(settings);
  onTestFinished(() => server.close());
  const send = (route, body, from = CARRIER, signal = undefined) =>
    fetch(`${server.url}/v1/${route}`, {
      method: "POST",
      headers: { "content-type": "application/json", "x-forwarded-for": from },
      body: JSON.stringify(body),
      signal,
    });
  const post = async (...call) => (await send(...call)).status;
  const { id, ...rest } = newInvite();
  await post("invites/create", { id, ...rest }, "203.0.113.1");
  return {
    server,
    id,
    send,
    post,
    guess: (from) => post("invites/look-up", { id: hex() }, from),
    lookUp: (from) => post("invites/look-up", { id }, from),
  };
}

test.each([
  ["each on an address of their own", addressOf],
  ["all on one carrier's address", () => CARRIER],
])("with no setting, honest use passes: %s", async (_, from) => {
  const { post, guess, lookUp } = await start();
  const push = (index) => post("push", { token: hex(), alert: true }, from(index));
  expect(await tally(100, (i) => post("invites/create", newInvite(), from(i)))).toEqual({
    200: 100,
  });
  expect(await tally(200, push)).toEqual({ 200: 200 });
  expect(await tally(50, (index) => guess(from(index)))).toEqual({ 404: 50 });
  expect(await lookUp(from(0))).toBe(200);
});

test("a guesser gets 60 answers and then one a minute, and locks out no other address", async () => {
  const { server, id, send, guess, lookUp } = await start();
  expect(await tally(100, () => guess())).toEqual({ 404: 60, 429: 40 });
  const refusal = await send("invites/look-up", { id });
  expect([refusal.status, refusal.headers.get("retry-after")]).toEqual([429, "60"]);
  expect(await lookUp(addressOf(1))).toBe(200);

  server.clock.time += 3 * MINUTE_MS;
  await server.sweep();
  expect(await tally(10, () => guess())).toEqual({ 404: 3, 429: 7 });
  server.clock.time += 5 * HOUR_MS;
  expect(await tally(100, () => guess())).toEqual({ 404: 60, 429: 40 });
});

test("right codes never count, all at once or dropped mid-call", async () => {
  const { server, id, send, guess, lookUp } = await start({ WRONG_CODES_BURST: "10" });
  expect(await tally(50, () => lookUp())).toEqual({ 200: 50 });

  const lock = new pg.Client(server.database.url);
  await lock.connect();
  await lock.query("begin; lock invites");
  const drop = new AbortController();
  const calls = Array.from({ length: 10 }, () =>
    send("invites/look-up", { id }, CARRIER, drop.signal),
  );
  const waiting = "select from pg_locks where relation = 'invites'::regclass and not granted";
  await expect.poll(async () => (await lock.query(waiting)).rowCount, { timeout: 4000 }).toBe(10);
  drop.abort();
  await Promise.allSettled(calls);
  await lock.end();

  expect(await tally(11, () => guess())).toEqual({ 404: 10, 429: 1 });
});

test("wrong codes count by either route, and an invite can't be taken past the limit", async () => {
  const { id, post, guess, lookUp } = await start({ WRONG_CODES_BURST: "10" });
  const own = newInvite();
  await post("invites/create", own);
  const accept = (id) => post("invites/accept", { id, secret: hex(), reply: "AAAA" });
  expect(await tally(10, (index) => (index % 2 ? guess() : accept(hex())))).toEqual({ 404: 10 });

  expect(await accept(id)).toBe(429);
  expect(await lookUp(addressOf(1))).toBe(200);
  expect(await post("invites/progress", own)).toBe(200);
});

test.each([
  ["in front of the one that a local proxy adds", {}, (i) => `${addressOf(i)}, ${CARRIER}`, 10],
  ["within one IPv6 /56", {}, (index) => `2001:db8:0:${index.toString(16)}::1`, 10],
  ["that are no addresses", {}, (index) => `name-${index}`, 10],
  ["where there is no proxy", { PROXY_HOPS: "0" }, addressOf, 10],
  ["that a local proxy passes on unchecked", {}, addressOf, 100],
])("guessing stays bounded under addresses %s", async (_, settings, from, answered) => {
  const { guess } = await start({ WRONG_CODES_BURST: "10", ...settings });
  expect(await tally(120, (i) => guess(from(i)))).toEqual({ 404: answered, 429: 120 - answered });
});

test("callers behind a declared proxy share no limit", async () => {
  const { guess } = await start({ WRONG_CODES_BURST: "10", PROXY_HOPS: "1" });
  expect(await tally(120, (index) => guess(addressOf(index)))).toEqual({ 404: 120 });
});

test("only a peer on loopback or a private network is taken for a proxy", () => {
  const local = ["127.0.0.1", "::1", "::ffff:127.0.0.1", "172.17.0.1", "10.0.0.2", "fd00::1"];
  const peers = [...local, CARRIER, `::ffff:${CARRIER}`, "100.64.0.1", "2001:db8::1", undefined];
  expect(peers.filter((address) => isLocalProxy(address, 0))).toEqual(local);
});

test("an address gets 100 new invites at once, and tries during an outage are free", async () => {
  const { server, post } = await start();
  const create = () => post("invites/create", newInvite());
  server.databaseLink.cut();
  expect(await tally(5, create)).toEqual({ 503: 5 });
  server.databaseLink.mend();
  expect(await tally(105, create)).toEqual({ 200: 100, 429: 5 });
});

test("one sender gets 120 pushes a minute to a phone, and uses up nobody else's", async () => {
  const { post } = await start();
  const push = { token: hex(), alert: true };
  expect(await tally(125, () => post("push", push))).toEqual({ 200: 120, 429: 5 });
  expect(await post("push", push, addressOf(1))).toBe(200);
  expect(await post("push", { ...push, token: hex() })).toBe(200);
});

test("an Android phone counts as one, however its token is spelt", async () => {
  const { post } = await start({ PUSHES_TO_ONE_PHONE_PER_MINUTE: "3" });
  // The last character of the secret has four bits to spare.
  const token = (index) =>
    `https://push.test/phone?try=${index}#${"B".repeat(87)}.${"A".repeat(21)}${"ABCDE"[index]}`;
  const push = (index) => post("push", { token: token(index), alert: true });
  expect(await tally(5, push)).toEqual({ 200: 3, 429: 2 });
});
