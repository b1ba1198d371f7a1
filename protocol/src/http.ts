import type { InviteClaim, InviteParts, InviteProgress } from "./invites";
import type { Push, PushOutcome } from "./push";
import type { SupportMessage } from "./support";
import type { WebPushSettings } from "./webPush";

/** Every call posts JSON, so that no id, secret or token is ever part of an address. */
interface Calls {
  "/v1/invites/create": (request: InviteClaim & InviteParts) => { expiresAt: number };
  "/v1/invites/look-up": (request: { id: string }) => { preview: string };
  "/v1/invites/accept": (request: InviteClaim & { reply: string }) => { rest: string };
  "/v1/invites/progress": (request: InviteClaim) => InviteProgress;
  "/v1/invites/confirm-saved": (request: InviteClaim) => void;
  "/v1/invites/cancel": (request: InviteClaim) => InviteProgress;
  "/v1/support": (request: SupportMessage) => void;
  "/v1/push": (request: Push) => { outcome: PushOutcome };
  "/v1/push/settings": (request: object) => WebPushSettings;
}

export type Route = keyof Calls;
export type RequestTo<R extends Route> = Parameters<Calls[R]>[0];
export type AnswerFrom<R extends Route> = ReturnType<Calls[R]>;

/** A refused call answers `{ failure }` with this status. `taken`: another invite has the code. */
export const FAILURE_STATUS = {
  invalid: 400,
  unknown: 404,
  taken: 409,
  used: 409,
  expired: 410,
  rate_limited: 429,
  unavailable: 503,
} as const;

export type Failure = keyof typeof FAILURE_STATUS;

export function isFailure(value: unknown): value is Failure {
  return Object.keys(FAILURE_STATUS).some((failure) => failure === value);
}

/** The web pages that the app links to. An invite's code follows `join` as the fragment. */
export const PAGES = {
  join: "/join",
  privacy: "/privacy",
  terms: "/terms",
  licences: "/licences",
  support: "/support",
} as const;
