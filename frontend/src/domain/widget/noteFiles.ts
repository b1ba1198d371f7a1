import { type Day, daysBetween } from "../calendar";
import type { WidgetFile } from "./container";
import type { Face, HomeSize, Layer, Scene, Slots } from "./scene";

export type NoteSize = HomeSize | "rectangular";
export type NoteDesignName = "empty" | "hidden" | NoteFile["kind"];

/** The Notes widget's layouts. Only the app writes them. */
export interface NoteTemplates extends WidgetFile {
  designs: Record<NoteDesignName, Record<NoteSize, Scene>>;
  slots: Slots;
  /** Draws every note as `hidden`, and keeps its text out of notifications. */
  hideText: boolean;
  /** The slots that tell a note's age, from so many days old. The first release wrote none. */
  ages?: { days: number; slots: Slots }[];
  /** A tug's slots in this phone's language, in place of its file's. The first release wrote none. */
  tug?: Slots;
}

interface Received extends WidgetFile {
  id: string;
  /** In the receiving phone's time zone. */
  sentOn: Day;
  slots: Slots;
}

export interface NoteFile extends Received {
  kind: "text" | "drawing" | "photo";
  notBefore?: Day;
  /** Drawn over the template's own layers. */
  layers?: Partial<Record<NoteSize, Layer[]>>;
}

/** Adds its slots to whatever the widget shows, until the end of `lastDay`. */
export interface TugFile extends Received {
  kind: "tug";
  lastDay: Day;
}

export type ReceivedFile = NoteFile | TugFile;

/**
 * `received` is in the order of the files' names, without those that were unsent. Null if the
 * templates lack the size, as the first release's do for the Lock Screen.
 */
export function notesFace(
  templates: NoteTemplates,
  received: readonly ReceivedFile[],
  today: Day,
  size: NoteSize,
): Face | null {
  const note = noteShowing(received, today);
  const tug = received.findLast((file) => file.kind === "tug" && today <= file.lastDay);
  const open = templates.hideText ? undefined : note;
  const scene = templates.designs[open?.kind ?? (note ? "hidden" : "empty")][size];
  if (!scene) return null;
  const daysOld = note ? Math.max(0, daysBetween(firstDay(note), today)) : -1;
  const age = templates.ages?.findLast(({ days }) => days <= daysOld);
  const tugSlots = tug && (templates.tug ?? tug.slots);
  return {
    scene: { ...scene, layers: [...scene.layers, ...(open?.layers?.[size] ?? [])] },
    slots: { ...templates.slots, ...age?.slots, ...open?.slots, ...tugSlots },
  };
}

export function noteShowing(received: readonly ReceivedFile[], today: Day): NoteFile | undefined {
  let showing: NoteFile | undefined;
  for (const file of received) {
    if (file.kind === "tug" || (file.notBefore !== undefined && today < file.notBefore)) continue;
    if (!showing || firstDay(file) >= firstDay(showing)) showing = file;
  }
  return showing;
}

/** A note for a chosen day counts as sent on that morning, so it takes over from later ones. */
function firstDay({ notBefore, sentOn }: NoteFile): Day {
  return notBefore !== undefined && notBefore > sentOn ? notBefore : sentOn;
}
