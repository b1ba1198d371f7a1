export interface Push {
  token: string;
  /** A silent push only wakes the partner's app to sync. */
  alert: boolean;
  /** A sealed note as base64, when it is small enough to ride along. */
  note?: { noteId: string; sealed: string };
}

export type PushOutcome = "sent" | "dead_token" | "unavailable";

export interface PushGateway {
  /** Registers this phone with the system, and gives its token; null where there is no push. */
  register(): Promise<string | null>;
  notifyPartner(push: Push): Promise<PushOutcome>;
  /** Whether a push to this phone would show an alert. */
  status(): Promise<"on" | "off" | "unsupported">;
}
