import { counterScene } from "./counterScene";
import { slotsByDay } from "./counterSlots";
import { type Look, lookOf, type WidgetSubject } from "./look";
import { type Day, daysBetween, plusDays } from "../../calendar";
import { clamp } from "../../clamp";
import { WIDGET_FORMAT } from "../container";
import { LOCK_SIZES, PHOTO_SIZES, type Slots } from "../scene";
import { slotNames } from "../slots";
import type { Design, Row, Snapshot } from "../snapshot";
import { refitter } from "../text/fitSlots";

/** For a phone that flies west: time zones span 26 hours, so its date can go back by two. */
const DAYS_BEHIND = 2;
const DAYS_AHEAD = 730;

/** A run of days that share one look. */
export interface Period {
  name: string;
  look: Look;
  first: Day;
  count: number;
}

/** Awaited between days, so that a phone can draw meanwhile. */
type Pause = () => Promise<void>;

interface DayChanges {
  day: Day;
  design: string;
  /** The slots that differ from the day before. */
  changed: Slots;
}

export function periodsAhead(subject: WidgetSubject, today: Day, firstFreeDay: Day): Period[] {
  const first = plusDays(today, -DAYS_BEHIND);
  const all = DAYS_BEHIND + DAYS_AHEAD;
  const plus = clamp(daysBetween(first, firstFreeDay), 0, all);
  return [
    { name: "plus", look: lookOf(subject, true), first, count: plus },
    { name: "free", look: lookOf(subject, false), first: plusDays(first, plus), count: all - plus },
  ].filter(({ count }) => count > 0);
}

export async function buildSnapshot(periods: readonly Period[], pause?: Pause): Promise<Snapshot> {
  const designs: Snapshot["designs"] = {};
  const days: DayChanges[] = [];
  const current: Record<string, string> = {};
  const changesIn = (slots: Slots): Slots => {
    const changed: Record<string, string> = {};
    for (const name in slots) {
      if (slots[name] !== current[name]) changed[name] = current[name] = slots[name] ?? "";
    }
    return changed;
  };

  for (const { name, look, first, count } of periods) {
    const scenes = Object.values((designs[name] = designOf(look)));
    const names = [...new Set(scenes.flatMap(slotNames))];
    const refit = refitter(scenes);
    await pause?.();
    for (const [day, slots] of slotsByDay(look, names, first, count)) {
      await pause?.();
      const changed = changesIn(slots);
      days.push({
        day,
        design: name,
        changed: Object.assign(changed, changesIn(refit(slots, changed))),
      });
    }
  }

  return { format: WIDGET_FORMAT, designs, ...(await tableOf(days, pause)) };
}

async function tableOf(
  days: readonly DayChanges[],
  pause?: Pause,
): Promise<Pick<Snapshot, "columns" | "rows" | "values">> {
  const columns = mostChangedFirst(days);
  const indexes = new Map<string, number>();
  const cells: Record<string, number> = {};
  const rows: Row[] = [];
  for (const { day, design, changed } of days) {
    await pause?.();
    for (const [name, value] of Object.entries(changed)) {
      indexes.set(value, (cells[name] = indexes.get(value) ?? indexes.size));
    }
    const needed = columns.slice(0, columns.findLastIndex((name) => name in changed) + 1);
    rows.push([day, design, ...needed.map((name) => cells[name] ?? "")]);
  }
  return { columns, rows, values: [...indexes.keys()] };
}

function designOf(look: Look): Design {
  const sizes = [...PHOTO_SIZES, ...LOCK_SIZES];
  return Object.fromEntries(sizes.map((size) => [size, counterScene(look, size)])) as Design;
}

/** In this order, most rows can stop early. */
function mostChangedFirst(days: readonly DayChanges[]): string[] {
  const counts = new Map<string, number>();
  for (const { changed } of days) {
    for (const name in changed) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return [...counts].sort(([, a], [, b]) => b - a).map(([name]) => name);
}
