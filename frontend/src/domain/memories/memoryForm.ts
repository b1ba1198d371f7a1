import { object, type ObjectSchema } from "yup";

import { msg } from "@/locales";

import { TEXT_LIMITS } from "../records/limits";
import { textRule } from "../records/rules";

const words = textRule(TEXT_LIMITS.memory)
  .transform((text: string) => text.replace(/\r\n?/g, "\n").trim())
  .default("");

/** A memory with a photo needs no words. */
export function memoryTextRule(hasPhoto: boolean): ObjectSchema<{ text: string }> {
  return object({ text: hasPhoto ? words : words.required(msg("Write a few words first.")) });
}
