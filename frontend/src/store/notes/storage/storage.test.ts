import { describe, expect, test, vi } from "vitest";

import { isNote, knownFields } from "@/domain/notes/validate";
import { ZERO_STAMP } from "@/domain/records/stamp";

import { addMissingNotes, countNotesSent } from "./archive";
import { sampleNotes } from "../../../../../dev/samples/sampleNotes";
import { exportFile, importFile } from "../../../../../dev/testing/backups";
import {
  createCouple,
  notesWidget,
  SQUIGGLE,
  statesOn,
  storedNotes,
  wordsOn,
} from "../../../../../dev/testing/notes";
import { replacePhone } from "../../../../../dev/testing/pair";
import { selectNotice } from "../../notices/slice";
import {
  selectHasDamagedNotes,
  selectMediaNotesLeft,
  selectPair,
  selectPartnerToken,
  selectThread,
} from "../selectors";
import { sendDrawing, sendText, sendTug, unsendNote } from "../send";
import { selectHasOlderNotes } from "../slice";
import { readOlderNotes } from "../thread";

const pageKeys = (phone) =>
  [...phone.hardware.values.keys()].filter((key) => key.includes("thread/pages/")).sort();

async function coupleWithNotes(count, change = {}) {
  const couple = await createCouple();
  const { self, partner } = couple.alex.select(selectPair);
  const notes = sampleNotes(count, [self, partner], couple.world.now()).map((note) => ({
    ...note,
    ...change,
  }));
  await couple.alex.dispatch(addMissingNotes(notes));
  await couple.wait(0);
  return { ...couple, notes };
}

test("15,000 full-length notes are all there after a restart, which reads only the newest", async () => {
  const { world, alex, notes, wait } = await coupleWithNotes(15_000, {
    text: "a".repeat(139) + "👩‍❤️‍👨",
  });
  const read = vi.spyOn(alex.hardware.values, "get");
  const uploads = [];
  world.cloud.onPut = ({ folder, name }) =>
    folder.endsWith(alex.inspect().cloudAccount) && uploads.push(name);
  await alex.restart();
  await alex.dispatch(sendText("One more"));
  await wait(0);
  const pagesRead = new Set(read.mock.calls.flat().filter((key) => key.includes("thread/pages/")));
  expect(pagesRead.size).toBeLessThanOrEqual(4);
  expect(new Set(uploads.filter((name) => name.startsWith("chunk"))).size).toBe(1);

  while (alex.select(selectHasOlderNotes)) await alex.dispatch(readOlderNotes());
  expect(alex.select(selectThread).slice(0, -1)).toEqual(notes.map(knownFields));
  expect(
    Math.max(...[...alex.hardware.values.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThan(500_000);
});

test("a full page of the heaviest notes stays under 500 KB", async () => {
  const heaviest = `あ${"\u20d7".repeat(15)}`.repeat(140);
  const { alex, notes } = await coupleWithNotes(48, { text: heaviest });
  expect(isNote(notes[0])).toBe(true);
  expect(isNote({ ...notes[0], text: `${heaviest}\u20d7` })).toBe(false);
  const sizes = pageKeys(alex).map((key) => Buffer.byteLength(alex.hardware.values.get(key)));
  expect(sizes).toHaveLength(1);
  expect(sizes[0]).toBeLessThan(500_000);
});

describe("damage", () => {
  test("to the newest page is told, left as it is, and mended from the private copy", async () => {
    const { alex, notes, wait } = await coupleWithNotes(130);
    const key = pageKeys(alex).at(-1);
    const lost = JSON.parse(alex.hardware.values.get(key)).value.rows.length;
    const cut = alex.hardware.values.get(key).slice(0, 900);
    alex.hardware.values.set(key, cut);
    alex.set({ cloud: "unreachable" });
    await alex.restart();
    await alex.dispatch(sendText("Still works"));
    await wait(0);

    expect(alex.select(selectNotice).text).toMatch("A few of your notes couldn't be read");
    expect(alex.select(selectHasDamagedNotes)).toBe(true);
    expect(await wordsOn(alex)).toEqual([
      ...notes.slice(0, -lost).map(({ text }) => text),
      "Still works",
    ]);

    alex.set({ cloud: "on" });
    await wait(300);
    expect(await wordsOn(alex)).toEqual([...notes.map(({ text }) => text), "Still works"]);
    expect([alex.select(selectHasDamagedNotes), alex.hardware.values.get(key)]).toEqual([
      false,
      cut,
    ]);
  });

  test("to a page's summary loses nothing", async () => {
    const { alex, notes } = await coupleWithNotes(130);
    alex.set({ cloud: "unreachable" });
    alex.hardware.values.set(pageKeys(alex)[0].replace(/pages(.*)\/\w+/, "summaries$1"), "{");
    await alex.restart();
    expect(await storedNotes(alex)).toEqual(notes);
  });

  test.each([1, 2, 3, 4])(
    "from a page's split that stops after %i values loses and doubles nothing",
    async (kept) => {
      const { alex, notes } = await coupleWithNotes(48);
      const { values } = alex.hardware;
      alex.set({ online: false });
      let left = kept;
      const write = vi.spyOn(values, "set").mockImplementation((key, value) => {
        if (left-- <= 0) throw new Error("EIO");
        return Map.prototype.set.call(values, key, value);
      });
      await expect(alex.dispatch(sendText("The forty-ninth"))).rejects.toThrow("couldn't be saved");
      write.mockRestore();
      await alex.restart();
      expect((await storedNotes(alex)).filter(({ text }) => text !== "The forty-ninth")).toEqual(
        notes,
      );
    },
  );
});

test("a new phone gets the notes, their files, the widget and the free count, and goes on", async () => {
  const { world, alex, sam, wait } = await coupleWithNotes(130);
  await alex.dispatch(sendDrawing(SQUIGGLE));
  await sam.dispatch(sendDrawing(SQUIGGLE));
  await wait(0);
  sam.set({ online: false });
  await alex.dispatch(sendText("Sent from the old phone"));
  await wait(0);
  const [before, oldToken] = [await storedNotes(alex), sam.select(selectPartnerToken)];

  const copy = () => world.cloud.items("private").filter(({ name }) => name.startsWith("image"));
  const copyBefore = copy();

  const next = await replacePhone(world, alex);
  expect(copy()).toEqual(copyBefore);
  expect(await storedNotes(next)).toEqual(before);
  expect([next.hardware.files.size, next.select(selectMediaNotesLeft)]).toEqual([2, 2]);
  expect(await notesWidget(next)).toBe("A drawing from Sam");

  sam.set({ online: true });
  await wait(0);
  expect((await wordsOn(sam)).at(-1)).toBe("Sent from the old phone");
  expect((await statesOn(next)).at(-1)).toBe("delivered");
  expect([null, oldToken]).not.toContain(sam.select(selectPartnerToken));
});

describe("an import", () => {
  test("that replaces the notes isn't undone by the private copy, and gives no free note back", async () => {
    const { world, alex, notes, wait } = await coupleWithNotes(130);
    const file = await exportFile(alex);
    await alex.dispatch(sendDrawing(SQUIGGLE));
    await wait(0);
    await importFile(alex, file);
    await wait(5);

    expect(await storedNotes(alex)).toEqual(notes);
    expect(alex.select(selectMediaNotesLeft)).toBe(2);
    expect(await storedNotes(await replacePhone(world, alex))).toEqual(notes);
  });

  test("that adds what is missing sends nothing, and brings no unsent note back", async () => {
    const { alex, sam, wait } = await createCouple();
    await alex.dispatch(sendText("Regretted"));
    const [regretted] = await storedNotes(alex);
    await alex.dispatch(unsendNote(regretted));
    const waiting = {
      ...regretted,
      id: crypto.randomUUID(),
      stamp: ZERO_STAMP,
      text: "Never left",
      progress: "sending",
    };
    expect(await alex.dispatch(addMissingNotes([regretted, waiting, waiting]))).toBe(1);
    await alex.restart();
    await wait(60);
    expect([await statesOn(alex), await wordsOn(sam)]).toEqual([["abandoned"], []]);
  });
});

test("Our Year counts both partners' notes within the year, and no tug", async () => {
  const { alex, notes, wait } = await coupleWithNotes(200);
  await alex.dispatch(sendTug());
  await wait(0);
  expect(await alex.dispatch(countNotesSent(notes[30].sentAt, notes[150].sentAt))).toBe(120);
  expect(await alex.dispatch(countNotesSent(0, Infinity))).toBe(200);
});
