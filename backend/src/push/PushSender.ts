import type { Push, PushOutcome } from "@sincewe/protocol/push";
import type { WebPushSettings } from "@sincewe/protocol/webPush";

export interface PushSender {
  /** Missing if it sends no Web Push. */
  webPushSettings?: WebPushSettings;
  send(push: Push): Promise<PushOutcome>;
  close?(): Promise<void>;
}
