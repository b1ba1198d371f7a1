import type { Accent } from "../../accents";
import { mixed, withAlpha } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../../widget/fonts";
import { box, gradient, inset, stroked } from "../../widget/layers";
import { PALETTE } from "../../widget/palette";
import { moved } from "../../widget/path";
import type { Layer, Path } from "../../widget/scene";
import { rectanglePath } from "../../widget/shapes";
import { disc, markPath, MIDDLE, panel, repeated, thread, WHOLE_CARD } from "../art";
import type { CardDesign } from "../card";
import { bigCount, centredColumn, signature, TITLE } from "../lettering";

const ARCH = box(170, 340, 740, 770);
const BELOW_CURVE = box(170, 690, 740, 420);
const [RIM, FOOT_CORNER] = [6, 20];
const KNOT = box(730, 915, 300, 250);

/** The photo in an arch at night, with the thread tied in a heart at its foot. */
export function threadCard({ shape, text, gradient: [, deep] }: Accent): CardDesign {
  const write = centredColumn(900, PALETTE.paper);
  const halo = (frame: Rect, opacity: number): Layer =>
    stroked(frame, withAlpha(text, opacity), 2, rectanglePath(frame, frame.width / 2));

  return {
    behind: [
      gradient(WHOLE_CARD, [mixed(PALETTE.plum, deep, 0.5), PALETTE.plum, PALETTE.night]),
      ...repeated(5, (ring) =>
        halo(inset({ ...ARCH, height: 2400 }, -110 - ring * 80), 0.2 - ring * 0.035),
      ),
      gradient(box(0, 620, 1080, 1300), [
        withAlpha(PALETTE.night, 0),
        PALETTE.night,
        PALETTE.night,
      ]),
      disc(MIDDLE, ARCH.y + ARCH.width / 2, ARCH.width / 2 + RIM, PALETTE.linen),
      panel(inset(BELOW_CURVE, -RIM), PALETTE.linen, FOOT_CORNER + RIM),
    ],
    photo: { frame: ARCH, corners: { top: ARCH.width / 2, bottom: FOOT_CORNER } },
    ownLineAt: { x: 410, y: 1060 },
    inFront: [
      ...thread(shape, tiedAcross()),
      write("{title}", 296, 42, { ...TITLE, color: PALETTE.linen }),
      ...bigCount(
        box(90, 1172, 900, 364),
        { size: 290, font: FONTS.serif, color: PALETTE.paper },
        { size: 92, font: FONTS.hand, color: text },
      ),
      write("{span}", 1582, 30, { color: PALETTE.mist }),
      ...signature(1660, PALETTE.mist, shape),
    ],
  };
}

/** The mark, with both its ends drawn on to the card's edges in the direction that they point. */
function tiedAcross(): Path {
  const { steps, numbers } = moved(markPath(KNOT), KNOT);
  const [x = 0, y = 0, pullX = 0, pullY = 0] = numbers;
  const [pushX = 0, pushY = 0, endX = 0, endY = 0] = numbers.slice(-4);
  const sag = [-20, y - 120, 110, y - 190, 170, y + 30, 390, y + 10];
  const rise = [530, y - 3, x - (pullX - x) * 2.5, y - (pullY - y) * 2.5];
  const tail = [(endX * 3 - pushX) / 2, (endY * 3 - pushY) / 2, 1066, endY - 40, 1100, endY - 40];
  return { steps: `MCC${steps.slice(1)}C`, numbers: [...sag, ...rise, ...numbers, ...tail] };
}
