import type { Manifest } from "./manifest";
import type { Records } from "./records";
import { involves, type Note, noteFile } from "../notes/note";
import { withinLimit } from "../plus/allowance";
import { type Changes, stampChanges } from "../records/changes";
import { type Ledger, valuesOf } from "../records/ledger";
import { type MemberId, ONLY, type OwnDate, type Photo, type TableName } from "../records/model";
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
    photos: Object.fromEntries(
      Object.entries(records.photos).map(([id, photo]) => [id, { ...photo, key: newKey() }]),
    ),
    members: {
      ...records.members,
      [ownId]: { ...valuesOf(ledger.members?.[selfId]), ...records.members[ownId] },
    },
    preferences: { [ONLY]: { ...records.preferences[ONLY], appLock } },
  };
  return stampChanges({}, changes, stamp);
}

/** Only adds: the photo and the date in use stay in use, and no field of the partner's changes. */
export function missingRecords(
  manifest: Manifest,
  destination: Destination,
): Required<Pick<Changes, "photos" | "dates" | "cards" | "counter">> {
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
    cards: Object.fromEntries(lacking("cards")),
    counter: dates.length > 0 ? { [ONLY]: { activeDateId: activeDate?.id } } : {},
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
  const [{ photos, dates, members }, ownId] = [manifest.records, ownIdIn(manifest, selfId)];
  const itemsOf = (table: Records["photos" | "dates"]): { id: string; addedBy?: MemberId }[] =>
    Object.entries<{ addedBy?: MemberId }>(table).map(([id, { addedBy }]) => ({ id, addedBy }));
  const named = [
    ...Object.keys(members),
    ...[...itemsOf(photos), ...itemsOf(dates)].flatMap(({ addedBy }) => addedBy ?? []),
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
    },
  };
}

/** Replaces each digest that the manifest has with the one given for its file. */
export function withDigests(manifest: Manifest, digests: ReadonlyMap<string, string>): Manifest {
  const renewed = <Item extends { digest?: string }>(item: Item, file: string | null): Item =>
    item.digest ? { ...item, digest: digests.get(file ?? "") ?? item.digest } : item;
  const photos = Object.entries(manifest.records.photos).map(
    ([id, photo]) => [id, renewed(photo, photoFile(id))] as const,
  );
  return {
    ...manifest,
    records: { ...manifest.records, photos: Object.fromEntries(photos) },
    notes: manifest.notes.map((note) => renewed(note, noteFile(note))),
  };
}
