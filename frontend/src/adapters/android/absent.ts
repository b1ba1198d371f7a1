// Play's store needs a billing library, which SinceWe doesn't ship.
import { Problem } from "@/domain/Problem";
import { msg } from "@/locales";
import type { Billing } from "@/services/Billing";

export const noStore: Billing = {
  canSell: false,
  getPlans: async () => [],
  purchase: () => Promise.reject(new Problem(msg("Plus can't be bought on this phone."))),
  restore: async () => null,
  current: async () => null,
  onChange: () => () => undefined,
};
