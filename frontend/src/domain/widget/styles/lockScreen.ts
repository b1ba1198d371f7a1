import { box, line } from "../layers";
import { PALETTE } from "../palette";
import type { Layer, LockSize } from "../scene";
import { CENTRED, figure, heart, SOFT_WHITE, strong } from "./parts";
import type { Choices, WidgetStyle } from "./WidgetStyle";

/** The system draws these in one colour, so a style lends them only its emblem and its font. */
export const LOCK_SCREEN: Record<LockSize, (style: WidgetStyle, choices: Choices) => Layer[]> = {
  circular: (style, choices) => [
    ...style.emblem(box(0, 0, 76, 76)),
    figure(choices, box(16, 24, 44, 16), CENTRED, "{countHead}"),
    strong("{countTail}", box(21, 44, 34, 10), CENTRED),
  ],
  rectangular: (style, choices) => [
    ...style.emblem(box(0, 15, 46, 46)),
    heart(15, 32, 16, PALETTE.white),
    figure(choices, box(53, 9, 117, 23)),
    strong("{phrase}", box(53, 39, 117, 13)),
    line("{next} · {nextWhen}", box(53, 56, 117, 11), { color: SOFT_WHITE }),
  ],
  inline: () => [strong("{count} {phrase}", box(0, 2, 257, 17), CENTRED)],
};
