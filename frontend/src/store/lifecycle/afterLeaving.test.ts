import { expect, test } from "vitest";

import { PHOTO_FOLDER, photoFile } from "@/domain/records/photoFile";
import { createWorld, plainPhoto } from "@sincewe/dev/testing";
import { wordsOn } from "@sincewe/dev/testing/notes";
import { pairedPhones } from "@sincewe/dev/testing/pair";

import { bringBackCounter } from "./counters";
import { leaveSharing } from "./leave";
import { exportFile, importFile } from "../../../../dev/testing/backups";
import { sendText } from "../notes/send";
import { selectEarlierCounters, selectPhotos } from "../records/selectors";
import { currentStorage, saveChanges } from "../records/thunks";
import { selectParting } from "../sharing/selectors";
import { syncNow } from "../sync/syncNow";

/** While Sam is offline, Alex sends a note and swaps their one photo for another. */
async function samIsBehind() {
  const world = await createWorld({ server: true });
  const counter = { photos: 1 };
  const { alex, sam } = await pairedPhones(world, { counter }, { cloudAccount: "sam" });
  sam.set({ online: false });
  const [{ id, ...photo }] = alex.select(selectPhotos);
  const newId = crypto.randomUUID();
  await alex.dispatch(currentStorage()).files.write(photoFile(newId), await plainPhoto());
  await alex.dispatch(saveChanges({ photos: { [id]: null, [newId]: photo } }));
  await alex.dispatch(sendText("Last words"));
  await world.settle();
  return { world, alex, sam };
}

test.each([
  ["offline", false],
  ["after a failed sync", true],
])("leaving %s still brings what the partner added, and takes nothing away", async (_, online) => {
  const { world, alex, sam } = await samIsBehind();
  sam.set({ online, cloud: "unreachable" });
  await sam.dispatch(leaveSharing());
  await world.settle();
  expect(await wordsOn(sam)).toEqual([]);

  sam.set({ online: true, cloud: "on" });
  await sam.restart();
  await world.settle();
  expect(await wordsOn(sam)).toEqual(["Last words"]);
  expect(await sam.dispatch(currentStorage()).files.list(PHOTO_FOLDER)).toHaveLength(2);
  await alex.dispatch(syncNow());
  expect(alex.select(selectParting)).toEqual({ nickname: "Sam" });
});

test("nothing of the partner's enters a counter that came after the leave", async () => {
  const { world, alex, sam } = await samIsBehind();
  await sam.dispatch(leaveSharing());
  await importFile(sam, await exportFile(sam));
  sam.set({ online: true });
  await world.settle();
  expect(await wordsOn(sam)).toEqual([]);
  expect(sam.select(selectPhotos)).toHaveLength(1);
  await alex.dispatch(syncNow());
  expect(alex.select(selectParting)).toEqual({ nickname: "Sam" });
});

test("it enters the copy that was left, which is now an earlier counter", async () => {
  const { world, sam } = await samIsBehind();
  await importFile(sam, await exportFile(sam));
  sam.set({ online: true });
  await world.settle();

  await sam.dispatch(bringBackCounter(sam.select(selectEarlierCounters)[0]));
  expect(await wordsOn(sam)).toEqual(["Last words"]);
});
