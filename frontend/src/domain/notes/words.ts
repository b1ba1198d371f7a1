import { heartedBy, type Note, type NoteContent, type NoteKind } from "./note";

export const TUG_WORDS = "Thinking of you";

/** What can be said of a note without showing any of it. */
export const ANNOUNCEMENTS: Record<NoteKind, string> = {
  text: "Left you a note",
  drawing: "Drew something for you",
  photo: "Sent you a photo",
  tug: TUG_WORDS,
  unsent: "Unsent a note",
};

const SPOKEN_HEARTS = ["", ", with a heart", ", with two hearts"];

export function previewOf({ kind, text, caption }: NoteContent): string {
  return caption ? `Photo: ${caption}` : (text ?? ANNOUNCEMENTS[kind]);
}

/** What a screen reader says of a text, a drawing or a photo. */
export function spokenNote(note: Note, author: string): string {
  const content = note.caption ? `a photo, ${note.caption}` : (note.text ?? `a ${note.kind}`);
  return `${author}: ${content}${SPOKEN_HEARTS[heartedBy(note).length]}`;
}

export function nameOrPartner(nickname: string | undefined): string {
  return nickname || "Your partner";
}
