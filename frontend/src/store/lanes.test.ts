import { expect, test } from "vitest";

import { createLanes } from "./lanes";

const pause = () => new Promise((resolve) => setImmediate(resolve));

test("a lane keeps its order and outlives a failure", async () => {
  const { inTurn } = createLanes();
  const order = [];
  const slow = inTurn("a", async () => {
    await pause();
    order.push("slow");
    throw new Error("no");
  });
  await Promise.all([
    expect(slow).rejects.toThrow("no"),
    inTurn("a", async () => order.push("quick")),
  ]);
  expect(order).toEqual(["slow", "quick"]);
});

test("calls made during a run share exactly one more", async () => {
  const { onceMore } = createLanes();
  let runs = 0;
  const job = async () => {
    runs += 1;
    await pause();
    await pause();
  };
  const first = onceMore("a", job);
  await pause();
  await Promise.all([first, onceMore("a", job), onceMore("a", job), onceMore("a", job)]);
  expect(runs).toBe(2);
});
