import { NativeModules } from "react-native";

import { World } from "../../../../../dev/testing/World";

// The library looks for its native half as it loads.
const AndroidWidget = (NativeModules.AndroidWidget = {});
const { createHomeWidgets } = jest.requireActual("./homeWidgets");

const COUNTER = { widgetName: "Counter", widgetId: 1, width: 156, height: 210 };
const COUNTDOWN = { widgetName: "Countdown", widgetId: 3, width: 156, height: 210 };
const NOTES = { widgetName: "Notes", widgetId: 2, width: 340, height: 210 };

let world;
afterEach(async () => {
  jest.useRealTimers();
  await world.close();
});

/** A phone on day 99 with each widget placed, ten minutes before midnight in Paris. */
async function placeWidgets() {
  world = new World({ now: "2026-06-15 23:50", timeZone: "Europe/Paris" });
  const phone = await world.phone({ platform: "android", counter: { days: 99, photos: 1 } });
  await world.settle();

  const shown = {};
  AndroidWidget.getWidgetInfo = async (name) =>
    [COUNTER, COUNTDOWN, NOTES].filter(({ widgetName }) => widgetName === name);
  AndroidWidget.drawWidgetById = ({ light }, name) => (shown[name] = light.children[0]);

  const { clock, device, log, widgets: container } = phone.services;
  const refreshAt = jest.fn(async () => undefined);
  const { files } = container;
  const readBase64 = async (name) => Buffer.from(await files.read(name)).toString("base64");
  const widgets = createHomeWidgets({ files, readBase64, clock, device, log, refreshAt });
  const run = (widgetAction, catchUp = async () => undefined) =>
    widgets.task(catchUp)({ widgetAction, widgetInfo: COUNTER });
  const spoken = (name) => shown[name]?.props.accessibilityLabel;
  return { phone, widgets, shown, spoken, refreshAt, run };
}

test("a reload draws each placed widget from the container", async () => {
  const { widgets, shown, spoken } = await placeWidgets();
  await widgets.reload();
  expect(spoken("Counter")).toContain("99 days");
  expect(shown.Counter.children[0].props.svgString).toContain('"data:image/jpeg;base64,/9j/');
  expect(spoken("Countdown")).toBe("Countdown: 100 days, tomorrow.");
  expect(shown.Countdown.props.clickActionData.uri).toBe("sincewe:///dates");
  expect(shown.Notes.props.clickActionData.uri).toMatch(/^sincewe:\/\/\/(notes|share)$/);
});

test("each drawing books the next midnight, in the zone that the phone is in", async () => {
  const { phone, spoken, refreshAt, run } = await placeWidgets();
  await run("WIDGET_ADDED");
  expect(refreshAt).toHaveBeenLastCalledWith(Date.parse("2026-06-16T00:00+02:00"));

  world.moveClock({ minutes: 10 });
  await run("WIDGET_UPDATE");
  expect(spoken("Counter")).toContain("100 days");
  expect(refreshAt).toHaveBeenLastCalledWith(Date.parse("2026-06-17T00:00+02:00"));

  phone.set({ timeZone: "America/New_York" });
  await run("WIDGET_UPDATE");
  expect(spoken("Counter")).toContain("99 days");
  expect(refreshAt).toHaveBeenLastCalledWith(Date.parse("2026-06-16T00:00-04:00"));
});

test("an update draws before it catches up, and ends in time though the network hangs", async () => {
  const { spoken, run } = await placeWidgets();
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  let task;
  const spokenAtCatchUp = await new Promise((resolve) => {
    task = run("WIDGET_UPDATE", () => new Promise(() => resolve(spoken("Counter"))));
  });
  expect(spokenAtCatchUp).toContain("99 days");
  jest.advanceTimersByTime(29_000);
  await expect(task).resolves.toBeUndefined();
});

test("a resize only draws, and a removal does nothing", async () => {
  const { spoken, run } = await placeWidgets();
  const catchUp = jest.fn();
  await run("WIDGET_DELETED", catchUp);
  expect(spoken("Counter")).toBeUndefined();
  await run("WIDGET_RESIZED", catchUp);
  expect(spoken("Counter")).toContain("99 days");
  expect(catchUp).not.toHaveBeenCalled();
});
