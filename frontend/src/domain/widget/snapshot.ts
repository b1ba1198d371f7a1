import type { Day } from "../calendar";
import type { WidgetFile } from "./container";
import type { Face, Scene, WidgetSize } from "./scene";

export type Design = Record<WidgetSize, Scene>;

/** A row may stop early. The columns that it leaves out keep their values from the rows above. */
export type Row = [day: Day, design: string, ...values: string[]];

/** What the counter widget shows on each coming day. */
export interface Snapshot extends WidgetFile {
  designs: Record<string, Design>;
  /** The slots that a row's values fill, those that change most often first. */
  columns: string[];
  rows: Row[];
}

export function snapshotFace(snapshot: Snapshot, today: Day, size: WidgetSize): Face | null {
  const values: string[] = [];
  for (const [day, design, ...changed] of snapshot.rows) {
    values.splice(0, changed.length, ...changed);
    if (day !== today) continue;
    const scene = snapshot.designs[design]?.[size];
    const slots = snapshot.columns.map((name, index) => [name, values[index] ?? ""] as const);
    return scene ? { scene, slots: Object.fromEntries(slots) } : null;
  }
  return null;
}
