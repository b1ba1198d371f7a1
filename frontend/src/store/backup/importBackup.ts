import { attachmentsOf } from "@/domain/backup/manifest";
import {
  type Destination,
  missingRecords,
  notesAsOwn,
  ownIdIn,
  replacedLedger,
} from "@/domain/backup/restore";

import { addMissingNotes, writeArchivedNotes } from "../notes/archive";
import { noticeRaised } from "../notices/slice";
import { replaceCounter } from "../records/replace";
import { selectLedger, selectMemberId, selectShelfId } from "../records/selectors";
import { currentShelf, nextStamp, saveChanges } from "../records/thunks";
import { newKey } from "../sealing";
import { leaveSharing } from "../sharing/leave";
import { selectChannel, selectPartnerId } from "../sharing/selectors";
import { photoArrived } from "../sync/slice";
import type { Thunk } from "../types";
import type { Backup } from "./chooseBackup";
import { eachWithProgress, type OnProgress } from "./progress";

/** All or nothing. It ends any sharing, so that a partner is never rolled back. */
export function replaceFromBackup(backup: Backup, onProgress?: OnProgress): Thunk {
  return async (dispatch, getState) => {
    const { manifest } = backup;
    await dispatch(
      replaceCounter({
        ids: { memberId: ownIdIn(manifest, selectMemberId(getState())) },
        async fill(shelf) {
          const old = selectShelfId(getState()) ? dispatch(currentShelf()) : null;
          await eachWithProgress(attachmentsOf(manifest), onProgress, async ({ name }) => {
            const bytes = (await backup.read(name)) ?? (await old?.files.read(name));
            if (bytes) await shelf.files.write(name, bytes);
          });
          await dispatch(writeArchivedNotes(shelf, manifest.notes));
          // Leaving can't be undone, so it waits until the backup is known to fit.
          if (selectChannel(getState())) await dispatch(leaveSharing());
          return replacedLedger(manifest, dispatch(thisPhone()), () => dispatch(nextStamp()));
        },
      }),
    );
    dispatch(noticeRaised({ tone: "success", text: "Your backup is imported." }));
  };
}

export function addFromBackup(backup: Backup, onProgress?: OnProgress): Thunk {
  return async (dispatch) => {
    const { manifest } = backup;
    const notes = notesAsOwn(manifest, dispatch(thisPhone()));
    const names = attachmentsOf({ ...manifest, notes }).map(({ name }) => name);
    const copied = await dispatch(copyMissingFiles(backup, names, onProgress));

    const changes = missingRecords(manifest, dispatch(thisPhone()));
    await dispatch(saveChanges(changes));
    const addedNotes = await dispatch(addMissingNotes(notes));
    if (copied > 0) dispatch(photoArrived());

    const addedRecords = Object.values(changes).flatMap(Object.keys).length;
    const text =
      copied + addedRecords + addedNotes > 0
        ? "What was missing is back."
        : "You already have everything in that backup.";
    dispatch(noticeRaised({ tone: "success", text }));
  };
}

/** Copies all of them or none, and gives how many. */
function copyMissingFiles(
  backup: Backup,
  names: readonly string[],
  onProgress?: OnProgress,
): Thunk<Promise<number>> {
  return async (dispatch) => {
    const { files } = dispatch(currentShelf());
    const copied: string[] = [];
    try {
      await eachWithProgress(names, onProgress, async (name) => {
        const bytes = (await files.uri(name)) ? null : await backup.read(name);
        if (!bytes) return;
        await files.write(name, bytes);
        copied.push(name);
      });
    } catch (error) {
      for (const name of copied) await files.remove(name);
      throw error;
    }
    return copied.length;
  };
}

function thisPhone(): Thunk<Destination> {
  return (_, getState, { random }) => ({
    ledger: selectLedger(getState()),
    selfId: selectMemberId(getState()),
    partnerId: selectPartnerId(getState()),
    newKey: () => newKey(random),
  });
}
