import { string, type StringSchema } from "yup";

/** In place of Yup's own message, which prints the value however deeply it is nested. */
export const WRONG_TYPE = "This has the wrong type.";

export function textField(): StringSchema {
  return string().typeError(WRONG_TYPE);
}

export function formattedField(format: RegExp, maxLength = 200): StringSchema<string> {
  return textField().required().max(maxLength).matches(format);
}
