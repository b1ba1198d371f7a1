import { EXTENSION_KEY_ITEM, type ExtensionKey } from "@/domain/notes/pushCard";
import { noteTemplates } from "@/domain/notes/scenes";
import { WIDGET_FOLDERS } from "@/domain/widget/container";
import type { FileStore } from "@/services/FileStore";

import { selectPreferences, selectShelfId } from "../records/selectors";
import type { Thunk } from "../types";
import { writeReceivedFiles } from "./receivedFiles";
import { selectPair, selectPartnerName } from "./selectors";
import { notesChanged } from "./slice";
import { writeNewest } from "../widgets/containerFiles";

const { receivedNotes, unsentNotes, noteImages, notes } = WIDGET_FOLDERS;

/** Makes the container and the extension's key match the stored notes, with one reload at most. */
export function refreshNotesWidget(): Thunk {
  return (dispatch, getState, { widgets, onceMore }) =>
    onceMore("notes-widget", async () => {
      const changes = [await dispatch(followPair()), await dispatch(writeTemplates())];
      const pair = selectPair(getState());
      try {
        if (pair) changes.push(await dispatch(writeReceivedFiles(pair.partner)));
        else dispatch(notesChanged({ featured: null, tug: null }));
      } finally {
        if (changes.includes(true)) await widgets.reload();
      }
    });
}

/** The mark outlasts the note's file, so that a late push can't bring the note back. */
export function markUnsentOnWidget(noteId: string): Thunk {
  return (_, __, { widgets }) => widgets.files.write(`${unsentNotes}/${noteId}`, new Uint8Array());
}

/** The extension's key also says whose notes the container holds. True if they were cleared. */
function followPair(): Thunk<Promise<boolean>> {
  return async (_, getState, { secrets, widgets }) => {
    const held = await secrets.read(EXTENSION_KEY_ITEM);
    const pair = selectPair(getState());
    const isSame = pair !== null && held?.includes(pair.key);
    if (held && !isSame) await secrets.remove(EXTENSION_KEY_ITEM);
    const cleared = !isSame && (await clear(widgets.files, receivedNotes, unsentNotes, noteImages));
    if (!pair) return cleared;

    const hideText = selectPreferences(getState()).hideNoteText;
    const item: ExtensionKey = { key: pair.key, author: pair.partner, hideText };
    if (JSON.stringify(item) !== held)
      await secrets.write(EXTENSION_KEY_ITEM, JSON.stringify(item));
    return cleared;
  };
}

function writeTemplates(): Thunk<Promise<boolean>> {
  return (_, getState, { widgets }) => {
    const state = getState();
    if (!selectShelfId(state)) return clear(widgets.files, notes);
    const partner = selectPair(state) && selectPartnerName(state);
    const templates = noteTemplates(partner, selectPreferences(state).hideNoteText);
    return writeNewest(widgets.files, WIDGET_FOLDERS.noteTemplates, templates);
  };
}

async function clear(files: FileStore, ...folders: string[]): Promise<boolean> {
  let cleared = false;
  for (const folder of folders) {
    if ((await files.list(folder)).length === 0) continue;
    await files.remove(folder);
    cleared = true;
  }
  return cleared;
}
