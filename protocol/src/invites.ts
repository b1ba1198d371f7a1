import { object, type ObjectSchema } from "yup";

import { formattedField, WRONG_TYPE } from "./fields";
import { BASE64 } from "./formats";

export const INVITE_OPEN_HOURS = 48;
/** How long the server can still tell an expired or used invite from a mistyped code. */
export const INVITE_KEPT_DAYS = 30;
/** How long a reply waits for an inviter who is away. Without it the two could never pair. */
export const INVITE_REPLY_KEPT_DAYS = 365;
const MAX_INVITE_PART_LENGTH = 8192;

/**
 * Names an invite and proves a part in it. `id` comes from the code; `secret` is made up by each
 * phone and saved before its first call. Both are 64 lower-case hex digits.
 */
export interface InviteClaim {
  id: string;
  secret: string;
}

/** Sealed under the code's key, as base64. Anyone with the code gets the preview. */
export interface InviteParts {
  preview: string;
  rest: string;
}

export type InviteProgress =
  | { status: "open" | "expired" }
  /** The reply is null once the inviter has confirmed saving it. */
  | { status: "accepted"; reply: string | null };

const hexKey = formattedField(/^[\da-f]{64}$/);
const sealedPart = formattedField(BASE64, MAX_INVITE_PART_LENGTH);

export const inviteIdSchema = object({ id: hexKey }).typeError(WRONG_TYPE).required();

export const inviteClaimSchema: ObjectSchema<InviteClaim> = inviteIdSchema.shape({
  secret: hexKey,
});

export const newInviteSchema = inviteClaimSchema.shape({ preview: sealedPart, rest: sealedPart });

export const acceptanceSchema = inviteClaimSchema.shape({ reply: sealedPart });
