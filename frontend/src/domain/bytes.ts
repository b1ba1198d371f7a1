export type Bytes = Uint8Array;

export function jsonToBytes(value: unknown): Bytes {
  return new TextEncoder().encode(JSON.stringify(value));
}

export function jsonFromBytes(bytes: Bytes): unknown {
  return JSON.parse(new TextDecoder().decode(bytes));
}
