import { type Message, msg, type Translate } from "@/locales";

import { heartedBy, type Note, type NoteContent, type NoteKind } from "./note";

/** What can be said of a note without showing any of it. */
export const ANNOUNCEMENTS: Record<NoteKind, Message> = {
  text: msg("Left you a note|under the partner's name"),
  drawing: msg("Drew something for you|under the partner's name"),
  photo: msg("Sent you a photo|under the partner's name"),
  tug: msg(
    "Thinking of you|one partner to the other, on a widget: at most 17 letters, or 8 in CJK",
  ),
  unsent: msg("Unsent a note|under the partner's name: they took a note back"),
};

/** Pairing asks for a nickname, so this shows only where a record has been lost. */
export const UNNAMED_PARTNER = msg("Your partner|in place of a name, at most 12 letters");

export function captioned(caption: string): Message {
  return msg("Photo: {caption}", { caption });
}

export function previewOf({ kind, text, caption }: NoteContent, t: Translate): string {
  return text ?? t(caption ? captioned(caption) : ANNOUNCEMENTS[kind]);
}

/** What a screen reader says of a text, a drawing or a photo. */
export function spokenNote(note: Note, author: string, t: Translate): string {
  const content = spokenContent(note, author, t);
  const hearts = heartedBy(note).length;
  if (hearts === 0) return content;
  return t(hearts === 1 ? "{note}, with a heart" : "{note}, with two hearts", { note: content });
}

function spokenContent({ kind, text, caption }: Note, author: string, t: Translate): string {
  if (text) return `${author}: ${text}`;
  if (caption) return t("{author}: a photo, {caption}", { author, caption });
  return t(kind === "photo" ? "{author}: a photo" : "{author}: a drawing", { author });
}
