import { type Day, isDay } from "../calendar";
import { areStrokes, type Stroke } from "./drawing";
import { isPlainObject } from "../records/shape";

/** What has been written or drawn, and not yet sent. */
export interface Draft {
  text: string;
  strokes: Stroke[];
  opensOn: Day | null;
}

export const EMPTY_DRAFT: Draft = { text: "", strokes: [], opensOn: null };

export function isDraft(value: unknown): value is Draft {
  return (
    isPlainObject(value) &&
    typeof value.text === "string" &&
    areStrokes(value.strokes) &&
    (value.opensOn === null || isDay(value.opensOn))
  );
}
