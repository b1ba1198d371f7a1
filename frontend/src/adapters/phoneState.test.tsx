import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

import { clock } from "./clock";
import { createLifecycle } from "./lifecycle";
import { createNetwork } from "./network";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const lifecycle = createLifecycle((work) => work());
const listeners = new Set();

function become(...states) {
  for (const state of states) {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  }
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-02-14T23:59:45Z") });
  listeners.clear();
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test("the app stays on screen under a system sheet, and is off it in a background launch", () => {
  become("background");
  expect(lifecycle.isOnScreen()).toBe(false);
  const changes = [];
  lifecycle.onChange((onScreen) => changes.push(onScreen));
  become("active", "inactive", "active", "inactive", "background");
  expect(changes).toEqual([true, false]);
});

test("the clock ticks on the minute and on waking, until it is stopped", () => {
  const ticks = [];
  const stop = clock.onTick(() => ticks.push(new Date().toISOString().slice(11, 19)));
  jest.advanceTimersByTime(35_000);
  become("active");
  jest.advanceTimersByTime(60_000);
  stop();
  become("active");
  jest.advanceTimersByTime(120_000);
  expect(ticks).toEqual(["00:00:00", "00:00:20", "00:01:00"]);
});

test("the network reports each change once, also one that happened while the app slept", async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  const network = createNetwork();
  const changes = [];
  network.onChange((online) => changes.push(online));
  await jest.advanceTimersByTimeAsync(0);
  const [[hear]] = addNetworkStateListener.mock.calls;
  hear({ isConnected: false });
  hear({ isConnected: false });
  expect(network.isOnline()).toBe(false);

  become("active");
  await jest.advanceTimersByTimeAsync(0);
  expect(changes).toEqual([false, true]);
});
