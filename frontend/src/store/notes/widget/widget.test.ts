import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { tombstoneOf, heartedBy } from "@/domain/notes/note";
import { HOME_SIZES } from "@/domain/widget/scene";
import { imageNames } from "@/domain/widget/slots";

import {
  createCouple,
  notesWidget,
  pickedPhoto,
  SQUIGGLE,
  storedNotes,
} from "../../../../../dev/testing/notes";
import { currentStorage } from "../../records/thunks";
import { readNotesFace } from "../../widgets/readFaces";
import { selectPartnerToken, selectTugToFeel } from "../selectors";
import { sendDrawing, sendPhoto, sendText, sendTug, setHeart } from "../send";
import { saveNotes } from "../storage/saveNotes";

const bodies = (phone) => phone.inspect().alerts.map(({ body }) => body);

test("each kind of note takes the widget over with one reload, and leaves no old file", async () => {
  const { alex, sam, wait } = await createCouple();
  const reloads = sam.inspect().widgetReloads.length;
  await alex.dispatch(sendPhoto(await pickedPhoto(alex)));
  await wait(0);
  for (const size of HOME_SIZES) {
    const face = await readNotesFace(sam.widgetFiles, sam.today(), size);
    const { width, height } = await sharp(
      await sam.widgetFiles.read(imageNames(face)[0]),
    ).metadata();
    const { frame } = face.scene.layers.find(({ kind }) => kind === "photo");
    expect(width / height).toBeCloseTo(frame.width / frame.height);
    expect(width * height).toBeLessThan(size === "large" ? 600_000 : 350_000);
  }

  await alex.dispatch(sendDrawing(SQUIGGLE));
  await sam.dispatch(sendText("My own note is for the other widget"));
  await wait(0);
  expect(await notesWidget(sam)).toBe("A drawing from Alex");
  expect(sam.inspect().widgetReloads.length - reloads).toBe(2);
  expect(await sam.widgetFiles.list("notes/received")).toHaveLength(1);
  expect(await sam.widgetFiles.list("notes/images")).toEqual([]);
});

test("a late note reaches the widget from under pages of one's own", async () => {
  const { alex, sam, wait } = await createCouple();
  alex.set({ online: false, clockSkew: -60_000 });
  await alex.dispatch(sendText("From the tunnel"));
  for (let count = 0; count < 150; count += 1) await sam.dispatch(sendText("Hello?"));
  alex.set({ online: true });
  await wait(20);
  expect(await notesWidget(sam)).toBe("Note from Alex: From the tunnel");
});

describe("with the partner's app closed", () => {
  test("the push alone puts a text on the widget, and a sync that fails leaves it there", async () => {
    const { alex, sam, wait } = await createCouple();
    sam.close();
    sam.set({ cloud: "unreachable" });
    await alex.dispatch(sendText("Good morning"));
    await wait(0);
    expect(await notesWidget(sam)).toBe("Note from Alex: Good morning");
    expect(sam.inspect().alerts).toMatchObject([{ title: "Alex", body: "Good morning" }]);
  });

  test("a note too large for a push is announced, and comes by sync", async () => {
    const { alex, sam, wait } = await createCouple({}, { wakesForPush: true });
    const text = "👩‍❤️‍👨".repeat(140);
    sam.close();
    alex.set({ cloud: "unreachable" });
    await alex.dispatch(sendText(text));
    await wait(1);
    alex.set({ cloud: "on" });
    await wait(10);
    expect(alex.inspect().pushesSent.map(({ alert }) => alert)).toEqual([true, false]);
    expect([bodies(sam), await notesWidget(sam)]).toEqual([
      ["Left you a note"],
      `Note from Alex: ${text}`,
    ]);
  });

  test("a phone with no push raises the alert itself, once", async () => {
    const { alex, sam, wait } = await createCouple(
      { platform: "android" },
      { platform: "android" },
    );
    await alex.dispatch(sendText("Seen on screen"));
    await wait(0);
    sam.close();
    await alex.dispatch(sendText("While you were out"));
    await wait(0);
    await sam.runBackgroundTask();
    await sam.runBackgroundTask();
    expect(bodies(sam)).toEqual(["While you were out"]);
    expect(await notesWidget(sam)).toBe("Note from Alex: While you were out");
  });

  test("a push to a dead token is not tried again", async () => {
    const { alex, sam, wait } = await createCouple({ pushOutcome: "dead_token" });
    expect(alex.select(selectPartnerToken)).not.toBeNull();
    sam.close();
    await alex.dispatch(sendText("one"));
    await wait(5);
    expect(alex.inspect().pushesSent).toHaveLength(1);
  });
});

test.each(["ios", "android"])(
  "on %s, a note for a day shows that morning, with no app and no alert",
  async (platform) => {
    const { world, alex, sam, wait } = await createCouple(
      { platform },
      { platform, timeZone: "Asia/Seoul" },
    );
    sam.close();
    await alex.dispatch(sendText("Happy birthday", "2026-06-20"));
    await wait(5);
    await sam.runBackgroundTask();
    expect(bodies(sam)).toEqual([]);
    await alex.dispatch(sendText("Meanwhile"));
    await wait(5);
    await sam.runBackgroundTask();
    alex.close();

    world.setClock("2026-06-19 14:59");
    expect(await notesWidget(sam)).toBe("Note from Alex: Meanwhile");
    world.setClock("2026-06-19 15:00");
    expect(await notesWidget(sam)).toBe("Note from Alex: Happy birthday");
    await sam.open();
    await wait(0);
    expect(await notesWidget(sam)).toBe("Note from Alex: Happy birthday");
  },
);

test("a tug shows beside the last note for the day, and is felt on coming back", async () => {
  const { world, alex, sam, wait } = await createCouple();
  await alex.dispatch(sendText("Lunch?"));
  await wait(0);
  sam.show("home");
  await alex.dispatch(sendTug());
  await wait(0);
  expect(await notesWidget(sam)).toBe("Thinking of you. Note from Alex: Lunch?");
  expect(sam.select(selectTugToFeel)).toBeNull();
  await sam.open();
  await wait(0);
  expect(sam.select(selectTugToFeel)).toMatchObject({ kind: "tug" });

  sam.close();
  world.moveClock({ days: 1 });
  expect(await notesWidget(sam)).toBe("Note from Alex: Lunch?");
});

test("both can put a heart on a note and take it back, also before the note has arrived", async () => {
  const { alex, sam, wait } = await createCouple();
  const hearts = () =>
    Promise.all([alex, sam].map(async (phone) => heartedBy((await storedNotes(phone))[0]).length));
  sam.set({ online: false });
  await alex.dispatch(sendText("Proud of this one"));
  await wait(0);
  sam.set({ online: true, cloud: "unreachable" });
  await alex.dispatch(setHeart((await storedNotes(alex))[0], true));
  await wait(10);
  sam.set({ cloud: "on" });
  await wait(60);
  await sam.dispatch(setHeart((await storedNotes(sam))[0], true));
  await wait(0);
  expect(await hearts()).toEqual([2, 2]);

  await alex.dispatch(setHeart((await storedNotes(alex))[0], false));
  await wait(0);
  expect(await hearts()).toEqual([1, 1]);
});

test("an unsent note leaves the widget when its tombstone comes from this person's own cloud", async () => {
  const { alex, sam, wait } = await createCouple();
  await alex.dispatch(sendText("Regretted"));
  await wait(1);
  // Enough to put that note on an earlier page.
  for (let count = 0; count < 50; count += 1) await sam.dispatch(sendText(`Reply ${count}`));
  await wait(1);

  const [note] = await storedNotes(sam);
  await sam.dispatch(saveNotes(sam.dispatch(currentStorage()), [tombstoneOf(note)]));
  await wait(1);
  expect(await notesWidget(sam)).not.toContain("Regretted");
});
