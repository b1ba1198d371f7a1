import type { Day } from "@/domain/calendar";
import { WIDGET_FOLDERS } from "@/domain/widget/container";
import type { Pictures } from "@/domain/widget/images/picture";
import { notesFace, type NoteTemplates, type ReceivedFile } from "@/domain/widget/noteFiles";
import { openAppFace } from "@/domain/widget/openAppFace";
import type { Face, HomeSize, WidgetSize } from "@/domain/widget/scene";
import { imageNames } from "@/domain/widget/slots";
import { type Snapshot, snapshotFace } from "@/domain/widget/snapshot";
import type { FileStore } from "@/services/FileStore";

import { readNewest, readWidgetFile } from "./containerFiles";

/** What the counter widget shows, from the container alone. */
export async function readCounterFace(
  files: FileStore,
  today: Day,
  size: WidgetSize,
): Promise<Face> {
  const snapshot = await readNewest<Snapshot>(files, WIDGET_FOLDERS.snapshots);
  return (snapshot && snapshotFace(snapshot, today, size)) ?? openAppFace(size, "/");
}

/** What the Notes widget shows, from the container alone. */
export async function readNotesFace(files: FileStore, today: Day, size: HomeSize): Promise<Face> {
  const [templates, received] = await Promise.all([
    readNewest<NoteTemplates>(files, WIDGET_FOLDERS.noteTemplates),
    readReceived(files),
  ]);
  return templates ? notesFace(templates, received, today, size) : openAppFace(size, "/notes");
}

export async function readPictures(files: FileStore, face: Face): Promise<Pictures> {
  const pictures = imageNames(face).map(async (name) => {
    const uri = await files.uri(name);
    return [name, uri === null ? undefined : { uri }] as const;
  });
  return Object.fromEntries(await Promise.all(pictures));
}

async function readReceived(files: FileStore): Promise<ReceivedFile[]> {
  const { receivedNotes, unsentNotes } = WIDGET_FOLDERS;
  const [names, unsent] = await Promise.all([files.list(receivedNotes), files.list(unsentNotes)]);
  const received = await Promise.all(
    names.sort().map((name) => readWidgetFile<ReceivedFile>(files, `${receivedNotes}/${name}`)),
  );
  return received.filter((file) => file !== null).filter(({ id }) => !unsent.includes(id));
}
