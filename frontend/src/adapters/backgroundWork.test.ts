import { randomUUID } from "node:crypto";

import { registerTaskAsync } from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { expect, test, vi } from "vitest";

import { plusDays } from "@/domain/calendar";
import { readCounterFace } from "@/store/widgets/readFaces";

import { startBackgroundWork } from "./backgroundWork";
import { createApplePush } from "./ios/applePush";
import { createPhone } from "../../../dev/testing";

vi.mock("expo-task-manager", () => ({ defineTask: vi.fn() }));
vi.mock("expo-notifications", () => ({
  BackgroundNotificationTaskResult: { NewData: "new data" },
  registerTaskAsync: vi.fn(),
}));
vi.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success" },
  registerTaskAsync: async () => undefined,
}));

function taskOn(phone, name) {
  const push = createApplePush(phone.services.serverUrl);
  startBackgroundWork(phone.services, { registerTasks: push.registerTask });
  const [, task] = defineTask.mock.calls.findLast(([defined]) => defined === name);
  return { push, run: (payload) => task({ data: { notification: null, data: payload } }) };
}

test.each([
  ["catch-up", "success"],
  ["catch-up-on-push", "new data"],
])("the %s task has written the widget by the time it answers", async (name, answer) => {
  const { phone } = await createPhone({ counter: { days: 99 } });
  const { run } = taskOn(phone, name);
  await phone.widgetFiles.remove("counter");

  expect(await run({})).toBe(answer);
  const face = await readCounterFace(phone.widgetFiles, plusDays(phone.today(), 1), "small");
  expect(Object.values(face.slots)).toContain("100");
});

test("a silent push hands its note to the app, and iCloud's push none", async () => {
  const { phone } = await createPhone({ counter: { days: 99 } });
  const { push, run } = taskOn(phone, "catch-up-on-push");
  const heard = [];
  push.onNote(async (note) => heard.push(note));
  const note = { noteId: randomUUID(), sealed: "c2VhbGVk" };
  for (const payload of [{ body: note }, { body: {} }, { ck: {} }]) await run(payload);
  expect(heard).toEqual([note]);
  expect(registerTaskAsync).toHaveBeenCalledWith("catch-up-on-push");
});
