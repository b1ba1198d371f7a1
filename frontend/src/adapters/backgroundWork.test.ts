import { defineTask } from "expo-task-manager";
import { expect, test, vi } from "vitest";

import { plusDays } from "@/domain/calendar";
import { readCounterFace } from "@/store/widgets/readFaces";

import { startBackgroundWork } from "./backgroundWork";
import { createPhone } from "../../../dev/testing";

vi.mock("expo-task-manager", () => ({ defineTask: vi.fn() }));
vi.mock("expo-notifications", () => ({
  BackgroundNotificationTaskResult: { NewData: "new data" },
}));
vi.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success" },
  registerTaskAsync: async () => undefined,
}));

test.each([
  ["catch-up", "success"],
  ["catch-up-on-push", "new data"],
])("the %s task has written the widget by the time it answers", async (name, answer) => {
  const { phone } = await createPhone({ counter: { days: 99 } });
  const runOnPush = vi.fn();
  startBackgroundWork(phone.services, { runOnPush });
  await phone.widgetFiles.remove("counter");

  const [, task] = defineTask.mock.calls.findLast(([defined]) => defined === name);
  expect(await task()).toBe(answer);
  const face = await readCounterFace(phone.widgetFiles, plusDays(phone.today(), 1), "small");
  expect(Object.values(face.slots)).toContain("100");
  expect(runOnPush).toHaveBeenCalledWith("catch-up-on-push");
});
