import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { selectSelf } from "@/store/records/selectors";
import { editSelf } from "@/store/records/thunks";
import { FIXED_ALERT_WORDS, pushSchema } from "@sincewe/protocol/push";
import { readSubscription, subscriptionToken } from "@sincewe/protocol/webPush";

import { createWorld } from "../testing";

const newNote = () => ({ noteId: randomUUID(), sealed: "c2VhbGVk" });

/** The phone holds an open invite, since one with nobody to hear from unregisters at each launch. */
async function registered(options) {
  const world = await createWorld({ memoryInvites: true });
  const sender = await world.phone();
  const phone = await world.phone({ notifications: "granted", counter: {}, ...options });
  await phone.invite("Alex");
  await world.settle();
  const token = await phone.services.push.register();
  async function push(fields) {
    const outcome = await sender.services.push.notifyPartner({ token, alert: true, ...fields });
    await world.settle();
    return outcome;
  }
  return { world, phone, token, push };
}

test("Android hands each push to the closed app, also those that waited, and shows none", async () => {
  const { world, phone, push } = await registered({ platform: "android" });
  const heard = [];
  phone.close();
  phone.noteListeners.add(async (note) =>
    heard.push([note, phone.services.lifecycle.isOnScreen()]),
  );
  const notes = [newNote(), newNote()];

  await push({ alert: false });
  phone.set({ online: false });
  for (const note of notes) await push({ note });
  expect(heard).toHaveLength(1);
  phone.set({ online: true });
  await world.settle();

  expect(heard).toEqual([null, ...notes].map((note) => [note, false]));
  expect(phone.inspect()).toMatchObject({ appOpen: false, alerts: [] });
});

test("an iPhone that wakes for a silent push hands the app its note", async () => {
  const { phone, push } = await registered({ wakesForPush: true });
  const heard = [];
  phone.close();
  phone.noteListeners.add(async (note) => heard.push(note));
  const note = newNote();
  for (const fields of [{ alert: false }, { note: newNote() }, { alert: false, note }])
    await push(fields);
  expect(heard).toEqual([note]);
});

test("an Android phone with no distributor has no token", async () => {
  expect((await registered({ platform: "android", pushDistributor: false })).token).toBeNull();
});

test.each([
  ["ios", true],
  ["android", false],
])("on %s a token dies when the app unregisters, and the next works", async (platform, isSame) => {
  const { phone, token, push } = await registered({ platform });
  await phone.services.push.unregister();
  expect(await push()).toBe("dead_token");

  const next = await phone.services.push.register();
  expect(next === token).toBe(isSame);
  expect(pushSchema.isValidSync({ token: next, alert: true }, { strict: true })).toBe(true);
  expect(await push({ token: next })).toBe("sent");
});

test.each([undefined, newNote()])("an alert that won't open makes no sound (%#)", async (note) => {
  const { phone, push } = await registered();
  phone.close();
  await push({ note });
  expect(phone.inspect().alerts).toMatchObject([{ ...FIXED_ALERT_WORDS, passive: true }]);
});

test("a member's record takes the token of UnifiedPush's longest endpoint", async () => {
  const { phone, token } = await registered({ platform: "android" });
  const { endpoint, keys } = readSubscription(token);
  const pushToken = subscriptionToken({ endpoint: endpoint.padEnd(1000, "x"), keys });
  await phone.dispatch(editSelf({ pushToken }));
  expect(phone.select(selectSelf).pushToken).toBe(pushToken);
});
