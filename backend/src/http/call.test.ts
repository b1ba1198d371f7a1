import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";

import { startTestServer } from "../../../dev/server/testServer";

const INVITE_CALLS = ["create", "look-up", "accept", "progress", "confirm-saved", "cancel"];
const FIELDS = [
  "id",
  "secret",
  "preview",
  "rest",
  "reply",
  "message",
  "replyTo",
  "platform",
  "token",
  "alert",
  "note",
];
let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each(["support", "push", ...INVITE_CALLS.map((name) => `invites/${name}`)])(
  "/v1/%s answers any malformed body with invalid",
  async (route) => {
    const deep = "[".repeat(50_000) + "]".repeat(50_000);
    const generated = fc.oneof(
      fc.jsonValue(),
      fc.dictionary(fc.constantFrom(...FIELDS), fc.jsonValue()),
    );
    const bodies = [
      ...["", "{", deep, '{"id":{"toString":1}}', JSON.stringify({ id: "a".repeat(300_000) })],
      ...FIELDS.map((field) => `{"${field}":${deep}}`),
      ...fc.sample(generated, { seed: 7, numRuns: 30 }).map((value) => JSON.stringify(value)),
    ];
    for (const body of bodies) {
      const headers = { "content-type": "application/json" };
      const response = await fetch(`${server.url}/v1/${route}`, { method: "POST", headers, body });
      expect([response.status, await response.json()], body.slice(0, 80)).toEqual([
        400,
        { failure: "invalid" },
      ]);
    }
  },
);
