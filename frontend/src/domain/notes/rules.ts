import type { StringSchema } from "yup";

import { msg } from "@/locales";

import { type Day, isDay } from "../calendar";
import { oneLine } from "../oneLine";
import { allowanceFor } from "../plus/allowance";
import { TEXT_LIMITS } from "../records/limits";
import { dayRule, textRule } from "../records/rules";

export const FREE_MEDIA_NOTES = allowanceFor(false).mediaNotes;

export const noteTextRule = textRule(TEXT_LIMITS.note).trim().required(msg("Write a note first."));

export const photoCaptionRule = textRule(TEXT_LIMITS.photoCaption).transform(oneLine);

export function openingDayRule(today: Day): StringSchema<string> {
  return dayRule.test(
    "ahead",
    msg("Pick a day that is still ahead for you both."),
    (day) => !isDay(day) || day > today,
  );
}
