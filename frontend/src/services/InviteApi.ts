import type { Instant } from "@/domain/calendar";

/**
 * Names an invite and proves a part in it. `id` comes from the code; `secret` is made up by each
 * phone and saved before its first call. Both are 64 lower-case hex digits.
 */
export interface InviteClaim {
  id: string;
  secret: string;
}

export type InviteProgress =
  | { status: "open" | "expired" }
  /** The reply is null once the inviter has confirmed saving it. */
  | { status: "accepted"; reply: string | null };

/** Sealed parts are base64. Every call is safe to repeat, and rejects with a `ServerError`. */
export interface InviteApi {
  create(
    claim: InviteClaim,
    parts: { preview: string; rest: string },
  ): Promise<{ expiresAt: Instant }>;
  lookUp(id: string): Promise<{ preview: string }>;
  /** Only the first claim wins, and only it may ask again. */
  accept(claim: InviteClaim, reply: string): Promise<{ rest: string }>;
  progress(claim: InviteClaim): Promise<InviteProgress>;
  /** Erases the part that this claim has read: the rest for the joiner, the reply for the inviter. */
  confirmSaved(claim: InviteClaim): Promise<void>;
  /** An invite that was accepted first stays accepted. */
  cancel(claim: InviteClaim): Promise<InviteProgress>;
}
