import { readFileSync } from "node:fs";

import { act, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { AppRegistry } from "react-native";

import { createPlatform } from ".";
import { findQrCode } from "./images";
import { homeScreen } from "../../../modules/home-screen";

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
}));
jest.mock("../../../modules/drive-authorization", () => ({}));
jest.mock("../../../modules/home-screen", () => ({ homeScreen: { showIcon: jest.fn() } }));
jest.mock("../../../modules/expedited-work", () => ({}));
jest.mock("../../../modules/unified-push", () => ({}));
jest.mock("../drive/driveCloud", () => ({ createDriveCloud: () => ({}) }));
jest.mock("./images", () => ({ findQrCode: jest.fn() }));

function servicesWithKey(key) {
  Object.assign(process.env, { EXPO_PUBLIC_DRIVE_API_KEY: key });
  return createPlatform().services;
}

test("a build with no API key says which setting it lacks", () => {
  expect(() => servicesWithKey(" ")).toThrow("Set EXPO_PUBLIC_DRIVE_API_KEY");
});

test.each([
  ["Linen", ".MainActivityLinen", ".MainActivityPlum"],
  [null, ".MainActivityPlum", ".MainActivityLinen"],
])("choosing the icon %s shows %s alone", async (name, alias, another) => {
  await servicesWithKey("key").appIcons.choose(name);
  const [shown, hidden] = homeScreen.showIcon.mock.lastCall;
  expect(shown).toBe(alias);
  expect(hidden).toContain(another);
  expect(hidden).not.toContain(alias);
});

test("the task that a new time zone or language starts catches up", async () => {
  const receiver =
    require.resolve("../../../modules/home-screen/android/src/main/java/app/sincewe/homescreen/DayChangeReceiver.kt");
  const name = /SETTINGS_TASK = "(.+)"/.exec(readFileSync(receiver, "utf8"))?.[1];
  const register = jest.spyOn(AppRegistry, "registerHeadlessTask").mockReturnValue();
  const app = { start: jest.fn(), catchUp: jest.fn(async () => {}) };
  Object.assign(process.env, { EXPO_PUBLIC_DRIVE_API_KEY: "key" });
  await createPlatform().registerTasks(app);

  const tasks = Object.fromEntries(register.mock.calls);
  await tasks[name]?.()({ payload: "" });
  expect(app.catchUp).toHaveBeenCalledTimes(1);
});

test("the viewfinder reads stills until it closes, and keeps none", async () => {
  jest.useFakeTimers();
  const take = jest.spyOn(CameraView.prototype, "takePictureAsync");
  take.mockResolvedValue({ uri: "file:///cache/still.jpg" });
  const discard = jest.spyOn(File.prototype, "delete").mockReturnValue();
  findQrCode.mockResolvedValueOnce(null).mockResolvedValue("a link");

  const { Viewfinder } = servicesWithKey("key").qr;
  const onRead = jest.fn();
  render(<Viewfinder onRead={onRead} />);
  expect(take).not.toHaveBeenCalled();
  act(() => screen.UNSAFE_getByType(CameraView).props.onCameraReady());
  await jest.advanceTimersByTimeAsync(500);
  expect(onRead.mock.calls).toEqual([["a link"]]);

  screen.unmount();
  await jest.advanceTimersByTimeAsync(5000);
  expect(take).toHaveBeenCalledTimes(2);
  expect(discard).toHaveBeenCalledTimes(2);
});
