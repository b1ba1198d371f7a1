import { LIMITS } from "@/domain/backup/limits";
import { attachmentsOf, type Manifest, MANIFEST_NAME, SIGNATURE } from "@/domain/backup/manifest";
import { recordsIn } from "@/domain/backup/records";
import { jsonToBytes } from "@/domain/bytes";

import { ZipWriter } from "./ZipWriter";
import { readArchivedNotes } from "../notes/archive";
import { selectToday } from "../phone/slice";
import { eachWithProgress, type OnProgress } from "../progress";
import { selectLedger, selectMemberId } from "../records/selectors";
import { currentShelf } from "../records/thunks";
import type { Thunk } from "../types";

/** What this phone couldn't read, and the backup therefore lacks. */
export interface Gaps {
  files: number;
  someNotes: boolean;
}

export function exportBackup(onProgress?: OnProgress): Thunk<Promise<Gaps>> {
  return async (dispatch, getState, { documents, clock, log }) => {
    const state = getState();
    const { files } = dispatch(currentShelf());
    const manifest: Manifest = {
      exportedAt: clock.now(),
      memberId: selectMemberId(state),
      records: recordsIn(selectLedger(state)),
      notes: [],
      missingFiles: [],
    };
    let someNotes = false;
    await dispatch(
      readArchivedNotes(({ notes, damaged }) => {
        manifest.notes.push(...notes);
        someNotes ||= damaged;
      }),
    );

    const file = await documents.create(`SinceWe ${selectToday(state)}.zip`, "application/zip");
    try {
      const zip = new ZipWriter(file);
      await eachWithProgress(attachmentsOf(manifest), onProgress, async ({ name, isValid }) => {
        const bytes = await files
          .read(name)
          .catch((error: unknown) => log.error("A file is left out of the backup", error));
        if (bytes && isValid(bytes)) await zip.add(name, bytes, LIMITS.fileBytes);
        else manifest.missingFiles.push(name);
      });
      const text = jsonToBytes({ ...SIGNATURE, ...manifest });
      await zip.add(MANIFEST_NAME, text, LIMITS.manifestBytes, { deflate: true });
      await zip.finish();
      await file.share();
    } catch (error) {
      await file.discard();
      throw error;
    }
    return { files: manifest.missingFiles.length, someNotes };
  };
}
