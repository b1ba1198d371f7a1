import type { Translate } from "@/locales";

import type { Accent } from "../../accents";
import { FONTS } from "../../widget/fonts";
import { box, filled, turned } from "../../widget/layers";
import { PALETTE } from "../../widget/palette";
import type { Color, Layer } from "../../widget/scene";
import { disc, repeated, WHOLE_CARD } from "../art";
import type { CardDesign } from "../card";
import { bigCount, CAPITALS, centredColumn, column, signature } from "../lettering";
import type { YearContent } from "../ourYear";

const [LEFT, WIDTH] = [70, 940];
const SEAL = { x: 880, y: 1200 };
const SCALLOPS = 20;

/** The front of a magazine, with the year's figures along its foot. */
export function coverCard(
  { gradient: [ink] }: Accent,
  { figures, words }: YearContent,
  t: Translate,
): CardDesign {
  const left = column(LEFT, 420, { ...CAPITALS, tracking: 4, color: PALETTE.ink });
  const right = column(LEFT + 440, WIDTH - 440, { align: "right", color: PALETTE.ink });
  const share = WIDTH / Math.max(1, figures.length);

  return {
    figures,
    behind: [
      filled(WHOLE_CARD, PALETTE.linen),
      ...[0, 1780].map((y) => filled(box(0, y, 1080, 140), ink)),
      ...[156, 1760].map((y) => filled(box(0, y, 1080, 4), ink)),
      filled(box(LEFT, 500, WIDTH, 3), PALETTE.ink),
      filled(box(LEFT, 1580, WIDTH, 3), PALETTE.ink),
      ...figures
        .slice(1)
        .map((_, index) => filled(box(LEFT + share * (index + 1), 1396, 2, 150), PALETTE.kraft)),
    ],
    photo: { frame: box(LEFT, 580, WIDTH, 740) },
    ownLineAt: { x: 400, y: 1226 },
    inFront: [
      centredColumn(WIDTH + 20, ink)(t("Our Year"), 466, 216, { font: FONTS.serif }),
      left(words.title.toUpperCase(), 551, 26),
      right("{span}", 551, 28),
      ...rosette(30, PALETTE.linen),
      ...rosette(23, ink),
      ...turned(
        bigCount(
          box(SEAL.x - 110, SEAL.y - 80, 220, 160),
          { size: 88, font: FONTS.serif, color: PALETTE.paper },
          { size: 38, font: FONTS.hand, color: PALETTE.paper },
        ),
        -8,
        SEAL,
      ),
      ...figures.flatMap(({ number, phrase }, index) => {
        const figure = column(LEFT + share * index + 10, share - 20, { align: "center" });
        return [
          figure(number, 1478, 104, { font: FONTS.italic, color: PALETTE.ink }),
          figure(phrase.toUpperCase(), 1546, 25, { ...CAPITALS, tracking: 0.5, color: ink }),
        ];
      }),
      ...signature(1660, PALETTE.ink, ink),
    ],
  };
}

function rosette(scallop: number, color: Color): Layer[] {
  const edge = repeated(SCALLOPS, (index) => {
    const angle = (index / SCALLOPS) * 2 * Math.PI;
    return disc(SEAL.x + Math.sin(angle) * 128, SEAL.y + Math.cos(angle) * 128, scallop, color);
  });
  return [disc(SEAL.x, SEAL.y, 132, color), ...edge];
}
