import isEqual from "fast-deep-equal";

import { jsonToBytes } from "@/domain/bytes";
import type { Instant } from "@/domain/calendar";
import { type Note, noteFile } from "@/domain/notes/note";
import type { PageSummary } from "@/domain/notes/page";
import type { PushedFile } from "@/domain/notes/pushCard";
import { noteImage, photoArea } from "@/domain/notes/scenes";
import { dated, drawingLayers, undatedFile, widgetNotes } from "@/domain/notes/widgetFile";
import { cropAround } from "@/domain/photos/crop";
import { DEFAULT_FOCUS, PHOTO_QUALITY } from "@/domain/photos/intake";
import type { MemberId } from "@/domain/records/model";
import { WIDGET_FOLDERS } from "@/domain/widget/container";
import type { NoteFile, ReceivedFile } from "@/domain/widget/noteFiles";
import { HOME_SIZES, type HomeSize } from "@/domain/widget/scene";

import { selectLocale, selectNow, selectTimeZone, selectToday } from "../../phone/slice";
import { currentStorage } from "../../records/thunks";
import type { Thunk } from "../../types";
import { readWidgetFile } from "../../widgets/containerFiles";
import { notesChanged, selectDatedNotes } from "../slice";
import type { NoteStore } from "../storage/NoteStore";
import { findNote, withNoteStore } from "../storage/saveNotes";
import { readStrokes } from "../thread";

const { receivedNotes, unsentNotes, noteImages } = WIDGET_FOLDERS;

/** Pixels a point. A widget goes blank when its image is too large for it. */
const IMAGE_SCALES: Record<HomeSize, number> = { small: 3, medium: 2, large: 2 };

/** Puts the partner's notes that the widget needs in the container, and takes the rest out. */
export function writeReceivedFiles(partner: MemberId): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { widgets: { files } }) => {
    const state = getState();
    const storage = dispatch(currentStorage());
    const recent = await dispatch(
      withNoteStore(storage, (store) => recentNotesBy(partner, store, selectNow(state))),
    );
    const { showing, wanted } = widgetNotes(recent, selectToday(state), selectTimeZone(state));
    const forDays = wanted.filter(({ opensOn }) => opensOn);
    const isSame = isEqual(forDays, selectDatedNotes(getState()));
    dispatch(notesChanged({ featured: showing, ...(!isSame && { dated: forDays }) }));

    let changed = false;
    for (const note of wanted) {
      if (await dispatch(isWritten(note))) continue;
      await dispatch(writeFileOf(note));
      changed = true;
    }

    // The extension may have written a newer note that sync has yet to bring. That one stays.
    const unsent = await files.list(unsentNotes);
    for (const bareName of await files.list(receivedNotes)) {
      const name = `${receivedNotes}/${bareName}`;
      if (wanted.some((note) => fileOf(note) === name)) continue;
      const id = (await readWidgetFile<ReceivedFile>(files, name))?.id;
      const isNewer = id && !unsent.includes(id) && (!showing || name > fileOf(showing));
      const stamp = bareName.replace(".json", "");
      if (isNewer && !(await dispatch(findNote(storage, { id, stamp })))) continue;
      await files.remove(name);
      changed = true;
    }
    for (const name of await files.list(noteImages)) {
      if (!wanted.some(({ id }) => name.startsWith(id)))
        await files.remove(`${noteImages}/${name}`);
    }
    return changed;
  };
}

function isWritten(note: Note): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { widgets: { files } }) => {
    const { slots } = undatedFile(note, selectLocale(getState())).file;
    const file = await readWidgetFile<NoteFile & PushedFile>(files, fileOf(note));
    if (!file || file.note || !isEqual(file.slots, slots)) return false;
    // A drawing's or a photo's own file can come after its note.
    const hasPicture = file.layers ?? (await files.uri(noteImage(note.id, "large")));
    const own = noteFile(note);
    return Boolean(hasPicture) || !own || !(await dispatch(currentStorage()).files.uri(own));
  };
}

function fileOf({ stamp }: Note): string {
  return `${receivedNotes}/${stamp}.json`;
}

/** From the newest page, those with notes still to open, and the two whose notes showed last. */
async function recentNotesBy(author: MemberId, store: NoteStore, now: Instant): Promise<Note[]> {
  const { summaries } = store;
  const showing = (page: PageSummary): Instant => page.lastShowings[author] ?? 0;
  const past = summaries.filter((page) => showing(page) > 0 && showing(page) <= now);
  const latest = [...past.sort((a, b) => showing(a) - showing(b)).slice(-2), summaries.at(-1)];
  const notes: Note[] = [];
  for (const { prefix } of summaries.filter(
    (page) => showing(page) > now || latest.includes(page),
  )) {
    notes.push(...(await store.read(prefix)).notes.filter((note) => note.author === author));
  }
  return notes;
}

function writeFileOf(note: Note): Thunk {
  return async (dispatch, getState, { widgets, log }) => {
    if (note.kind === "photo") {
      // The widget then shows who sent it, on its plain ground.
      await dispatch(writeImages(note)).catch((error) =>
        log.error("A photo note wouldn't draw", error),
      );
    }
    const layers = note.kind === "drawing" ? await dispatch(layersOf(note)) : undefined;
    const undated = undatedFile(note, selectLocale(getState()));
    const file = { ...dated(undated, selectTimeZone(getState())), layers };
    await widgets.files.write(fileOf(note), jsonToBytes(file));
  };
}

function layersOf(note: Note): Thunk<Promise<NoteFile["layers"]>> {
  return async (dispatch) => {
    const strokes = await dispatch(readStrokes(noteFile(note) ?? ""));
    return strokes && note.size ? drawingLayers({ size: note.size, strokes }) : undefined;
  };
}

function writeImages(note: Note): Thunk {
  return async (dispatch, _, { images, widgets }) => {
    const uri = await dispatch(currentStorage()).files.uri(noteFile(note) ?? "");
    if (!uri) return;
    const photo = await images.measure(uri);
    for (const widget of HOME_SIZES) {
      const frame = photoArea(widget);
      const scale = IMAGE_SCALES[widget];
      const size = { width: frame.width * scale, height: frame.height * scale };
      const crop = cropAround(photo, DEFAULT_FOCUS, frame);
      const jpeg = await images.render(uri, { crop, size, quality: PHOTO_QUALITY });
      await widgets.files.write(noteImage(note.id, widget), jpeg);
    }
  };
}
