import { type Schema, ValidationError } from "yup";

import { isMessage } from "@sincewe/protocol/message";

import { Problem } from "./Problem";

/** `input` as `rule` casts it. Yup's own error holds the input, which must stay out of logs. */
export function validated<Value>(rule: Schema<Value>, input: unknown): Value {
  try {
    return rule.validateSync(input);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const message: unknown = error.message;
    throw isMessage(message)
      ? new Problem(message)
      : new Error(`${error.path} fails ${error.type}`);
  }
}
