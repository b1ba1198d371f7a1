import { expect, test, vi } from "vitest";

import { PHOTO_FOLDER, photoFile } from "@/domain/records/photoFile";
import { CloudError } from "@/services/CloudStore";
import { createWorld, plainPhoto } from "@sincewe/dev/testing";
import { wordsOn } from "@sincewe/dev/testing/notes";
import { pairedPhones } from "@sincewe/dev/testing/pair";

import { leaveSharing } from "./leave";
import { selectParting } from "./selectors";
import { replaceCounter } from "../lifecycle/counters";
import { sendText } from "../notes/send";
import { selectLedger, selectPhotos } from "../records/selectors";
import { currentStorage, saveChanges } from "../records/thunks";
import { syncNow } from "../sync/syncNow";

/** While Sam is offline, Alex sends a note and swaps their one photo for another. */
async function samIsBehind() {
  const world = await createWorld({ server: true });
  const trouble = { seatIsOutOfReach: false };
  const storeFor = world.cloud.storeFor.bind(world.cloud);
  world.cloud.storeFor = (account) => {
    const store = storeFor(account);
    async function get(space, name) {
      if (trouble.seatIsOutOfReach && account === "sam" && name === "seat")
        throw new CloudError("unreachable");
      if (account === "sam" && space !== "private" && name.includes(".note"))
        await trouble.whileNoteDownloads?.();
      return store.get(space, name);
    }
    return { ...store, get };
  };
  const counter = { photos: 1 };
  const { alex, sam } = await pairedPhones(world, { counter }, { cloudAccount: "sam" });
  sam.set({ online: false });
  const [{ id, ...photo }] = alex.select(selectPhotos);
  const newId = crypto.randomUUID();
  await alex.dispatch(currentStorage()).files.write(photoFile(newId), await plainPhoto());
  await alex.dispatch(saveChanges({ photos: { [id]: null, [newId]: photo } }));
  await alex.dispatch(sendText("Last words"));
  await world.settle();
  return { world, alex, sam, trouble };
}

test.each([
  ["offline", false],
  ["after a failed sync", true],
])("leaving %s still brings what the partner added, and takes nothing away", async (_, online) => {
  const { world, alex, sam, trouble } = await samIsBehind();
  trouble.seatIsOutOfReach = true;
  sam.set({ online });
  await sam.dispatch(leaveSharing());
  await world.settle();
  expect(await wordsOn(sam)).toEqual([]);

  trouble.seatIsOutOfReach = false;
  sam.set({ online: true });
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
  const ledger = sam.select(selectLedger);
  const ids = { counterId: crypto.randomUUID() };
  await sam.dispatch(replaceCounter({ ids, fill: async () => ledger }));
  sam.set({ online: true });
  await world.settle();
  expect(await wordsOn(sam)).toEqual([]);
  expect(sam.select(selectPhotos)).toHaveLength(1);
  await alex.dispatch(syncNow());
  expect(alex.select(selectParting)).toEqual({ nickname: "Sam" });
});

test("nor one that replaces it while the partner's note is downloading", async () => {
  const { world, sam, trouble } = await samIsBehind();
  await sam.dispatch(leaveSharing());
  const ledger = sam.select(selectLedger);
  const ids = { counterId: crypto.randomUUID() };
  trouble.whileNoteDownloads = vi.fn(() =>
    sam.dispatch(replaceCounter({ ids, fill: async () => ledger })),
  );
  sam.set({ online: true });
  await world.settle();
  expect(trouble.whileNoteDownloads).toHaveBeenCalledOnce();
  expect(await wordsOn(sam)).toEqual([]);
});
