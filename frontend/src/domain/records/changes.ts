import isEqual from "fast-deep-equal";

import { type Entry, type Ledger, ledgerOf, type Row, rowOf } from "./ledger";
import type { Fields, TableName } from "./model";
import type { Stamp } from "./stamp";

/** Fields to set, by table and id. Null deletes the record. */
export type Changes = { [Name in TableName]?: Record<string, Partial<Fields<Name>> | null> };

/** Stamps only what differs, so that saving one field never undoes a partner's edit of another. */
export function stampChanges(ledger: Ledger, changes: Changes, stamp: Stamp): Ledger {
  const entries = Object.entries(changes).flatMap(([table, records]) =>
    Object.entries<object | null>(records).flatMap(([id, values]): Entry[] => {
      const row = values ? editOf(ledger[table]?.[id], values, stamp) : tombstone(stamp);
      return row ? [[table, id, row]] : [];
    }),
  );
  return ledgerOf(entries);
}

function tombstone(stamp: Stamp): Row {
  return { fields: {}, deleted: stamp };
}

function editOf(row: Row | undefined, values: object, stamp: Stamp): Row | null {
  const changed = Object.entries(values).filter(
    ([name, value]) => value !== undefined && !isEqual(row?.fields[name]?.[1], value),
  );
  return changed.length > 0 ? rowOf(Object.fromEntries(changed), stamp) : null;
}
