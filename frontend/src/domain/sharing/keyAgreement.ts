import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { base64, hex } from "@scure/base";
import { generateKeyPairFromSeed, sharedKey } from "@stablelib/x25519";

import { type Bytes, jsonToBytes } from "../bytes";
import { DamagedData } from "../envelope";

const FINGERPRINT_DIGITS = 20;
/** A few public keys give a secret of all zeros, whatever our own key is. */
const REJECT_ZERO = true;

interface Agreement {
  pairKey: string;
  /** Both public keys' fingerprints, in the same order on both phones. */
  safetyNumber: string;
}

/** Every key here is 32 bytes as base64. */
export function publicKeyOf(secretKey: string): string {
  return base64.encode(generateKeyPairFromSeed(base64.decode(secretKey)).publicKey);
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
    return sharedKey(base64.decode(secretKey), base64.decode(theirPublicKey), REJECT_ZERO);
  } catch (cause) {
    throw new DamagedData("The partner's public key is unusable", { cause });
  }
}

// One hash of both keys would let whoever swaps them search both sides at once for a match.
function fingerprint(publicKey: string): string {
  const digits = BigInt(`0x${hex.encode(sha256(base64.decode(publicKey)))}`).toString();
  return digits.padStart(FINGERPRINT_DIGITS, "0").slice(-FINGERPRINT_DIGITS);
}
