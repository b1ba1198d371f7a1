import type { StringSchema } from "yup";

import { type Day, isDay } from "../calendar";
import { areStrokes, type Stroke } from "./drawing";
import { TEXT_LIMITS } from "../records/limits";
import { dayRule, textRule } from "../records/rules";
import { isPlainObject } from "../records/shape";

/** What has been written or drawn, and not yet sent. */
export interface Draft {
  text: string;
  strokes: Stroke[];
  opensOn: Day | null;
}

export const EMPTY_DRAFT: Draft = { text: "", strokes: [], opensOn: null };

export const noteTextRule = textRule(TEXT_LIMITS.note).trim().required("Write a note first.");

export function openingDayRule(today: Day): StringSchema<string> {
  return dayRule.test(
    "ahead",
    "Pick tomorrow or a later day.",
    (day) => !isDay(day) || day > today,
  );
}

export function isDraft(value: unknown): value is Draft {
  return (
    isPlainObject(value) &&
    typeof value.text === "string" &&
    areStrokes(value.strokes) &&
    (value.opensOn === null || isDay(value.opensOn))
  );
}
