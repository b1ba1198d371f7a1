import type { Bytes } from "@/domain/bytes";
import { DamagedData, pack, unpack } from "@/domain/envelope";
import { noteFile } from "@/domain/notes/note";
import { arePackedNotes, packNotes, unpackNotes } from "@/domain/notes/page";
import { isNoteFile } from "@/domain/notes/validate";
import { isStamp, laterStamp, type Stamp } from "@/domain/records/stamp";

import { stampSeen } from "../records/slice";
import { currentShelf } from "../records/thunks";
import type { Shelf } from "../storage/shelf";
import { type CloudFolder, UNCHANGING } from "../sync/CloudFolder";
import type { Thunk } from "../types";
import { readEra, writeEra } from "./era";
import { publishTally, takeTally } from "./mediaTally";
import { openNotes } from "./thread";
import { refreshNotesWidget } from "./widget";
import { withNotebook } from "./withNotebook";

const ALL = "notes_";

interface Mirror {
  folder: CloudFolder;
  shelf: Shelf;
  /** How the names of this era's items, pages and files begin. */
  era: string;
  pages: string;
  files: string;
}

/** Takes what the private space has that this phone lacks, then publishes the pages that changed. */
export function mirrorNotes(folder: CloudFolder): Thunk {
  return async (dispatch) => {
    const mirror = await dispatch(takeMirroredNotes(folder));
    const { shelf, era } = mirror;
    await dispatch(publishTally(folder));
    const index = await dispatch(withNotebook(async (notebook) => notebook.index, shelf));
    // Newest first: after a split, the notes that moved are in the cloud before they leave it.
    for (const { from, edition } of [...index].reverse()) {
      await folder.publish(mirror.pages + from, edition, () =>
        dispatch(pageToPublish(mirror, from)),
      );
    }
    for (const { name } of folder.items(ALL)) {
      if (!name.startsWith(era)) await folder.remove(name);
    }
  };
}

export function takeMirroredNotes(folder: CloudFolder): Thunk<Promise<Mirror>> {
  return async (dispatch) => {
    const shelf = dispatch(currentShelf());
    await dispatch(openNotes());
    await dispatch(takeTally(folder));
    const era = `${ALL}${await dispatch(latestEra(folder, shelf))}_`;
    const mirror = { folder, shelf, era, pages: `${era}page_`, files: `${era}file_` };
    await dispatch(takePages(mirror));
    return mirror;
  };
}

function latestEra(folder: CloudFolder, shelf: Shelf): Thunk<Promise<Stamp>> {
  return async (dispatch) => {
    const own = await readEra(shelf);
    const eras = folder.items(ALL).map(({ name }) => name.split("_")[1]);
    const latest = eras.filter(isStamp).reduce(laterStamp, own);
    if (latest !== own) await writeEra(shelf, latest);
    dispatch(stampSeen(latest));
    return latest;
  };
}

function takePages(mirror: Mirror): Thunk {
  return async (dispatch, _, { log }) => {
    const { folder, shelf, pages } = mirror;
    let tookAny = false;
    const take = async (bytes: Bytes, from: string): Promise<void> => {
      await dispatch(takePage(mirror, from, bytes));
      tookAny = true;
    };
    await folder.takeChanged(pages, (bytes, { name }) => take(bytes, name.slice(pages.length)));

    const index = await dispatch(withNotebook(async (notebook) => notebook.index, shelf));
    for (const { from } of index.filter(({ damaged }) => damaged)) {
      const bytes = await folder.fetch(pages + from);
      if (!bytes) continue;
      await take(bytes, from).catch((error: unknown) => {
        if (!(error instanceof DamagedData)) throw error;
        log.error("Both copies of a page of notes are damaged", error);
      });
    }
    if (tookAny) await dispatch(refreshNotesWidget());
  };
}

function takePage({ folder, shelf, files }: Mirror, from: string, bytes: Bytes): Thunk {
  return async (dispatch) => {
    if (!isStamp(from)) throw new DamagedData("The page's name is no stamp");
    const notes = unpackNotes(unpack(bytes, arePackedNotes));
    for (const note of notes) {
      const name = noteFile(note);
      if (!name || (await shelf.files.uri(name))) continue;
      const file = await folder.fetch(files + note.id);
      if (file && isNoteFile(note, file)) await shelf.files.write(name, file);
    }
    await dispatch(withNotebook((notebook) => notebook.restore(from, notes, UNCHANGING), shelf));
  };
}

/** Also brings the page's files up to date, so that a page never names a file that isn't there. */
function pageToPublish(
  { folder, shelf, files }: Mirror,
  from: Stamp,
): Thunk<Promise<Bytes | null>> {
  return async (dispatch) => {
    const page = await dispatch(
      withNotebook(async (notebook) => {
        const read = await notebook.pageAt(from);
        // The cloud's copy must first get its chance to mend the page.
        return notebook.foundDamage ? null : read;
      }, shelf),
    );
    for (const note of page?.notes ?? []) {
      const name = noteFile(note);
      if (name) await folder.publish(files + note.id, UNCHANGING, () => shelf.files.read(name));
      else if (note.kind === "unsent") await folder.remove(files + note.id);
    }
    return page && pack(packNotes(page.notes));
  };
}
