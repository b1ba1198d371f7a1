import { object, type ObjectSchema } from "yup";

import { formattedField, textField, WRONG_TYPE } from "./fields";
import { UUID } from "./formats";
import { msg } from "./message";
import { fitsCharacters } from "./text";

export const MAX_SUPPORT_CHARACTERS = 4000;
export const SUPPORT_KEPT_DAYS = 180;

const PLATFORMS = ["ios", "android"] as const;

/** Looser than Yup's own rule, which turns away addresses outside the Latin alphabet. */
const EMAIL = /^[^\s@]{1,64}@[^\s@]{1,190}\.[^\s@.]{2,63}$/;

export interface SupportMessage {
  /** A UUID that stays the same across retries, so that the message is stored once. */
  id: string;
  message: string;
  replyTo: string | null;
  appVersion: string;
  platform: (typeof PLATFORMS)[number];
}

const message = textField()
  .test("written", msg("Write your message first."), (text) => Boolean(text?.trim()))
  .test(
    "fits",
    msg("Shorten your message to {limit, plural, one {# character} other {# characters}}.", {
      limit: MAX_SUPPORT_CHARACTERS,
    }),
    (text) => fitsCharacters(text ?? "", MAX_SUPPORT_CHARACTERS),
  );

const replyTo = textField()
  .nullable()
  .test(
    "email",
    msg("Enter an address like name@example.com, or leave this empty."),
    (address) => !address?.trim() || EMAIL.test(address.trim()),
  );

/** What a person types. Space around either field is fine: the server trims it. */
export const supportFormSchema = object({ message, replyTo });

export const supportMessageSchema: ObjectSchema<SupportMessage> = object({
  id: formattedField(UUID),
  message: message.defined(),
  replyTo: replyTo.defined(),
  appVersion: formattedField(/^[ -~]+$/, 40),
  platform: textField().required().oneOf(PLATFORMS),
})
  .typeError(WRONG_TYPE)
  .required();
