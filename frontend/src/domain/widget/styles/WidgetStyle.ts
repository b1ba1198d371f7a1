import type { Message, Translate } from "@/locales";

import type { Rect } from "../../geometry";
import type { FontName } from "../fonts";
import type { Color, Layer, PhotoSize } from "../scene";

export interface WidgetAccent {
  shape: Color;
  /** Legible on a dark ground. */
  light: Color;
  /** Legible on paper, and under white. */
  deep: Color;
}

/** The couple's choices, as a style needs them. */
export interface Choices {
  font: FontName;
  accent: WidgetAccent;
  collage: string;
}

export interface Canvas extends Choices {
  size: PhotoSize;
  whole: Rect;
  /** For a style's fixed words. Those that change from day to day are slots. */
  t: Translate;
  /** Whether the phrase still reads well above the count. */
  mayPhraseLead: boolean;
  /** Where one photo lies over another: their area together, as a share of the widget's. */
  photoCover?: number;
}

export interface WidgetStyle extends Record<PhotoSize, (canvas: Canvas) => Layer[]> {
  name: Message;
  /** The count's font, unless the couple picks another. */
  font: FontName;
  background: Color;
  /** The style in one colour, for the Lock Screen: a surround with room in its middle. */
  emblem: (frame: Rect) => Layer[];
}
