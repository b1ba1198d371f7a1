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

/** What a person chooses to take from their counter into a new pairing. */
export interface Belongings {
  /** Null leaves the start date as it is found. */
  startDate: Day | null;
  photos: boolean;
  dates: boolean;
}

export interface Move {
  from: { ledger: Ledger; memberId: MemberId };
  into: { ledger: Ledger; memberId: MemberId };
  nickname: string;
  belongings: Belongings;
}

/** The member that this counter was last shared with, if there was one. */
export function formerPartnerIn(ledger: Ledger, selfId: MemberId): Member | null {
  // A counter from a backup may name the partner only as the one who added a photo.
  const ids = [
    ...Object.entries(ledger.members ?? {}).flatMap(([id, row]) => (isBlank(row) ? [] : id)),
    ...readAll<Photo>(ledger.photos).map(({ addedBy }) => addedBy),
  ];
  const id = ids.find((memberId) => memberId !== selfId);
  return id ? readMember(id, ledger.members?.[id]) : null;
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
  const photos = belongings.photos ? missing<Photo>(from.ledger.photos, into.ledger.photos) : [];
  const dates = belongings.dates ? missing<OwnDate>(from.ledger.dates, into.ledger.dates) : [];
  const lastOrder = photosThere.at(-1)?.order ?? 0;

  const edits: Partial<Counter> = {};
  if (belongings.startDate && belongings.startDate !== counter?.startDate) {
    edits.startDate = belongings.startDate;
    edits.startDateSetBy = into.memberId;
  }
  if (photos.length > 0) {
    edits.activePhotoId =
      activeId(photosThere, counter?.activePhotoId) ?? ownCounter?.activePhotoId;
  }
  if (dates.length > 0) {
    edits.activeDateId = activeId(datesThere, counter?.activeDateId) ?? ownCounter?.activeDateId;
  }

  const self = valuesOf(from.ledger.members?.[from.memberId]);
  const changes: Changes = {
    counter: { [ONLY]: edits },
    // Showing one's time zone is a choice made for one partner.
    members: { [into.memberId]: { ...self, nickname, timeZone: null } },
    photos: Object.fromEntries(
      photos
        .sort(byOrder)
        .map(({ id, ...photo }, index) => [
          id,
          { ...photo, addedBy: into.memberId, order: lastOrder + 1 + index },
        ]),
    ),
    dates: Object.fromEntries(dates.map(({ id, ...date }) => [id, date])),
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

function missing<Item extends Photo | OwnDate>(ours?: Table, theirs?: Table): Item[] {
  return readAll<Item>(ours).filter(({ id }) => !exists(theirs?.[id]));
}

function activeId(items: { id: string }[], chosenId: string | null = null): string | undefined {
  return withinLimit(items, 1, chosenId)[0]?.id;
}
