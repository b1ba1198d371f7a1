import type { Manifest } from "./manifest";
import type { Records } from "./records";
import { involves, type Note, noteFile } from "../notes/note";
import { withinLimit } from "../plus/allowance";
import { type Changes, stampChanges } from "../records/changes";
import { type Ledger, valuesOf } from "../records/ledger";
import {
  type MemberId,
  type Memory,
  ONLY,
  type OwnDate,
  type Photo,
  type TableName,
} from "../records/model";
import { photoFile } from "../records/photoFile";
import { exists, readAll, readCounter, readPreferences } from "../records/read";
import type { Stamp } from "../records/stamp";
import { ownIdsAmong, type Picks } from "../sharing/carryOver";

/** The phone that a backup arrives on. */
export interface Destination {
  ledger: Ledger;
  selfId: MemberId;
  partnerId: MemberId | null;
  newKey: () => string;
}

type Members = Pick<Destination, "selfId" | "partnerId">;

/** The id that stands for this person in a backup. In their partner's, they are still themselves. */
export function ownIdIn({ memberId, records, notes }: Manifest, selfId: MemberId): MemberId {
  const isNamed = selfId in records.members || notes.some((note) => involves(note, selfId));
  return isNamed ? selfId : memberId;
}

/** The backup's records, with this phone's own purchase and app lock. */
export function restoredLedger(
  manifest: Manifest,
  { ledger, selfId, newKey }: Destination,
  stamp: Stamp,
): Ledger {
  const { records } = manifest;
  const ownId = ownIdIn(manifest, selfId);
  const { appLock } = readPreferences(ledger.preferences?.[ONLY]);
  const changes: Changes = {
    ...records,
    ...mapPhotos(records, (photo) => ({ ...photo, key: newKey() })),
    members: {
      ...records.members,
      [ownId]: { ...valuesOf(ledger.members?.[selfId]), ...records.members[ownId] },
    },
    preferences: { [ONLY]: { ...records.preferences[ONLY], appLock } },
  };
  return stampChanges({}, changes, stamp);
}

/** Only adds: the photo and the date in use stay in use, and no field of the partner's changes. */
export function missingRecords(manifest: Manifest, destination: Destination): Changes {
  const [{ records }, { ledger, selfId, partnerId, newKey }] = [manifest, destination];
  const lacking = <Name extends TableName>(table: Name): [string, Records[Name][string]][] =>
    (Object.entries(records[table]) as [string, Records[Name][string]][]).filter(
      ([id]) => !exists(ledger[table]?.[id]),
    );

  const adderOf = ({ addedBy }: { addedBy?: MemberId }): MemberId =>
    addedBy === partnerId ? addedBy : selfId;
  const lastOrder = Math.max(0, ...readAll<Photo>(ledger.photos).map(({ order }) => order));
  const photos = lacking("photos")
    .sort(([, a], [, b]) => Number(a.order) - Number(b.order))
    .map(([id, photo], index) => {
      return [
        id,
        { ...photo, addedBy: adderOf(photo), order: lastOrder + 1 + index, key: newKey() },
      ] as const;
    });

  const dates = lacking("dates").map(
    ([id, date]) => [id, { ...date, addedBy: adderOf(date) }] as const,
  );
  const chosenId = readCounter(ledger.counter?.[ONLY])?.activeDateId ?? null;
  const [activeDate] = withinLimit(readAll<OwnDate>(ledger.dates), 1, chosenId);

  return {
    photos: Object.fromEntries(photos),
    dates: Object.fromEntries(dates),
    memoryPhotos: Object.fromEntries(
      lacking("memoryPhotos").map(([id, photo]) => [id, { ...photo, key: newKey() }]),
    ),
    memories: Object.fromEntries(lacking("memories")),
    cards: Object.fromEntries(lacking("cards")),
    counter: dates.length > 0 ? { [ONLY]: { activeDateId: activeDate?.id } } : {},
  };
}

/** An edit gives a memory a new id, so two are the same one if their author and occasion are. */
function placeOf({ addedBy, occasionKey }: Partial<Memory>): string {
  return `${addedBy} ${occasionKey}`;
}

/**
 * The backup with only the memories that this person may bring back, under the id that they have
 * now: their own, and not those that they have since rewritten.
 */
export function withOwnMemories(manifest: Manifest, destination: Destination): Manifest {
  const [{ records }, { ledger, selfId, partnerId }] = [manifest, destination];
  const ownId = ownIdIn(manifest, selfId);
  const asOwn = <Item extends { addedBy?: MemberId }>(
    table: Record<string, Item>,
  ): [string, Item][] =>
    Object.entries(table)
      .filter(([, { addedBy }]) => addedBy === ownId && ownId !== partnerId)
      .map(([id, item]) => [id, { ...item, addedBy: selfId }]);

  const heldIds = new Map(readAll<Memory>(ledger.memories).map((each) => [placeOf(each), each.id]));
  const memories = asOwn(records.memories).filter(
    ([id, memory]) => (heldIds.get(placeOf(memory)) ?? id) === id,
  );
  const photoIds = new Set(memories.map(([, { photoId }]) => photoId));
  const photos = asOwn(records.memoryPhotos).filter(([id]) => photoIds.has(id));
  return {
    ...manifest,
    records: {
      ...records,
      memories: Object.fromEntries(memories),
      memoryPhotos: Object.fromEntries(photos),
    },
  };
}

/** The backup's notes, with this person under the id that they have now. */
export function notesAsOwn(
  manifest: Manifest,
  { selfId, partnerId }: Members,
): Pick<Manifest, "notes" | "unsent"> {
  const ownId = ownIdIn(manifest, selfId);
  // The partner's backup from before these two met holds notes meant for someone else.
  if (ownId === partnerId) return { notes: [], unsent: [] };

  const now = (id: MemberId): MemberId => (id === ownId ? selfId : id);
  const asOwn = <Kept extends Note>(note: Kept): Kept => ({
    ...note,
    author: now(note.author),
    recipient: now(note.recipient),
    ...(note.hearts && { hearts: note.hearts.map((heart) => ({ ...heart, by: now(heart.by) })) }),
  });
  return { notes: manifest.notes.map(asOwn), unsent: manifest.unsent.map(asOwn) };
}

/** This person's own photos and dates, if the backup is from their time with someone else. Otherwise null. */
export function ownPicksIn(manifest: Manifest, { selfId, partnerId }: Members): Picks | null {
  const [{ photos, dates, memories, members }, ownId] = [
    manifest.records,
    ownIdIn(manifest, selfId),
  ];
  const itemsOf = (table: Records["photos" | "dates"]): { id: string; addedBy?: MemberId }[] =>
    Object.entries<{ addedBy?: MemberId }>(table).map(([id, { addedBy }]) => ({ id, addedBy }));
  const named = [
    ...Object.keys(members),
    ...[...itemsOf(photos), ...itemsOf(dates), ...Object.values(memories)].flatMap(
      ({ addedBy }) => addedBy ?? [],
    ),
  ];
  if (named.every((id) => id === ownId || id === partnerId)) return null;
  return {
    photos: ownIdsAmong(itemsOf(photos), ownId, true),
    dates: ownIdsAmong(itemsOf(dates), ownId, true),
  };
}

export function withOnly(manifest: Manifest, picks: Picks | null): Manifest {
  if (!picks) return manifest;
  const { records } = manifest;
  const only = <Row>(table: Record<string, Row>, ids: string[]): Record<string, Row> =>
    Object.fromEntries(Object.entries(table).filter(([id]) => ids.includes(id)));
  return {
    ...manifest,
    records: {
      ...records,
      photos: only(records.photos, picks.photos),
      dates: only(records.dates, picks.dates),
      memories: {},
      memoryPhotos: {},
    },
  };
}

/** Replaces each digest that the manifest has with the one given for its file. */
export function withDigests(manifest: Manifest, digests: ReadonlyMap<string, string>): Manifest {
  const renewed = <Item extends { digest?: string }>(item: Item, file: string | null): Item =>
    item.digest ? { ...item, digest: digests.get(file ?? "") ?? item.digest } : item;
  const photos = mapPhotos(manifest.records, (photo, id) => renewed(photo, photoFile(id)));
  return {
    ...manifest,
    records: { ...manifest.records, ...photos },
    notes: manifest.notes.map((note) => renewed(note, noteFile(note))),
  };
}

function mapPhotos(
  records: Records,
  change: (photo: Partial<Photo>, id: string) => Partial<Photo>,
): Pick<Records, "photos" | "memoryPhotos"> {
  const changed = (table: Records["photos"]): Records["photos"] =>
    Object.fromEntries(Object.entries(table).map(([id, photo]) => [id, change(photo, id)]));
  return { photos: changed(records.photos), memoryPhotos: changed(records.memoryPhotos) };
}
