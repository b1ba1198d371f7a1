import { expect, test, vi } from "vitest";

import { createCouple } from "../../../../dev/testing/notes";
import { sendText } from "../notes/send";

// On Android the request is a job that waits for a network, and outlives the app.
test("leaving offline with a note unsent asks for time, and holds none of it", async () => {
  const { alex, wait } = await createCouple({ platform: "android" }, { platform: "android" });
  const asked = vi.spyOn(alex.services.lifecycle, "finishInBackground");
  alex.set({ online: false });
  await alex.dispatch(sendText("Landed"));
  await wait(1);

  alex.show("home");
  await wait(1);
  expect(asked).toHaveResolvedTimes(1);

  alex.set({ online: true });
  await wait(1);
  expect(asked).toHaveBeenCalledTimes(2);
});

test("a background task that starts the app asks the cloud only once whether anything changed", async () => {
  const { sam, wait } = await createCouple();
  await wait(1);
  sam.close();
  const calls = [];
  sam.onCloudCall = (method) => calls.push(method);
  await sam.runBackgroundTask();
  expect(calls).toEqual(["status", "stat", "stat"]);
});
