import { mixed, object, type Schema, ValidationError } from "yup";

import { dayAt, type Instant } from "../calendar";
import { BadBackup } from "./BadBackup";
import { checkCounts, type Manifest, SIGNATURE } from "./manifest";
import { collectRecords, RECORD_RULES } from "./records";
import type { ArchivedNote } from "../notes/delivery";
import { type Note, tombstoneOf } from "../notes/note";
import { isNote, knownFields } from "../notes/validate";
import { ONLY, type TableName } from "../records/model";
import { idRule, instantRule } from "../records/rules";
import { isName, isPlainObject } from "../records/shape";

/** Where each day begins first. A partner there can pick a today that is still ahead here. */
const EARLIEST_ZONE = "Pacific/Kiritimati";

const TABLES = Object.keys(RECORD_RULES) as TableName[];

// Yup takes seconds over a long list, so it only sees that these are lists.
const isList = (value: unknown): value is unknown[] => Array.isArray(value);
const areTexts = (value: unknown): value is string[] =>
  isList(value) && value.every((item) => typeof item === "string");

const tableRule = mixed(isPlainObject);

const manifestRule = object({
  version: mixed().required().oneOf([SIGNATURE.version]),
  exportedAt: instantRule.max(Date.UTC(9999, 0)),
  memberId: idRule,
  records: tableRule.required(),
  notes: mixed(isList).required(),
  unsent: mixed(isList),
  missingFiles: mixed(areTexts).required(),
});

/** Checks all of a parsed manifest. It awaits `onStep` after each record and each note. */
export async function readManifest(
  json: unknown,
  now: Instant,
  onStep: (done: number) => Promise<void> | void,
): Promise<Manifest> {
  if (!isPlainObject(json) || json.app !== SIGNATURE.app) throw new BadBackup("foreign");
  const { version } = json;
  if (typeof version === "number" && version > SIGNATURE.version) throw new BadBackup("newer");

  const { exportedAt, memberId, missingFiles, ...unchecked } = check(manifestRule, json);
  const rowsOf = (table: TableName): Record<string, unknown> =>
    check<Record<string, unknown> | undefined>(tableRule, unchecked.records[table], table) ?? {};
  checkCounts(TABLES.map(rowsOf), unchecked.notes.length + (unchecked.unsent?.length ?? 0));

  for (const table of TABLES) {
    for (const [id, values] of Object.entries(rowsOf(table))) {
      if (!isName(id)) throw new BadBackup("invalid", { where: `${table}.id` });
      check(RECORD_RULES[table], values, table);
      await onStep(0);
    }
  }
  const records = collectRecords((table) => Object.entries(rowsOf(table)) as [string, object][]);
  const startDate = records.counter[ONLY]?.startDate;
  if (!startDate) throw new BadBackup("invalid", { where: "counter" });
  if (startDate > dayAt(now, EARLIEST_ZONE)) throw new BadBackup("future_start");

  const unsent: Note[] = [];
  for (const note of unchecked.unsent ?? []) {
    if (!isNote(note)) throw new BadBackup("invalid", { where: `unsent[${unsent.length}]` });
    unsent.push(tombstoneOf(note));
    await onStep(0);
  }
  const notes: ArchivedNote[] = [];
  for (const note of unchecked.notes) {
    if (!isNote(note)) throw new BadBackup("invalid", { where: `notes[${notes.length}]` });
    const isDelivered = !("progress" in note) || note.progress === "delivered";
    notes.push({ ...knownFields(note), progress: isDelivered ? "delivered" : "sending" });
    await onStep(notes.length / unchecked.notes.length);
  }
  return { exportedAt, memberId, records, notes, unsent, missingFiles };
}

function check<Value>(rule: Schema<Value>, value: unknown, within?: string): Value {
  try {
    return rule.validateSync(value, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // Yup's error quotes what it read, which must stay out of logs, so it isn't kept as a cause.
    throw new BadBackup("invalid", { where: [within, error.path].filter(Boolean).join(".") });
  }
}
