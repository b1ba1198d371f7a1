import { millisecondsInHour } from "date-fns/constants";

import { type Translate, translator } from "@/locales";

import { type Day, dayAt, type Instant, type TimeZone } from "../calendar";
import { type Drawing, INKS, NIBS } from "./drawing";
import { hasContent, isOpen, type Note } from "./note";
import { fitted, forEachSize, noteArea } from "./scenes";
import { strokePath } from "./strokePath";
import { tugSlots } from "./templates";
import { previewOf } from "./words";
import { WIDGET_FORMAT } from "../widget/container";
import { box, centreOf, stroked } from "../widget/layers";
import { type NoteFile, noteShowing, type ReceivedFile } from "../widget/noteFiles";
import { rounded, stretched } from "../widget/path";
import type { HomeSize, Layer, Slots } from "../widget/scene";

/** A tug sent late at night is still there in the morning. */
export const TUG_LASTS_MS = 8 * millisecondsInHour;

/** A widget reads every file, so only the soonest notes for later days wait in the container. */
const MOST_WAITING = 60;
const THINNEST_STROKE = 1.2;

/** A received file but for its days, which depend on the zone of the phone that receives it. */
export interface UndatedFile {
  file: Pick<ReceivedFile, "format" | "id" | "slots"> & { kind: string; notBefore?: Day };
  days: Record<string, Instant>;
}

export function undatedFile(note: Note, locale: string): UndatedFile {
  return fileWith(fitted(slotsOf(note, translator(locale))), note);
}

function fileWith(slots: Slots, { id, kind, sentAt, opensOn }: Note): UndatedFile {
  return {
    file: { format: WIDGET_FORMAT, id, kind, slots, ...(opensOn && { notBefore: opensOn }) },
    days: { sentOn: sentAt, ...(kind === "tug" && { lastDay: sentAt + TUG_LASTS_MS }) },
  };
}

function slotsOf(note: Note, t: Translate): Slots {
  const { id, kind, text = "", caption = "" } = note;
  if (kind === "tug") return tugSlots(t);
  if (kind !== "photo") return { text, image: id };
  return {
    image: id,
    caption,
    greeting: caption || t("For you|beside a photo from the partner"),
    preview: previewOf(note, t),
    spokenCaption: caption && `: ${caption}`,
  };
}

export function dated({ file, days }: UndatedFile, timeZone: TimeZone): ReceivedFile {
  const local = Object.entries(days).map(([name, instant]) => [name, dayAt(instant, timeZone)]);
  return { ...file, ...Object.fromEntries(local) } as ReceivedFile;
}

export function drawingLayers(drawing: Drawing): NoteFile["layers"] {
  return forEachSize((size) => strokeLayers(drawing, size));
}

/** Of the partner's notes, oldest first: the one that shows today, and all that the widget needs. */
export function widgetNotes(
  notes: readonly Note[],
  today: Day,
  timeZone: TimeZone,
): { showing: Note | null; wanted: Note[] } {
  const lastPlain = notes.findLast((note) => hasContent(note) && !note.opensOn);
  const contenders = notes.filter((note) => note === lastPlain || note.opensOn);
  const files = contenders.map((note) => dated(fileWith({}, note), timeZone));
  const showingId = noteShowing(files, today)?.id;
  const showing = contenders.find(({ id }) => id === showingId) ?? null;
  const waiting = contenders
    .filter((note) => !isOpen(note, today))
    .sort((a, b) => ((a.opensOn ?? "") < (b.opensOn ?? "") ? -1 : 1))
    .slice(0, MOST_WAITING);
  const lastTug = notes.findLast(({ kind }) => kind === "tug");
  const wanted = new Set([showing, lastPlain, lastTug, ...waiting]);
  return { showing, wanted: notes.filter((note) => wanted.has(note)) };
}

function strokeLayers({ size, strokes }: Drawing, widget: HomeSize): Layer[] {
  const area = noteArea(widget);
  const scale = Math.min(area.width / size.width, area.height / size.height);
  const [width, height] = [size.width * scale, size.height * scale];
  const centre = centreOf(area);
  const frame = box(centre.x - width / 2, centre.y - height / 2, width, height);
  return strokes.map((stroke) => {
    const thickness = rounded(Math.max(THINNEST_STROKE, NIBS[stroke.nib] * scale));
    return stroked(frame, INKS[stroke.ink], thickness, stretched(strokePath(stroke), size, frame));
  });
}
