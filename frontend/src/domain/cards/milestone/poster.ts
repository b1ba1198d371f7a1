import type { Accent } from "../../accents";
import { FONTS } from "../../widget/fonts";
import { box, filled, inset, paragraph } from "../../widget/layers";
import { PALETTE } from "../../widget/palette";
import type { TextLayer } from "../../widget/scene";
import { fitText } from "../../widget/text/fitText";
import { measure, sizeForDigits, widthInEms } from "../../widget/text/measure";
import { disc, heart, repeated, WHOLE_CARD } from "../art";
import type { CardDesign, CardWords } from "../card";
import { column, LEGIBLE, signature, TITLE } from "../lettering";

const [LEFT, WIDTH] = [80, 920];
const [PHOTO_TOP, FOOT] = [340, 1520];
const TALLEST_DIGITS = 440;
const PHRASE_SIZE = 104;
const LEAST_ROOM_BESIDE = 380;
/** How far the tails of the letters beside the number hang below its foot. */
const TAILS = 26;
const HEART = 120;

/** A printed poster: flat ink, and the number as large as the sheet allows. */
export function posterCard({ gradient: [ink, deep] }: Accent, words: CardWords): CardDesign {
  const write = column(LEFT, WIDTH, { color: PALETTE.linen });
  const tallest = sizeForDigits(FONTS.poster, TALLEST_DIGITS);
  const number = (baseline: number): TextLayer =>
    write("{number}", baseline, TALLEST_DIGITS, { font: FONTS.poster, size: tallest });
  const { font, size } = fitText(number(FOOT), words.number);
  const reach = (side: "above" | "below"): number =>
    size * Math.max(...measure(words.number, font).map((character) => character[side]));
  const digitHeight = reach("above");

  const room = WIDTH - size * widthInEms(words.number, font) - 30;
  const isBeside = room >= LEAST_ROOM_BESIDE;
  const lettering = { ...LEGIBLE, font: FONTS.sansBold, color: PALETTE.linen, tracking: -3 };
  const beside = box(LEFT + WIDTH - room, FOOT - digitHeight, room, digitHeight + TAILS);
  const phrase = isBeside
    ? paragraph("{phrase}", beside, {
        ...lettering,
        size: PHRASE_SIZE * 1.5,
        align: "left",
        anchor: "bottom",
      })
    : write("{phrase}", FOOT, PHRASE_SIZE, lettering);
  const baseline = isBeside ? FOOT : FOOT - PHRASE_SIZE - Math.max(30, reach("below"));
  const mount = box(LEFT, PHOTO_TOP, WIDTH, baseline - digitHeight - 50 - PHOTO_TOP);
  const hearts = repeated(!isBeside && room >= HEART ? 3 : 0, (index) =>
    heart(LEFT + WIDTH - HEART / 2, baseline - ((index + 0.5) * digitHeight) / 3, HEART, deep),
  );

  return {
    behind: [
      filled(WHOLE_CARD, ink),
      ...[0, 1920].flatMap((y) => repeated(3, (index) => disc(180 + index * 360, y, 180, deep))),
      heart(LEFT + WIDTH - 20, 288, 40, PALETTE.linen),
      filled(mount, PALETTE.linen),
      ...hearts,
      filled(box(LEFT, 1576, WIDTH, 4), PALETTE.linen),
    ],
    photo: { frame: inset(mount, 12) },
    inFront: [
      column(LEFT, WIDTH - 70)("{title}", 304, 48, { ...TITLE, color: PALETTE.linen }),
      number(baseline),
      phrase,
      column(LEFT, 680)("{span}", 1640, 30, { color: PALETTE.linen }),
      ...signature(1640, PALETTE.linen).map((layer) => ({
        ...layer,
        frame: { ...layer.frame, x: layer.frame.x + 366 },
      })),
    ],
  };
}
