import type { Rect, Size } from "../../geometry";

/** What is done to a photo's pixels, apart from cropping and scaling. */
export interface Effects {
  /** As in SVG's `feColorMatrix`, on sRGB values. */
  matrix: readonly number[] | null;
  /** The Gaussian's deviation, as a share of the photo's longer side. */
  blur: number;
}

/** An image for a photo layer. A saved widget's is ready; a preview's is cropped and filtered as it is drawn. */
export interface Picture {
  uri: string;
  original?: { size: Size; crop: Rect; effects: Effects };
}

/** By image name. */
export type Pictures = Readonly<Record<string, Picture | undefined>>;
