import type { Accent } from "../../accents";
import { mixed } from "../../color";
import type { Rect } from "../../geometry";
import { FONTS } from "../../widget/fonts";
import { filled, stroked } from "../../widget/layers";
import { PALETTE } from "../../widget/palette";
import type { Path } from "../../widget/scene";
import { heartPath } from "../../widget/shapes";
import { heartFrame, MIDDLE, repeated, WHOLE_CARD } from "../art";
import type { CardDesign } from "../card";
import { centredColumn, signature, TITLE } from "../lettering";

const CENTRE = 750;
const PHOTO = heartFrame(MIDDLE, CENTRE, 860);
const RINGS = 12;

/** The photo in a heart, which ripples out to the edges. */
export function echoCard({ shape, gradient: [ink, deep] }: Accent): CardDesign {
  const write = centredColumn(900, PALETTE.paper);
  const dark = mixed(deep, PALETTE.night, 0.45);
  const rings = repeated(RINGS, (ring) => {
    const frame = heartFrame(MIDDLE, CENTRE + ring * 6, PHOTO.width + 110 + ring * 175);
    const color = ring === 0 ? shape : mixed(ink, dark, (ring - 1) / (RINGS - 1));
    return filled(frame, color, aroundPhoto(frame));
  });

  return {
    behind: [filled(WHOLE_CARD, dark)],
    photo: { frame: PHOTO },
    inFront: [
      ...rings.reverse(),
      stroked(PHOTO, PALETTE.paper, 16, heartPath(PHOTO)),
      write("{title}", 294, 42, TITLE),
      write("{number}", 1406, 290, { font: FONTS.round, color: dark }),
      write("{number}", 1394, 290, { font: FONTS.round }),
      write("{phrase}", 1522, 66, { font: FONTS.sansBold }),
      write("{span}", 1584, 30),
      ...signature(1660, PALETTE.paper),
    ],
  };
}

/** A heart with the photo's cut out of it: mirrored, the inner one winds the other way. */
function aroundPhoto(frame: Rect): Path {
  const [outer, inner] = [heartPath(frame), heartPath(PHOTO)];
  const hole = inner.numbers.map((value, index) =>
    index % 2 === 0 ? PHOTO.x + PHOTO.width - value - frame.x : PHOTO.y + value - frame.y,
  );
  return { steps: outer.steps + inner.steps, numbers: [...outer.numbers, ...hole] };
}
