import { randomBytes } from "node:crypto";

import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { MAX_SEALED_BYTES } from "@sincewe/protocol/relay";

import {
  createCouple,
  notesWidget,
  pickedPhoto,
  SQUIGGLE,
  statesOn,
  storedNotes,
  wordsOn,
} from "../../../../../dev/testing/notes";
import { pair, syncAll } from "../../../../../dev/testing/pair";
import { partWays } from "../../lifecycle/leave";
import { relayHeard } from "../../relay/slice";
import { selectMediaNotesLeft } from "../selectors";
import { retryNote, sendDrawing, sendPhoto, sendText } from "../send";
import { sendDraftText } from "../sendDraft";
import { draftEdited, selectDraft, selectOutbox } from "../slice";

const sends = (world) => world.relay.requests.filter(({ type }) => type === "note:send");
const waiting = (phone) => Object.keys(phone.select(selectOutbox)).length;

describe("a note's state", () => {
  test("is delivered once an open partner has saved it, and nothing stays behind", async () => {
    const { alex, sam, wait } = await createCouple();
    await alex.dispatch(sendText("  Miss you\n"));
    await wait(0);

    expect(await notesWidget(sam)).toBe("Note from Alex: Miss you");
    expect(await statesOn(alex)).toEqual(["delivered"]);
    await wait(30);
    expect([waiting(alex), alex.inspect().pushesSent]).toEqual([0, []]);
    expect([...alex.inspect().errors, ...sam.inspect().errors]).toEqual([]);
  });

  test("is sending for as long as the phone is offline, across a restart, and keeps its place", async () => {
    const { world, alex, sam, wait } = await createCouple();
    alex.set({ online: false });
    for (const text of ["one", "two", "three"]) await alex.dispatch(sendText(text));
    await wait(120);
    await alex.restart();
    await wait(0);
    expect(await statesOn(alex)).toEqual(["sending", "sending", "sending"]);

    alex.set({ online: true, cloud: "unreachable" });
    await wait(0);
    expect(await wordsOn(sam)).toEqual(["one", "two", "three"]);
    expect(sends(world).map(({ noteId }) => noteId)).toEqual(
      (await storedNotes(alex)).map(({ id }) => id),
    );
  });

  test("is sending while neither a push nor the cloud can take it, and sent once the push has", async () => {
    const { alex, sam, wait } = await createCouple();
    sam.set({ online: false });
    alex.set({ cloud: "unreachable", pushOutcome: "unavailable" });
    await alex.dispatch(sendText("Later"));
    await wait(20);
    expect(await statesOn(alex)).toEqual(["sending"]);

    alex.set({ pushOutcome: "sent" });
    await wait(20);
    expect(await statesOn(alex)).toEqual(["sent"]);

    sam.set({ online: true });
    await wait(0);
    expect(await statesOn(alex)).toEqual(["delivered"]);
  });

  test("is sent once the cloud has it, which delivers it with our server out of reach", async () => {
    const { world, alex, sam, wait } = await createCouple();
    world.relay.stop();
    sam.set({ online: false });
    alex.set({ pushOutcome: "unavailable" });
    await alex.dispatch(sendText("By cloud"));
    await wait(0);
    expect(await statesOn(alex)).toEqual(["sent"]);

    sam.set({ online: true });
    await syncAll(world, sam, alex);
    expect([await wordsOn(sam), await statesOn(alex)]).toEqual([["By cloud"], ["delivered"]]);
  });

  test("is sent after an ack into a dead connection, and stays in the outbox until it is safe", async () => {
    const { alex, sam, wait } = await createCouple();
    sam.relay.goDead();
    alex.set({ cloud: "unreachable" });
    await alex.dispatch(sendText("Into the void"));
    await wait(1);
    expect([await statesOn(alex), alex.inspect().pushesSent]).toEqual([["sent"], []]);

    await wait(60);
    expect(alex.inspect().pushesSent).toMatchObject([{ alert: true }]);
    expect([waiting(alex), await wordsOn(sam)]).toEqual([1, []]);

    sam.relay.drop();
    await wait(5);
    expect([await wordsOn(sam), waiting(alex)]).toEqual([["Into the void"], 0]);
  });

  test("is failed after the third silence, holds no other back, and goes on a retry", async () => {
    const { world, alex, sam, wait } = await createCouple();
    alex.set({ cloud: "unreachable", pushOutcome: "unavailable" });
    alex.relay.goDead();
    await alex.dispatch(sendText("first"));
    await wait(32);
    expect(await statesOn(alex)).toEqual(["sending"]);
    await wait(2);
    await alex.restart();
    await alex.dispatch(sendText("second"));
    await wait(60);
    expect([await statesOn(alex), sends(world).length]).toEqual([["failed", "delivered"], 1]);

    await alex.dispatch(retryNote((await storedNotes(alex))[0].id));
    await wait(0);
    expect(await wordsOn(sam)).toEqual(["first", "second"]);
  });

  test.each([
    ["unknown_room", "failed"],
    ["rate_limited", "sending"],
  ])("after three refusals as %s is %s, and the cloud delivers it", async (reason, state) => {
    const { world, alex, sam, wait } = await createCouple();
    alex.set({ cloud: "unreachable", pushOutcome: "unavailable" });
    alex.relay.goDead();
    await alex.dispatch(sendText("Refused"));
    const [{ id: noteId }] = await storedNotes(alex);
    for (let refusals = 0; refusals < 3; refusals += 1) {
      await wait(5);
      alex.dispatch(relayHeard({ type: "refused", reason, noteId }));
    }
    await wait(0);
    expect(await statesOn(alex)).toEqual([state]);

    alex.set({ cloud: "on" });
    await syncAll(world, alex, sam);
    expect(await statesOn(alex)).toEqual(["delivered"]);
  });
});

test("a receipt that isn't sealed by the partner delivers nothing", async () => {
  const { alex, sam, wait } = await createCouple();
  sam.set({ online: false });
  await alex.dispatch(sendText("Are you there?"));
  const [{ id: noteId }] = await storedNotes(alex);
  for (const sealed of [undefined, randomBytes(29).toString("base64")]) {
    alex.dispatch(relayHeard({ type: "note:received", noteId, sealed }));
  }
  await wait(0);
  expect(await statesOn(alex)).toEqual(["sent"]);
});

test("a burst past the relay's rate limit all arrives, with no failure", async () => {
  const { alex, sam, wait } = await createCouple();
  const texts = Array.from({ length: 200 }, (_, index) => `note ${index}`);
  alex.set({ cloud: "unreachable" });
  for (const text of texts) await alex.dispatch(sendText(text));
  await wait(40);
  expect(await wordsOn(sam)).toEqual(texts);
  expect(new Set(await statesOn(alex))).toEqual(new Set(["delivered"]));
});

test("a 3 MB photo is shrunk, and the text after it arrives too", async () => {
  const { world, alex, sam, wait } = await createCouple();
  const raw = { width: 2200, height: 1650, channels: 3 };
  const noise = await sharp(randomBytes(2200 * 1650 * 3), { raw })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg({ quality: 93 })
    .toBuffer();
  expect(noise.length).toBeGreaterThan(3e6);

  await Promise.all([
    alex.dispatch(sendPhoto(await pickedPhoto(alex, noise))),
    alex.dispatch(sendText("Look")),
  ]);
  await wait(0);
  expect(await wordsOn(sam)).toEqual(["photo", "Look"]);
  expect(sends(world)[0].sealed.length).toBeLessThanOrEqual(MAX_SEALED_BYTES);
  const [received] = sam.hardware.files.values();
  expect((await sharp(received).metadata()).exif).toBeUndefined();
});

test("140 characters arrive whole, however they are made up, and 141 are refused", async () => {
  const { alex, sam, wait } = await createCouple();
  const texts = ["a".repeat(139) + "👩‍❤️‍👨", "👩‍❤️‍👨".repeat(140), '<b>{partner}</b> "\\\n\u0000'];
  for (const text of texts) await alex.dispatch(sendText(text));
  await expect(alex.dispatch(sendText("a".repeat(141)))).rejects.toThrow(
    "Keep it to 140 characters.",
  );
  await expect(alex.dispatch(sendText(" \n "))).rejects.toThrow("Write a note first.");
  await wait(0);
  expect(await wordsOn(sam)).toEqual(texts);
  expect(await notesWidget(sam)).toBe(`Note from Alex: ${texts[2]}`);
});

test("a draft outlasts a restart and a send that can't be saved", async () => {
  const { alex, sam, wait } = await createCouple();
  alex.dispatch(draftEdited({ text: "Half a thought", strokes: SQUIGGLE }));
  await wait(0);
  await alex.restart();
  await wait(0);
  alex.set({ diskFull: true });
  await expect(alex.dispatch(sendDraftText())).rejects.toThrow("Your phone may be full");
  expect(alex.select(selectDraft).text).toBe("Half a thought");

  alex.set({ diskFull: false });
  await alex.dispatch(sendDraftText());
  await wait(0);
  expect(alex.select(selectDraft)).toMatchObject({ text: "", strokes: SQUIGGLE });
  expect(await wordsOn(sam)).toEqual(["Half a thought"]);
});

describe("free drawings and photos", () => {
  test("are three for each member, however fast they are sent, and text stays free", async () => {
    const { alex, sam, wait } = await createCouple();
    const tries = await Promise.allSettled(
      [1, 2, 3, 4].map(() => alex.dispatch(sendDrawing(SQUIGGLE))),
    );
    await alex.dispatch(sendText("Still free"));
    await wait(0);
    expect(tries[3].reason.message).toMatch("used up");
    expect(await wordsOn(sam)).toEqual(["drawing", "drawing", "drawing", "Still free"]);
    expect([alex.select(selectMediaNotesLeft), sam.select(selectMediaNotesLeft)]).toEqual([0, 3]);

    await sam.grantPlus("monthly");
    await wait(0);
    expect(alex.select(selectMediaNotesLeft)).toBe(Infinity);
  });

  test("are counted by phone, so that erasing everything gives none back", async () => {
    const { world, alex, wait } = await createCouple();
    await alex.dispatch(sendDrawing(SQUIGGLE));
    await alex.dispatch(partWays("erase"));
    await alex.restart();
    await wait(0);
    await pair(world, await world.phone({ counter: {} }), alex);
    expect(alex.select(selectMediaNotesLeft)).toBe(2);
  });
});
