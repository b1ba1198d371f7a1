import type { Accent } from "../accents";
import type { Rect } from "../geometry";
import type { CountWords } from "../milestones/words";
import type { Layer } from "../widget/scene";

/** In pixels, which are also the units that cards are designed in. */
export const CARD_SIZE = { width: 1080, height: 1920 } as const;

export interface PhotoWindow {
  frame: Rect;
  rotation?: number;
  corners?: { top: number; bottom: number };
}

/** The photo and the words stay 250 pixels from the top and the bottom, where a story has its bars. */
export interface CardDesign {
  behind: Layer[];
  photo: PhotoWindow;
  inFront: Layer[];
  /** Any figures that it shows, for a screen reader to say. */
  figures?: CountWords[];
}

/** Designs name these as slots, such as `{title}`. */
export type CardWords = {
  /** "100". */
  number: string;
  /** "days together". */
  phrase: string;
  /** Often the couple's own words, so it is shown as typed. */
  title: string;
  from: string;
  to: string;
  /** From and to, in one line. */
  span: string;
};

export interface CardStyle<Content> {
  id: string;
  name: string;
  design: (accent: Accent, content: Content) => CardDesign;
}

/** The first is free. */
export type CardStyles<Content> = readonly [CardStyle<Content>, ...CardStyle<Content>[]];
