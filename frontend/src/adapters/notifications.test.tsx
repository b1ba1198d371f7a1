import * as System from "expo-notifications";

import { calendarTrigger } from "./ios/calendarTrigger";
import { createNotifications } from "./notifications";

jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Asia/Tokyo" }] }));
jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { CALENDAR: "calendar" },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const notifications = createNotifications({ now: () => null, later: calendarTrigger });
const reminder = (id, day, minuteOfDay) => ({
  id,
  title: id,
  body: "",
  route: "/card",
  day,
  minuteOfDay,
});
const tap = (identifier, data) => ({
  notification: { date: 1, request: { identifier, content: { data } } },
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "unasked"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reads %o as %s", async (answer, permission) => {
  System.getPermissionsAsync.mockResolvedValue(answer);
  expect(await notifications.permission()).toBe(permission);
});

test("schedules what is still ahead on the phone's clock, and cancels only the rest", async () => {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse("2027-02-14T09:10+09:00"));
  System.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: "dropped" },
    { identifier: "ahead" },
  ]);
  await notifications.schedule([
    reminder("past", "2027-02-14", 540),
    reminder("ahead", "2027-02-14", 570),
  ]);

  expect(System.cancelScheduledNotificationAsync.mock.calls).toEqual([["dropped"]]);
  expect(System.scheduleNotificationAsync.mock.calls.flat()).toEqual([
    {
      identifier: "ahead",
      content: { title: "ahead", body: "", sound: true, data: { route: "/card" } },
      trigger: { type: "calendar", year: 2027, month: 2, day: 14, hour: 9, minute: 30 },
    },
  ]);
});

test("delivers the tap that launched the app once, and opens Notes for a push", () => {
  const launch = tap("reminder", { route: "/card" });
  System.getLastNotificationResponse.mockReturnValue(launch);
  const routes = [];
  notifications.onOpened((route) => routes.push(route));
  const [[hear]] = System.addNotificationResponseReceivedListener.mock.calls;
  hear(launch);
  hear(tap("note", { noteId: "note", sealed: "" }));

  expect(routes).toEqual(["/card", "/notes"]);
  expect(System.clearLastNotificationResponse).toHaveBeenCalled();
});
