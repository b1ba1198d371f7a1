import { type Day, daysBetween, plusDays } from "../../calendar";
import { clamp } from "../../clamp";
import { WIDGET_FORMAT } from "../container";
import { counterScene } from "./counterScene";
import { SLOT_NAMES, slotValues } from "./counterSlots";
import { type Look, lookOf, type WidgetSubject } from "./look";
import { LOCK_SIZES, PHOTO_SIZES } from "../scene";
import { slotNames } from "../slots";
import type { Design, Row, Snapshot } from "../snapshot";

const DAYS_AHEAD = 730;

/** A run of days that share one look. */
export interface Period {
  name: string;
  look: Look;
  first: Day;
  count: number;
}

/** Yesterday is there for a phone that flies west. */
export function periodsAhead(subject: WidgetSubject, today: Day, firstFreeDay: Day): Period[] {
  const first = plusDays(today, -1);
  const all = 1 + DAYS_AHEAD;
  const plus = clamp(daysBetween(first, firstFreeDay), 0, all);
  return [
    { name: "plus", look: lookOf(subject, true), first, count: plus },
    { name: "free", look: lookOf(subject, false), first: plusDays(first, plus), count: all - plus },
  ].filter(({ count }) => count > 0);
}

export function buildSnapshot(periods: readonly Period[]): Snapshot {
  const designs = Object.fromEntries(periods.map(({ name, look }) => [name, designOf(look)]));
  const scenes = Object.values(designs).flatMap((design) => Object.values(design));
  const used = new Set(scenes.flatMap(slotNames));
  const columns = SLOT_NAMES.filter((name) => used.has(name));
  const rows = periods.flatMap(({ name, look, first, count }) =>
    slotValues(look, columns, first, count).map(({ day, values }): Row => [day, name, ...values]),
  );
  return { format: WIDGET_FORMAT, designs, columns, rows: rows.map(withoutRepeats) };
}

function designOf(look: Look): Design {
  const sizes = [...PHOTO_SIZES, ...LOCK_SIZES];
  return Object.fromEntries(sizes.map((size) => [size, counterScene(look, size)])) as Design;
}

function withoutRepeats(row: Row, index: number, rows: Row[]): Row {
  const [day, design] = row;
  const lastChange = row.findLastIndex((value, column) => value !== rows[index - 1]?.[column]);
  return [day, design, ...row.slice(2, lastChange + 1)];
}
