import { AppRegistry } from "react-native";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { expeditedWork } from "../../../modules/expedited-work";
import { log } from "../log";
import { BackgroundTime } from "./BackgroundTime";

vi.mock("react-native", () => ({ AppRegistry: { registerHeadlessTask: vi.fn() } }));
vi.mock("../../../modules/expedited-work", () => ({ expeditedWork: {} }));
vi.mock("../clock", () => ({ clock: { now: () => Date.now() } }));
vi.mock("../log", () => ({ log: { error: vi.fn() } }));

const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
let queued;
let finish;
let catchUp;

/** Runs the oldest job that is queued, and gives how long it kept the app alive. */
async function runJob() {
  const start = Date.now();
  const task = AppRegistry.registerHeadlessTask.mock.lastCall[1]();
  const duration = task({ payload: queued.shift() }).then(() => Date.now() - start);
  await vi.runAllTimersAsync();
  return duration;
}

beforeEach(() => {
  vi.useFakeTimers();
  queued = [];
  expeditedWork.runWhenOnline = async (_, payload) => queued.push(payload);
  const time = new BackgroundTime();
  finish = time.finish;
  catchUp = vi.fn(() => finish(() => wait(700)));
  time.registerTask({ catchUp });
});
afterEach(() => vi.useRealTimers());

test("one job lasts until the last work has ended, and later work gets another", async () => {
  const failure = finish(() => wait(1000).then(() => Promise.reject(new Error("No room")))).catch(
    String,
  );
  const later = wait(500).then(() => finish(() => wait(2000).then(() => "sent")));
  expect(await runJob()).toBe(2500);
  expect([await failure, await later, queued]).toEqual(["Error: No room", "sent", []]);
  expect(catchUp).not.toHaveBeenCalled();

  await finish(async () => undefined);
  expect(queued).toHaveLength(1);
});

test("a job that had to wait for a network sends what was left, and queues no other", async () => {
  for (let tries = 0; tries < 3; tries++) await finish(async () => "offline");
  await vi.advanceTimersByTimeAsync(60_000);
  expect(await runJob()).toBe(700);
  expect(catchUp).toHaveBeenCalledOnce();
  expect(queued).toEqual([]);
});

test("work runs though no job can be queued, and the next asks again", async () => {
  expeditedWork.runWhenOnline = vi.fn().mockRejectedValue(new Error("No context"));
  expect([await finish(async () => 1), await finish(async () => 2)]).toEqual([1, 2]);
  expect(log.error).toHaveBeenCalledTimes(2);
});
