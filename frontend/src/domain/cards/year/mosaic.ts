import type { Translate } from "@/locales";

import type { Accent } from "../../accents";
import { mixed } from "../../color";
import { FONTS } from "../../widget/fonts";
import { box, filled } from "../../widget/layers";
import { PALETTE } from "../../widget/palette";
import type { Layer } from "../../widget/scene";
import { BUTTER, heart, panel, repeated, WHOLE_CARD } from "../art";
import type { CardDesign } from "../card";
import { column, signature } from "../lettering";
import type { YearContent } from "../ourYear";

const [LEFT, WIDTH] = [70, 940];
const [PHOTO_TOP, FOOT] = [450, 1580];
const TILE = { width: 460, height: 230 };
const [GAP, CORNER] = [20, 48];

/** Each figure on a bright tile of its own. The photo takes whatever room they leave. */
export function mosaicCard(
  { shape, text, gradient: [ink] }: Accent,
  { figures }: YearContent,
  t: Translate,
): CardDesign {
  const grounds = [ink, PALETTE.linen, BUTTER, mixed(shape, PALETTE.paper, 0.6)];
  const photoFoot = FOOT - Math.ceil(figures.length / 2) * (TILE.height + GAP);

  const tiles = figures.flatMap(({ number, phrase }, index): Layer[] => {
    const x = LEFT + (index % 2) * (TILE.width + GAP);
    const y = photoFoot + GAP + Math.floor(index / 2) * (TILE.height + GAP);
    const width = index % 2 === 0 && index === figures.length - 1 ? WIDTH : TILE.width;
    const color = index === 0 ? PALETTE.paper : PALETTE.ink;
    const tile = column(x + 40, width - 80, { color });
    return [
      panel(box(x, y, width, TILE.height), grounds[index] ?? ink, CORNER),
      heart(x + width - 56, y + TILE.height - 52, 32, index === 0 ? color : ink),
      tile(number, y + 128, 120, { font: FONTS.round }),
      tile(phrase, y + 188, 36, { font: FONTS.sansBold }),
    ];
  });
  const border = [-50, 1740].flatMap((y) =>
    repeated(5, (index) => [
      panel(box(index * 240 - 50, y, 220, 220), mixed(PALETTE.night, PALETTE.plum, 0.7), CORNER),
      heart(
        index * 240 + 60,
        y + 114,
        96,
        index % 2 ? PALETTE.night : mixed(PALETTE.plum, ink, 0.35),
      ),
    ]).flat(),
  );

  return {
    figures,
    behind: [filled(WHOLE_CARD, PALETTE.night), ...border],
    photo: {
      frame: box(LEFT, PHOTO_TOP, WIDTH, photoFoot - PHOTO_TOP),
      corners: { top: CORNER, bottom: CORNER },
    },
    inFront: [
      column(LEFT, 480)(t("Our Year"), 350, 100, {
        color: PALETTE.paper,
        font: FONTS.sansBold,
        tracking: -3,
      }),
      column(LEFT + WIDTH - 440, 440)("{title}", 350, 84, {
        font: FONTS.hand,
        color: text,
        align: "right",
      }),
      column(LEFT, 400)("{line}", 418, 32, { color: PALETTE.mist }),
      column(LEFT + WIDTH - 520, 520)("{span}", 418, 32, { color: PALETTE.mist, align: "right" }),
      ...tiles,
      ...signature(1660, PALETTE.mist, shape),
    ],
  };
}
