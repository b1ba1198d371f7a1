import type { Day } from "../calendar";
import type { WidgetFile } from "./container";
import type { Face, Scene, Slots, WidgetSize } from "./scene";

export type Design = Record<WidgetSize, Scene>;

export type Row = [day: Day, design: string, ...values: string[]];

/** What the counter widget shows on each coming day. */
export interface Snapshot extends WidgetFile {
  designs: Record<string, Design>;
  /** The slots that are the same on every day. */
  slots: Slots;
  /** The names of each row's values. */
  columns: string[];
  rows: Row[];
}

export function snapshotFace(snapshot: Snapshot, today: Day, size: WidgetSize): Face | null {
  const row = snapshot.rows.find(([day]) => day === today);
  if (!row) return null;
  const [, design, ...values] = row;
  const scene = snapshot.designs[design]?.[size];
  const daily = snapshot.columns.map((name, index) => [name, values[index] ?? ""] as const);
  return scene ? { scene, slots: { ...snapshot.slots, ...Object.fromEntries(daily) } } : null;
}
