import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

/**
 * The `room` in the relay's query, on which a proxy sends both phones to one process. Addresses
 * end up in logs, so it is a hash: `sharedId` itself would admit whoever read it.
 */
export function roomHash(sharedId: string): string {
  return bytesToHex(sha256(utf8ToBytes(sharedId))).slice(0, 16);
}
