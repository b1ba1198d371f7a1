import { LIMITS } from "@/domain/backup/limits";
import {
  attachmentsOf,
  type Manifest,
  MANIFEST_NAME,
  writeManifest,
} from "@/domain/backup/manifest";
import { recordsIn } from "@/domain/backup/records";

import { ZipWriter } from "./ZipWriter";
import { readArchivedNotes } from "../notes/storage/archive";
import { selectToday } from "../phone/slice";
import { eachWithProgress, type OnProgress, progressBetween, withPauses } from "../progress";
import { selectIdentity } from "../records/selectors";
import { storageOf } from "../storage/CounterStorage";
import type { Identity } from "../storage/root";
import { storedRecords } from "../storage/storedRecords";
import { isStillRestoring } from "../sync/PrivateSpace";
import type { Thunk } from "../types";

/** What this phone couldn't read or has yet to restore, and the backup therefore lacks. */
export interface Gaps {
  files: number;
  someNotes: boolean;
}

/** How far the progress has come at the end of each stage. */
const [NOTES_READ, FILES_WRITTEN] = [0.25, 0.75];

/** Of the counter in use, unless an earlier one is given. */
export function exportBackup(onProgress?: OnProgress, earlier?: Identity): Thunk<Promise<Gaps>> {
  return async (dispatch, getState, extra) => {
    const { documents, clock, log } = extra;
    const state = getState();
    const copy = earlier ?? selectIdentity(state);
    if (!copy) throw new Error("There is no counter to export");
    const storage = storageOf(extra, copy.storageId);
    const manifest: Manifest = {
      exportedAt: clock.now(),
      memberId: copy.memberId,
      records: recordsIn((await storedRecords(storage)).ledger),
      notes: [],
      unsent: [],
      missingFiles: [],
    };
    let someNotes = await dispatch(isStillRestoring(copy.copyId));
    const report = withPauses(onProgress);
    await dispatch(
      readArchivedNotes(({ notes, unsent, damaged }) => {
        manifest.unsent.push(...unsent);
        manifest.notes.push(...notes);
        someNotes ||= damaged;
        // How many notes are still to come is unknown, so the bar nears its mark ever more slowly.
        const { length } = manifest.notes;
        return report((NOTES_READ * length) / (length + 5000));
      }, storage),
    );

    const file = await documents.create(`SinceWe ${selectToday(state)}.zip`, "application/zip");
    try {
      const zip = new ZipWriter(file);
      const onFile = progressBetween(NOTES_READ, FILES_WRITTEN, onProgress);
      await eachWithProgress(attachmentsOf(manifest), onFile, async ({ name, isValid }) => {
        const bytes = await storage.files
          .read(name)
          .catch((error: unknown) => log.error("A file is left out of the backup", error));
        if (bytes && isValid(bytes)) await zip.add(name, LIMITS.fileBytes, (write) => write(bytes));
        else manifest.missingFiles.push(name);
      });
      await addManifest(zip, manifest, progressBetween(FILES_WRITTEN, 1, onProgress));
      await zip.finish();
      await file.share();
    } catch (error) {
      await file.discard();
      throw error;
    }
    return { files: manifest.missingFiles.length, someNotes };
  };
}

function addManifest(zip: ZipWriter, manifest: Manifest, onProgress: OnProgress): Promise<void> {
  return zip.add(MANIFEST_NAME, LIMITS.manifestBytes, async (write) => {
    for (const [text, done] of writeManifest(manifest)) {
      await onProgress(done);
      await write(new TextEncoder().encode(text));
    }
  });
}
