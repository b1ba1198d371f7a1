import type { NoteContent, NoteKind } from "./note";

export const TUG_WORDS = "Thinking of you";

/** What can be said of a note without showing any of it. */
export const ANNOUNCEMENTS: Record<NoteKind, string> = {
  text: "Left you a note",
  drawing: "Drew something for you",
  photo: "Sent you a photo",
  tug: TUG_WORDS,
  unsent: "Unsent a note",
};

export function previewOf({ kind, text }: NoteContent): string {
  return text ?? ANNOUNCEMENTS[kind];
}

export function nameOrPartner(nickname: string | undefined): string {
  return nickname || "Your partner";
}
