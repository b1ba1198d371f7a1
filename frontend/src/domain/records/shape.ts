import type { Cell, Row } from "./ledger";
import { isStamp } from "./stamp";

// These run over every record at launch, where a schema library would be felt.

/** Safe as an object key, a storage key and a file name. */
export function isName(value: unknown): value is string {
  return typeof value === "string" && /^[\w-]{1,64}$/.test(value) && !(value in Object.prototype);
}

export function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function isRow(value: unknown): value is Row {
  if (!isPlainObject(value) || !isPlainObject(value.fields)) return false;
  const { deleted } = value;
  if (deleted !== undefined && !isStamp(deleted)) return false;
  return Object.entries(value.fields).every(
    ([name, cell]) => isName(name) && isCell(cell) && cell[0] > (deleted ?? ""),
  );
}

function isCell(value: unknown): value is Cell {
  return Array.isArray(value) && value.length === 2 && isStamp(value[0]);
}
