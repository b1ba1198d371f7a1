import { boolean, object, type ObjectSchema } from "yup";

import { formattedField, textField, WRONG_TYPE } from "./fields";
import { BASE64, UUID } from "./formats";
import { readSubscription } from "./webPush";

/** What fits in a push service's 4 KB. A push with a longer note goes without the note. */
export const MAX_PUSH_SEALED_LENGTH = 3600;
/** Room for UnifiedPush's longest endpoint, 1,000 bytes, and the phone's keys. */
export const MAX_PUSH_TOKEN_LENGTH = 1200;

/**
 * What an iPhone shows when it can't open the note. A caller chooses no words, so a stolen token
 * can't put any on someone's Lock Screen.
 */
export const FIXED_ALERT_WORDS = { title: "SinceWe", body: "Your partner left you a note." };

const APPLE_TOKEN = /^[\da-f]{32,400}$/i;

export interface PushedNote {
  noteId: string;
  /** As base64. */
  sealed: string;
}

export interface Push {
  /** The partner's: Apple's device token in hex, or what `subscriptionToken` gives on Android. */
  token: string;
  /** An alert is delivered at once. A silent push may wait until it suits the phone's battery. */
  alert: boolean;
  note?: PushedNote;
}

/** `dead_token`: trying again is no use until the partner's phone has registered again. */
export type PushOutcome = "sent" | "dead_token" | "unavailable";

const pushedNoteSchema: ObjectSchema<PushedNote> = object({
  noteId: formattedField(UUID),
  sealed: formattedField(BASE64, Infinity),
}).typeError(WRONG_TYPE);

export const pushSchema: ObjectSchema<Push> = object({
  token: textField()
    .required()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .test((token = "") => APPLE_TOKEN.test(token) || readSubscription(token) !== null),
  alert: boolean().typeError(WRONG_TYPE).required(),
  note: pushedNoteSchema.optional(),
})
  .typeError(WRONG_TYPE)
  .required();

/** Null if a push's payload holds no note. */
export function readPushedNote(payload: unknown): PushedNote | null {
  return pushedNoteSchema.required().isValidSync(payload, { strict: true }) ? payload : null;
}

/** The note that reaches the phone: its own two fields alone, and only if it fits. */
export function carriedNote({ note }: Push): PushedNote | null {
  if (!note || note.sealed.length > MAX_PUSH_SEALED_LENGTH) return null;
  return { noteId: note.noteId, sealed: note.sealed };
}
