import type { Message, Translate } from "@/locales";

import type { Accent } from "../accents";
import type { Point, Rect } from "../geometry";
import type { Photo } from "../records/model";
import type { Layer, Slots } from "../widget/scene";

/** In pixels, which are also the units that cards are designed in. */
export const CARD_SIZE = { width: 1080, height: 1920 } as const;

export interface CardPhoto extends Pick<Photo, "id" | "width" | "height" | "focus"> {
  /** For one from the phone's library, which the app doesn't store. */
  uri?: string;
}

export interface CardNote {
  id: string;
  text: string;
  /** A nickname. */
  author: string;
}

export interface PhotoWindow {
  frame: Rect;
  rotation?: number;
  corners?: { top: number; bottom: number };
}

/** A count, in words. */
export type Figure = {
  /** "100". */
  number: string;
  /** "days together", which stands apart from the number. */
  phrase: string;
  /** "100 days together", for one line and for a screen reader. */
  line: string;
};

/** The photo and the words stay 250 pixels from the top and the bottom, where a story has its bars. */
export interface CardDesign {
  behind: Layer[];
  photo: PhotoWindow;
  morePhotos?: PhotoWindow[];
  inFront: Layer[];
  /** The centre of the user's own line, where the foot of the photo won't do. */
  ownLineAt?: Point;
  /** Any more of the couple's words that it shows. A screen reader says them too. */
  slots?: Slots;
  /** Any figures that it shows, for a screen reader to say. */
  figures?: Figure[];
}

/** Designs name these as slots, such as `{title}`. */
export type CardWords = Figure & {
  /** Often the couple's own words, so it is shown as typed. */
  title: string;
  from: string;
  to: string;
  /** From and to, in one line. */
  span: string;
};

export interface CardStyle<Content> {
  id: string;
  name: Message;
  hasPlaceForNote?: boolean;
  design: (accent: Accent, content: Content, t: Translate, note?: CardNote) => CardDesign;
}

/** The first is free. */
export type CardStyles<Content> = readonly [CardStyle<Content>, ...CardStyle<Content>[]];

export function distinctPhotos(photos: readonly CardPhoto[]): CardPhoto[] {
  return [...new Map(photos.map((photo) => [photo.id, photo])).values()];
}
