import * as System from "expo-notifications";

import { clock } from "../clock";
import { device } from "../device";
import { createChannelledNotifications } from "./channelledNotifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: "date" },
  getAllScheduledNotificationsAsync: async () => [],
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock("@/locales/de.json", () => ({ "Milestones and dates": "Meilensteine" }));

const ALERT = { id: "d100", title: "100 days", body: "Today", route: "/card" };

test("each alert goes to a channel that exists, and a reminder follows the phone's zone", async () => {
  const channels = new Set();
  const triggers = [];
  System.setNotificationChannelAsync.mockImplementation(async (id) => channels.add(id));
  System.scheduleNotificationAsync.mockImplementation(async ({ trigger }) => {
    if (channels.has(trigger.channelId)) triggers.push(trigger);
  });
  jest.spyOn(clock, "now").mockReturnValue(Date.parse("2026-06-15T12:00Z"));

  const notifications = createChannelledNotifications();
  await notifications.show({ ...ALERT, route: "/notes" });
  await notifications.show(ALERT);
  for (const zone of ["Europe/Paris", "Asia/Tokyo"]) {
    jest.spyOn(clock, "timeZone").mockReturnValue(zone);
    await notifications.schedule([{ ...ALERT, day: "2026-06-16", minuteOfDay: 540 }]);
  }

  expect(triggers).toEqual([
    { channelId: "notes" },
    { channelId: "reminders" },
    { channelId: "reminders", type: "date", date: Date.parse("2026-06-16T09:00+02:00") },
    { channelId: "reminders", type: "date", date: Date.parse("2026-06-16T09:00+09:00") },
  ]);
});

test("the next schedule renames the channels in a new language", async () => {
  const names = {};
  System.setNotificationChannelAsync.mockImplementation(async (id, { name }) => (names[id] = name));
  const notifications = createChannelledNotifications();
  await notifications.schedule([]);
  expect(names.reminders).toBe("Milestones and dates");

  jest.spyOn(device, "locale").mockReturnValue("de-DE");
  await notifications.schedule([]);
  expect(names.reminders).toBe("Meilensteine");
});
