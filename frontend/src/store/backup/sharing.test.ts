import { strFromU8, unzipSync } from "fflate";
import { expect, test } from "vitest";

import { photoFile } from "@/domain/records/photoFile";

import { addFromBackup } from "./importBackup";
import { createWorld, plainPhoto } from "../../../../dev/testing";
import {
  contentsOf,
  exportFile,
  importFile,
  keepNote,
  openFile,
} from "../../../../dev/testing/backups";
import { statesOn, wordsOn } from "../../../../dev/testing/notes";
import { pairedPhones } from "../../../../dev/testing/pair";
import { sendText } from "../notes/send";
import { selectNotice } from "../notices/slice";
import { selectActiveDates, selectActivePhoto, selectHasPlus } from "../plus/selectors";
import {
  selectCounter,
  selectLedger,
  selectMemberId,
  selectOwnDates,
  selectPhotos,
} from "../records/selectors";
import { currentStorage, editCounter, editSelf, saveChanges } from "../records/thunks";
import { selectChannel, selectPartnerId } from "../sharing/selectors";

async function couple(sams = {}) {
  const world = await createWorld({ server: true });
  const counter = { photos: 1, dates: [{ title: "First trip", date: "2021-06-01" }] };
  return { world, ...(await pairedPhones(world, { counter }, sams)) };
}

const addMissing = async (phone, file) =>
  phone.dispatch(addFromBackup(await openFile(phone, file)));
const titles = (phone, selector = selectOwnDates) =>
  phone.select(selector).map(({ title }) => title);

test("a backup holds no key, push token, cloud address or purchase", async () => {
  const { world, alex, sam } = await couple();
  const pushToken = "ab".repeat(32);
  await sam.dispatch(editSelf({ pushToken }));
  await sam.grantPlus("lifetime");
  await world.settle();
  expect(alex.select(selectHasPlus)).toBe(true);

  const manifest = strFromU8(unzipSync(await exportFile(alex))["manifest.json"]);
  const { sharedId, ownAddress, inviteKey, partner } = alex.select(selectChannel);
  const secrets = [sharedId, ownAddress, inviteKey, partner.address, partner.pairKey, pushToken];
  for (const secret of [...secrets, alex.select(selectPhotos)[0].key, "lifetime"]) {
    expect(manifest).not.toContain(secret);
  }
  expect(JSON.parse(manifest).records.members[partner.id]).toEqual({ nickname: "Sam" });
});

test("a deleted date returns and stays, and what the partner did since survives", async () => {
  const { world, alex, sam } = await couple();
  const file = await exportFile(alex);
  await alex.dispatch(saveChanges({ dates: { [alex.select(selectOwnDates)[0].id]: null } }));
  const [{ id: first, ...photo }] = sam.select(selectPhotos);
  await sam.dispatch(currentStorage()).files.write(photoFile("sams"), await plainPhoto());
  await sam.dispatch(saveChanges({ photos: { sams: { ...photo, order: 1 } } }));
  await sam.dispatch(editCounter({ label: "Married" }));
  await world.settle();

  await addMissing(alex, file);
  await world.settle();
  for (const phone of [alex, sam]) {
    await phone.restart();
    await world.settle();
    expect(titles(phone)).toEqual(["First trip"]);
    expect(phone.select(selectPhotos).map(({ id }) => id)).toEqual([first, "sams"]);
    expect(phone.select(selectCounter).label).toBe("Married");
  }

  const ledger = alex.select(selectLedger);
  await addMissing(alex, file);
  expect(alex.select(selectLedger)).toBe(ledger);
  expect(alex.select(selectNotice).text).toMatch(/already have everything/);
});

test("adding from an earlier counter keeps what is in use, and sends the partner no old note", async () => {
  const { world, alex, sam } = await couple();
  const dates = [{ title: "Earlier", date: "2010-01-01", createdAt: 1 }];
  const earlier = await world.phone({ counter: { photos: [7], dates } });
  await keepNote(earlier, { kind: "text", text: "For someone else" });
  const inUse = alex.select(selectActivePhoto).id;

  await addMissing(alex, await exportFile(earlier));
  await world.settle();

  const [alexs, sams] = [await contentsOf(alex), await contentsOf(sam)];
  expect(alexs.notes).toMatchObject([{ text: "For someone else", author: alexs.memberId }]);
  expect(sams.notes).toEqual([]);
  expect(sams.photos).toMatchObject([{ id: inUse }, { addedBy: alexs.memberId }]);
  expect(sams.files).toEqual(alexs.files);
  expect(titles(sam)).toEqual(["Earlier", "First trip"]);
  expect(titles(sam, selectActiveDates)).toEqual(["First trip"]);
});

test("replacing leaves first, and the partner is not rolled back", async () => {
  const { world, alex, sam } = await couple();
  const file = await exportFile(alex);
  await sam.dispatch(editCounter({ label: "Married" }));
  await world.settle();

  await importFile(alex, file);
  await world.settle();
  expect([alex, sam].map((phone) => phone.select(selectPartnerId))).toEqual([null, null]);
  expect(alex.select(selectCounter).label).toBe("Together");
  expect(sam.select(selectCounter).label).toBe("Married");
});

test("a phone with no room for the backup goes on sharing", async () => {
  const { alex, sam } = await couple();
  const file = await exportFile(alex);
  alex.set({ diskFull: true });
  await expect(importFile(alex, file)).rejects.toThrow(/phone may be full/);
  expect(alex.select(selectPartnerId)).toBe(sam.select(selectMemberId));
});

test("whoever imports their partner's backup stays themselves", async () => {
  const { alex, sam } = await couple();
  const samsId = sam.select(selectMemberId);
  await importFile(sam, await exportFile(alex));
  expect(sam.select(selectMemberId)).toBe(samsId);
  expect(sam.select(selectPhotos)[0].addedBy).toBe(alex.select(selectMemberId));
});

test("a note that was exported while sending shows as not sent after an import", async () => {
  const { world, alex, sam } = await couple();
  alex.set({ online: false });
  await alex.dispatch(sendText("On its way"));
  expect(await statesOn(alex)).toEqual(["sending"]);
  const file = await exportFile(alex);

  for (const phone of [alex, await world.phone()]) {
    await importFile(phone, file);
    phone.set({ online: true });
    await world.settle();
    expect(await statesOn(phone)).toEqual(["abandoned"]);
  }
  // The copy that it was written in still owed it.
  expect(await wordsOn(sam)).toEqual(["On its way"]);
});
