import { array, mixed, object, type Schema, string, ValidationError } from "yup";

import type { Bytes } from "../bytes";
import type { Instant } from "../calendar";
import { BadBackup } from "./BadBackup";
import { collectRecords, RECORD_RULES, type Records } from "./records";
import { type Note, noteFile } from "../notes/note";
import { isNote, isNoteFile, knownFields } from "../notes/validate";
import { isJpeg } from "../photos/isJpeg";
import { type MemberId, ONLY } from "../records/model";
import { photoFile } from "../records/photoFile";
import { idRule, instantRule } from "../records/rules";
import { isPlainObject } from "../records/shape";

export const MANIFEST_NAME = "manifest.json";
export const SIGNATURE = { app: "SinceWe", version: 1 };

/** docs/backup-format.md describes it. */
export interface Manifest {
  exportedAt: Instant;
  /** The person who exported it. */
  memberId: MemberId;
  records: Records;
  notes: Note[];
  /** The files that the exporting phone didn't have. */
  missingFiles: string[];
}

interface Attachment {
  /** Its name on a shelf and in a backup, made from a checked id. */
  name: string;
  isValid: (bytes: Bytes) => boolean;
}

const tableRule = mixed(isPlainObject);

const manifestRule = object({
  version: mixed().required().oneOf([SIGNATURE.version]),
  exportedAt: instantRule.max(Date.UTC(9999, 0)),
  memberId: idRule,
  records: tableRule.required(),
  notes: array(mixed(isNote).required()).required(),
  missingFiles: array(string().required()).required(),
});

export function readManifest(bytes: Bytes): Manifest {
  const json = parse(bytes);
  if (!isPlainObject(json) || json.app !== SIGNATURE.app) throw new BadBackup("foreign");
  if (Number(json.version) > SIGNATURE.version) throw new BadBackup("newer");

  const { exportedAt, memberId, notes, missingFiles, ...rest } = check(manifestRule, json);
  const records = collectRecords((table) =>
    Object.entries(check(tableRule, rest.records[table], table) ?? {}).map(([id, values]) => [
      check(idRule, id, `${table}.id`),
      check<object>(RECORD_RULES[table], values, table),
    ]),
  );
  if (!records.counter[ONLY]) throw new BadBackup("invalid", { where: "counter" });
  return { exportedAt, memberId, records, notes: notes.map(knownFields), missingFiles };
}

export function attachmentsOf({
  records,
  notes,
}: Pick<Manifest, "records" | "notes">): Attachment[] {
  return [
    ...Object.keys(records.photos).map((id) => ({ name: photoFile(id), isValid: isJpeg })),
    ...notes.flatMap((note) => {
      const name = noteFile(note);
      return name ? { name, isValid: (bytes: Bytes) => isNoteFile(note, bytes) } : [];
    }),
  ];
}

// The parser's and Yup's own errors quote what they read, so neither is kept as a cause.

function parse(bytes: Bytes): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch {
    throw new BadBackup("unreadable_manifest");
  }
}

function check<Value>(rule: Schema<Value>, value: unknown, within?: string): Value {
  try {
    return rule.validateSync(value, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new BadBackup("invalid", { where: [within, error.path].filter(Boolean).join(".") });
  }
}
