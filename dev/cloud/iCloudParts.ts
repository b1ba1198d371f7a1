import type { createICloud } from "@/adapters/ios/iCloud";
import type { Randomness } from "@/services/Randomness";

/** What the iCloud adapter needs of a pretend phone, whose own switch turns its cloud on. */
export function iCloudParts(random: Randomness): Parameters<typeof createICloud>[1] {
  return { random, device: { openSettings: async () => undefined }, log: { error: console.warn } };
}
