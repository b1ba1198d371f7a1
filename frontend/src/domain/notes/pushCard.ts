import { MESSAGE, type Message } from "./message";
import { hasFile, isUnsent, type Note } from "./note";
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
  /** The extension stores `file` as it is, so the app finds the note's own fields there. */
  widget?: UndatedFile & { stamp: Stamp; file: PushedFile };
  /** For the app, on a push that wakes it. It is missing where `widget` already holds the note. */
  message?: Message;
}

/** A widget file that the extension wrote. The app's own have no `note`. */
export interface PushedFile {
  note?: Note;
}

export function pushCardName(noteId: string): string {
  return `push_${noteId}`;
}

/** The cards that could announce a message, from the one that says most to the smallest. */
export function cardsFor(message: Message, nickname: string): PushCard[] {
  const { note } = message;
  const body = ANNOUNCEMENTS[note.kind];
  const bare = { title: nameOrPartner(nickname), body, hiddenBody: body, unsent: isUnsent(note) };
  if (bare.unsent || note.opensOn) return [{ ...bare, message }, bare];

  const worded = { ...bare, body: previewOf(note) };
  if (hasFile(note.kind)) return [{ ...worded, message }, { ...bare, message }, bare];

  const { file, days } = undatedFile(note);
  const cardWith = (pushed: PushedFile): PushCard => ({
    ...worded,
    widget: { stamp: note.stamp, days, file: { ...file, ...pushed } },
  });
  return [cardWith({ note }), cardWith({}), { ...bare, message }, bare];
}

/** Null if the card had no room for its note. */
export function messageIn({ message, widget }: PushCard): Message | null {
  const carried = message ?? { note: widget?.file.note };
  return MESSAGE.isValid(carried) ? carried : null;
}
