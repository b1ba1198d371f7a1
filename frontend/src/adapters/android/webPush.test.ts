import { randomUUID } from "node:crypto";

import { AppRegistry } from "react-native";
import { afterAll, beforeAll, beforeEach, expect, test, vi } from "vitest";

import { APP_ID } from "@/constants/appIds";
import { readSubscription } from "@sincewe/protocol/webPush";

import { startTestServer } from "../../../../dev/server/testServer";
import { unifiedPush } from "../../../modules/unified-push";
import { log } from "../log";
import { createWebPush } from "./webPush";

vi.mock("react-native", () => ({ AppRegistry: { registerHeadlessTask: vi.fn() } }));
vi.mock("../../../modules/unified-push", () => ({ unifiedPush: {} }));
vi.mock("../log", () => ({ log: { error: vi.fn() } }));

const NTFY = "io.heckel.ntfy";
const SETTINGS = { publicKey: "K".repeat(87), hosts: ["play.test", "ntfy.test"] };
const lifecycle = { finishInBackground: (work) => work() };
let server;
let push;

/** As the connector does it, a subscription keeps its keys until it is unregistered. */
function install(hosts) {
  let current = null;
  let generation = 0;
  Object.assign(unifiedPush, {
    distributors: async () => ({ installed: Object.keys(hosts), current }),
    async register(distributor, publicKey) {
      expect(publicKey).toBe(SETTINGS.publicKey);
      const host = hosts[distributor];
      if (host === "silent") throw new Error("Timed out");
      if (host === "refuses") return null;
      current = distributor;
      const keys = { p256dh: "B".repeat(87), auth: String(generation).padStart(22, "A") };
      return { endpoint: `https://${host}/phone`, keys };
    },
    async unregister() {
      current = null;
      generation++;
    },
  });
  return hosts;
}

const hostOf = (token) => token && new URL(readSubscription(token).endpoint).host;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => {
  server.pushSender.webPushSettings = SETTINGS;
  push = createWebPush(server.url, lifecycle);
  log.error.mockClear();
});
afterAll(() => server.close());

test.each([
  ["play.test", { [APP_ID]: "play.test" }],
  ["ntfy.test", { [APP_ID]: "play.test", [NTFY]: "ntfy.test" }],
  ["play.test", { [APP_ID]: "play.test", [NTFY]: "unlisted.test" }],
  ["play.test", { [APP_ID]: "play.test", [NTFY]: "silent" }],
  [null, { [APP_ID]: "refuses", [NTFY]: "unlisted.test" }],
  [null, { [APP_ID]: "refuses" }],
])("subscribes at %s with the distributors %o", async (host, distributors) => {
  install(distributors);
  expect(hostOf(await push.register())).toBe(host);
});

test("keeps its token through a new distributor and a silent spell, until it unregisters", async () => {
  const hosts = install({ [APP_ID]: "play.test" });
  const token = await push.register();
  Object.assign(hosts, { [NTFY]: "ntfy.test", [APP_ID]: "silent" });
  await expect(push.register()).rejects.toThrow("Timed out");
  hosts[APP_ID] = "play.test";
  expect(await push.register()).toBe(token);
  expect(await push.notifyPartner({ token, alert: true })).toBe("sent");

  // The registration is still under way when the two part.
  await Promise.all([push.register(), push.unregister()]);
  expect(await unifiedPush.distributors()).toMatchObject({ current: null });
  expect(hostOf(await push.register())).toBe("ntfy.test");
});

test("has no token if the server sends no Web Push", async () => {
  install({ [APP_ID]: "play.test" });
  delete server.pushSender.webPushSettings;
  expect(await push.register()).toBeNull();
});

async function taskHeardBy(listener) {
  await push.registerTask({ start: () => Promise.resolve().then(() => push.onNote(listener)) });
  return AppRegistry.registerHeadlessTask.mock.lastCall[1]();
}

test("the task starts the app, and ends only once its listener has", async () => {
  const heard = [];
  const task = await taskHeardBy(async (note) => {
    await new Promise((resolve) => setTimeout(resolve));
    heard.push(note);
  });
  const note = { noteId: randomUUID(), sealed: "c2VhbGVk" };
  for (const payload of [note, {}, { ...note, noteId: "../key" }, null])
    await task({ payload: JSON.stringify(payload) });
  expect(heard).toEqual([note, null, null, null]);
});

test.each(["{}", "not JSON"])(
  "a task that fails on %s is logged, and still ends",
  async (payload) => {
    const task = await taskHeardBy(() => Promise.reject(new Error("Disk full")));
    await task({ payload });
    expect(log.error).toHaveBeenCalledOnce();
  },
);
