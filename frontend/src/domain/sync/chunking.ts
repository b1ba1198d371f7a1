/**
 * The leading bits, as "0" and "1", that the keys of one chunk share. A chunk that holds too many
 * rows splits by the next bit. Rows never go, since a delete leaves a tombstone, so two phones that
 * hold the same rows have the same chunks, in whatever order the rows came.
 */
export type Prefix = string;

const BITS = Object.fromEntries(
  Array.from({ length: 16 }, (_, digit) => [
    digit.toString(16),
    digit.toString(2).padStart(4, "0"),
  ]),
);

/** The bits of a text's hex digits. Anything else in it is passed over. */
export function bitsOf(hex: string): string {
  return hex.replace(/./g, (digit) => BITS[digit] ?? "");
}

/** Cuts the rows under a prefix into chunks, in the order of their keys. None is empty. */
export function cutIntoChunks<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => string,
  limit: number,
  under: Prefix = "",
): [Prefix, Row[]][] {
  function split(keyed: (readonly [bits: string, row: Row])[], prefix: Prefix): [Prefix, Row[]][] {
    const [first] = keyed;
    if (!first) return [];
    if (keyed.length <= limit || prefix === first[0])
      return [[prefix, keyed.map(([, row]) => row)]];
    return ["0", "1"].flatMap((bit) =>
      split(
        keyed.filter(([bits]) => bits[prefix.length] === bit),
        prefix + bit,
      ),
    );
  }
  return split(
    rows.map((row) => [rows.length > limit ? keyOf(row) : "", row]),
    under,
  );
}

/** The chunk that a key falls in: one of these, or the new one that `cutIntoChunks` would make. */
export function prefixFor(key: string, prefixes: readonly Prefix[]): Prefix {
  const existing = prefixes.findLast((prefix) => key.startsWith(prefix));
  if (existing !== undefined) return existing;

  let length = 0;
  for (let below = prefixes; below.length > 0; length += 1) {
    below = below.filter((prefix) => prefix[length] === key[length]);
  }
  return key.slice(0, length);
}
