import { type Message, msg } from "@/locales";

/** Says who added a photo or a date: this person, or another member, by name where it is known. */
export function creditFor(isOwn: boolean, nickname: string | undefined): Message {
  if (isOwn) return msg("Added by you|a photo or a date");
  return nickname
    ? msg("Added by {name}|a photo or a date", { name: nickname })
    : msg("Added by a partner|a photo or a date");
}
