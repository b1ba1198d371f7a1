const MB = 1_000_000;

/** Far above real use. An export keeps to them too, so every backup can be imported. */
export const LIMITS = {
  entries: 50_000,
  unpackedBytes: 2000 * MB,
  manifestBytes: 64 * MB,
  fileBytes: 20 * MB,
  directoryBytes: 20 * MB,
} as const;

export function inMegabytes(bytes: number): string {
  return `${(bytes / MB).toLocaleString("en")} MB`;
}
