import { translator } from "@/locales";

import type { PhraseName } from "./alertPhrases";
import { MESSAGE, type Message } from "./message";
import { hasFile, isUnsent, type Note } from "./note";
import { undatedFile, type UndatedFile } from "./widgetFile";
import { ANNOUNCEMENTS, previewOf, UNNAMED_PARTNER } from "./words";
import type { MemberId } from "../records/model";
import type { Stamp } from "../records/stamp";

/** The keychain item that the notification extension reads. */
export const EXTENSION_KEY_ITEM = "note-key";

export interface ExtensionKey {
  key: string;
  author: MemberId;
  hideText: boolean;
}

/** The first release knows no other, and shows a card's words as they come. */
const CARD_LOCALE = "en";

export interface CardWords {
  title: string;
  body: string;
  hiddenBody: string;
}

/** What rides sealed in a push. The sender chooses the phrases, so the extension needs no kinds of note. */
export interface PushCard extends CardWords {
  /** Which of the receiver's phrases stand in for the words. What a person wrote has none. */
  phrases?: Partial<Record<keyof CardWords, PhraseName>>;
  /** Fills the slot of that name in a phrase. */
  caption?: string;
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
  const { kind, text, caption } = note;
  const t = translator(CARD_LOCALE);
  const body = t(ANNOUNCEMENTS[kind]);
  const bare: PushCard = {
    title: nickname || t(UNNAMED_PARTNER),
    body,
    hiddenBody: body,
    phrases: { title: nickname ? undefined : "partner", body: kind, hiddenBody: kind },
    unsent: isUnsent(note),
  };
  if (bare.unsent || note.opensOn) return [{ ...bare, message }, bare];

  const preview = caption ? "captioned" : kind;
  const worded: PushCard = {
    ...bare,
    body: previewOf(note, t),
    phrases: { ...bare.phrases, body: text ? undefined : preview },
    caption,
  };
  if (hasFile(kind)) return [{ ...worded, message }, { ...bare, message }, bare];

  const { file, days } = undatedFile(note, CARD_LOCALE);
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
