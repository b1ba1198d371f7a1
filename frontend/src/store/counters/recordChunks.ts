import { pack } from "@/domain/envelope";
import type { Thread } from "@/domain/notes/note";
import {
  canonical,
  imageOfRecord,
  isSharedBetween,
  RECORD_CHUNK,
  recordChunks,
  writtenBy,
} from "@/domain/records/chunks";
import { entriesOf, type Entry, type Ledger, type Row } from "@/domain/records/ledger";
import type { Cipher } from "@/services/Cipher";

import { memoize } from "../memoize";
import type { Chunk } from "../replication/Replica";
import { digestOf } from "../sealing";
import { timeSlice } from "../timeSlice";

const cutsOf = memoize((_: Ledger) => new Map<string, Chunk[]>());

/** By its first row, each chunk as it was last digested. A row that hasn't changed is the same object. */
const digested = new WeakMap<Row, { entries: Entry[]; digest: string }>();

/** All of a ledger's records as chunks, or those that may go to the partner of a thread. */
export async function chunksOfRecords(
  cipher: Cipher,
  ledger: Ledger,
  thread?: Thread,
): Promise<Chunk[]> {
  const scope = JSON.stringify(thread ?? null);
  const known = cutsOf(ledger).get(scope);
  if (known) return known;

  const chunks: Chunk[] = [];
  const pause = timeSlice();
  for (const [name, entries] of recordChunks(
    thread ? entriesFor(thread, ledger) : entriesOf(ledger),
  )) {
    await pause();
    const read = async (): Promise<Uint8Array> => pack(entries.map(canonical), RECORD_CHUNK);
    const first = entries[0]?.[2] ?? { fields: {} };
    const last = digested.get(first);
    const isSame =
      last?.entries.length === entries.length &&
      entries.every(([, , row], at) => row === last.entries[at]?.[2]);
    const digest = isSame ? last.digest : await digestOf(cipher, await read());
    digested.set(first, { entries, digest });
    chunks.push({
      name,
      digest,
      read,
      images: entries.flatMap((entry) => imageOfRecord(entry) ?? []),
    });
  }
  cutsOf(ledger).set(scope, chunks);
  return chunks;
}

function entriesFor({ self, partner, until }: Thread, ledger: Ledger): Entry[] {
  const shared = entriesOf(ledger).filter((entry) => isSharedBetween([self, partner], entry));
  return until === undefined
    ? shared
    : shared.flatMap((entry) => [writtenBy(until, entry)]).filter((entry) => entry !== null);
}
