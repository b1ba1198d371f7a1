import { attachmentsOf, type Manifest } from "@/domain/backup/manifest";
import {
  type Destination,
  missingRecords,
  notesAsOwn,
  ownIdIn,
  ownPicksIn,
  restoredLedger,
  withDigests,
  withOnly,
  withOwnMemories,
} from "@/domain/backup/restore";
import type { Bytes } from "@/domain/bytes";
import { hasFile } from "@/domain/notes/note";
import type { Picks } from "@/domain/sharing/carryOver";
import { msg } from "@/locales";

import type { Backup } from "./chooseBackup";
import { newIdentity, switchTo } from "../counters/copies";
import { requireActiveDevice } from "../lifecycle/guards";
import { countMediaNotes } from "../notes/freeMedia";
import { addMissingNotes, writeArchivedNotes } from "../notes/storage/archive";
import { showNotice } from "../notices/thunks";
import { eachWithProgress, type OnProgress, progressBetween } from "../progress";
import { selectLedger, selectMemberId, selectStorageId } from "../records/selectors";
import { imageArrived } from "../records/slice";
import { currentStorage, mergeRecords, nextStamp, saveChanges } from "../records/thunks";
import { digestOf, newKey } from "../sealing";
import { selectChannel, selectPartnerId } from "../sharing/selectors";
import { storageOf } from "../storage/CounterStorage";
import { finishInterruptedCommand } from "../sync/recover";
import { withSyncPaused } from "../sync/syncNow";
import type { Thunk } from "../types";

const FILES_COPIED = 0.7;

/**
 * All or nothing. The counter in use becomes an earlier one, and any sharing of it ends, so that a
 * partner is never rolled back and nothing of theirs enters the imported counter.
 */
export function replaceFromBackup(backup: Backup, onProgress?: OnProgress): Thunk {
  return withSyncPaused(async (dispatch, getState, extra) => {
    if (selectChannel(getState())) dispatch(requireActiveDevice());
    const copy = newIdentity(extra.random, ownIdIn(backup.manifest, selectMemberId(getState())));
    const storage = storageOf(extra, copy.storageId);
    const old = selectStorageId(getState()) ? dispatch(currentStorage()) : null;

    const copyFile = async (name: string): Promise<Bytes | null> => {
      const bytes = (await backup.read(name)) ?? (await old?.files.read(name)) ?? null;
      if (bytes) await storage.files.write(name, bytes);
      return bytes;
    };
    const manifest = await dispatch(
      copyFiles(backup.manifest, copyFile, progressBetween(0, FILES_COPIED, onProgress)),
    );
    const notes = [...manifest.notes, ...manifest.unsent];
    await dispatch(
      writeArchivedNotes(storage, notes, progressBetween(FILES_COPIED, 1, onProgress)),
    );
    await dispatch(
      mergeRecords(storage, () =>
        restoredLedger(manifest, dispatch(thisPhone()), dispatch(nextStamp())),
      ),
    );
    await onProgress?.(1);

    const ownMedia = manifest.notes.filter(
      ({ author, kind }) => author === copy.memberId && hasFile(kind),
    );
    await dispatch(countMediaNotes(ownMedia.map(({ id }) => id)));
    await dispatch(switchTo(copy));
    // The next sync tries again, so this failure is not the import's.
    await dispatch(finishInterruptedCommand()).catch((error) =>
      extra.log.error("Leaving failed", error),
    );
    dispatch(showNotice("success", msg("Your backup is imported.")));
  });
}

/** Of a backup from an earlier partner's time, only `picks` are added, or else only this person's own. */
export function addFromBackup(backup: Backup, onProgress?: OnProgress, picks?: Picks): Thunk {
  return async (dispatch) => {
    const { files } = dispatch(currentStorage());
    const chosen = withOnly(
      withOwnMemories(backup.manifest, dispatch(thisPhone())),
      picks ?? ownPicksIn(backup.manifest, dispatch(thisPhone())),
    );
    const wanted = { ...chosen, ...notesAsOwn(chosen, dispatch(thisPhone())) };

    const copied: string[] = [];
    const copyIfMissing = async (name: string): Promise<Bytes | null> => {
      const bytes = (await files.uri(name)) ? null : await backup.read(name);
      if (bytes) await files.write(name, bytes).then(() => copied.push(name));
      return bytes;
    };
    const manifest = await dispatch(copyFiles(wanted, copyIfMissing, onProgress)).catch(
      async (error: unknown) => {
        for (const name of copied) await files.remove(name);
        throw error;
      },
    );

    const changes = missingRecords(manifest, dispatch(thisPhone()));
    await dispatch(saveChanges(changes));
    const addedNotes = await dispatch(addMissingNotes([...manifest.notes, ...manifest.unsent]));
    if (copied.length > 0) dispatch(imageArrived());

    const addedRecords = Object.values(changes).flatMap(Object.keys).length;
    const text =
      copied.length + addedRecords + addedNotes > 0
        ? msg("What was missing is back.")
        : msg("You already have everything in that backup.");
    dispatch(showNotice("success", text));
  };
}

/** Gives the manifest with the digests of the files as they are, since a person may have edited one in the zip. */
function copyFiles(
  manifest: Manifest,
  copy: (name: string) => Promise<Bytes | null>,
  onProgress?: OnProgress,
): Thunk<Promise<Manifest>> {
  return async (_, __, { cipher }) => {
    const digests = new Map<string, string>();
    await eachWithProgress(attachmentsOf(manifest), onProgress, async ({ name }) => {
      const bytes = await copy(name);
      if (bytes) digests.set(name, await digestOf(cipher, bytes));
    });
    return withDigests(manifest, digests);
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
