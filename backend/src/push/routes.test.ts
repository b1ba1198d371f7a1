import { randomUUID } from "node:crypto";

import { expect, onTestFinished, test } from "vitest";

import { postPush } from "@/adapters/postPush";

import { startTestServer } from "../../../dev/server/testServer";

test("passes on well-formed pushes up to the limit, and keeps no trace of them", async () => {
  const server = await startTestServer({ PUSHES_PER_MINUTE: "3" });
  onTestFinished(() => server.close());
  const token = "ab12".repeat(16);
  const alert = { token, alert: true, note: { noteId: randomUUID(), sealed: "c2VhbGVkIG5vdGU=" } };
  const silent = { token, alert: false };

  expect(await postPush(server.url, { token: `${token}/../other`, alert: true })).toBe(
    "unavailable",
  );
  expect(await postPush(server.url, alert)).toBe("sent");
  expect(await postPush(server.url, silent)).toBe("sent");
  expect(await postPush(server.url, silent)).toBe("unavailable");

  expect(server.pushes).toEqual([alert, silent]);
  const traces = server.logLines.join("") + (await server.database.dump());
  for (const text of [token, ...Object.values(alert.note)]) expect(traces).not.toContain(text);
});
