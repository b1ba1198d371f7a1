import { base64, hex } from "@scure/base";

import { type Bytes, jsonToBytes } from "@/domain/bytes";
import type { Cipher } from "@/services/Cipher";
import type { Randomness } from "@/services/Randomness";

/** A sealed item opens only under the key, name and author that it was sealed with. */
export interface Seal {
  /** 32 bytes as base64. */
  key: string;
  name: string;
  author: string;
}

export function newKey(random: Randomness): string {
  return base64.encode(random.bytes(32));
}

export function seal(cipher: Cipher, { key, name, author }: Seal, plain: Bytes): Promise<Bytes> {
  return cipher.encrypt(base64.decode(key), plain, jsonToBytes([name, author]));
}

export function unseal(cipher: Cipher, { key, name, author }: Seal, sealed: Bytes): Promise<Bytes> {
  return cipher.decrypt(base64.decode(key), sealed, jsonToBytes([name, author]));
}

/** Enough of a SHA-256 to tell any two chunks or images apart. */
export async function digestOf(cipher: Cipher, bytes: Bytes): Promise<string> {
  return hex.encode((await cipher.sha256(bytes)).slice(0, 12));
}
