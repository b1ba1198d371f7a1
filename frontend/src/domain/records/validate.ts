import type { AnyObjectSchema, Schema } from "yup";

import type { Entry } from "./ledger";
import type { Fields, TableName } from "./model";
import { exists } from "./read";
import { FIELD_RULES } from "./rules";
import { isName, isRow } from "./shape";

/**
 * The fields that have no default. These lists never grow: records in the cloud and on the partner's
 * phone lack any field that is added later, so such a field needs a default where it is read.
 */
const NEEDED: Partial<Record<string, readonly string[]>> = {
  counter: ["startDate"],
  photos: ["addedBy", "order", "width", "height", "focus", "key"],
  dates: ["title", "date", "kind", "remindOnDay", "remind7", "remind3"],
  cards: ["milestoneKey", "style"],
} satisfies { [Name in TableName]?: (keyof Fields<Name>)[] };

/** Checks a record from outside this phone. Tables and fields of a newer release pass unread. */
export function isValidEntry(value: unknown): value is Entry {
  if (!Array.isArray(value)) return false;
  const [table, id, row] = value as unknown[];
  if (!isName(table) || !isName(id) || !isRow(row)) return false;
  if (!(table in FIELD_RULES)) return true;

  const rules: AnyObjectSchema = FIELD_RULES[table as TableName];
  return Object.entries(rules.fields as Record<string, Schema>).every(([name, rule]) => {
    const cell = row.fields[name];
    if (cell) return rule.isValidSync(cell[1], { strict: true });
    return !exists(row) || !NEEDED[table]?.includes(name);
  });
}
