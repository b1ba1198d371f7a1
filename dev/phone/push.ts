import { hex } from "@scure/base";

import type { Push, PushGateway, PushOutcome } from "@/services/PushGateway";

import { remember, type System } from "./state";

export function pushTokenOf(phoneId: string): string {
  return hex.encode(new TextEncoder().encode(phoneId)).padStart(32, "0");
}

/** Android has no push, as in a release. */
export function pretendPush(
  system: System,
  send: (push: Push) => Promise<PushOutcome>,
): PushGateway {
  const hasPush = (): boolean => system.get().platform === "ios";
  return {
    register: async () => (hasPush() ? pushTokenOf(system.get().id) : null),
    async notifyPartner(push) {
      remember(system, "pushesSent", push);
      const { online, pushOutcome } = system.get();
      if (!online || !hasPush()) return "unavailable";
      return pushOutcome === "sent" ? send(push) : pushOutcome;
    },
    async status() {
      if (!hasPush()) return "unsupported";
      return system.get().notifications === "granted" ? "on" : "off";
    },
  };
}
