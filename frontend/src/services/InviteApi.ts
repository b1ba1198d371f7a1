import type { Instant } from "@/domain/calendar";
import type { InviteClaim, InviteParts, InviteProgress } from "@sincewe/protocol/invites";

export type { InviteClaim, InviteProgress };

/** Sealed parts are base64. Every call is safe to repeat, and rejects with a `ServerError`. */
export interface InviteApi {
  create(claim: InviteClaim, parts: InviteParts): Promise<{ expiresAt: Instant }>;
  lookUp(id: string): Promise<{ preview: string }>;
  /** Only the first claim wins, and only it may ask again, until it confirms saving the rest. */
  accept(claim: InviteClaim, reply: string): Promise<{ rest: string }>;
  /** For the inviter alone. */
  progress(claim: InviteClaim): Promise<InviteProgress>;
  /** Erases the part that this claim has read: the rest for the joiner, the reply for the inviter. */
  confirmSaved(claim: InviteClaim): Promise<void>;
  /** An open invite expires at once; one that was accepted first stays accepted. */
  cancel(claim: InviteClaim): Promise<InviteProgress>;
}
