import { boolean, object, type ObjectSchema } from "yup";

import { formattedField, WRONG_TYPE } from "./fields";
import { BASE64, UUID } from "./formats";

/** What fits in Apple's 4 KB beside our words. A push with a longer note goes without the note. */
export const MAX_PUSH_SEALED_LENGTH = 3600;

export interface Push {
  /** The partner's device token, in hex. */
  token: string;
  /** A silent push only wakes the partner's app to sync. */
  alert: boolean;
  /** A sealed note as base64, when it is small enough to ride along. */
  note?: { noteId: string; sealed: string };
}

export type PushOutcome = "sent" | "dead_token" | "unavailable";

export const pushSchema: ObjectSchema<Push> = object({
  token: formattedField(/^[\da-f]{32,}$/i, 400),
  alert: boolean().typeError(WRONG_TYPE).required(),
  note: object({ noteId: formattedField(UUID), sealed: formattedField(BASE64, Infinity) })
    .typeError(WRONG_TYPE)
    .optional(),
})
  .typeError(WRONG_TYPE)
  .required();
