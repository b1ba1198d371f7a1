import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { stampChanges } from "./changes";
import { valuesOf } from "./ledger";
import { merge } from "./merge";
import { readAll } from "./read";
import { isStamp, stampAfter, ZERO_STAMP } from "./stamp";

const at = (time, device = "aaaaaaaa") => stampAfter(ZERO_STAMP, time, device);
const edit = (time, values, device) =>
  stampChanges({}, { dates: { trip: values } }, at(time, device));

describe("merging", () => {
  const values = fc.dictionary(fc.constantFrom("title", "date", "fromTheFuture"), fc.nat(2));
  const change = fc
    .tuple(
      fc.constantFrom("dates", "pets"),
      fc.constantFrom("a", "b"),
      fc.option(values),
      fc.integer({ min: 1, max: 6 }),
    )
    .map(([table, id, fields, time]) => stampChanges({}, { [table]: { [id]: fields } }, at(time)));
  const ledger = fc.array(change).map((changes) => changes.reduce(merge, {}));
  const holds = (law) =>
    fc.assert(fc.property(ledger, ledger, ledger, law), { seed: 7, numRuns: 500 });

  test("is commutative", () => holds((a, b) => void expect(merge(a, b)).toEqual(merge(b, a))));

  test("is associative", () =>
    holds((a, b, c) => void expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)))));

  test("changes nothing the second time", () =>
    holds((a, b) => {
      const both = merge(a, b);
      expect(merge(both, structuredClone(b))).toBe(both);
    }));
});

describe("a record", () => {
  const made = edit(1, { title: "Trip", date: "2027-05-01", createdAt: 1 });

  test("keeps both partners' edits of different fields, and the later edit of one", () => {
    const merged = [
      edit(3, { title: "Lisbon" }),
      edit(2, { title: "Porto", date: "2027-06-01" }, "bbbbbbbb"),
    ].reduce(merge, made);
    expect(valuesOf(merged.dates.trip)).toEqual({
      title: "Lisbon",
      date: "2027-06-01",
      createdAt: 1,
    });
  });

  test("leaves only a stamp when deleted", () => {
    expect(merge(made, edit(2, null)).dates.trip).toEqual({ fields: {}, deleted: at(2) });
  });

  test("stays deleted after a late edit, and returns only when made again", () => {
    const deleted = [edit(2, null), edit(3, { title: "Late" })].reduce(merge, made);
    expect(readAll(deleted.dates)).toEqual([]);

    const whole = { title: "Late", date: "2027-05-01", createdAt: 1 };
    const restored = merge(deleted, stampChanges(deleted, { dates: { trip: whole } }, at(4)));
    expect(readAll(restored.dates)).toEqual([{ id: "trip", ...whole }]);
  });
});

test("a stamp is later than any seen, however wrong the clock", () => {
  let latest = at(4e12, "ffffffff");
  for (let step = 0; step < 70_000; step++) {
    const stamp = stampAfter(latest, step % 2 ? -5 : 1e12, "00000000");
    if (stamp <= latest || !isStamp(stamp)) expect.unreachable(`${stamp} follows ${latest}`);
    latest = stamp;
  }
  expect(latest > at(4e12 + 1, "00000000")).toBe(true);
});
