// Play's store needs a billing library, and its push needs Firebase. SinceWe ships neither.
import { Problem } from "@/domain/Problem";
import type { Billing } from "@/services/Billing";
import type { PushGateway } from "@/services/PushGateway";

export const noStore: Billing = {
  canSell: false,
  getPlans: async () => [],
  purchase: () => Promise.reject(new Problem("Plus can't be bought on this phone.")),
  restore: async () => null,
  current: async () => null,
  onChange: () => () => undefined,
};

export const noPush: PushGateway = {
  register: async () => null,
  notifyPartner: async () => "unavailable",
  status: async () => "unsupported",
};
