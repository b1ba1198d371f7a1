import { expect, test } from "vitest";

import { selectHasLock, selectIsLocked } from "./selectors";
import { selectAuthentication } from "./slice";
import { setAppLock, unlockApp } from "./thunks";
import { createPhone } from "../../../../dev/testing";
import { exportFile, importFile } from "../../../../dev/testing/backups";
import { chooseBackup } from "../backup/chooseBackup";
import { bringBackCounter } from "../lifecycle/counters";
import { deleteAllData } from "../lifecycle/leave";
import { selectNotice } from "../notices/slice";
import { selectEarlierCounters, selectPreferences } from "../records/selectors";
import { editPreferences } from "../records/thunks";

async function lockedPhone() {
  const { phone, world } = await createPhone({ counter: {} });
  await phone.dispatch(setAppLock(true));
  expect(phone.select(selectIsLocked)).toBe(false);
  phone.set({ screenLock: "refuses" });
  await phone.restart();
  await world.settle();
  expect(phone.select(selectIsLocked)).toBe(true);
  return { phone, world };
}

async function unlockedAndroid() {
  const { phone, world } = await createPhone({ counter: {}, platform: "android" });
  await phone.dispatch(setAppLock(true));
  phone.set({ screenLock: "refuses" });
  return { phone, world };
}

const unlockWith = (unlock) => (dispatch, getState, extra) =>
  unlockApp()(dispatch, getState, { ...extra, screenLock: { isSetUp: async () => true, unlock } });

test("the lock goes on only for someone who can pass it", async () => {
  const { phone } = await createPhone({ counter: {}, screenLock: "none" });
  await expect(phone.dispatch(setAppLock(true))).rejects.toThrow(/Set a passcode/);
  phone.set({ screenLock: "refuses" });
  await phone.dispatch(setAppLock(true));
  expect(phone.select(selectHasLock)).toBe(false);
});

test.each([
  [true, "passed"],
  [false, "refused"],
])(
  "a prompt that puts the app in the background and answers %s isn't repeated",
  async (answer, outcome) => {
    const { phone, world } = await lockedPhone();
    phone.set({ screenLock: answer ? "refuses" : "unlocks" });
    await phone.dispatch(
      unlockWith(async () => {
        phone.show("home");
        return answer;
      }),
    );
    await phone.open();
    await world.settle();
    expect(phone.select(selectAuthentication)).toBe(outcome);
  },
);

test("a face that is recognised as its owner leaves opens nothing for the next person", async () => {
  const { phone, world } = await lockedPhone();
  await phone.dispatch(
    unlockWith(async () => {
      phone.show("home");
      return true;
    }),
  );
  world.moveClock({ minutes: 1 });
  await phone.open();
  await world.settle();
  expect(phone.select(selectIsLocked)).toBe(true);
});

test("the lock stays on when a counter from before it comes back", async () => {
  const { phone, world } = await createPhone({ counter: { notes: 1 } });
  await importFile(phone, await exportFile(phone));
  await phone.dispatch(setAppLock(true));
  await phone.dispatch(bringBackCounter(phone.select(selectEarlierCounters)[0]));
  await world.settle();
  expect(phone.select(selectHasLock)).toBe(true);
});

test("a prompt that fails leaves the app locked, and can be tried again", async () => {
  const { phone } = await lockedPhone();
  await expect(phone.dispatch(unlockWith(() => Promise.reject(new Error("Busy"))))).rejects.toThrow(
    "Busy",
  );
  expect(phone.select(selectAuthentication)).toBe("refused");
});

test("removing the passcode locks nobody out", async () => {
  const { phone } = await lockedPhone();
  phone.set({ screenLock: "none" });
  await phone.dispatch(unlockApp());
  expect(phone.select(selectHasLock)).toBe(false);
  expect(phone.select(selectNotice).text).toMatch(/app lock is off/);
});

test.each([
  ["android", 1, false],
  ["android", 1.5, true],
  ["ios", 1, true],
])("on %s, %d min off screen with a picker open locks: %s", async (platform, minutes, locks) => {
  const { phone, world } = await createPhone({ counter: {}, platform });
  await phone.dispatch(setAppLock(true));
  phone.set({ screenLock: "refuses" });
  phone.hardware.fileExchange.choose = async () => {
    phone.show("home");
    world.moveClock({ minutes });
    await phone.open();
    return null;
  };
  await phone.dispatch(chooseBackup());
  await world.settle();
  expect(phone.select(selectIsLocked)).toBe(locks);

  phone.show("home");
  expect(phone.select(selectIsLocked)).toBe(true);
});

test("the lock hides the words of notes, unless its owner says otherwise", async () => {
  const { phone } = await createPhone({ counter: {} });
  const hidesText = () => phone.select(selectPreferences).hideNoteText;
  await phone.dispatch(setAppLock(true));
  expect(hidesText()).toBe(true);
  await phone.dispatch(setAppLock(false));
  expect(hidesText()).toBe(false);

  await phone.dispatch(setAppLock(true));
  await phone.dispatch(editPreferences({ hideNoteText: false }));
  await phone.restart();
  expect(hidesText()).toBe(false);
});

test("the lock outlasts damage to the stored preferences", async () => {
  const { phone, world } = await lockedPhone();
  const { keyValues } = phone.hardware;
  phone.close();
  phone.set({ cloud: "unreachable" });
  const keys = (await keyValues.keys()).filter((key) => /preferences|appLock/.test(key));
  await keyValues.write(keys.map((key) => [key, '{"format":1,"val']));

  await phone.open();
  expect(phone.select(selectIsLocked)).toBe(true);
  await world.settle();
  expect(phone.select(selectPreferences)).toMatchObject({ appLock: true, hideNoteText: true });
});

test.each([
  ["turning it off", setAppLock(false)],
  ["deleting all data", deleteAllData()],
])("no lock comes back after %s", async (_, command) => {
  const { phone, world } = await lockedPhone();
  await phone.dispatch(command);
  await world.settle();
  await phone.restart();
  await world.settle();
  expect(phone.select(selectHasLock)).toBe(false);
});

test.each([
  ["the share sheet", ({ shareSheet }) => shareSheet.shareImage("data:,card")],
  ["a permission dialog", ({ notifications }) => notifications.requestPermission()],
  ["the camera's dialog", ({ qr }) => qr.requestCamera()],
  ["Google's consent screen", ({ cloud }) => cloud.turnOn()],
])("on Android, %s doesn't lock the app", async (_, open) => {
  const { phone, world } = await unlockedAndroid();
  const closed = open(phone.services);
  phone.show("home");
  await closed;
  world.moveClock({ minutes: 0.5 });
  await phone.open();
  expect(phone.select(selectIsLocked)).toBe(false);

  phone.show("home");
  expect(phone.select(selectIsLocked)).toBe(true);
});

test("sharing text on Android, which answers before its sheet shows, doesn't lock the app", async () => {
  const { phone } = await unlockedAndroid();
  await phone.services.shareSheet.shareText("Join me");
  phone.show("home");
  await phone.open();
  expect(phone.select(selectIsLocked)).toBe(false);
});
