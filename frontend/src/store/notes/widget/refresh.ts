import { createSelector } from "@reduxjs/toolkit";

import { alertPhrases } from "@/domain/notes/alertPhrases";
import { type Note, tombstoneOf } from "@/domain/notes/note";
import { EXTENSION_KEY_ITEM, type ExtensionKey, type PushedFile } from "@/domain/notes/pushCard";
import { noteTemplates } from "@/domain/notes/templates";
import { isStorableNote } from "@/domain/notes/validate";
import { WIDGET_FOLDERS, type WidgetFile } from "@/domain/widget/container";
import type { FileStore } from "@/services/FileStore";

import { writeReceivedFiles } from "./receivedFiles";
import { syncRequested } from "../../events";
import { selectLocale } from "../../phone/slice";
import { selectPreferences, selectStorageId } from "../../records/selectors";
import { currentStorage } from "../../records/thunks";
import type { State, Thunk } from "../../types";
import { readWidgetFile, writeNewest } from "../../widgets/containerFiles";
import { receiveNotes } from "../delivery/receive";
import { selectPair, selectPairThreads, selectPartnerName, selectThread } from "../selectors";
import { notesChanged } from "../slice";

const { receivedNotes, unsentNotes, noteImages, notes } = WIDGET_FOLDERS;
const NO_NOTES: Note[] = [];

const selectNoteTemplates = createSelector(
  [
    (state: State) => selectPair(state) && selectPartnerName(state),
    (state: State) => selectPreferences(state).hideNoteText,
    selectLocale,
  ],
  noteTemplates,
);

/** Makes the container and the extension's key match the stored notes, with one reload at most. */
export function refreshNotesWidget(): Thunk {
  return (dispatch, getState, { widgets, coalesce }) =>
    coalesce("notes-widget", async () => {
      const changes = [await dispatch(followPair()), await dispatch(writeWording())];
      const pair = selectPair(getState());
      try {
        await dispatch(takePushedNotes());
        if (pair) changes.push(await dispatch(writeReceivedFiles(pair.partner)));
        else dispatch(notesChanged({ featured: null, dated: NO_NOTES, tug: null }));
      } finally {
        if (changes.includes(true)) await widgets.reload();
      }
    });
}

/** Merges what the notification extension has taken in since the app last looked. */
function takePushedNotes(): Thunk {
  return async (dispatch, getState, { widgets: { files } }) => {
    const threads = selectPairThreads(getState());
    if (!threads) return;
    const storage = dispatch(currentStorage());
    const pushed: Note[] = [];
    for (const name of await files.list(receivedNotes)) {
      const note = (
        await readWidgetFile<WidgetFile & PushedFile>(files, `${receivedNotes}/${name}`)
      )?.note;
      if (isStorableNote(note)) pushed.push(note);
    }
    const unsent = new Set(await files.list(unsentNotes));
    const gone = [...pushed, ...selectThread(getState())].filter(({ id }) => unsent.has(id));
    if (pushed.length + gone.length === 0) return;
    await dispatch(receiveNotes(storage, threads.incoming, [...pushed, ...gone.map(tombstoneOf)]));
    dispatch(syncRequested());
  };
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

/** What the widget and the extension say with the app closed. True if the widget's part changed. */
function writeWording(): Thunk<Promise<boolean>> {
  return async (_, getState, { widgets }) => {
    const state = getState();
    if (!selectStorageId(state)) return clear(widgets.files, notes);
    await writeNewest(
      widgets.files,
      WIDGET_FOLDERS.alertPhrases,
      alertPhrases(selectLocale(state)),
    );
    return writeNewest(widgets.files, WIDGET_FOLDERS.noteTemplates, selectNoteTemplates(state));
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
