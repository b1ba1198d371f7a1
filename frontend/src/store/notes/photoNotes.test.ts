import { describe, expect, test } from "vitest";

import { plusDays } from "@/domain/calendar";
import { noteFile } from "@/domain/notes/note";
import { isStorableNote } from "@/domain/notes/validate";

import { addPictureToAlbum, savePicture } from "./keep";
import { sendPhoto, unsendNote } from "./send";
import { createPhone } from "../../../../dev/testing";
import { exportFile, importFile } from "../../../../dev/testing/backups";
import { plainPhoto, toDataUri } from "../../../../dev/testing/images";
import {
  createCouple,
  everythingOn,
  notesWidget,
  pickedPhoto,
  storedNotes,
} from "../../../../dev/testing/notes";
import { thumbnailUri } from "../photos/thumbnails";
import { selectPhotos } from "../records/selectors";
import { editPreferences } from "../records/thunks";

const send = async (phone, caption, opensOn = null) =>
  phone.dispatch(sendPhoto(await pickedPhoto(phone), opensOn, caption));
const captionsOn = async (phone) => (await storedNotes(phone)).map(({ caption }) => caption);
const picture = (color) => async () => toDataUri(await plainPhoto(color));

describe("a caption", () => {
  test("is one line of up to 60 characters, and only a photo has one", async () => {
    const { alex, sam, wait } = await createCouple();
    await expect(send(alex, "a".repeat(61))).rejects.toThrow("Keep it to 60 characters.");
    for (const caption of [" Our\r\n beach ", " \n"]) await send(alex, caption);
    await wait(0);
    expect(await captionsOn(sam)).toEqual(["Our beach", undefined]);

    const [note] = await storedNotes(sam);
    const wrong = [
      { caption: "" },
      { caption: 7 },
      { caption: "a".repeat(61) },
      { kind: "drawing" },
    ];
    expect(wrong.filter((change) => isStorableNote({ ...note, ...change }))).toEqual([]);
  });

  test.each([
    [false, "Photo: {partner}'s beach", "A photo from Alex: {partner}'s beach"],
    [true, "Sent you a photo", "Alex left you a note"],
  ])("with Hide note text %s, the alert says %s", async (hideNoteText, body, widget) => {
    const { alex, sam, wait } = await createCouple();
    await sam.dispatch(editPreferences({ hideNoteText }));
    await wait(0);
    sam.close();
    await send(alex, "{partner}'s beach");
    await wait(0);
    expect(sam.inspect().alerts).toMatchObject([{ title: "Alex", body }]);
    await sam.runBackgroundTask();
    expect(await notesWidget(sam)).toBe(widget);
  });

  test("too large for a push, it leaves the alert plain and still arrives", async () => {
    const { alex, sam, wait } = await createCouple();
    const families = "👨‍👩‍👧‍👦".repeat(60);
    sam.close();
    await send(alex, families);
    await wait(0);
    expect(sam.inspect().alerts).toMatchObject([{ body: "Sent you a photo" }]);
    await sam.open();
    await wait(0);
    expect(await captionsOn(sam)).toEqual([families]);
  });

  test("for a later day, it is in no alert and not on the widget", async () => {
    const { alex, sam, wait } = await createCouple();
    sam.close();
    await send(alex, "Surprise", plusDays(alex.today(), 3));
    await wait(0);
    await sam.runBackgroundTask();
    expect(JSON.stringify(sam.inspect().alerts)).not.toContain("Surprise");
    expect(await notesWidget(sam)).toBe("The next note lands here");
  });

  test("comes back from a backup", async () => {
    const { world, alex } = await createCouple();
    await send(alex, "Our beach");
    const other = await world.phone();
    await importFile(other, await exportFile(alex));
    expect(await captionsOn(other)).toEqual(["Our beach"]);
  });
});

test("an unsend leaves no caption or thumbnail, and the album keeps its own copy", async () => {
  const { alex, sam, wait } = await createCouple();
  await send(alex, "Our beach");
  await wait(0);
  const [note] = await storedNotes(sam);
  const filesOfNote = () => [...sam.hardware.files.keys()].filter((name) => name.includes(note.id));
  const uri = await sam.dispatch(
    thumbnailUri(noteFile(note), note.size, new AbortController().signal),
  );
  await sam.dispatch(addPictureToAlbum(async () => uri));
  expect(filesOfNote()).toHaveLength(2);

  await alex.dispatch(unsendNote(note));
  await wait(5);
  expect(filesOfNote()).toEqual([]);
  for (const phone of [alex, sam]) {
    expect(everythingOn(phone)).not.toContain("Our beach");
    expect(phone.select(selectPhotos)).toHaveLength(1);
  }
});

describe("keeping a picture", () => {
  test("adds it to the album once, and a second only with Plus", async () => {
    const { phone } = await createPhone({ counter: {} });
    const add = (color) => phone.dispatch(addPictureToAlbum(picture(color)));
    expect(await Promise.all(["red", "red", "blue"].map(add))).toEqual([
      "inAlbum",
      "inAlbum",
      "needsPlus",
    ]);
    expect(phone.select(selectPhotos)).toHaveLength(1);
    await phone.grantPlus("lifetime");
    await add("blue");
    expect(phone.select(selectPhotos)).toHaveLength(2);
  });

  test("offers no Plus for an album that Plus wouldn't make room in", async () => {
    const { phone } = await createPhone({ counter: {}, plus: "lifetime" });
    for (let shade = 0; shade < 20; shade += 1)
      await phone.dispatch(addPictureToAlbum(picture(`rgb(${shade * 12},0,0)`)));
    await expect(phone.dispatch(addPictureToAlbum(picture("blue")))).rejects.toThrow(
      "Your album is full.",
    );
  });

  test("saves nothing to Photos without permission", async () => {
    const { phone } = await createPhone({ counter: {}, photoAccess: "denied" });
    expect(await phone.dispatch(savePicture(picture("red")))).toBe("denied");
    expect(await phone.images("saved")).toEqual([]);
  });
});
