import type { Translate } from "@/locales";

import type { Accent } from "../../accents";
import { withAlpha } from "../../color";
import { FONTS } from "../../widget/fonts";
import { box, filled, gradient } from "../../widget/layers";
import { PALETTE } from "../../widget/palette";
import { pathOf } from "../../widget/path";
import type { Layer } from "../../widget/scene";
import { barcode, dots, heart, MIDDLE, repeated, traced, WHOLE_CARD } from "../art";
import type { CardDesign, CardWords } from "../card";
import { bigCount, CAPITALS, centredColumn, column, signature, TITLE } from "../lettering";

const RAYS = 18;
const TEAR = 1320;

/** Rounded, with a notch on each side where the stub tears off. */
const OUTLINE = traced(`
  M170 260 L910 260 C932 260 950 278 950 300
  L950 1286 C905 1286 905 1354 950 1354
  L950 1550 C950 1572 932 1590 910 1590 L170 1590 C148 1590 130 1572 130 1550
  L130 1354 C175 1354 175 1286 130 1286
  L130 300 C130 278 148 260 170 260 Z`);

/** A ticket for two, from the first day to this one. */
export function ticketCard(
  { gradient: [ink, deep] }: Accent,
  { number }: CardWords,
  t: Translate,
): CardDesign {
  const write = centredColumn(720, PALETTE.ink);
  const from = column(190, 280, { color: PALETTE.ink, font: FONTS.sansBold });
  const to = column(610, 280, { color: PALETTE.ink, font: FONTS.sansBold, align: "right" });
  const small = { tracking: 4, color: PALETTE.softInk };

  return {
    behind: [
      gradient(WHOLE_CARD, [ink, deep]),
      ...repeated(RAYS, ray),
      filled({ ...WHOLE_CARD, x: 14, y: 16 }, withAlpha(PALETTE.night, 0.25), OUTLINE),
      filled(WHOLE_CARD, PALETTE.paper, OUTLINE),
      ...[370, 704].map((x) => heart(x, 321, 24, ink)),
      ...dots(196, 884, TEAR, 4, PALETTE.kraft),
      ...dots(486, 594, 1420, 2.5, ink),
      heart(MIDDLE, 1422, 62, PALETTE.paper),
      heart(MIDDLE, 1422, 40, ink),
      ...barcode(box(190, 1480, 704, 64), number, PALETTE.ink),
    ],
    photo: { frame: box(170, 380, 740, 560), corners: { top: 20, bottom: 20 } },
    inFront: [
      centredColumn(296, ink)(
        t("ADMIT TWO|on an entrance ticket for two, at most 10 letters"),
        333,
        34,
        {
          ...CAPITALS,
          tracking: 9,
        },
      ),
      ...bigCount(
        box(180, 972, 720, 266),
        { size: 210, font: FONTS.serif, color: ink },
        { size: 58, font: FONTS.serif, color: PALETTE.ink },
      ),
      write("{title}", 1284, 34, { ...TITLE, color: PALETTE.softInk }),
      from(t("FROM|on a ticket, above its first date"), 1392, 25, small),
      from("{from}", 1440, 38),
      to(t("TO|on a ticket, above its last date"), 1392, 25, small),
      to("{to}", 1440, 38),
      ...signature(1666, PALETTE.paper),
    ],
  };
}

function ray(index: number): Layer {
  const edge = (turn: number): [number, number] => {
    const angle = (turn / RAYS) * 2 * Math.PI;
    return [MIDDLE + Math.sin(angle) * 1400, 960 - Math.cos(angle) * 1400];
  };
  const wedge = pathOf([
    ["M", MIDDLE, 960],
    ["L", ...edge(index - 0.25)],
    ["L", ...edge(index + 0.25)],
    ["Z"],
  ]);
  return filled(WHOLE_CARD, withAlpha(PALETTE.white, 0.07), wedge);
}
