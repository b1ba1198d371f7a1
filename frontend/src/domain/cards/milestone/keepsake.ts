import type { Accent } from "../../accents";
import { mixed, withAlpha } from "../../color";
import { FONTS } from "../../widget/fonts";
import { box, centreOf, filled, gradient, turned } from "../../widget/layers";
import { PALETTE } from "../../widget/palette";
import { heart, panel, shadow, thread, traced, WHOLE_CARD } from "../art";
import type { CardDesign } from "../card";
import { CAPITALS, centredColumn, signature } from "../lettering";

const PRINT = box(125, 370, 830, 1070);
const PHOTO = box(170, 415, 740, 740);
const TILT = -3;
const WOOD = "#D2A774";
const LINE = "M-20 200 C150 320 340 366 520 364 C720 362 930 290 1100 150";

/** Across, down, width and degrees turned. */
const PAPER_HEARTS = [
  [150, 110, 44, -18],
  [700, 150, 30, 14],
  [400, 190, 22, -8],
  [60, 1500, 34, 20],
  [170, 1730, 84, -16],
  [330, 1840, 36, 12],
  [760, 1800, 28, -24],
  [930, 1700, 56, 18],
] as const;

/** An instant print, pegged to the thread and captioned by hand. */
export function keepsakeCard({ shape, gradient: [ink] }: Accent): CardDesign {
  const hand = centredColumn(740, PALETTE.ink);
  const pivot = centreOf(PHOTO);
  const blush = mixed(PALETTE.linen, shape, 0.2);

  return {
    behind: [
      gradient(WHOLE_CARD, [PALETTE.linen, blush]),
      ...PAPER_HEARTS.map(([x, y, width, turn], index) =>
        heart(x, y, width, withAlpha(shape, index % 2 ? 0.55 : 0.3), turn),
      ),
      ...turned([...shadow(PRINT, 8), panel(PRINT, mixed(blush, shape, 0.35), 8)], 4, pivot),
      ...turned([...shadow(PRINT, 8), panel(PRINT, PALETTE.paper, 8)], TILT, pivot),
      ...thread(shape, traced(LINE)),
    ],
    photo: { frame: PHOTO, rotation: TILT },
    inFront: [
      ...turned(
        [
          panel(box(522, 296, 46, 156), withAlpha(PALETTE.ink, 0.18), 10),
          panel(box(517, 288, 46, 156), WOOD, 8),
          filled(box(538, 288, 4, 156), mixed(WOOD, PALETTE.ink, 0.25)),
          heart(540, 362, 70, ink),
          hand("{line}", 1288, 132, { font: FONTS.hand }),
          hand("{title}", 1388, 62, { font: FONTS.hand, color: ink }),
        ],
        TILT,
        pivot,
      ),
      hand("{span}", 1574, 30, { ...CAPITALS, tracking: 2 }),
      ...signature(1660, PALETTE.ink, ink),
    ],
  };
}
