import type { Bytes } from "@/domain/bytes";
import { pack } from "@/domain/envelope";
import { STROKES } from "@/domain/notes/drawing";
import { type Note, type NoteContent, noteFile } from "@/domain/notes/note";
import { photoFile } from "@/domain/records/photoFile";
import { type Backup, chooseBackup } from "@/store/backup/chooseBackup";
import { exportBackup } from "@/store/backup/exportBackup";
import { replaceFromBackup } from "@/store/backup/importBackup";
import { addMissingNotes, readArchivedNotes } from "@/store/notes/storage/archive";
import * as records from "@/store/records/selectors";
import { currentStorage, nextStamp } from "@/store/records/thunks";

import { plainPhoto } from "./images";
import type { TestPhone } from "./TestPhone";

export async function exportFile(phone: TestPhone): Promise<Bytes> {
  await phone.dispatch(exportBackup());
  return new Uint8Array(await phone.hardware.sharedFiles.at(-1)!.arrayBuffer());
}

export async function openFile(
  phone: TestPhone,
  bytes: Bytes,
  name = "backup.zip",
): Promise<Backup> {
  phone.willPickFile(new File([bytes as BlobPart], name));
  return (await phone.dispatch(chooseBackup()))!;
}

export async function importFile(phone: TestPhone, bytes: Bytes, name?: string): Promise<void> {
  await phone.dispatch(replaceFromBackup(await openFile(phone, bytes, name)));
}

/** Puts a note in the phone's history, as if it had been delivered long ago. */
export async function keepNote(
  phone: TestPhone,
  content: NoteContent,
  file?: Bytes,
): Promise<void> {
  const note: Note = {
    id: phone.services.random.uuid(),
    stamp: phone.dispatch(nextStamp()),
    author: phone.select(records.selectMemberId),
    recipient: "partner",
    sentAt: phone.now(),
    ...content,
  };
  if (file) await phone.dispatch(currentStorage()).files.write(noteFile(note)!, file);
  await phone.dispatch(addMissingNotes([note]));
}

export async function keepEachKindOfNote(phone: TestPhone, text: string): Promise<void> {
  const size = { width: 32, height: 24 };
  const dot = pack([{ ink: "red", nib: "fine", points: [[16, 12]] }], STROKES);
  await keepNote(phone, { kind: "text", text });
  await keepNote(phone, { kind: "drawing", size }, dot);
  await keepNote(phone, { kind: "photo", size }, await plainPhoto("gold", size.width, size.height));
}

/** All that a person would miss. Each file is its bytes in base64, or null if it is gone. */
export async function contentsOf(phone: TestPhone): Promise<Record<string, unknown>> {
  const notes: Note[] = [];
  await phone.dispatch(readArchivedNotes((page) => void notes.push(...page.notes)));
  const photos = phone.select(records.selectPhotos).map((photo) => ({ ...photo, key: undefined }));
  const storage = phone.dispatch(currentStorage());
  const read = async (name: string): Promise<[string, string | null]> => {
    const bytes = await storage.files.read(name);
    return [name, bytes && Buffer.from(bytes).toString("base64")];
  };
  const names = [
    ...photos.map(({ id }) => photoFile(id)),
    ...notes.flatMap((note) => noteFile(note) ?? []),
  ];
  return {
    memberId: phone.select(records.selectMemberId),
    counter: phone.select(records.selectCounter),
    widget: phone.select(records.selectWidgetConfig),
    preferences: phone.select(records.selectPreferences),
    muted: [...phone.select(records.selectMutedMilestones)],
    dates: phone.select(records.selectOwnDates),
    cards: phone.select(records.selectCards),
    photos,
    notes,
    files: Object.fromEntries(await Promise.all(names.map(read))),
  };
}
