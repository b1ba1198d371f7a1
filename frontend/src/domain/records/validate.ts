import type { AnyObjectSchema, Schema } from "yup";

import type { Entry, Row } from "./ledger";
import type { Fields, TableName } from "./model";
import { FIELD_RULES } from "./rules";
import { isName, isRow } from "./shape";

/**
 * The fields that have no default. These lists never grow: records in the cloud and on the partner's
 * phone lack any field that is added later, so such a field needs a default where it is read.
 */
const NEEDED: Partial<Record<string, readonly string[]>> = {
  counter: ["startDate"],
  photos: ["addedBy", "order", "width", "height", "focus", "key"],
  memoryPhotos: ["addedBy", "width", "height", "focus", "key"],
  memories: ["addedBy", "occasionKey", "title", "day", "text", "photoId"],
  dates: ["title", "date", "kind", "remindOnDay", "remind7", "remind3"],
  cards: ["milestoneKey", "style"],
} satisfies { [Name in TableName]?: (keyof Fields<Name>)[] };

const MAX_ENTRY_LENGTH = 16_384;

/** Whether a record from outside this phone can be kept. Its values need not be ones that we can use. */
export function isStorableEntry(value: unknown): value is Entry {
  if (!Array.isArray(value)) return false;
  const [table, id, row] = value as unknown[];
  if (!isName(table) || !isName(id) || !isRow(row)) return false;
  // Without these there would be no counter to show.
  const isVital = (field: string): boolean => table === "counter" && isNeeded(table, field);
  return (
    JSON.stringify(value).length <= MAX_ENTRY_LENGTH &&
    brokenFields(table, row, isVital).length === 0
  );
}

/** Notes which fields break this release's rules. A record that lacks a needed one is not shown at all. */
export function markUnusable(table: string, { unusable: _, ...row }: Row): Row {
  const unusable = brokenFields(table, row);
  const isUsable = (field: string): boolean => field in row.fields && !unusable.includes(field);
  if (isUsable("createdAt") && NEEDED[table]?.every(isUsable) === false) unusable.push("createdAt");
  return unusable.length > 0 ? { ...row, unusable } : row;
}

function isNeeded(table: string, field: string): boolean {
  return field === "createdAt" || NEEDED[table]?.includes(field) === true;
}

/** Tables and fields of a newer release pass unread. */
function brokenFields(table: string, { fields }: Row, isChecked = (_: string) => true): string[] {
  if (!(table in FIELD_RULES)) return [];
  const rules: AnyObjectSchema = FIELD_RULES[table as TableName];
  return Object.entries(rules.fields as Record<string, Schema>).flatMap(([name, rule]) => {
    const cell = isChecked(name) && fields[name];
    return cell && !rule.isValidSync(cell[1], { strict: true }) ? name : [];
  });
}
