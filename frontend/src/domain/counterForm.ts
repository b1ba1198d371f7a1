import { object, type ObjectSchema } from "yup";

import { msg } from "@/locales";

import type { Day } from "./calendar";
import { oneLine } from "./oneLine";
import { TEXT_LIMITS } from "./records/limits";
import type { Counter } from "./records/model";
import { startDateRule, textRule } from "./records/rules";

export type CounterForm = Pick<Counter, "startDate" | "label">;

export function counterFormRule(today: Day): ObjectSchema<CounterForm> {
  return object({
    startDate: startDateRule(today),
    label: textRule(TEXT_LIMITS.label)
      .transform(oneLine)
      .required(msg("Write a label, or pick one above.")),
  });
}
