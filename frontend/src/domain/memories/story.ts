import type { Day } from "../calendar";
import { type MemoryDay, occasionKeyOf } from "./memoryDays";
import { byDay } from "../milestones/builtIn";
import type { TimelineItem } from "../milestones/timeline";

/** `underRow` says that the row before it already names its occasion. */
export type MemoryItem = MemoryDay & { underRow: boolean };

/** A number is the heading of a calendar year. */
export type StoryItem = TimelineItem | MemoryItem | number;

/** The Dates list with its memories. Its past half, Our story, runs back through the years. */
export function withStory(
  timeline: readonly TimelineItem[],
  days: readonly MemoryDay[],
): StoryItem[] {
  const unplaced = new Map(days.map((each) => [each.occasionKey, each]));
  const upcoming: StoryItem[] = [];
  const past: { day: Day; items: StoryItem[] }[] = [];

  for (const item of timeline) {
    if (item === "over") continue;
    // A date that counts up keeps its row, but its memories belong in their year.
    if (typeof item === "string" || item.phase === "since") {
      upcoming.push(item);
      continue;
    }
    const key = occasionKeyOf(item.occasion);
    const remembered = unplaced.get(key);
    unplaced.delete(key);
    const items = remembered ? [item, { ...remembered, underRow: true }] : [item];
    if (item.phase === "over") past.push({ day: item.occasion.day, items });
    else upcoming.push(...items);
  }
  for (const each of unplaced.values())
    past.push({ day: each.day, items: [{ ...each, underRow: false }] });

  const story = past
    .sort((a, b) => byDay(b, a))
    .flatMap(({ day, items }, index) => {
      const year = parseInt(day, 10);
      return year === parseInt(past[index - 1]?.day ?? "", 10) ? items : [year, ...items];
    });
  return story.length > 0 ? [...upcoming, "over", ...story] : upcoming;
}
