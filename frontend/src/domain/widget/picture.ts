import type { Rect, Size } from "../geometry";

/** What is done to a photo's pixels, apart from cropping and scaling. */
export interface Finish {
  /** As in SVG's `feColorMatrix`, on sRGB values. */
  matrix: readonly number[] | null;
  /** The Gaussian's deviation, as a share of the photo's longer side. */
  blur: number;
}

/** An image for a photo layer. A saved widget's is ready; a preview's is cut and finished live. */
export interface Picture {
  uri: string;
  uncut?: { size: Size; crop: Rect; finish: Finish };
}

/** By image name. */
export type Pictures = Readonly<Record<string, Picture | undefined>>;
