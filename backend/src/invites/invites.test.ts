import { randomBytes } from "node:crypto";

import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { createInviteApi } from "@/adapters/inviteApi";

import { startTestServer } from "../../../dev/server/testServer";
import { DAY_MS, HOUR_MS } from "../time";

const hex = () => randomBytes(32).toString("hex");
const sealed = () => randomBytes(90).toString("base64");
const failureOf = (call) =>
  call.then(
    () => "none",
    (error) => error.failure,
  );
const tally = (values) =>
  values.reduce((sum, value) => ({ ...sum, [value]: (sum[value] ?? 0) + 1 }), {});
const many = (length, call) => Promise.all(Array.from({ length }, (_, index) => call(index)));

describe("an invite", () => {
  let server;
  let api;

  beforeAll(async () => {
    server = await startTestServer();
    api = createInviteApi(server.url);
  });
  afterAll(() => server.close());

  async function invite() {
    const id = hex();
    const inviter = { id, secret: hex() };
    const parts = { preview: sealed(), rest: sealed() };
    const { expiresAt } = await api.create(inviter, parts);
    return { id, inviter, joiner: { id, secret: hex() }, reply: sealed(), expiresAt, ...parts };
  }

  async function storedParts(id) {
    const [row] = await server.database.query(
      "select preview, rest, reply from invites where id = $1",
      [id],
    );
    return Object.keys(row).filter((part) => row[part] !== null);
  }

  test("hands each side its part, erases it once saved, and bears every call twice", async () => {
    const { id, inviter, joiner, preview, rest, reply, expiresAt } = await invite();
    const twice = async (call, answer) =>
      expect([await call(), await call()]).toEqual([answer, answer]);
    expect(expiresAt).toBe(server.clock.time + 48 * HOUR_MS);
    server.clock.time += HOUR_MS;

    await twice(() => api.create(inviter, { preview, rest }), { expiresAt });
    await twice(() => api.progress(inviter), { status: "open" });
    await twice(() => api.lookUp(id), { preview });
    await twice(() => api.accept(joiner, reply), { rest });
    expect(await storedParts(id)).toEqual(["rest", "reply"]);

    await twice(() => api.confirmSaved(joiner), undefined);
    expect(await storedParts(id)).toEqual(["reply"]);
    await twice(() => api.progress(inviter), { status: "accepted", reply });
    await twice(() => api.confirmSaved(inviter), undefined);
    expect(await storedParts(id)).toEqual([]);
    expect(await api.progress(inviter)).toEqual({ status: "accepted", reply: null });
    expect(await failureOf(api.lookUp(id))).toBe("used");
  });

  test("goes to exactly one of 50 who accept at once", async () => {
    const { id, inviter } = await invite();
    const replies = Array.from({ length: 50 }, sealed);
    const failures = await many(50, (index) =>
      failureOf(api.accept({ id, secret: hex() }, replies[index])),
    );
    expect(tally(failures)).toEqual({ none: 1, used: 49 });
    expect((await api.progress(inviter)).reply).toBe(replies[failures.indexOf("none")]);
  });

  test("is either accepted or cancelled when both race, and both sides hear the same", async () => {
    await many(20, async () => {
      const { inviter, joiner, reply } = await invite();
      const [failure, { status }] = await Promise.all([
        failureOf(api.accept(joiner, reply)),
        api.cancel(inviter),
      ]);
      expect(["none accepted", "expired expired"]).toContain(`${failure} ${status}`);
    });
  });

  test("expires at 48 hours, loses its parts to the sweep, and is forgotten at 30 days", async () => {
    const { id, inviter, joiner, preview, reply, expiresAt } = await invite();
    server.clock.time = expiresAt - 1;
    await server.sweep();
    expect(await api.lookUp(id)).toEqual({ preview });

    server.clock.time = expiresAt;
    expect(await failureOf(api.lookUp(id))).toBe("expired");
    expect(await failureOf(api.accept(joiner, reply))).toBe("expired");
    expect(await api.progress(inviter)).toEqual({ status: "expired" });
    await server.sweep();
    expect(await storedParts(id)).toEqual([]);

    server.clock.time += 28 * DAY_MS - 1;
    await server.sweep();
    expect(await failureOf(api.lookUp(id))).toBe("expired");
    server.clock.time += 1;
    await server.sweep();
    expect(await failureOf(api.lookUp(id))).toBe("unknown");
  });

  test("keeps a reply that nobody collects for a year, and no longer", async () => {
    const { inviter, joiner, reply } = await invite();
    await api.accept(joiner, reply);
    server.clock.time += 364 * DAY_MS;
    await server.sweep();
    expect(await api.progress(inviter)).toEqual({ status: "accepted", reply });

    server.clock.time += DAY_MS;
    await server.sweep();
    expect(await failureOf(api.progress(inviter))).toBe("unknown");
  });

  test("once accepted, waits past 48 hours for both phones, and can't be cancelled", async () => {
    const { inviter, joiner, rest, reply } = await invite();
    await api.accept(joiner, reply);
    server.clock.time += 20 * DAY_MS;
    await server.sweep();
    expect(await api.accept(joiner, sealed())).toEqual({ rest });
    expect(await api.cancel(inviter)).toEqual({ status: "accepted", reply });
  });

  test("is erased at once when cancelled, and a late repeat doesn't bring it back", async () => {
    const { id, inviter, preview, rest } = await invite();
    expect(await api.cancel(inviter)).toEqual({ status: "expired" });
    await api.create(inviter, { preview, rest });
    expect(await storedParts(id)).toEqual([]);
    expect(await failureOf(api.lookUp(id))).toBe("expired");
  });

  test("can't be replaced, watched, erased or cancelled with the code alone", async () => {
    const { id, joiner: other, preview } = await invite();
    expect(await failureOf(api.create(other, { preview: sealed(), rest: sealed() }))).toBe("taken");
    for (const call of [api.progress, api.confirmSaved, api.cancel]) {
      expect(await failureOf(call(other))).toBe("unknown");
    }
    expect(await api.lookUp(id)).toEqual({ preview });
  });

  test("leaves no secret in the database, and nothing of itself in the log", async () => {
    const { id, inviter, joiner, rest, reply } = await invite();
    await api.accept(joiner, reply);
    const stored = await server.database.dump();
    const logged = server.logLines.join("");
    expect(stored).toContain(id);
    expect(logged).toContain("/v1/invites/accept");
    for (const text of [inviter.secret, joiner.secret, "127.0.0.1"])
      expect(stored + logged).not.toContain(text);
    for (const text of [id, rest, reply]) expect(logged).not.toContain(text);
  });

  test.each([
    { id: "AB3K90" },
    { secret: "" },
    { preview: "not base64" },
    { rest: "A".repeat(8196) },
  ])("is refused with malformed field %#", async (wrong) => {
    const fields = { id: hex(), secret: hex(), preview: sealed(), rest: sealed(), ...wrong };
    expect(await failureOf(api.create(fields, fields))).toBe("invalid");
  });
});
