import type { Translate } from "@/locales";

import type { Accent } from "../../accents";
import { mixed, withAlpha } from "../../color";
import { FONTS } from "../../widget/fonts";
import { box, centreOf, filled, turned } from "../../widget/layers";
import { PALETTE } from "../../widget/palette";
import { pathOf, type Step } from "../../widget/path";
import type { Layer, Path } from "../../widget/scene";
import { barcode, dots, repeated, shadow, WHOLE_CARD } from "../art";
import type { CardDesign } from "../card";
import { centredColumn, column, signature, widthOf } from "../lettering";
import type { YearContent } from "../ourYear";

const SLIP = box(150, 190, 780, 1530);
const [LEFT, WIDTH] = [210, 660];
const [PHOTO_TOP, TOTAL_RULE] = [440, 1230];
const ITEM_HEIGHT = 62;
const TEETH = 26;
const TILT = 2;

/** The year, itemised on a till receipt that lies on a checked tablecloth. */
export function receiptCard(
  { shape, gradient: [ink] }: Accent,
  { figures, words }: YearContent,
  t: Translate,
): CardDesign {
  const centre = centredColumn(WIDTH, PALETTE.ink);
  const name = column(LEFT, 320, { color: PALETTE.ink });
  const sum = column(LEFT + 330, 330, { color: PALETTE.ink, font: FONTS.sansBold, align: "right" });
  const photoFoot = TOTAL_RULE - 50 - figures.length * ITEM_HEIGHT;
  const photo = box(LEFT, PHOTO_TOP, WIDTH, photoFoot - PHOTO_TOP);
  const check = withAlpha(shape, 0.3);

  const items = figures.flatMap(({ number, heading }, index): Layer[] => {
    const baseline = photoFoot + 10 + (index + 1) * ITEM_HEIGHT;
    const [item, price] = [name(heading, baseline, 38), sum(number, baseline, 40)];
    const [from, to] = [LEFT + widthOf(item) + 20, LEFT + WIDTH - widthOf(price) - 20];
    return [item, ...dots(from, to, baseline - 3, 2, PALETTE.mist), price];
  });
  const print = [
    centre(t("Our Year"), 345, 84, { font: FONTS.serif }),
    centre("{title} · {span}", 400, 27, { color: PALETTE.softInk }),
    ...items,
    ...[0, 8, 146].map((down) => filled(box(LEFT, TOTAL_RULE + down, WIDTH, 3), PALETTE.ink)),
    name(t("Days in all|the total of a receipt, at most 14 letters"), 1324, 42, {
      font: FONTS.sansBold,
    }),
    sum("{number}", 1340, 96, { font: FONTS.serif, color: ink }),
    centre(t("Worth every minute|at the foot of a mock receipt for a year together"), 1456, 66, {
      font: FONTS.hand,
      color: ink,
    }),
    ...barcode(box(290, 1500, 504, 76), words.number, PALETTE.ink),
    ...signature(1650, PALETTE.ink, ink),
  ];

  return {
    figures,
    behind: [
      filled(WHOLE_CARD, mixed(PALETTE.paper, shape, 0.12)),
      ...repeated(5, (index) => filled(box(index * 240, 0, 120, 1920), check)),
      ...repeated(8, (index) => filled(box(0, 60 + index * 240, 1080, 120), check)),
      ...turned([...shadow(SLIP, 0), filled(SLIP, PALETTE.paper, torn())], TILT, centreOf(photo)),
    ],
    photo: { frame: photo, rotation: TILT },
    inFront: turned(print, TILT, centreOf(photo)),
  };
}

function torn(): Path {
  const across = (point: number): number => (point / (TEETH * 2)) * SLIP.width;
  const bite = (point: number): number => (point % 2) * 16;
  return pathOf([
    ["M", 0, 0],
    ...repeated(TEETH * 2 + 1, (point): Step => ["L", across(point), bite(point)]),
    ...repeated(TEETH * 2 + 1, (point): Step => [
      "L",
      SLIP.width - across(point),
      SLIP.height - bite(point),
    ]),
    ["Z"],
  ]);
}
