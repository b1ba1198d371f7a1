import type { Instant } from "@/domain/calendar";
import type { ArchivedNote } from "@/domain/notes/delivery";
import type { MemberId } from "@/domain/records/model";
import { stampAfter, ZERO_STAMP } from "@/domain/records/stamp";

const LINES = [
  "Good morning, you",
  "Kettle's on",
  "I saw a dog that walks exactly like you do",
  "Home by six. Shall I bring bread?",
  "Yes please, and the good butter",
  "Still thinking about what you said last night, and still smiling about it on the bus like someone who has never been on a bus before",
  "Sleep well",
];
const HOURS_APART = 3;

/** Text notes that two people took turns to send, the last of them just before `until`. */
export function sampleNotes(
  count: number,
  people: [MemberId, MemberId],
  until: Instant,
): ArchivedNote[] {
  return Array.from({ length: count }, (_, index) => {
    const [author, recipient] = index % 2 === 0 ? people : [people[1], people[0]];
    const sentAt = until - (count - index) * HOURS_APART * 3_600_000;
    return {
      id: `00000000-0000-4000-a000-${String(index).padStart(12, "0")}`,
      stamp: stampAfter(ZERO_STAMP, sentAt, author),
      author,
      recipient,
      sentAt,
      kind: "text",
      text: LINES[index % LINES.length],
      progress: "delivered",
    };
  });
}
