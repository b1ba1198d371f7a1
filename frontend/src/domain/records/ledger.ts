import { laterStamp, type Stamp, ZERO_STAMP } from "./stamp";

export type Cell = readonly [stamp: Stamp, value: unknown];

/** One record. A field that is absent has its default, as if stamped zero. */
export interface Row {
  readonly fields: Readonly<Record<string, Cell>>;
  /** A tombstone: every field stamped before it is gone. */
  readonly deleted?: Stamp;
  /** Fields whose values this release can't use. They are kept and synced, but read as absent. */
  readonly unusable?: readonly string[];
}

export type Table = Readonly<Record<string, Row>>;

/** All of a counter's records, by table and id. */
export type Ledger = Readonly<Record<string, Table>>;

export type Entry = readonly [table: string, id: string, row: Row];

export function entriesOf(ledger: Ledger): Entry[] {
  return Object.entries(ledger).flatMap(([table, rows]) =>
    Object.entries(rows).map(([id, row]): Entry => [table, id, row]),
  );
}

export function ledgerOf(entries: readonly Entry[]): Ledger {
  const ledger: Record<string, Record<string, Row>> = {};
  for (const [table, id, row] of entries) (ledger[table] ??= {})[id] = row;
  return ledger;
}

/** The same ledger, with these rows in place of its own. */
export function withEntries(ledger: Ledger, entries: readonly Entry[]): Ledger {
  const tables = Object.entries(ledgerOf(entries)).map(([table, rows]): [string, Table] => [
    table,
    { ...ledger[table], ...rows },
  ]);
  return { ...ledger, ...Object.fromEntries(tables) };
}

export function rowOf(values: object, stamp: Stamp): Row {
  const cells = Object.entries(values).map(([name, value]): [string, Cell] => [
    name,
    [stamp, value],
  ]);
  return { fields: Object.fromEntries(cells) };
}

export function valuesOf(row: Row | undefined): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  for (const [name, cell] of Object.entries(row?.fields ?? {})) values[name] = cell[1];
  for (const name of row?.unusable ?? []) delete values[name];
  return values;
}

export function isBlank(row: Row): boolean {
  return Object.keys(row.fields).length === 0;
}

export function latestStampIn(ledger: Ledger): Stamp {
  let latest = ZERO_STAMP;
  for (const [, , row] of entriesOf(ledger)) {
    latest = laterStamp(latest, row.deleted ?? ZERO_STAMP);
    for (const cell of Object.values(row.fields)) latest = laterStamp(latest, cell[0]);
  }
  return latest;
}
