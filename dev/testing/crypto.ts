import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";

import type { Cipher } from "@/services/Cipher";
import type { Randomness } from "@/services/Randomness";

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const nodeCipher: Cipher = {
  async encrypt(key, plain, associated) {
    const nonce = randomBytes(NONCE_BYTES);
    const aes = createCipheriv("aes-256-gcm", key, nonce).setAAD(associated);
    return join(nonce, aes.update(plain), aes.final(), aes.getAuthTag());
  },
  async decrypt(key, sealed, associated) {
    const nonce = sealed.subarray(0, NONCE_BYTES);
    const aes = createDecipheriv("aes-256-gcm", key, nonce, { authTagLength: TAG_BYTES })
      .setAAD(associated)
      .setAuthTag(sealed.subarray(-TAG_BYTES));
    return join(aes.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), aes.final());
  },
  sha256: async (bytes) => join(createHash("sha256").update(bytes).digest()),
};

/** The same seed gives the same ids and keys, so a failing run can be repeated. */
export function seededRandomness(seed: string): Randomness {
  let draws = 0;
  const draw = (outputLength: number): Buffer =>
    createHash("shake256", { outputLength }).update(`${seed}/${draws++}`).digest();
  return {
    bytes: (count) => join(draw(count)),
    uuid: () =>
      draw(15)
        .toString("hex")
        .replace(/(.{8})(.{4})(.{3})(.{3})/, "$1-$2-4$3-a$4-"),
  };
}

function join(...parts: Buffer[]): Uint8Array {
  return new Uint8Array(Buffer.concat(parts));
}
