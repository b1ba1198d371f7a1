import { expect, test } from "vitest";

import { createLocks } from "./locks";

const pause = () => new Promise((resolve) => setImmediate(resolve));

test("a lock keeps its order and outlives a failure", async () => {
  const { runExclusive } = createLocks();
  const order = [];
  const slow = runExclusive("storage", async () => {
    await pause();
    order.push("slow");
    throw new Error("no");
  });
  await Promise.all([
    expect(slow).rejects.toThrow("no"),
    runExclusive("storage", async () => order.push("quick")),
  ]);
  expect(order).toEqual(["slow", "quick"]);
});

test("calls made during a run share exactly one more", async () => {
  const { coalesce } = createLocks();
  let runs = 0;
  const job = async () => {
    runs += 1;
    await pause();
    await pause();
  };
  const first = coalesce("a", job);
  await pause();
  await Promise.all([first, coalesce("a", job), coalesce("a", job), coalesce("a", job)]);
  expect(runs).toBe(2);
});
