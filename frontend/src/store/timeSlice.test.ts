import { afterEach, expect, test, vi } from "vitest";

import { timeSlice } from "./timeSlice";
import { createWorld } from "../../../dev/testing";

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

/** A job whose every step takes 4 ms. */
async function work(steps, onStep) {
  let now = 0;
  vi.spyOn(performance, "now").mockImplementation(() => now);
  const pause = timeSlice();
  for (let step = 1; step <= steps; step++) {
    now += 4;
    onStep(step);
    await pause();
  }
}

test("waiting tasks run once 10 ms of work have passed, and no sooner", async () => {
  const order = [];
  setImmediate(() => order.push("tap"));
  await work(5, (step) => order.push(step));
  expect(order).toEqual([1, 2, 3, "tap", 4, 5]);
});

test("a job finishes while timers stand still", async () => {
  vi.useFakeTimers();
  const onStep = vi.fn();
  await work(30, onStep);
  expect(onStep).toHaveBeenCalledTimes(30);
});

test("a test's world isn't settled while a job is paused", async () => {
  const world = await createWorld();
  const onStep = vi.fn();
  void work(30, onStep);
  await Promise.all([world.settle(), world.settle()]);
  expect(onStep).toHaveBeenCalledTimes(30);
});
