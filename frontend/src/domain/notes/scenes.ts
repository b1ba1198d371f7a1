import { MARK } from "@/constants/mark";

import { mixed, withAlpha } from "../color";
import type { Rect } from "../geometry";
import { WIDGET_FOLDERS } from "../widget/container";
import { FONTS } from "../widget/fonts";
import { WIDGET_ROUTES } from "../widget/kinds";
import {
  box,
  centreOf,
  filled,
  gradient,
  line,
  paragraph,
  stroked,
  turned,
} from "../widget/layers";
import type { NoteDesignName, NoteSize } from "../widget/noteFiles";
import { PALETTE } from "../widget/palette";
import { pathOf, stretched } from "../widget/path";
import {
  type Color,
  type HomeSize,
  type Layer,
  type Scene,
  type Slots,
  type Template,
  WIDGET_SIZES,
} from "../widget/scene";
import { heartPath, rectanglePath } from "../widget/shapes";
import { withFits, withFitSlots } from "../widget/text/fitSlots";

interface Measures {
  margin: number;
  /** The strip at the bottom, which holds the signature, the note's age and the thread. */
  foot: number;
  handwriting: number;
  signature: number;
}

const MEASURES: Record<HomeSize, Measures> = {
  small: { margin: 16, foot: 44, handwriting: 32, signature: 12 },
  medium: { margin: 20, foot: 44, handwriting: 42, signature: 13 },
  large: { margin: 28, foot: 68, handwriting: 60, signature: 17 },
};

const LOOP = MARK.path
  .split(/[A-Z ]/)
  .slice(1)
  .map(Number);
const CLEAR = withAlpha(PALETTE.black, 0);

export function forEachSize<Value>(make: (size: HomeSize) => Value): Record<HomeSize, Value> {
  return { small: make("small"), medium: make("medium"), large: make("large") };
}

export function noteImage(noteId: string, size: HomeSize): string {
  return `${WIDGET_FOLDERS.noteImages}/${noteId}-${size}.jpg`;
}

/** The wide widget would leave only a strip of a portrait, so there the photo takes one side. */
export function photoArea(size: HomeSize): Rect {
  const { width, height } = WIDGET_SIZES[size];
  const left = size === "medium" ? 164 : 0;
  return box(left, 0, width - left, height);
}

/** Where a note's words or strokes go. */
export function noteArea(size: HomeSize): Rect {
  const { width, height } = WIDGET_SIZES[size];
  const { margin, foot } = MEASURES[size];
  return box(margin, margin * 0.75, width - 2 * margin, height - foot - margin * 0.8);
}

/** Each takes what a screen reader says for it. All that they write comes from slots. */
export const NOTE_DESIGNS: Record<NoteDesignName, (label: Template) => Record<NoteSize, Scene>> = {
  empty: (label) =>
    design(label, "{waiting}", (size) => [...night(size), handwriting("{waiting}", size, "faint")]),
  hidden: (label) => design(label, "{hidden}", (size) => [...night(size), ...envelope(size)]),
  text: (label) => design(label, "{text}", notepaper),
  drawing: (label) => design(label, "{drawing}", night),
  photo: (label) => design(`${label}{spokenCaption}`, "{preview}", photo),
};

/** A note's slots, with the fits of the texts that they write. */
export function fitted(slots: Slots): Slots {
  const designs = [NOTE_DESIGNS.text(""), NOTE_DESIGNS.photo("")];
  return withFits(designs.flatMap(Object.values<Scene>), slots);
}

/** The Lock Screen has one colour and little room, so there `words` stand for the note. */
function design(
  label: Template,
  words: Template,
  layers: (size: HomeSize) => Layer[],
): Record<NoteSize, Scene> {
  const scene = (size: NoteSize, all: Layer[]): Scene => ({
    ...WIDGET_SIZES[size],
    layers: withFitSlots(size, all),
    label: `{tugSpoken}${label}{spokenAge}`,
    route: WIDGET_ROUTES.notes,
  });
  const onHomeScreen = forEachSize((size) => ({
    ...scene(size, [...layers(size), ...tugRibbon(size)]),
    background: PALETTE.night,
  }));
  return { ...onHomeScreen, rectangular: scene("rectangular", onLockScreen(words)) };
}

function onLockScreen(words: string): Layer[] {
  const heart = box(1, 5, 12, 11);
  const bold = { font: FONTS.sansBold };
  const faint = {
    color: withAlpha(PALETTE.white, 0.8),
    align: "right",
    when: "signature",
  } as const;
  return [
    filled(heart, PALETTE.white, heartPath(heart)),
    line("{signature}", box(18, 2, 72, 13), bold),
    line("{tug}", box(18, 2, 154, 13), { ...bold, when: "tug" }),
    line("{age}", box(92, 4, 80, 11), faint),
    paragraph(words, box(1, 24, 171, 50), { size: 16, align: "left", anchor: "top" }),
  ];
}

function notepaper(size: HomeSize): Layer[] {
  return [
    gradient(whole(size), [PALETTE.paper, PALETTE.linen]),
    handwriting("{text}", size, "ink"),
    ...signed(size, PALETTE.softInk),
  ];
}

function night(size: HomeSize): Layer[] {
  return [gradient(whole(size), [PALETTE.plum, PALETTE.night]), ...signed(size, PALETTE.mist)];
}

function photo(size: HomeSize): Layer[] {
  const frame = photoArea(size);
  const beside = { ...noteArea(size), width: frame.x - 2 * MEASURES[size].margin };
  const greeting = { ...handwriting("{greeting}", size, "faint"), frame: beside };
  const shade = [CLEAR, withAlpha(PALETTE.black, 0.4), withAlpha(PALETTE.black, 0.72)];
  return [
    gradient(whole(size), [PALETTE.plum, PALETTE.night]),
    { kind: "photo", frame, image: noteImage("{image}", size) },
    gradient(bottom(size, MEASURES[size].foot * 1.7), shade),
    ...(size === "medium" ? [greeting] : captionOverPhoto(size)),
    ...signed(size, PALETTE.white, PALETTE.white),
  ];
}

function captionOverPhoto(size: HomeSize): Layer[] {
  const { foot, handwriting: largest } = MEASURES[size];
  const { x, y, width, height } = noteArea(size);
  const room = foot * 1.1;
  const shade = [0, 0.5, 0.6, 0.3].map((alpha) => withAlpha(PALETTE.black, alpha));
  const caption = paragraph("{caption}", box(x, y + height - room, width, room), {
    font: FONTS.hand,
    size: largest * 0.65,
    color: PALETTE.white,
    align: "left",
    anchor: "bottom",
  });
  return [gradient(bottom(size, (foot + room) * 1.35), shade), caption].map((layer) => ({
    ...layer,
    when: "caption",
  }));
}

function handwriting(text: string, size: HomeSize, look: "ink" | "faint"): Layer {
  const largest = MEASURES[size].handwriting * (look === "ink" ? 1 : 0.75);
  const color = look === "ink" ? PALETTE.ink : PALETTE.linen;
  return paragraph(text, noteArea(size), { font: FONTS.hand, size: largest, color });
}

function envelope(size: HomeSize): Layer[] {
  const centre = centreOf(noteArea(size));
  const height = Math.min(noteArea(size).height * 0.6, 136);
  const width = height * 1.48;
  const paper = box(centre.x - width / 2, centre.y - height / 2, width, height);
  const seal = box(centre.x - height / 6, centre.y - height * 0.08, height / 3, height * 0.3);
  const edge = height * 0.07;
  const flap = pathOf([
    ["M", edge, edge],
    ["L", width / 2, height * 0.6],
    ["L", width - edge, edge],
  ]);
  const parts = [
    filled(paper, PALETTE.linen, rectanglePath(paper, height * 0.1)),
    stroked(paper, mixed(PALETTE.kraft, PALETTE.softInk, 0.2), height / 44, flap),
    filled(seal, PALETTE.thread, heartPath(seal)),
  ];
  return turned(parts, -5, centre);
}

function signed(size: HomeSize, ink: Color, strand: Color = PALETTE.thread): Layer[] {
  const {
    frame: { x, y, width, height },
    ...name
  } = footnote("{signature}", size, ink);
  return [
    thread(size, strand),
    { ...name, frame: box(x, y - height * 0.8, width, height) },
    line("{age}", box(x, y + height * 0.38, width, height * 0.84), {
      color: ink,
      when: "signature",
    }),
  ];
}

/** A tug empties the signature's slot, and takes its place. */
function tugRibbon(size: HomeSize): Layer[] {
  const reds = [0.1, 0.32].map((shade) => mixed(PALETTE.thread, PALETTE.black, shade));
  return [
    gradient(bottom(size, MEASURES[size].foot - 2), reds, "across"),
    thread(size, withAlpha(PALETTE.white, 0.9)),
    footnote("{tug}", size, PALETTE.white),
  ].map((layer) => ({ ...layer, when: "tug" }));
}

function footnote(text: string, size: HomeSize, color: Color): Layer {
  const { width, height } = WIDGET_SIZES[size];
  const { margin, foot, signature } = MEASURES[size];
  const top = height - foot * 0.48 - signature;
  const frame = box(margin, top, width - 2 * margin - foot * 0.85, signature);
  return line(text, frame, { font: FONTS.sansBold, color });
}

/** Runs from edge to edge under the signature, and loops into the mark near its end. */
function thread(size: HomeSize, color: Color): Layer {
  const { margin, foot } = MEASURES[size];
  const strip = bottom(size, foot);
  const scale = foot / 116;
  const loop = { width: MARK.width * scale, height: MARK.height * scale };
  const left = strip.width - margin * 0.45 - loop.width;
  const start = -left / scale;
  const lead = [start, 88, start * 0.6, 70, start * 0.4, 104];
  const path = {
    steps: `MC${"C".repeat((LOOP.length - 2) / 6)}`,
    // The lead-in takes the place of the mark's own first curve, and a tail follows its last.
    numbers: [...lead, 0, 92, 24, 90, 46, 88, ...LOOP.slice(6, -6), 80, 93, 116, 94, 150, 80],
  };
  const frame = box(left, strip.y + foot * 0.04, loop.width, loop.height);
  return stroked(frame, color, foot / 26, stretched(path, MARK, loop));
}

function whole(size: HomeSize): Rect {
  return bottom(size, WIDGET_SIZES[size].height);
}

function bottom(size: HomeSize, height: number): Rect {
  return box(0, WIDGET_SIZES[size].height - height, WIDGET_SIZES[size].width, height);
}
