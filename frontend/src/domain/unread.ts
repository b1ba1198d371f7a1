import type { Day } from "./calendar";
import type { Note } from "./notes/note";
import type { Preferences } from "./records/model";
import { laterStamp } from "./records/stamp";

type LastRead = Preferences["lastReadNote"];
type Received = Pick<Note, "stamp" | "opensOn">;

/** A note for a later day is new when it opens, even if notes sent after it have been read. */
export function isUnread({ stamp, opensOn }: Received, lastRead: LastRead): boolean {
  return !lastRead || stamp > lastRead.stamp || (opensOn !== undefined && opensOn > lastRead.day);
}

/** Only ever moves forward, so that an unsend or a flight west makes no old note new again. */
export function afterReading(note: Received, lastRead: LastRead, today: Day): LastRead {
  if (!lastRead) return { stamp: note.stamp, day: today };
  const day = today > lastRead.day ? today : lastRead.day;
  return { stamp: laterStamp(note.stamp, lastRead.stamp), day };
}
