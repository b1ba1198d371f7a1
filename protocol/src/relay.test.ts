import fc from "fast-check";
import { expect, test } from "vitest";

import { readRequest } from "./relay";

const RUNS = { seed: 7, numRuns: 2000 };
const junk = fc.anything({ withTypedArray: true, withNullPrototype: true, maxDepth: 2 });
const base64 = fc.base64String({ minLength: 4, maxLength: 128 });
const event = (type, fields) => fc.record({ type: fc.constant(type), ...fields });

const request = fc.oneof(
  event("note:send", { noteId: fc.uuid(), sealed: base64 }),
  event("note:send", { noteId: fc.uuid(), sealed: fc.uint8Array({ minLength: 1 }) }),
  event("note:received", { noteId: fc.uuid() }),
  event("note:received", { noteId: fc.uuid(), sealed: base64 }),
  event("presence", { notificationsEnabled: fc.boolean() }),
  event("edited", { sealed: base64 }),
  event("restored", { sealed: base64 }),
  event("changed"),
);

test("a request is read as it was sent, without whatever came beside it", () => {
  fc.assert(
    fc.property(request, junk, (sent, extra) => {
      expect(readRequest(sent.type, { ...sent, type: extra, extra })).toEqual(sent);
    }),
    RUNS,
  );
});

test("with any value in any field, only a well-formed request gets through", () => {
  const field = fc.constantFrom("type", "noteId", "sealed", "notificationsEnabled");
  fc.assert(
    fc.property(request, field, junk, (sent, name, value) => {
      const changed = { ...sent, [name]: value };
      const read = readRequest(changed.type, changed);
      if (read === "invalid") return;
      const { type, noteId, sealed, notificationsEnabled = true } = read;
      expect([type, noteId]).toEqual([sent.type, sent.noteId]);
      expect(notificationsEnabled).toBeTypeOf("boolean");
      if (sealed !== undefined && !(sealed instanceof Uint8Array))
        expect(sealed).toMatch(/^[A-Za-z\d+/=]+$/);
    }),
    RUNS,
  );
});
