import { expect, test, vi } from "vitest";

import { selectCounter, selectDeviceId } from "@/store/records/selectors";
import { editCounter } from "@/store/records/thunks";

import { createPhone, createWorld } from ".";

const reminder = { id: "r", title: "T", body: "B", route: "/dates", minuteOfDay: 540 };

test("storage outlives the app", async () => {
  const { phone } = await createPhone({ now: "2026-04-10", counter: { days: 99, photos: 1 } });
  await phone.restart();
  expect(phone.select(selectCounter).startDate).toBe("2026-01-01");
  expect(phone.inspect().errors).toEqual([]);
});

test("a killed app writes nothing more, and hears nothing more", async () => {
  const { phone, world } = await createPhone();
  const { keyValues, clock } = phone.services;
  const heard = vi.fn();
  clock.onTick(heard);
  phone.close();
  keyValues.write([["late", "write"]]).finally(heard);
  world.moveClock({ days: 1 });
  await world.settle();
  expect(phone.hardware.values.has("late")).toBe(false);
  expect(heard).not.toHaveBeenCalled();
});

test("a write can fail once, meet a full disk, or be the app's last", async () => {
  const { phone } = await createPhone({ counter: { label: "Old" } });
  const edit = () => phone.dispatch(editCounter({ label: "New" }));
  phone.disk.failWrite(1);
  await expect(edit()).rejects.toThrow();
  phone.set({ diskFull: true });
  await expect(edit()).rejects.toThrow();
  phone.set({ diskFull: false });
  await Promise.race([phone.crashAtWrite(1), edit()]);
  await phone.open();
  expect(phone.select(selectCounter).label).toBe("Old");
});

test.each([
  ["ios", "2026-06-16T16:00Z"],
  ["android", "2026-06-16T07:00Z"],
])("on %s, a closed app's reminder fires after a flight at %s", async (platform, at) => {
  const { phone, world } = await createPhone({
    platform,
    timeZone: "Europe/Berlin",
    notifications: "granted",
  });
  await phone.services.notifications.schedule([{ ...reminder, day: "2026-06-16" }]);
  phone.close();
  phone.set({ timeZone: "America/Los_Angeles" });
  world.moveClock({ days: 3 });
  expect(phone.inspect().firedReminders).toMatchObject([{ id: "r", at: Date.parse(at) }]);
});

test("a push waits for an offline phone, and leaves its app closed", async () => {
  const world = await createWorld();
  const [a, b] = [await world.phone(), await world.phone({ notifications: "granted" })];
  const token = await b.services.push.register();
  b.close();
  b.set({ online: false });
  expect(await a.services.push.notifyPartner({ token, alert: true })).toBe("sent");
  expect(b.inspect().alerts).toEqual([]);
  b.set({ online: true });
  await world.settle();
  expect(b.inspect()).toMatchObject({ appOpen: false, alerts: [{ route: "/notes" }] });
});

test("going offline cuts the relay, the cloud and the server", async () => {
  const world = await createWorld({ server: true });
  const phone = await world.phone();
  const { relay, cloud, invites } = phone.services;
  const events = [];
  const member = { deviceId: phone.select(selectDeviceId), sharedId: "a".repeat(32) };
  relay.connect(member, ({ type }) => events.push(type));
  await expect(invites.lookUp("0".repeat(64))).rejects.toMatchObject({ failure: "unknown" });

  phone.set({ online: false });
  await expect(invites.lookUp("0".repeat(64))).rejects.toMatchObject({ failure: "offline" });
  await expect(cloud.list("private")).rejects.toMatchObject({ failure: "unreachable" });
  expect(relay.send({ type: "changed" })).toBe(false);

  phone.set({ online: true });
  await world.settle();
  expect(events).toEqual(["joined", "disconnected", "joined"]);
});

test("a seed decides every id", async () => {
  const idFrom = async (seed) => (await createPhone({ seed })).phone.select(selectDeviceId);
  expect(await idFrom(7)).toBe(await idFrom(7));
  expect(await idFrom(7)).not.toBe(await idFrom(8));
});
