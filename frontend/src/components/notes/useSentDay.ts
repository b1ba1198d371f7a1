import { dayAt, formatDay } from "@/domain/calendar";
import type { Note } from "@/domain/notes/note";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale, selectTimeZone } from "@/store/phone/slice";

/** The day of a note in words, for where it shows apart from the thread. */
export function useSentDay({ sentAt }: Note): string {
  const day = dayAt(sentAt, useAppSelector(selectTimeZone));
  return formatDay(day, useAppSelector(selectLocale), "short");
}
