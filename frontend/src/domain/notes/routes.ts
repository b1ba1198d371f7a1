import type { NoteRef } from "./note";

/** A photo or a drawing, full screen. */
export function pictureRoute(note: NoteRef): string {
  return `/picture?${queryFor(note)}`;
}

/** The thread, at this note. */
export function threadRoute(note: NoteRef): string {
  return `/thread?${queryFor(note)}`;
}

export function reportRoute(note: NoteRef): string {
  return `/support?${queryFor(note)}`;
}

function queryFor({ id, stamp }: NoteRef): string {
  return `note=${id}&stamp=${stamp}`;
}
