import type { Push, PushOutcome } from "@sincewe/protocol/push";

export interface PushSender {
  send(push: Push): Promise<PushOutcome>;
  close?(): Promise<void>;
}
