import { box, stack } from "../layers";
import { PALETTE } from "../palette";
import type { Layer, LockSize } from "../scene";
import { CENTRED, count, heart, phrase, secondLine, SOFT_WHITE, strong } from "./parts";
import type { Choices, WidgetStyle } from "./WidgetStyle";
import { withWidestDigits } from "../text/fitSlots";
import { fitText } from "../text/fitText";

const IN_CIRCLE = box(14.5, 22, 47, 35);
const COUNT_TAIL = { text: "{countTail}", size: 10, oneLine: true };

/** The system draws these in one colour, so a style lends them only its emblem and its font. */
export const LOCK_SCREEN: Record<LockSize, (style: WidgetStyle, choices: Choices) => Layer[]> = {
  circular: (style, choices) => [
    ...style.emblem(box(0, 0, 76, 76)),
    ...stack(IN_CIRCLE, CENTRED, count(choices, 16, { text: "{countHead}" }), COUNT_TAIL),
  ],
  rectangular: (style, choices) => [
    ...style.emblem(box(0, 17, 42, 42)),
    heart(13.5, 32.5, 15, PALETTE.white),
    ...stack(
      box(48, 3, 124, 70),
      {},
      count(choices, 23),
      phrase(13),
      secondLine(11, { color: SOFT_WHITE }),
    ),
  ],
  inline: () => [strong("{beforeCount}{countInLine}{afterCount}", box(0, 2, 257, 17), CENTRED)],
};

export function fitsUnderRoundCount(text: string): boolean {
  return stack(IN_CIRCLE, {}, COUNT_TAIL).every(
    (layer) => !fitText(layer, withWidestDigits(text, layer.font)).isCut,
  );
}
