import { withAlpha } from "../color";
import { panel } from "./art";
import type { CardDesign } from "./card";
import { LEGIBLE, widthOf } from "./lettering";
import { FONTS } from "../widget/fonts";
import { box, centreOf, paragraph, turned } from "../widget/layers";
import { PALETTE } from "../widget/palette";
import { textLines } from "../widget/text/textLines";

const ROOM = { width: 560, height: 104 };
const PADDING = { across: 34, down: 20 };
const TILT = -2;

/** Adds the user's own line to any design, on a slip of paper that lies over the foot of the photo. */
export function withOwnLine(design: CardDesign, ownLine: string): CardDesign {
  const { frame, rotation = 0 } = design.photo;
  const centre = design.ownLineAt ?? { x: centreOf(frame).x, y: frame.y + frame.height - 84 };
  const around = (width: number, height: number): typeof frame =>
    box(centre.x - width / 2, centre.y - height / 2, width, height);
  const words = paragraph("{ownLine}", around(ROOM.width, ROOM.height), {
    ...LEGIBLE,
    font: FONTS.hand,
    size: 58,
    color: PALETTE.ink,
  });
  const lines = textLines(words, { ownLine });
  const [first, last] = [lines[0], lines.at(-1)];
  if (!first || !last) return design;

  const slip = around(
    widthOf(words, { ownLine }) + 2 * PADDING.across,
    last.baseline - first.baseline + first.size + 2 * PADDING.down,
  );
  const layers = [
    panel({ ...slip, y: slip.y + 6 }, withAlpha(PALETTE.black, 0.2), 10),
    panel(slip, PALETTE.paper, 8),
    words,
  ];
  return {
    ...design,
    inFront: [...design.inFront, ...turned(layers, rotation + TILT, centre)],
    slots: { ...design.slots, ownLine },
  };
}
