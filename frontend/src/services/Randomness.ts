import type { Bytes } from "@/domain/bytes";

export interface Randomness {
  /** A lower-case version 4 UUID. */
  uuid(): string;
  bytes(count: number): Bytes;
}
