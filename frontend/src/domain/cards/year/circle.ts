import type { Translate } from "@/locales";

import type { Accent } from "../../accents";
import { mixed, withAlpha } from "../../color";
import { FONTS } from "../../widget/fonts";
import { box, centreOf, gradient, stroked } from "../../widget/layers";
import { PALETTE } from "../../widget/palette";
import { pathOf, type Step } from "../../widget/path";
import type { Color, Layer } from "../../widget/scene";
import { heart, repeated, WHOLE_CARD } from "../art";
import type { CardDesign } from "../card";
import { bigCount, CAPITALS, centredColumn, signature } from "../lettering";
import type { YearContent } from "../ourYear";

const PHOTO = box(205, 535, 670, 670);
const CENTRE = centreOf(PHOTO);
const TICKS = 120;
const TICKS_IN_MONTH = TICKS / 12;

/** The year as a dial around the photo, lit as far as it has gone. */
export function circleCard(
  accent: Accent,
  { progress, words }: YearContent,
  t: Translate,
): CardDesign {
  const write = centredColumn(900, PALETTE.paper);
  // The heart takes the place of the ticks at the top.
  const ticks = repeated(TICKS - 5, (index) => index + 3);
  const dial = (color: Color, shown: number[]): Layer =>
    stroked(WHOLE_CARD, color, 5, pathOf(shown.flatMap(tick)));
  const top = mixed(PALETTE.plum, accent.gradient[1], 0.4);

  return {
    behind: [
      gradient(WHOLE_CARD, [top, PALETTE.plum, PALETTE.night, PALETTE.night]),
      dial(withAlpha(PALETTE.mist, 0.25), ticks),
      dial(
        accent.shape,
        ticks.filter((index) => index <= progress * TICKS),
      ),
      heart(CENTRE.x, CENTRE.y - 380, 60, accent.shape),
    ],
    photo: { frame: PHOTO, corners: { top: PHOTO.width / 2, bottom: PHOTO.width / 2 } },
    inFront: [
      write(t("Our Year"), 354, 104, { font: FONTS.serif }),
      write(words.title.toUpperCase(), 414, 26, { ...CAPITALS, color: PALETTE.mist }),
      ...bigCount(
        box(90, 1308, 900, 290),
        { size: 210, font: FONTS.serif, color: PALETTE.paper },
        { size: 80, font: FONTS.hand, color: accent.text },
      ),
      ...signature(1660, PALETTE.mist, accent.shape),
    ],
  };
}

function tick(index: number): Step[] {
  const angle = (index / TICKS) * 2 * Math.PI;
  const at = (radius: number): [number, number] => [
    CENTRE.x + Math.sin(angle) * radius,
    CENTRE.y - Math.cos(angle) * radius,
  ];
  return [
    ["M", ...at(362)],
    ["L", ...at(index % TICKS_IN_MONTH === 0 ? 408 : 384)],
  ];
}
