import { type Entry, type Ledger, ledgerOf } from "@/domain/records/ledger";
import { isRow } from "@/domain/records/shape";

import type { Shelf } from "./shelf";

// One value a record, so that a damaged value costs one record.
const PREFIX = "records/";

export async function readLedger(shelf: Shelf): Promise<{ ledger: Ledger; damagedKeys: string[] }> {
  const { values, damagedKeys } = await shelf.readAll(PREFIX, isRow);
  const entries = values.map(([key, row]): Entry => {
    const [, table = "", id = ""] = key.split("/");
    return [table, id, row];
  });
  return { ledger: ledgerOf(entries), damagedKeys };
}

export async function writeEntries(shelf: Shelf, entries: readonly Entry[]): Promise<void> {
  if (entries.length === 0) return;
  await shelf.write(
    Object.fromEntries(entries.map(([table, id, row]) => [`${PREFIX}${table}/${id}`, row])),
  );
}
