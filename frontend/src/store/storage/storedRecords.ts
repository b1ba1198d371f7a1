import type { Format } from "@/domain/envelope";
import { type Entry, type Ledger, ledgerOf, type Row } from "@/domain/records/ledger";
import { isRow } from "@/domain/records/shape";

import type { CounterStorage } from "./CounterStorage";
import { memoize } from "../memoize";

interface StoredRecords {
  ledger: Ledger;
  /** A record could not be read. Sync looks for it in the cloud. */
  damaged: boolean;
}

// One value a record, so that a damaged value costs one record.
const PREFIX = "records/";
const RECORD: Format<Row> = { version: 1, isValid: isRow };

/** Read once, and then kept up to date by whoever writes. */
export const storedRecords = memoize(async (storage: CounterStorage): Promise<StoredRecords> => {
  const { values, damagedKeys } = await storage.readAll(PREFIX, RECORD);
  const entries = values.map(([key, row]): Entry => {
    const [, table = "", id = ""] = key.split("/");
    return [table, id, row];
  });
  return { ledger: ledgerOf(entries), damaged: damagedKeys.length > 0 };
});

export function writeEntries(storage: CounterStorage, entries: readonly Entry[]): Promise<void> {
  const rows = entries.map(([table, id, row]) => [`${PREFIX}${table}/${id}`, row] as const);
  return storage.write(Object.fromEntries(rows), RECORD);
}
