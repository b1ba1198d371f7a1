import type { Accent } from "../../accents";
import { mixed, withAlpha } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../../widget/fonts";
import { box, gradient, inset, stroked } from "../../widget/layers";
import { PALETTE } from "../../widget/palette";
import type { Layer } from "../../widget/scene";
import { rectanglePath } from "../../widget/shapes";
import { markPath, repeated, thread, traced, WHOLE_CARD } from "../art";
import type { CardDesign } from "../card";
import { CAPITALS, centredColumn, signature } from "../lettering";

const ARCH = box(170, 340, 740, 770);
const KNOT = box(740, 930, 300, 250);
const BEFORE_KNOT = "M-20 1000 C110 930 170 1150 390 1128 C560 1111 680 1055 750 1125";
const AFTER_KNOT = "M1030 1120 C1050 1097 1075 1086 1100 1086";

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
    ],
    photo: { frame: ARCH, corners: { top: ARCH.width / 2, bottom: 28 } },
    inFront: [
      ...thread(shape, [
        [WHOLE_CARD, traced(BEFORE_KNOT + AFTER_KNOT)],
        [KNOT, markPath(KNOT)],
      ]),
      write("{capitalTitle}", 300, 28, { ...CAPITALS, color: PALETTE.linen }),
      write("{number}", 1400, 290, { font: FONTS.serif }),
      write("{phrase}", 1500, 92, { font: FONTS.hand, color: text }),
      write("{span}", 1574, 30, { color: PALETTE.mist }),
      ...signature(1660, PALETTE.mist, shape),
    ],
  };
}
