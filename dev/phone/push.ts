import { hex } from "@scure/base";

import type { PushGateway } from "@/services/PushGateway";
import { ServerError } from "@/services/ServerError";
import { subscriptionToken } from "@sincewe/protocol/webPush";

import { remember, type System, type SystemState } from "./state";

/** An iPhone gets the same token each time, as a real one may. Android's keys are always new. */
function newToken({ id, platform, pushDistributor, pushGeneration }: SystemState): string | null {
  const address = hex.encode(new TextEncoder().encode(id)).padStart(32, "0");
  if (platform === "ios") return address;
  if (!pushDistributor) return null;
  const key = (length: number): string => String(pushGeneration).padStart(length, "A");
  return subscriptionToken({
    endpoint: `https://push.sincewe.test/${address}`,
    keys: { p256dh: key(87), auth: key(22) },
  });
}

export function pretendPush(
  system: System,
  send: PushGateway["notifyPartner"],
  onNote: PushGateway["onNote"],
): PushGateway {
  return {
    async register() {
      const { platform, online } = system.get();
      if (platform === "android" && !online) throw new ServerError("offline");
      system.set({ pushToken: newToken(system.get()) });
      return system.get().pushToken;
    },
    async unregister() {
      system.set({ pushToken: null, pushGeneration: system.get().pushGeneration + 1 });
    },
    async notifyPartner(push) {
      remember(system, "pushesSent", push);
      const { online, pushOutcome } = system.get();
      if (!online) return "unavailable";
      return pushOutcome === "sent" ? send(push) : pushOutcome;
    },
    onNote,
    async status() {
      const { platform, notifications } = system.get();
      if (platform === "android") return "unsupported";
      return notifications === "granted" ? "on" : "off";
    },
  };
}
