import type { Manifest } from "./manifest";
import type { Records } from "./records";
import { involves, type Note } from "../notes/note";
import { withinLimit } from "../plus/allowance";
import { type Changes, stampChanges, tombstone } from "../records/changes";
import { entriesOf, type Ledger, ledgerOf, valuesOf } from "../records/ledger";
import { merge } from "../records/merge";
import { type MemberId, ONLY, type OwnDate, type Photo, type TableName } from "../records/model";
import { exists, readAll, readCounter, readPreferences } from "../records/read";
import type { Stamp } from "../records/stamp";

/** The phone that a backup arrives on. */
export interface Destination {
  ledger: Ledger;
  selfId: MemberId;
  partnerId: MemberId | null;
  newKey: () => string;
}

/** The id that stands for this person in a backup. In their partner's, they are still themselves. */
export function ownIdIn({ memberId, records, notes }: Manifest, selfId: MemberId): MemberId {
  const isNamed = selfId in records.members || notes.some((note) => involves(note, selfId));
  return isNamed ? selfId : memberId;
}

/** Buries every record the phone has and stamps the backup's after that, so no sync can undo it. */
export function replacedLedger(
  manifest: Manifest,
  { ledger, selfId, newKey }: Destination,
  nextStamp: () => Stamp,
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

  const gone = tombstone(nextStamp());
  const buried = ledgerOf(entriesOf(ledger).map(([table, id]) => [table, id, gone]));
  return merge(buried, stampChanges({}, changes, nextStamp()));
}

/** Only adds: the photo and the date in use stay in use, and no field of the partner's changes. */
export function missingRecords(
  { records }: Manifest,
  destination: Destination,
): Required<Pick<Changes, "photos" | "dates" | "cards" | "counter">> {
  const { ledger, selfId, partnerId, newKey } = destination;
  const lacking = <Name extends TableName>(table: Name): [string, Records[Name][string]][] =>
    (Object.entries(records[table]) as [string, Records[Name][string]][]).filter(
      ([id]) => !exists(ledger[table]?.[id]),
    );

  const lastOrder = Math.max(0, ...readAll<Photo>(ledger.photos).map(({ order }) => order));
  const photos = lacking("photos")
    .sort(([, a], [, b]) => Number(a.order) - Number(b.order))
    .map(([id, photo], index) => {
      const addedBy = photo.addedBy === partnerId ? partnerId : selfId;
      return [id, { ...photo, addedBy, order: lastOrder + 1 + index, key: newKey() }] as const;
    });

  const dates = lacking("dates");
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
export function notesAsOwn(manifest: Manifest, { selfId, partnerId }: Destination): Note[] {
  const ownId = ownIdIn(manifest, selfId);
  // The partner's backup from before these two met holds notes meant for someone else.
  if (ownId === partnerId) return [];
  const now = (id: MemberId): MemberId => (id === ownId ? selfId : id);
  return manifest.notes.map(({ author, recipient, hearts, ...note }) => ({
    ...note,
    author: now(author),
    recipient: now(recipient),
    ...(hearts && { hearts: hearts.map((heart) => ({ ...heart, by: now(heart.by) })) }),
  }));
}
