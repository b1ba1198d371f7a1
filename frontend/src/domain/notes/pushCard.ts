import { hasFile, type Note } from "./note";
import { undatedFile, type UndatedFile } from "./widgetFile";
import { ANNOUNCEMENTS, nameOrPartner, previewOf } from "./words";
import type { MemberId } from "../records/model";
import type { Stamp } from "../records/stamp";

/** The keychain item that the notification extension reads. */
export const EXTENSION_KEY_ITEM = "note-key";

export interface ExtensionKey {
  key: string;
  author: MemberId;
  hideText: boolean;
}

/** What rides sealed in a push. The sender words it all, so that the extension decides nothing. */
export interface PushCard {
  title: string;
  body: string;
  hiddenBody: string;
  unsent: boolean;
  widget?: UndatedFile & { stamp: Stamp };
}

export function pushCardName(noteId: string): string {
  return `push_${noteId}`;
}

/** Says that a note came, and leaves the note itself to sync. */
export function bareCard({ kind }: Note, nickname: string): PushCard {
  const body = ANNOUNCEMENTS[kind];
  return { title: nameOrPartner(nickname), body, hiddenBody: body, unsent: kind === "unsent" };
}

/** A card that brings the widget up to date by itself; null if the note needs its file. */
export function wholeCard(note: Note, nickname: string): PushCard | null {
  if (hasFile(note.kind)) return null;
  const card = bareCard(note, nickname);
  if (card.unsent) return card;
  return { ...card, body: previewOf(note), widget: { stamp: note.stamp, ...undatedFile(note) } };
}
