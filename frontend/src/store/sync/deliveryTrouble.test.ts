import { expect, test } from "vitest";

import { selectDeliveryTrouble } from "./deliveryTrouble";
import { syncNow } from "./syncNow";
import { createCouple, statesOn } from "../../../../dev/testing/notes";
import { selectPartnerTakesPushes } from "../notes/selectors";
import { sendText } from "../notes/send";
import { selectChannel } from "../sharing/selectors";

const WELL = { online: true, cloud: "on", pushOutcome: "sent" };

async function withSamClosed() {
  const couple = await createCouple();
  await couple.wait(1);
  couple.sam.close();
  return couple;
}

test("a stuck note names each cause for as long as it lasts", async () => {
  const { alex, wait } = await withSamClosed();
  for (const [settings, state, trouble] of [
    [{ online: false }, "sending", "offline"],
    [{ pushOutcome: "unavailable", cloud: "full" }, "sending", "cloud"],
    [{ pushOutcome: "unavailable" }, "sent", "push"],
    [{ pushOutcome: "unavailable", cloud: "off" }, "sending", "cloud"],
  ]) {
    alex.set(settings);
    await alex.dispatch(sendText("Hello"));
    await wait(3);
    expect([(await statesOn(alex)).at(-1), alex.select(selectDeliveryTrouble)]).toEqual([
      state,
      trouble,
    ]);
    alex.set(WELL);
    await wait(10);
    expect(alex.select(selectDeliveryTrouble)).toBeNull();
  }
});

test("a note that is stuck because the shared space has gone says that sharing is paused", async () => {
  const { world, alex, wait } = await withSamClosed();
  world.cloud.folders.delete(alex.select(selectChannel).ownAddress);
  alex.set({ pushOutcome: "unavailable" });
  await alex.dispatch(sendText("Hello"));
  await wait(3);
  expect(alex.select(selectDeliveryTrouble)).toBe("paused");
});

test("a note whose first push goes through never shows as stuck, whatever the cloud does", async () => {
  const { alex, wait } = await withSamClosed();
  alex.set({ cloud: "off" });
  await alex.dispatch(syncNow());
  const shown = new Set();
  alex.store.subscribe(() => shown.add(alex.select(selectDeliveryTrouble)));
  await alex.dispatch(sendText("Hello"));
  await wait(1);
  expect([await statesOn(alex), [...shown]]).toEqual([["sent"], [null]]);
});

test("a dead token warns that notes may be late, until a push goes through", async () => {
  const { alex, wait } = await withSamClosed();
  for (const pushOutcome of ["dead_token", "sent"]) {
    alex.set({ pushOutcome });
    await alex.dispatch(sendText("Hello"));
    await wait(1);
    expect(alex.select(selectPartnerTakesPushes)).toBe(pushOutcome === "sent");
  }
});

test("a phone whose copy has gone from the cloud is told so when it sends", async () => {
  const { world, alex } = await withSamClosed();
  world.cloud.folders.get(`private/${alex.inspect().cloudAccount}`).items.clear();
  await alex.restart();
  await alex.dispatch(syncNow());
  await expect(alex.dispatch(sendText("Hello"))).rejects.toMatchObject({ reason: "copy_gone" });
});
