import { x25519 } from "@noble/curves/ed25519.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { base64, hex } from "@scure/base";

import { type Bytes, jsonToBytes } from "../bytes";
import { DamagedData } from "../envelope";

const FINGERPRINT_DIGITS = 20;

interface Agreement {
  pairKey: string;
  /** Both public keys' fingerprints, in the same order on both phones. */
  safetyNumber: string;
}

/** Every key here is 32 bytes as base64. */
export function publicKeyOf(secretKey: string): string {
  return base64.encode(x25519.getPublicKey(base64.decode(secretKey)));
}

export function agree(secretKey: string, theirPublicKey: string, sharedId: string): Agreement {
  const publicKeys = [publicKeyOf(secretKey), theirPublicKey].sort();
  const secret = sharedSecret(secretKey, theirPublicKey);
  const context = jsonToBytes(["sincewe/pair/1", ...publicKeys]);
  return {
    pairKey: base64.encode(hkdf(sha256, secret, hex.decode(sharedId), context, 32)),
    safetyNumber: publicKeys.map(fingerprint).join(""),
  };
}

function sharedSecret(secretKey: string, theirPublicKey: string): Bytes {
  try {
    return x25519.getSharedSecret(base64.decode(secretKey), base64.decode(theirPublicKey));
  } catch (cause) {
    throw new DamagedData("The partner's public key is unusable", { cause });
  }
}

// One hash of both keys would let whoever swaps them search both sides at once for a match.
function fingerprint(publicKey: string): string {
  const digits = BigInt(`0x${hex.encode(sha256(base64.decode(publicKey)))}`).toString();
  return digits.padStart(FINGERPRINT_DIGITS, "0").slice(-FINGERPRINT_DIGITS);
}
