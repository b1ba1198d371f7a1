import { type Day, isDay } from "@/domain/calendar";
import { type Format, objectFormat, pack, unlessDamaged, unpack, unwrap } from "@/domain/envelope";
import { type Ledger, ledgerOf } from "@/domain/records/ledger";
import { isPlainObject } from "@/domain/records/shape";
import { isStorableEntry } from "@/domain/records/validate";
import { EMPTY_KEYRING } from "@/domain/sharing/pairingState";
import { type Catalog, type CopyIds, hasCopyIds, summarizeCounter } from "@/domain/sync/catalog";
import type { ItemRef } from "@/domain/sync/cloudIndex";
import { CloudError, type CloudItem } from "@/services/CloudStore";

import { anyObject, copyIdOf, LIST, notesOnPage, PAGE } from "./format1";
import { migrateKeyring, OLD_KEYRING } from "./keyring";
import { replicaOf } from "../counters/CounterReplica";
import { writeArchivedNotes } from "../notes/storage/archive";
import { inBatches, type Round } from "../replication/Round";
import type { Thunk } from "../types";

/** A private space in format 1, read as if it had a catalog. */
export interface Format1Copy {
  catalog: Catalog;
  wasWrittenBy(deviceId: string, format1CopyId: string | undefined): boolean;
  /** A format 1 phone that finds a seat in a newer format stops syncing. */
  stopOlderPhones(): Promise<void>;
  mergeRecordsInto(storageId: string): Thunk;
  /** Images need no migration: they are taken up where they lie. */
  mergeNotesInto(storageId: string): Thunk;
}

/** It named the one install that could write. */
interface Seat extends CopyIds {
  deviceId: string;
  counter: { startDate: Day };
}

const SEAT_NAME = "seat";
const SEAT = objectFormat<Seat>(
  2,
  (seat) => hasCopyIds(seat) && isPlainObject(seat.counter) && isDay(seat.counter.startDate),
);
const RETIRED_SEAT = objectFormat<Partial<Seat>>(
  2,
  (seat) => SEAT.isValid(seat) || Object.keys(seat).length === 0,
);
const TEXT: Format<string> = { version: 1, isValid: (value) => typeof value === "string" };

export function format1ImageId(name: string): string | undefined {
  const [, photoId, noteId] =
    /\.(?:photo_([\w-]+)_[\da-f]+|notes_[\da-f-]+_file_([\w-]+))$/.exec(name) ?? [];
  return photoId ?? noteId;
}

export async function findFormat1Copy(
  round: Round,
  items: readonly CloudItem[],
): Promise<Format1Copy | null> {
  const read = <Value>(item: ItemRef | undefined, format: Format<Value>): Promise<Value | null> =>
    unlessDamaged(async () => {
      const bytes = item && (await round.cloud.get("private", item.name, item.id));
      return bytes ? unpack(bytes, format) : null;
    }, round.onSkipped);

  const seatItem = items.find(({ name }) => name === SEAT_NAME);
  const seat =
    (await read(seatItem, RETIRED_SEAT)) ??
    (await read(
      items.find(({ name }) => name.endsWith(".seat")),
      SEAT,
    ));
  if (!SEAT.isValid(seat)) return null;

  const named = (start: string): CloudItem[] =>
    items.filter(({ name }) => name.startsWith(`${seat.counterId}.${start}`));
  const entries: unknown[] = [];
  await inBatches(round, named("records-"), async (item) =>
    entries.push(...((await read(item, LIST)) ?? [])),
  );
  const ledger: Ledger = ledgerOf(entries.filter(isStorableEntry));

  const keys = await read(named("keys")[0], TEXT);
  const keyring = await unlessDamaged(
    () => (keys ? migrateKeyring(unwrap(keys, OLD_KEYRING), seat, ledger) : null),
    round.onSkipped,
  );
  const tally = await read(named("note-tally")[0], anyObject<Record<string, string[]>>());
  // An import began a new era, and the pages of earlier ones were never read again.
  const pages = named("notes_")
    .filter(({ name }) => name.includes("_page_"))
    .sort((a, b) => (a.name < b.name ? 1 : -1));
  const era = pages[0]?.name.split("_page_")[0] ?? "";

  const ids = { copyId: copyIdOf(seat), counterId: seat.counterId, memberId: seat.memberId };
  return {
    catalog: {
      current: { ...ids, summary: summarizeCounter(ledger, seat.memberId), undelivered: [] },
      earlier: [],
      keyring: keyring ?? EMPTY_KEYRING,
      freeMediaNotes: tally?.[seat.memberId] ?? [],
    },
    wasWrittenBy: (deviceId, copyId) => seat.deviceId === deviceId && seat.copyId === copyId,
    stopOlderPhones: async () =>
      void (await round.cloud.put("private", SEAT_NAME, pack(seat, SEAT), seatItem?.id)),
    mergeRecordsInto: (storageId) => (dispatch) =>
      dispatch(replicaOf(storageId)).mergeRecords(entries, true),
    mergeNotesInto: (storageId) => (dispatch) =>
      inBatches(
        round,
        pages.filter(({ name }) => name.startsWith(era)),
        async (item) => {
          const page = await read(item, PAGE);
          if (page)
            await dispatch(
              writeArchivedNotes(dispatch(replicaOf(storageId)).storage, notesOnPage(page)),
            );
        },
      ),
  };
}

/**
 * Of items that are about to be removed, spares the seat and empties it. It stays for good, in a newer
 * format, so that a format 1 phone never takes the space for free and uploads its copy again.
 */
export async function retireFormat1(
  { cloud }: Round,
  items: readonly ItemRef[],
): Promise<ItemRef[]> {
  const seat = items.find(({ name }) => name === SEAT_NAME);
  try {
    if (items.some(({ name }) => name.includes(".")))
      await cloud.put("private", SEAT_NAME, pack({}, RETIRED_SEAT), seat?.id);
  } catch (error) {
    if (error instanceof CloudError && error.failure === "full") return [...items];
    throw error;
  }
  return items.filter((item) => item !== seat);
}
