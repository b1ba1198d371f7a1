import type { Push, PushOutcome } from "@sincewe/protocol/push";

export type { Push, PushOutcome };

export interface PushGateway {
  /** Registers this phone with the system, and gives its token; null where there is no push. */
  register(): Promise<string | null>;
  notifyPartner(push: Push): Promise<PushOutcome>;
  /** Whether a push to this phone would show an alert. */
  status(): Promise<"on" | "off" | "unsupported">;
}
