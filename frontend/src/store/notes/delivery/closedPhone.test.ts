import { describe, expect, test } from "vitest";

import { plusDays } from "@/domain/calendar";

import { createCouple, notesWidget, storedNotes } from "../../../../../dev/testing/notes";
import { leaveSharing } from "../../lifecycle/leave";
import { editCounter, editSelf } from "../../records/thunks";
import {
  selectBuriedNote,
  selectIsUnsending,
  selectLaterToday,
  selectTugToFeel,
} from "../selectors";
import { sendText, sendTug, unsendNote } from "../send";
import { notesChanged } from "../slice";
import { dismissNoteAlerts } from "../widget/alerts";

describe.each(["ios", "android"])("a closed %s phone", (platform) => {
  async function withSamClosed() {
    const couple = await createCouple({ platform }, { platform, wakesForPush: true });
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
    await sam.dispatch(dismissNoteAlerts());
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

  test("is woken once for a run of changes, and again for a leave", async () => {
    const { alex, sam, wait } = await withSamClosed();
    const before = alex.inspect().pushesSent.length;
    for (const startDate of ["2020-01-01", "2020-01-02"]) {
      await alex.dispatch(editCounter({ startDate }));
      await wait(1);
    }
    expect(alex.inspect().pushesSent.slice(before)).toMatchObject([{ alert: false }]);
    await alex.dispatch(leaveSharing());
    await wait(2);
    expect([alex, sam].map((phone) => phone.inspect().pushToken)).toEqual([null, null]);
  });
});

test("a day that has begun for the partner is too early for a note to open on", async () => {
  const { world, alex, sam, wait } = await createCouple({ timeZone: "America/Los_Angeles" });
  await sam.dispatch(editSelf({ timeZone: "Asia/Tokyo" }));
  world.setClock(`${plusDays(sam.today(), 1)}T02:23`);
  await wait(1);
  expect(alex.select(selectLaterToday)).toBe(plusDays(alex.today(), 1));
});
