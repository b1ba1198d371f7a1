import { sha256 } from "@noble/hashes/sha2.js";
import { hex } from "@scure/base";

import { jsonToBytes } from "../bytes";

/** A short name for a value that gives nothing of it away. */
export function digest(value: unknown): string {
  return hex.encode(sha256(jsonToBytes(value)).slice(0, 8));
}
