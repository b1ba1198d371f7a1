import { type AnyObjectSchema, reach } from "yup";

import { isBlank, type Ledger, valuesOf } from "../records/ledger";
import type { Fields, TableName } from "../records/model";
import { exists } from "../records/read";
import { FIELD_RULES } from "../records/rules";

/** Plain values by table and id, with no stamps or tombstones. A field left out has its default. */
export type Records = { [Name in TableName]: Record<string, Partial<Fields<Name>>> };

const { counter, widget, photos, members, preferences } = FIELD_RULES;
const photoRule = photos
  .omit(["key"])
  .shape({ focus: (reach(photos, "focus") as AnyObjectSchema).exact() });

/** What a backup may hold. Keys, push tokens, purchases and the app lock stay with a phone. */
export const RECORD_RULES: Record<TableName, AnyObjectSchema> = {
  ...FIELD_RULES,
  counter: counter.partial().shape(counter.pick(["startDate", "createdAt"]).fields),
  widget: widget.partial(),
  photos: photoRule,
  memoryPhotos: photoRule.omit(["order"]),
  members: members.pick(["nickname"]).partial(),
  preferences: preferences.omit(["appLock", "celebratedPartnerId"]).partial(),
};

/** Keeps only the tables and fields that a backup may hold, on the way out and on the way in. */
export function collectRecords(
  rowsOf: (table: TableName) => [id: string, values: object][],
): Records {
  const tables = Object.entries(RECORD_RULES).map(([table, rule]) => {
    const isKept = ([name]: [string, unknown]): boolean => Object.hasOwn(rule.fields, name);
    const rows = rowsOf(table as TableName).map(
      ([id, values]) => [id, Object.fromEntries(Object.entries(values).filter(isKept))] as const,
    );
    return [table, Object.fromEntries(rows)];
  });
  return Object.fromEntries(tables) as Records;
}

export function recordsIn(ledger: Ledger): Records {
  return collectRecords((table) => {
    const canBeDeleted = "createdAt" in RECORD_RULES[table].fields;
    return Object.entries(ledger[table] ?? {})
      .filter(([, row]) => (canBeDeleted ? exists(row) : !isBlank(row)))
      .map(([id, row]) => [id, valuesOf(row)]);
  });
}
