import { type Day, isDay } from "../calendar";
import { objectFormat } from "../envelope";
import { areStrokes, type Stroke } from "./drawing";

/** What has been written or drawn, and not yet sent. */
export interface Draft {
  text: string;
  strokes: Stroke[];
  opensOn: Day | null;
}

export const EMPTY_DRAFT: Draft = { text: "", strokes: [], opensOn: null };

export const DRAFT = objectFormat<Draft>(
  1,
  ({ text, strokes, opensOn }) =>
    typeof text === "string" && areStrokes(strokes) && (opensOn === null || isDay(opensOn)),
);
