import { expect, test } from "vitest";

import { shareTimeZone } from "./ownStatus";
import { selectPartner, selectPartnerNotifications, selectReplacedStartDate } from "./selectors";
import { acknowledgeStartDate } from "./startDate";
import { createWorld } from "../../../../dev/testing";
import { pairedPhones, syncAll } from "../../../../dev/testing/pair";
import { askForNotifications } from "../phone/thunks";
import { editCounter } from "../records/thunks";
import { selectIsInRoom } from "../relay/slice";

async function sharing() {
  const world = await createWorld({ server: true });
  return { world, ...(await pairedPhones(world, { counter: { startDate: "2025-02-14" } })) };
}

test("a changed start date is announced to the other partner until they dismiss it", async () => {
  const { world, alex, sam } = await sharing();
  await sam.dispatch(editCounter({ startDate: "2025-02-01" }));
  await world.settle();
  await alex.restart();
  expect(alex.select(selectReplacedStartDate)).toBe("2025-02-14");
  expect(sam.select(selectReplacedStartDate)).toBeNull();

  await alex.dispatch(editCounter({ startDate: "2025-02-14" }));
  await world.settle();
  expect(alex.select(selectReplacedStartDate)).toBeNull();
  expect(sam.select(selectReplacedStartDate)).toBe("2025-02-01");

  await sam.dispatch(acknowledgeStartDate());
  await sam.restart();
  expect(sam.select(selectReplacedStartDate)).toBeNull();
});

test("a phone is in the relay's room only while on screen and online", async () => {
  const { world, sam } = await sharing();
  const inRoomAfter = async (step: () => unknown) => {
    await step();
    await world.settle();
    return sam.select(selectIsInRoom) && sam.relay.send({ type: "changed" });
  };
  expect(await inRoomAfter(() => sam.show("home"))).toBe(false);
  expect(sam.relay.send({ type: "changed" })).toBe(false);
  expect(await inRoomAfter(() => sam.open())).toBe(true);
  expect(await inRoomAfter(() => sam.set({ online: false }))).toBe(false);
  expect(await inRoomAfter(() => sam.set({ online: true }))).toBe(true);
  expect(await inRoomAfter(() => world.relay.restart())).toBe(true);
});

test.each(["relay", "cloud"])(
  "the partner's notification status arrives by %s alone",
  async (way) => {
    const { world, alex, sam } = await sharing();
    expect(alex.select(selectPartnerNotifications)?.enabled).toBe(false);
    if (way === "relay") sam.set({ cloud: "unreachable" });
    else world.relay.stop();

    world.moveClock({ minutes: 5 });
    await sam.dispatch(askForNotifications());
    await syncAll(world, sam, alex);
    expect(alex.select(selectPartnerNotifications)).toEqual({
      enabled: true,
      knownAt: world.now(),
    });
  },
);

test("opening the app writes to the cloud only when its status has grown old", async () => {
  const { world, alex, sam } = await sharing();
  let writes = 0;
  world.cloud.onPut = () => writes++;
  world.moveClock({ hours: 1 });
  await sam.restart();
  await world.settle();
  expect(writes).toBe(0);

  world.moveClock({ hours: 23 });
  await sam.restart();
  await world.settle();
  expect(alex.select(selectPartner)?.lastSeen).toBe(world.now());
});

test("a time zone is shared only by choice, and then follows the phone", async () => {
  const { world, alex, sam } = await sharing();
  const zoneAfter = async (step: () => unknown) => {
    await step();
    await world.settle();
    return alex.select(selectPartner)?.timeZone;
  };
  expect(await zoneAfter(() => sam.set({ timeZone: "Europe/Berlin" }))).toBeNull();
  expect(await zoneAfter(() => sam.dispatch(shareTimeZone(true)))).toBe("Europe/Berlin");
  expect(await zoneAfter(() => sam.set({ timeZone: "Asia/Tokyo" }))).toBe("Asia/Tokyo");
  expect(await zoneAfter(() => sam.dispatch(shareTimeZone(false)))).toBeNull();
});
