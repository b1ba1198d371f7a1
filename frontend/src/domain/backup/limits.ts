export const MB = 1_000_000;

/** Far above real use. An export keeps to them too, so every backup can be imported. */
export const LIMITS = {
  entries: 50_000,
  unpackedBytes: 2000 * MB,
  manifestBytes: 64 * MB,
  fileBytes: 20 * MB,
  directoryBytes: 20 * MB,
  /** Of the manifest's JSON. Real notes reach its size limit before they reach this one. */
  values: 3_000_000,
  depth: 16,
  notes: 200_000,
  /** In all tables together. Every launch reads them. */
  records: 5000,
} as const;
