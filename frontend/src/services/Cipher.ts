import type { Bytes } from "@/domain/bytes";

/** AES-256-GCM. Sealed bytes are a 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  encrypt(key: Bytes, plain: Bytes, associated: Bytes): Promise<Bytes>;
  /** Rejects unless the key, the associated data and every sealed bit are right. */
  decrypt(key: Bytes, sealed: Bytes, associated: Bytes): Promise<Bytes>;
  /** Native, since JavaScript without a JIT would take half a second over a photo. */
  sha256(bytes: Bytes): Promise<Bytes>;
}
