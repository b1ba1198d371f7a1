import type { Translate } from "@/locales";

import type { Accent } from "../../accents";
import { mixed, withAlpha } from "../../color";
import type { Rect } from "../../geometry";
import { oneLine } from "../../oneLine";
import { FONTS } from "../../widget/fonts";
import { box, centreOf, filled, gradient, inset, paragraph, turned } from "../../widget/layers";
import { PALETTE } from "../../widget/palette";
import { pathOf, type Step } from "../../widget/path";
import type { Layer, TextLayer } from "../../widget/scene";
import { fitText } from "../../widget/text/fitText";
import { disc, heart, panel, repeated, shadow, thread, WHOLE_CARD } from "../art";
import type { CardDesign, CardNote, PhotoWindow } from "../card";
import { CAPITALS, centredColumn, column, LEGIBLE, signature, TITLE } from "../lettering";
import type { YearContent } from "../ourYear";
import { MOST_MOMENTS, spreadOut } from "../yearStory";

const [LEFT, WIDTH] = [90, 900];
const [PHOTOS_TOP, FIGURES_TOP] = [452, 1466];
const [MOMENT_HEIGHT, NOTE_HEIGHT, GAP] = [70, 180, 28];
const BORDER = 14;
const THREAD_X = LEFT + 190;

/** A scrapbook page: the year's photos, its days down the thread, a note and its figures. */
export function storyCard(
  accent: Accent,
  { figures, photos, moments: all }: YearContent,
  t: Translate,
  note?: CardNote,
): CardDesign {
  const [ink] = accent.gradient;
  // A note that needs more room takes that of a moment, and leaves the photos theirs.
  const isNoteLong =
    note && fitText(noteIn(box(LEFT, 0, WIDTH, NOTE_HEIGHT)), oneLine(note.text)).isCut;
  const moments = isNoteLong ? spreadOut(all, MOST_MOMENTS - 1) : all;
  const noteHeight = NOTE_HEIGHT + (isNoteLong ? MOMENT_HEIGHT : 0);
  const noteTop = FIGURES_TOP - (note ? noteHeight + GAP : 0);
  const momentsTop = noteTop - GAP - moments.length * MOMENT_HEIGHT;
  const [photo, ...morePhotos] = windowsIn(
    box(LEFT, PHOTOS_TOP, WIDTH, momentsTop - GAP - PHOTOS_TOP),
    photos.length,
  );
  const [left, right] = [column(LEFT, 440), column(LEFT + 460, 440, { align: "right" })];
  const mounts = [photo, ...morePhotos].flatMap(({ frame, rotation = 0 }) => {
    const mount = inset(frame, -BORDER);
    return turned([...shadow(mount, 6), panel(mount, PALETTE.white, 6)], rotation, centreOf(frame));
  });

  return {
    figures,
    slots: {
      ...Object.fromEntries(moments.map(({ title }, index) => [`moment${index}`, title])),
      ...(note && { note: oneLine(note.text), noteAuthor: note.author }),
    },
    behind: [
      gradient(WHOLE_CARD, [PALETTE.paper, mixed(PALETTE.linen, accent.shape, 0.1)]),
      ...[150, 1790].flatMap((y) =>
        repeated(9, (index) =>
          heart(
            60 + index * 120,
            y + (index % 2) * 26,
            30,
            withAlpha(accent.shape, index % 2 ? 0.3 : 0.16),
            index % 2 ? 12 : -12,
          ),
        ),
      ),
      ...(moments.length > 0 ? threadThrough(accent, momentsTop, moments.length) : []),
      ...mounts,
    ],
    photo,
    morePhotos,
    ownLineAt: { x: centreOf(photo.frame).x, y: photo.frame.y + photo.frame.height - 44 },
    inFront: [
      left(t("Our Year"), 340, 90, { font: FONTS.serif, color: PALETTE.ink }),
      right("{title}", 340, 84, { font: FONTS.hand, color: ink }),
      column(LEFT, 380)("{line}", 408, 30, { color: PALETTE.softInk }),
      column(LEFT + 400, 500)("{span}", 408, 30, { align: "right", color: PALETTE.softInk }),
      ...moments.flatMap(({ date }, index) => {
        const y = momentsTop + index * MOMENT_HEIGHT;
        return [
          paragraph(date, box(LEFT, y, 156, MOMENT_HEIGHT), {
            ...LEGIBLE,
            font: FONTS.sansBold,
            size: 28,
            align: "right",
            color: ink,
          }),
          paragraph(`{moment${index}}`, box(THREAD_X + 36, y + 3, 674, MOMENT_HEIGHT - 6), {
            ...LEGIBLE,
            font: FONTS.serif,
            size: 38,
            align: "left",
            color: PALETTE.ink,
          }),
        ];
      }),
      ...(note
        ? quotation(accent, box(LEFT, noteTop, WIDTH, noteHeight))
        : [filled(box(LEFT, FIGURES_TOP, WIDTH, 2), withAlpha(PALETTE.ink, 0.16))]),
      ...figures.flatMap(({ number, phrase }, index) => {
        const share = WIDTH / figures.length;
        const write = column(LEFT + share * index + 5, share - 10, { align: "center" });
        return [
          write(number, FIGURES_TOP + 68, 56, { font: FONTS.serif, color: PALETTE.ink }),
          write(phrase.toUpperCase(), FIGURES_TOP + 120, 25, {
            ...CAPITALS,
            tracking: 0.5,
            color: ink,
          }),
        ];
      }),
      ...signature(1666, PALETTE.ink, ink),
    ],
  };
}

/** One photo across the area, or one large beside one or two smaller. */
function windowsIn(area: Rect, count: number): [PhotoWindow, ...PhotoWindow[]] {
  const { x, y, width, height } = inset(area, BORDER / 2);
  if (count < 2) return [{ frame: box(x, y, width, height), rotation: -1 }];
  const rows = Math.min(count - 1, 2);
  const [beside, between] = [310, 3 * BORDER + 4];
  const each = (height - (rows - 1) * between) / rows;
  return [
    { frame: box(x, y, width - beside - between - 10, height), rotation: -1 },
    ...repeated(rows, (row) => ({
      frame: box(x + width - beside, y + row * (each + between), beside, each),
      rotation: row === 0 ? 2 : -1,
    })),
  ];
}

/** It hangs from behind the photos, with a knot at each moment. */
function threadThrough({ shape }: Accent, top: number, count: number): Layer[] {
  const knots = repeated(count, (index) => top + (index + 0.5) * MOMENT_HEIGHT);
  const curves = knots.map((y, index): Step => {
    const sway = THREAD_X + (index % 2 ? -12 : 12);
    return ["C", sway, y - MOMENT_HEIGHT * 0.66, sway, y - MOMENT_HEIGHT * 0.33, THREAD_X, y];
  });
  return [
    ...thread(shape, pathOf([["M", THREAD_X, top - MOMENT_HEIGHT], ...curves])),
    ...knots.flatMap((y) => [disc(THREAD_X, y, 13, shape), disc(THREAD_X, y, 5, PALETTE.paper)]),
  ];
}

function quotation({ shape, gradient: [ink] }: Accent, frame: Rect): Layer[] {
  const words = noteIn(frame);
  return [
    panel(frame, withAlpha(shape, 0.1), 28),
    heart(frame.x + frame.width - 20, frame.y + 12, 52, shape, 14),
    words,
    centredColumn(words.frame.width, ink)("{noteAuthor}", frame.y + frame.height - 18, 25, TITLE),
  ];
}

function noteIn({ x, y, width, height }: Rect): TextLayer {
  const frame = box(x + 40, y + 16, width - 80, height - 68);
  return paragraph("{note}", frame, { ...LEGIBLE, font: FONTS.hand, size: 66, color: PALETTE.ink });
}
