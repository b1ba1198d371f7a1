import type { Cell, Ledger, Row } from "./ledger";
import { laterStamp, ZERO_STAMP } from "./stamp";

/**
 * The later stamp wins, field by field. Commutative, associative and idempotent, and blind to what
 * tables and fields mean, so those of a newer release are kept. Whatever `theirs` doesn't change
 * keeps its identity.
 */
export function merge(ours: Ledger, theirs: Ledger): Ledger {
  return union(ours, theirs, (a, b) => union(a, b, mergeRows));
}

function mergeRows(ours: Row, theirs: Row): Row {
  const deleted = laterStamp(ours.deleted ?? ZERO_STAMP, theirs.deleted ?? ZERO_STAMP);
  const cells = Object.entries(union(ours.fields, theirs.fields, laterCell));
  const standing = cells.filter(([, [stamp]]) => stamp > deleted);

  const sameTombstone = deleted === (ours.deleted ?? ZERO_STAMP);
  if (sameTombstone && standing.every(([name, cell]) => ours.fields[name] === cell)) return ours;

  const fields = Object.fromEntries(standing);
  return deleted === ZERO_STAMP ? { fields } : { fields, deleted };
}

function laterCell(ours: Cell, theirs: Cell): Cell {
  if (ours[0] !== theirs[0]) return ours[0] > theirs[0] ? ours : theirs;
  // A cloned phone can repeat a stamp; both sides must still pick the same value.
  return JSON.stringify(ours[1]) >= JSON.stringify(theirs[1]) ? ours : theirs;
}

function union<Value>(
  ours: Readonly<Record<string, Value>>,
  theirs: Readonly<Record<string, Value>>,
  combine: (ours: Value, theirs: Value) => Value,
): Readonly<Record<string, Value>> {
  const changed: Record<string, Value> = {};
  for (const [key, their] of Object.entries(theirs)) {
    const our = ours[key];
    const combined = our === undefined ? their : combine(our, their);
    if (combined !== our) changed[key] = combined;
  }
  return Object.keys(changed).length === 0 ? ours : { ...ours, ...changed };
}
