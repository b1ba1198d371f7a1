import { expect, test } from "vitest";

import { withSystemScreens } from "./systemScreens";

const onAndroid = (cloud) => withSystemScreens({ device: { platform: "android" }, cloud });

test.each(["turnOn", "chooseAccount"])(
  "Google's screen for %s isn't leaving the app",
  async (call) => {
    const { cloud, lifecycle } = onAndroid({ [call]: async () => undefined });
    const closed = cloud[call]();
    expect(lifecycle.hasSystemScreenOpen()).toBe(true);
    await closed;
    expect(lifecycle.hasSystemScreenOpen()).toBe(false);
  },
);

test("a cloud with no choice of account gains none", () => {
  expect(onAndroid({}).cloud.chooseAccount).toBeUndefined();
});
