import { getRandomValues, randomUUID } from "expo-crypto";

import type { Randomness } from "@/services/Randomness";

export const randomness: Randomness = {
  uuid: randomUUID,
  bytes: (count) => getRandomValues(new Uint8Array(count)),
};
