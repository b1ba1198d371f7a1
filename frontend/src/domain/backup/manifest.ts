import type { Bytes } from "../bytes";
import type { Instant } from "../calendar";
import { BadBackup } from "./BadBackup";
import { LIMITS } from "./limits";
import type { Records } from "./records";
import type { ArchivedNote } from "../notes/delivery";
import { type Note, noteFile } from "../notes/note";
import { isNoteFile } from "../notes/validate";
import { isJpeg } from "../photos/isJpeg";
import { type MemberId, PHOTO_TABLES } from "../records/model";
import { photoFile } from "../records/photoFile";

export const MANIFEST_NAME = "manifest.json";
export const SIGNATURE = { app: "SinceWe", version: 1 };

/** docs/backup-format.md describes it. */
export interface Manifest {
  exportedAt: Instant;
  /** The person who exported it. */
  memberId: MemberId;
  records: Records;
  notes: ArchivedNote[];
  /** The tombstones of unsent notes, so that no older backup can bring them back. */
  unsent: Note[];
  /** The files that the exporting phone didn't have. */
  missingFiles: string[];
}

interface Attachment {
  /** Its name on the phone and in a backup, made from a checked id. */
  name: string;
  isValid: (bytes: Bytes) => boolean;
}

const NOTES_IN_A_PIECE = 100;

export function attachmentsOf({
  records,
  notes,
}: Pick<Manifest, "records" | "notes">): Attachment[] {
  return [
    ...PHOTO_TABLES.flatMap((table) => Object.keys(records[table])).map((id) => ({
      name: photoFile(id),
      isValid: isJpeg,
    })),
    ...notes.flatMap((note) => {
      const name = noteFile(note);
      return name ? { name, isValid: (bytes: Bytes) => isNoteFile(note, bytes) } : [];
    }),
  ];
}

export function checkCounts(tables: readonly object[], notes: number): void {
  const records = tables.reduce((sum: number, table) => sum + Object.keys(table).length, 0);
  if (records > LIMITS.records) throw new BadBackup("too_many_records");
  if (notes > LIMITS.notes) throw new BadBackup("too_many_notes");
}

/** The manifest's JSON in small pieces, each with the share of it that came before. */
export function* writeManifest({
  notes,
  ...rest
}: Manifest): Generator<[text: string, done: number]> {
  checkCounts(Object.values(rest.records), notes.length + rest.unsent.length);
  const inside = (value: object): string => JSON.stringify(value).slice(1, -1);

  yield [`{${inside({ ...SIGNATURE, ...rest })},"notes":[`, 0];
  for (let at = 0; at < notes.length; at += NOTES_IN_A_PIECE) {
    const piece = inside(notes.slice(at, at + NOTES_IN_A_PIECE));
    yield [at === 0 ? piece : `,${piece}`, at / notes.length];
  }
  yield ["]}", 1];
}
