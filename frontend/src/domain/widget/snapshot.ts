import type { Day } from "../calendar";
import type { WidgetFile } from "./container";
import type { Face, Scene, WidgetSize } from "./scene";

export type Design = Record<WidgetSize, Scene>;

/**
 * A cell is a value, or the index of one in `values`. A row may stop early: the columns that it
 * leaves out keep their values from the rows above.
 */
export type Row = [day: Day, design: string, ...cells: (string | number)[]];

/** What the Counter or the Countdown widget shows on each coming day. */
export interface Snapshot extends WidgetFile {
  designs: Record<string, Design>;
  /** The slots that a row's values fill, those that change most often first. */
  columns: string[];
  rows: Row[];
  /** Each value once. The first release wrote its values in the rows. */
  values?: string[];
}

export function snapshotFace(
  { designs, columns, rows, values = [] }: Snapshot,
  today: Day,
  size: WidgetSize,
): Face | null {
  const cells: (string | number)[] = [];
  for (const [day, design, ...changed] of rows) {
    cells.splice(0, changed.length, ...changed);
    if (day !== today) continue;
    const scene = designs[design]?.[size];
    const filled = cells.map((cell) => (typeof cell === "number" ? values[cell] : cell));
    const slots = columns.map((name, index) => [name, filled[index] ?? ""] as const);
    return scene ? { scene, slots: Object.fromEntries(slots) } : null;
  }
  return null;
}
