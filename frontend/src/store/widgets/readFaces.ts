import type { Day } from "@/domain/calendar";
import { SNAPSHOT_FOLDERS, WIDGET_FOLDERS } from "@/domain/widget/container";
import type { Pictures } from "@/domain/widget/images/picture";
import { WIDGET_ROUTES, type WidgetKind } from "@/domain/widget/kinds";
import {
  notesFace,
  type NoteSize,
  type NoteTemplates,
  type ReceivedFile,
} from "@/domain/widget/noteFiles";
import { openAppFace } from "@/domain/widget/openAppFace";
import type { Face, WidgetSize } from "@/domain/widget/scene";
import { imageNames } from "@/domain/widget/slots";
import { type Snapshot, snapshotFace } from "@/domain/widget/snapshot";
import type { FileStore } from "@/services/FileStore";

import { readNewest, readWidgetFile } from "./containerFiles";

/** What a widget shows, from the container alone. If that has nothing, it asks in `locale` for the app. */
export async function readFace(
  kind: WidgetKind,
  files: FileStore,
  today: Day,
  size: WidgetSize,
  locale = "en",
): Promise<Face> {
  const stored = await storedFace(kind, files, today, size);
  return stored ?? openAppFace(size, WIDGET_ROUTES[kind], locale);
}

export function readCounterFace(files: FileStore, today: Day, size: WidgetSize): Promise<Face> {
  return readFace("counter", files, today, size);
}

export function readNotesFace(files: FileStore, today: Day, size: NoteSize): Promise<Face> {
  return readFace("notes", files, today, size);
}

async function storedFace(
  kind: WidgetKind,
  files: FileStore,
  today: Day,
  size: WidgetSize,
): Promise<Face | null> {
  if (kind !== "notes") {
    const snapshot = await readNewest<Snapshot>(files, SNAPSHOT_FOLDERS[kind]);
    return snapshot && snapshotFace(snapshot, today, size);
  }
  const [templates, received] = await Promise.all([
    readNewest<NoteTemplates>(files, WIDGET_FOLDERS.noteTemplates),
    readReceived(files),
  ]);
  return templates && notesFace(templates, received, today, size as NoteSize);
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
