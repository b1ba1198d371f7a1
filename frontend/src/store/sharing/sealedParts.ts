import { base64, hex } from "@scure/base";

import { DamagedData, pack, unpack } from "@/domain/envelope";
import type { StretchedCode } from "@/domain/sharing/code";
import { partFormat, type Parts } from "@/domain/sharing/inviteParts";
import type { Ticket } from "@/domain/sharing/pairingState";
import type { Cipher } from "@/services/Cipher";
import type { Randomness } from "@/services/Randomness";

import { seal, unseal } from "../sealing";

export function newTicket(code: StretchedCode, random: Randomness): Ticket {
  return { ...code, secret: hex.encode(random.bytes(32)) };
}

export async function sealPart<Name extends keyof Parts>(
  cipher: Cipher,
  { id, key }: StretchedCode,
  name: Name,
  part: Parts[Name],
): Promise<string> {
  return base64.encode(await seal(cipher, { key, name, author: id }, pack(part, partFormat(name))));
}

/** Throws `DamagedData` or `NewerFormat`. */
export async function openPart<Name extends keyof Parts>(
  cipher: Cipher,
  { id, key }: StretchedCode,
  name: Name,
  sealed: string,
): Promise<Parts[Name]> {
  let plain;
  try {
    plain = await unseal(cipher, { key, name, author: id }, base64.decode(sealed));
  } catch (cause) {
    throw new DamagedData(`The invite's ${name} won't open`, { cause });
  }
  return unpack(plain, partFormat(name));
}
