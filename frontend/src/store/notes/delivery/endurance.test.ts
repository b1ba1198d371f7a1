import { expect, test } from "vitest";

import { seededRandomness } from "../../../../../dev/testing/crypto";
import {
  createCouple,
  notesWidget,
  SQUIGGLE,
  statesOn,
  storedNotes,
} from "../../../../../dev/testing/notes";
import { syncAll } from "../../../../../dev/testing/pair";
import { selectMemberId } from "../../records/selectors";
import { sendDrawing, sendText } from "../send";
import { selectOutbox } from "../slice";

const NOTES = 400;

test("400 notes through every kind of fault: none is lost, doubled or out of order", async () => {
  const { world, alex, sam, wait } = await createCouple(
    { plus: "lifetime", cloudLatency: 0 },
    { clockSkew: -7_200_000, cloudLatency: 0 },
  );
  const dice = seededRandomness(process.env.SEED ?? "notes");
  const roll = (sides) => dice.bytes(1)[0] % sides;
  const pick = (options) => options[roll(options.length)];
  const sent = new Map([
    [alex, []],
    [sam, []],
  ]);

  const faults = [
    (phone) => phone.set({ dropAcks: roll(2) === 0 }),
    (phone) => phone.relay.goDead(),
    (phone) => phone.relay.drop(),
    (phone) => phone.set({ online: roll(3) > 0 }),
    (phone) => phone.set({ cloud: pick(["on", "on", "unreachable", "flaky", "full"]) }),
    (phone) => phone.set({ pushOutcome: pick(["sent", "unavailable"]) }),
    (phone) => phone.close(),
    () => world.relay.restart(),
    () => world.relay.stop(),
  ];

  for (let number = 0; number < NOTES; number += 1) {
    const sender = pick([alex, sam]);
    const text = number % 25 === 0 ? undefined : `note ${number}`;
    await sender.open();
    await sender.dispatch(text ? sendText(text) : sendDrawing(SQUIGGLE));
    sent.get(sender).push(text);

    // Faults strike while the note is on its way.
    if (roll(4) === 0) pick(faults)(pick([alex, sam]));
    if (roll(12) === 0) await killSoon(pick([alex, sam]), roll(200));
    await wait(pick([0, 0, 0, 1, 3, 12]));
    world.moveClock({ minutes: roll(2) });
    await world.settle();
  }

  for (const phone of [alex, sam]) {
    phone.set({ online: true, cloud: "on", dropAcks: false });
    await phone.open();
  }
  world.relay.restart();
  await wait(330);
  await syncAll(world, alex, sam);

  const threads = await Promise.all([alex, sam].map(storedNotes));
  expect(threads[0]).toHaveLength(NOTES);
  expect(threads[1]).toEqual(threads[0]);
  for (const [phone, texts] of sent) {
    const own = threads[0].filter(({ author }) => author === phone.select(selectMemberId));
    expect(own.map(({ text }) => text)).toEqual(texts);
    expect(new Set(await statesOn(phone))).toEqual(new Set(["delivered"]));
    expect(phone.select(selectOutbox)).toEqual({});
    expect(phone.hardware.files.size).toBe(NOTES / 25);
  }
  expect(await notesWidget(sam)).toBe(`Note from Alex: ${sent.get(alex).at(-1)}`);
  expect(world.cloud.items("shared").filter(({ name }) => name.includes("image"))).toEqual([]);
}, 300_000);

async function killSoon(phone, microtasks) {
  for (let turn = 0; turn < microtasks; turn += 1) await null;
  phone.close();
}
