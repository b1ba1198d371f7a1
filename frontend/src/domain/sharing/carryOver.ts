import type { Day, Instant } from "../calendar";
import { withinLimit } from "../plus/allowance";
import { type Changes, stampChanges } from "../records/changes";
import { entriesOf, isBlank, type Ledger, ledgerOf, type Table, valuesOf } from "../records/ledger";
import { merge } from "../records/merge";
import {
  type Counter,
  type Member,
  type MemberId,
  ONLY,
  type OwnDate,
  PERSONAL_TABLES,
  type Photo,
} from "../records/model";
import { exists, readAll, readCounter, readMember, readWidgetConfig } from "../records/read";
import type { Stamp } from "../records/stamp";

/** Photos and dates that a person has picked, by id. */
export interface Picks {
  photos: string[];
  dates: string[];
}

/** What a person chooses to take from their counter into a new pairing. */
export interface Belongings extends Picks {
  /** Null leaves the start date as it is found. */
  startDate: Day | null;
}

export interface Move {
  from: { ledger: Ledger; memberId: MemberId };
  into: { ledger: Ledger; memberId: MemberId };
  nickname: string;
  belongings: Belongings;
}

/** The member that this counter was last shared with, if there was one. */
export function formerPartnerIn(ledger: Ledger, selfId: MemberId): Member | null {
  // A counter from a backup may name the partner only as the one who added something.
  const added = [ledger.photos, ledger.dates, ledger.memories].flatMap((table = {}) =>
    Object.values(table),
  );
  const ids = [
    ...Object.entries(ledger.members ?? {}).flatMap(([id, row]) => (isBlank(row) ? [] : id)),
    ...added.map((row) => row.fields.addedBy?.[1]),
  ];
  const id = ids.find((each): each is MemberId => typeof each === "string" && each !== selfId);
  return id ? readMember(id, ledger.members?.[id]) : null;
}

/** What is ticked before a person picks: only what is known to be their own. */
export function ownIdsAmong(
  items: readonly { id: string; addedBy?: MemberId }[],
  selfId: MemberId,
  wasShared: boolean,
): string[] {
  // A date from format 1 doesn't say who added it.
  return items
    .filter(({ addedBy }) => (addedBy ? addedBy === selfId : !wasShared))
    .map(({ id }) => id);
}

/** A new counter that looks like the old one, without a word that was written for someone else. */
export function blankCounterLike(old: Ledger, now: Instant, stamp: Stamp): Ledger {
  const { countFormat, firstDayIsOne, startDate } = readCounter(old.counter?.[ONLY]) ?? {};
  const { style, font, filter } = readWidgetConfig(old.widget?.[ONLY]);
  const counter = { countFormat, firstDayIsOne, startDate, createdAt: now };
  return stampChanges(
    {},
    { counter: { [ONLY]: counter }, widget: { [ONLY]: { style, font, filter } } },
    stamp,
  );
}

/** Only what is brought is stamped anew, so nothing else can overrule the counter it arrives in. */
export function carryOver({ from, into, nickname, belongings }: Move, stamp: Stamp): Ledger {
  const counter = readCounter(into.ledger.counter?.[ONLY]);
  const ownCounter = readCounter(from.ledger.counter?.[ONLY]);
  const photosThere = readAll<Photo>(into.ledger.photos).sort(byOrder);
  const datesThere = readAll<OwnDate>(into.ledger.dates);
  const photos = picked<Photo>(belongings.photos, from.ledger.photos, into.ledger.photos);
  const dates = picked<OwnDate>(belongings.dates, from.ledger.dates, into.ledger.dates);
  const lastOrder = photosThere.at(-1)?.order ?? 0;
  const addedBy = into.memberId;

  const edits: Partial<Counter> = {};
  if (belongings.startDate && belongings.startDate !== counter?.startDate) {
    edits.startDate = belongings.startDate;
    edits.startDateSetBy = into.memberId;
  }
  if (photos.length > 0) {
    edits.activePhotoId =
      activeId(photosThere, counter?.activePhotoId) ?? activeId(photos, ownCounter?.activePhotoId);
  }
  if (dates.length > 0) {
    edits.activeDateId =
      activeId(datesThere, counter?.activeDateId) ?? activeId(dates, ownCounter?.activeDateId);
  }

  const self = valuesOf(from.ledger.members?.[from.memberId]);
  const changes: Changes = {
    counter: { [ONLY]: edits },
    // Showing one's time zone is a choice made for one partner.
    members: { [into.memberId]: { ...self, nickname, timeZone: null, confirmedPairing: null } },
    photos: Object.fromEntries(
      photos
        .sort(byOrder)
        .map(({ id, ...photo }, index) => [
          id,
          { ...photo, addedBy, order: lastOrder + 1 + index },
        ]),
    ),
    dates: Object.fromEntries(dates.map(({ id, ...date }) => [id, { ...date, addedBy }])),
    // Reminders that were silenced after a parting ring again for someone new.
    preferences: formerPartnerIn(from.ledger, from.memberId) ? { [ONLY]: { quiet: false } } : {},
  };
  const personal = entriesOf(from.ledger).filter(([table]) => PERSONAL_TABLES.includes(table));
  const base = merge(into.ledger, ledgerOf(personal));
  return merge(base, stampChanges(base, changes, stamp));
}

function byOrder(a: Photo, b: Photo): number {
  return a.order - b.order;
}

function picked<Item extends Photo | OwnDate>(ids: string[], ours?: Table, theirs?: Table): Item[] {
  return readAll<Item>(ours).filter(({ id }) => ids.includes(id) && !exists(theirs?.[id]));
}

function activeId(items: { id: string }[], chosenId: string | null = null): string | undefined {
  return withinLimit(items, 1, chosenId)[0]?.id;
}
