import type { Bytes } from "@/domain/bytes";
import { type Note, noteFile } from "@/domain/notes/note";
import type { Memory } from "@/domain/records/model";
import { photoFile } from "@/domain/records/photoFile";
import type { PhotoDraft } from "@/store/photos/intake";
import {
  selectCounter,
  selectMemories,
  selectOwnDates,
  selectPhotos,
} from "@/store/records/selectors";
import { currentStorage } from "@/store/records/thunks";

import { toDataUri } from "../testing/images";
import { everythingOn, storedNotes } from "../testing/notes";
import type { TestPhone } from "../testing/TestPhone";

/** Long enough never to turn up by chance in sealed bytes. */
const MARK = /<mark \d+>/g;

/** In a photo's bytes, it says that the photo was sent with its mark as a caption. */
export const CAPTIONED = "captioned";

export function markOf(serial: number): string {
  return `<mark ${serial}>`;
}

function marksIn(text: string): Set<string> {
  return new Set(text.match(MARK));
}

/** Every mark anywhere in a phone's storage, in any of its counters. */
export function marksOn(phone: TestPhone): Set<string> {
  return marksIn(everythingOn(phone));
}

/** Begins and ends as a JPEG does. */
export function markedPhoto(mark: string): PhotoDraft {
  const jpeg = Uint8Array.of(0xff, 0xd8, 0xff, ...Buffer.from(mark), 0xff, 0xd9);
  return { jpeg, uri: toDataUri(jpeg), width: 4, height: 3, focus: { x: 0.5, y: 0.5 } };
}

interface Shown {
  notes: (Note & { mark: string })[];
  photos: { id: string; mark: string }[];
  dates: { id: string; mark: string }[];
  memories: (Memory & { mark: string })[];
}

/** What the screens of an open phone show. An item without its image or caption has the mark "missing". */
export async function shownOn(phone: TestPhone): Promise<Shown> {
  if (!phone.select(selectCounter)) return { notes: [], photos: [], dates: [], memories: [] };
  const { files } = phone.dispatch(currentStorage());
  const markIn = (bytes: Bytes | null): string =>
    Buffer.from(bytes ?? [])
      .toString()
      .match(MARK)?.[0] ?? "missing";
  const dates = phone.select(selectOwnDates).map(({ id, title }) => ({ id, mark: title }));
  const photos = phone
    .select(selectPhotos)
    .map(async ({ id }) => ({ id, mark: markIn(await files.read(photoFile(id))) }));
  const notes = (await storedNotes(phone)).map(async (note) => {
    if (note.text) return { ...note, mark: note.text };
    const bytes = await files.read(noteFile(note) ?? "");
    const caption = Buffer.from(bytes ?? []).includes(CAPTIONED) ? markIn(bytes) : undefined;
    return { ...note, mark: note.caption === caption ? markIn(bytes) : "missing" };
  });
  const memories = phone.select(selectMemories).map(async (memory) => ({
    ...memory,
    mark: markIn(await files.read(photoFile(memory.photoId ?? ""))),
  }));
  return {
    dates,
    memories: await Promise.all(memories),
    photos: await Promise.all(photos),
    notes: await Promise.all(notes),
  };
}
