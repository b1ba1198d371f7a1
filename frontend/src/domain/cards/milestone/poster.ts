import type { Accent } from "../../accents";
import { FONTS } from "../../widget/fonts";
import { box, filled, inset } from "../../widget/layers";
import { PALETTE } from "../../widget/palette";
import { sizeForDigits, widthInEms } from "../../widget/text/measure";
import { disc, heart, repeated, WHOLE_CARD } from "../art";
import type { CardDesign, CardWords } from "../card";
import { column, signature, TITLE } from "../lettering";

const [LEFT, WIDTH] = [80, 920];
const [PHOTO_TOP, FOOT] = [340, 1520];
const TALLEST_DIGITS = 440;
const PHRASE_SIZE = 104;
const LEAST_ROOM_BESIDE = 380;
const HEART = 120;

/** A printed poster: flat ink, and the number as large as the sheet allows. */
export function posterCard({ gradient: [ink, deep] }: Accent, words: CardWords): CardDesign {
  const write = column(LEFT, WIDTH, { color: PALETTE.linen });
  const ems = widthInEms(words.number, FONTS.poster);
  const size = Math.min(sizeForDigits(FONTS.poster, TALLEST_DIGITS), WIDTH / ems);
  const digitHeight = size / sizeForDigits(FONTS.poster, 1);

  const room = WIDTH - size * ems - 30;
  const isBeside = room >= LEAST_ROOM_BESIDE;
  const lines = isBeside ? words.phrase.replace(" ", "\n").split("\n") : [words.phrase];
  const phraseWidth = isBeside ? room : WIDTH;
  const widest = Math.max(...lines.map((text) => widthInEms(text, FONTS.sansBold)));
  const phraseSize = Math.min(PHRASE_SIZE * (isBeside ? 1.5 : 1), phraseWidth / widest);
  const phrase = column(LEFT + WIDTH - phraseWidth, phraseWidth, {
    font: FONTS.sansBold,
    color: PALETTE.linen,
    tracking: -3,
  });
  const baseline = isBeside ? FOOT : FOOT - PHRASE_SIZE - 30;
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
      write("{number}", baseline, size, { font: FONTS.poster }),
      ...lines.map((text, index) =>
        phrase(text, FOOT - (lines.length - 1 - index) * phraseSize, phraseSize),
      ),
      column(LEFT, 680)("{span}", 1640, 30, { color: PALETTE.linen }),
      ...signature(1640, PALETTE.linen).map((layer) => ({
        ...layer,
        frame: { ...layer.frame, x: layer.frame.x + 366 },
      })),
    ],
  };
}
