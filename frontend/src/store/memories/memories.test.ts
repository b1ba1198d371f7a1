import { describe, expect, it } from "vitest";

import { findRecalledNotes, selectRecalledMemories } from "./onThisDay";
import { selectMemoryDays, selectMemoryPhoto, selectSubjectFinder } from "./selectors";
import { deleteMemory, saveMemory } from "./thunks";
import { createPhone, createWorld } from "../../../../dev/testing";
import { exportFile, importFile, openFile } from "../../../../dev/testing/backups";
import { everythingOn } from "../../../../dev/testing/notes";
import { pair, pairedPhones } from "../../../../dev/testing/pair";
import { addFromBackup } from "../backup/importBackup";
import { leaveSharing } from "../lifecycle/leave";
import { selectThread } from "../notes/selectors";
import { sendText, setHeart } from "../notes/send";
import { thumbnailUri } from "../photos/thumbnails";
import {
  selectEarlierCounters,
  selectMemories,
  selectMemoryPhotos,
  selectPhotos,
} from "../records/selectors";
import { currentStorage, editCounter, saveChanges } from "../records/thunks";
import { syncNow } from "../sync/syncNow";

const startDate = "2026-01-15";
const picnic = { occasionKey: "month_1", text: "The picnic", picture: 0 };
const counter = { startDate, memories: [picnic] };

const texts = (phone) =>
  phone
    .select(selectMemories)
    .map(({ text }) => text)
    .sort();
const files = (phone) => phone.dispatch(currentStorage()).files.list("photos");
const first = (phone) => phone.select(selectMemories)[0];

function write(phone, text, old = null) {
  const photo = phone.select((state) => selectMemoryPhoto(state, old));
  const subject = phone.select(selectSubjectFinder)("month_1");
  return phone.dispatch(saveMemory(subject, { text, photo }, old));
}

async function couple() {
  const world = await createWorld({ server: true });
  const { alex, sam } = await pairedPhones(world, { counter });
  const sync = async () => {
    for (const phone of [alex, sam, alex]) await phone.dispatch(syncNow());
    await world.settle();
  };
  return { world, alex, sam, sync };
}

describe("a memory", () => {
  it("holds up to 500 characters as people count them, and needs words or a photo", async () => {
    const { phone } = await createPhone({ counter: { startDate } });
    await expect(write(phone, " \n")).rejects.toThrow("Write a few words first.");
    await expect(write(phone, "a".repeat(501))).rejects.toThrow("Keep it to 500 characters.");
    await write(phone, `${"👩‍❤️‍👨".repeat(498)}\r\na `);
    expect(texts(phone)).toEqual([`${"👩‍❤️‍👨".repeat(498)}\na`]);
  });

  it("keeps its photo through an edit, apart from the widget's, and leaves no file behind", async () => {
    const { phone } = await createPhone({ counter });
    const [photo] = phone.select(selectMemoryPhotos);
    await phone.dispatch(
      thumbnailUri(`photos/${photo.id}.jpg`, photo, new AbortController().signal),
    );
    await write(phone, "The wet picnic", first(phone));
    expect(phone.select(selectMemories)).toMatchObject([{ photoId: photo.id }]);
    expect([phone.select(selectPhotos).length, (await files(phone)).length]).toEqual([0, 2]);
    await phone.dispatch(deleteMemory(first(phone)));
    expect(await files(phone)).toEqual([]);
  });

  it("is each partner's own, and the other's phone can't rewrite it", async () => {
    const { alex, sam, sync } = await couple();
    await write(sam, "The ants");
    await sync();
    for (const phone of [alex, sam]) expect(texts(phone)).toEqual(["The ants", "The picnic"]);
    expect(await files(sam)).toEqual(await files(alex));

    const alexs = sam.select(selectMemories).find(({ photoId }) => photoId);
    await expect(sam.dispatch(deleteMemory(alexs))).rejects.toThrow("Only its writer");
    await sam.dispatch(saveChanges({ memories: { [alexs.id]: { text: "Forged" } } }));
    await sync();
    expect(texts(alex)).toEqual(["The ants", "The picnic"]);
  });

  it("comes back from a backup if it was deleted, but not if it was rewritten", async () => {
    const { alex, sam, sync } = await couple();
    const file = await exportFile(alex);
    await write(alex, "The wet picnic", first(alex));
    await alex.dispatch(addFromBackup(await openFile(alex, file)));
    expect(texts(alex)).toEqual(["The wet picnic"]);

    await alex.dispatch(deleteMemory(first(alex)));
    await sync();
    await alex.dispatch(addFromBackup(await openFile(alex, file)));
    await sync();
    expect([texts(sam), (await files(sam)).length]).toEqual([["The picnic"], 1]);
  });

  it("from a backup of an earlier couple never reaches a new partner", async () => {
    const { world, alex, sam, sync } = await couple();
    await write(sam, "The ants");
    await sync();
    const file = await exportFile(alex);
    await alex.dispatch(leaveSharing());
    const kim = await world.phone({ counter: {} });
    await pair(world, kim, alex);
    await alex.dispatch(addFromBackup(await openFile(alex, file)));
    for (const phone of [alex, kim]) await phone.dispatch(syncNow());
    expect(everythingOn(kim)).not.toMatch(/The ants|The picnic/);
  });

  it("of a milestone is stored in English, and read in the phone's language", async () => {
    const { phone } = await createPhone({ locale: "de-DE", counter: { startDate: "2020-01-01" } });
    const subject = phone.select(selectSubjectFinder)("d1000");
    await phone.dispatch(saveMemory(subject, { text: "Das Picknick", photo: null }, null));
    expect(first(phone).title).toBe("1,000 days");
    expect(phone.select(selectMemoryDays)[0].title).toMatch(/^1\.000/);
    await phone.dispatch(editCounter({ startDate }));
    expect(phone.select(selectMemoryDays)[0].title).toMatch(/^1\.000/);
  });

  it("is enough for a replaced counter to be kept", async () => {
    const { phone } = await createPhone({ counter: { startDate } });
    const file = await exportFile(phone);
    await write(phone, "The picnic");
    await importFile(phone, file);
    expect(phone.select(selectEarlierCounters)).toHaveLength(1);
  });
});

describe("On this day", () => {
  it("brings the couple's memories and hearted notes, and none of a former partner's", async () => {
    const { world, alex, sam, sync } = await couple();
    for (const text of ["Buy milk", "Marry me"]) await alex.dispatch(sendText(text));
    await sync();
    await sam.dispatch(setHeart(sam.select(selectThread).at(-1), true));
    const recalled = async () => [
      ...sam.select(selectRecalledMemories).map(({ memory }) => memory.text),
      ...(await sam.dispatch(findRecalledNotes())).map(({ note }) => note.text),
    ];

    world.moveClock({ days: 29 });
    expect(await recalled()).toEqual([]);
    world.moveClock({ days: 1 });
    expect(await recalled()).toEqual(["The picnic", "Marry me"]);
    await sam.dispatch(leaveSharing());
    expect([await recalled(), texts(sam)]).toEqual([[], ["The picnic"]]);
  });

  it("brings a note from before the start date, once the couple counts from their wedding", async () => {
    const { world, alex, sam, sync } = await couple();
    await alex.dispatch(sendText("Marry me"));
    await sync();
    await sam.dispatch(setHeart(sam.select(selectThread).at(-1), true));
    world.moveClock({ days: 365 });
    await sam.dispatch(editCounter({ startDate: "2027-05-01", label: "Married" }));
    expect(await sam.dispatch(findRecalledNotes())).toMatchObject([{ note: { text: "Marry me" } }]);
  });
});
