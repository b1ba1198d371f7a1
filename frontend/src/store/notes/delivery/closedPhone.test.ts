import { describe, expect, test } from "vitest";

import { plusDays } from "@/domain/calendar";

import { createCouple, notesWidget, storedNotes } from "../../../../../dev/testing/notes";
import { editSelf } from "../../records/thunks";
import {
  selectBuriedNote,
  selectIsUnsending,
  selectLaterToday,
  selectTugToFeel,
} from "../selectors";
import { sendText, sendTug, unsendNote } from "../send";
import { notesChanged } from "../slice";
import { dismissNoteAlerts, selectAlertedNotes } from "../widget/alerts";

describe.each(["ios", "android"])("a closed %s phone", (platform) => {
  async function withSamClosed(sams) {
    const couple = await createCouple({ platform }, { platform, wakesForPush: true, ...sams });
    await couple.wait(1);
    couple.sam.close();
    await couple.wait(0);
    return couple;
  }

  test("gets a text with one alert, though the sender's cloud is full and its app put away", async () => {
    const { alex, sam, wait } = await withSamClosed();
    alex.set({ cloud: "full" });
    await alex.dispatch(sendText("Home soon"));
    alex.show("lock");
    await wait(1);
    expect(await notesWidget(sam)).toBe("Note from Alex: Home soon");
    expect(sam.inspect().alerts).toMatchObject([{ body: "Home soon" }]);
  });

  test.each(["granted", "denied"])(
    "gets a long text by push alone, with notifications %s",
    async (notifications) => {
      const { alex, sam, wait } = await withSamClosed({ notifications });
      const text = "तुम्हारी".repeat(40);
      alex.set({ cloud: "full" });
      await alex.dispatch(sendText(text));
      await wait(1);
      expect(await notesWidget(sam)).toBe(`Note from Alex: ${text}`);
    },
  );

  test.each([
    ["07:00", 0, 1],
    ["11:00", 1, 0],
  ])("rings once for a note that comes at %s on its day", async (time, atOnce, atNine) => {
    const { world, alex, sam, wait } = await withSamClosed();
    const day = plusDays(alex.today(), 1);
    sam.set({ online: false });
    await alex.dispatch(sendText("Good morning", day));
    await wait(1);
    world.setClock(`${day}T${time}`);
    sam.set({ online: true });
    await wait(1);
    const count = (list) => sam.inspect()[list].filter(({ route }) => route === "/notes").length;
    expect([count("alerts"), count("scheduled")]).toEqual([atOnce, atNine]);
  });

  test("loses an unsent note once the push is retried, and until then it shows as pending", async () => {
    const { alex, sam, wait } = await withSamClosed();
    await alex.dispatch(sendText("Oops"));
    await wait(1);
    alex.set({ pushOutcome: "unavailable" });
    await alex.dispatch(unsendNote((await storedNotes(alex))[0]));
    await wait(1);
    expect([alex.select(selectIsUnsending), await notesWidget(sam)]).toEqual([
      true,
      "Note from Alex: Oops",
    ]);
    alex.set({ pushOutcome: "sent" });
    await wait(20);
    expect(alex.select(selectIsUnsending)).toBe(false);
    expect(await notesWidget(sam)).not.toContain("Oops");
  });

  test("rings on the morning that a note opens, and the thread clears its alert and pointer", async () => {
    const { world, alex, sam, wait } = await withSamClosed();
    await alex.dispatch(sendText("Good morning", plusDays(alex.today(), 1)));
    await wait(1);
    expect(sam.inspect().alerts).toEqual([]);
    await alex.dispatch(sendText("Night"));
    await wait(1);
    world.setClock(`${plusDays(alex.today(), 1)}T09:00`);
    const noteAlerts = () => sam.inspect().alerts.filter(({ route }) => route === "/notes");
    expect(noteAlerts()).toMatchObject([{ body: "Night" }, { body: "Left you a note" }]);

    await sam.open();
    await wait(1);
    await sam.dispatch(dismissNoteAlerts(sam.select(selectAlertedNotes)));
    sam.dispatch(notesChanged({ openedId: sam.select(selectBuriedNote).id }));
    await wait(0);
    await sam.restart();
    await wait(1);
    expect([noteAlerts(), sam.select(selectBuriedNote)]).toEqual([[], null]);
  });

  test("plays a tug whose alert is tapped", async () => {
    const { alex, sam, wait } = await withSamClosed();
    await alex.dispatch(sendTug());
    await wait(1);
    await sam.tapAlert();
    await wait(1);
    expect(sam.select(selectTugToFeel)).toMatchObject({ kind: "tug" });
  });
});

test("a day that has begun for the partner is too early for a note to open on", async () => {
  const { world, alex, sam, wait } = await createCouple({ timeZone: "America/Los_Angeles" });
  await sam.dispatch(editSelf({ timeZone: "Asia/Tokyo" }));
  world.setClock(`${plusDays(sam.today(), 1)}T02:23`);
  await wait(1);
  expect(alex.select(selectLaterToday)).toBe(plusDays(alex.today(), 1));
});
