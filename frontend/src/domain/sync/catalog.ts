import { type Day, type Instant, isDay } from "../calendar";
import { indexFormat } from "./cloudIndex";
import type { UndeliveredNote } from "../notes/delivery";
import { withinLimit } from "../plus/allowance";
import { latestStampIn, type Ledger } from "../records/ledger";
import { type MemberId, ONLY, type Photo } from "../records/model";
import { exists, readAll, readCounter } from "../records/read";
import { isName, isPlainObject } from "../records/shape";
import { instantOf } from "../records/stamp";
import { formerPartnerIn } from "../sharing/carryOver";
import { KEYRING, type Keyring } from "../sharing/pairingState";

/** One person's copy of a counter. */
export interface CopyIds {
  /** The same on each of this person's phones, and in their cloud. Two copies never merge. */
  copyId: string;
  /** The same on both partners' phones. */
  counterId: string;
  memberId: MemberId;
}

/** Enough of a counter to recognise it without opening it. */
export interface CounterSummary {
  startDate: Day;
  label: string;
  /** Null if it was never shared, and empty if the partner's name is unknown. */
  partnerName: string | null;
  photoId: string | null;
  /** `notes` is null where they haven't been counted. */
  counts: { photos: number; dates: number; notes: number | null };
  savedAt: Instant;
}

export interface CatalogEntry extends CopyIds {
  /** Null while the counter's own record is damaged. */
  summary: CounterSummary | null;
  undelivered: UndeliveredNote[];
}

/** The header of the private space's index: with the chunks, all that a new phone needs. */
export interface Catalog {
  current: CatalogEntry | null;
  earlier: CatalogEntry[];
  keyring: Keyring;
  freeMediaNotes: string[];
}

export const PRIVATE_INDEX = indexFormat<Catalog>(
  ({ current, earlier, keyring, freeMediaNotes }) =>
    (current === null || isEntry(current)) &&
    Array.isArray(earlier) &&
    earlier.every(isEntry) &&
    KEYRING.isValid(keyring) &&
    Array.isArray(freeMediaNotes),
);

export function hasCopyIds(value: unknown): value is CopyIds & Record<string, unknown> {
  return isPlainObject(value) && [value.copyId, value.counterId, value.memberId].every(isName);
}

/** Null if the counter's own record is missing. */
export function summarizeCounter(ledger: Ledger, memberId: MemberId): CounterSummary | null {
  const counter = readCounter(ledger.counter?.[ONLY]);
  if (!counter) return null;
  const photos = readAll<Photo>(ledger.photos).sort((a, b) => a.order - b.order);
  return {
    startDate: counter.startDate,
    label: counter.label,
    partnerName: formerPartnerIn(ledger, memberId)?.nickname ?? null,
    photoId: withinLimit(photos, 1, counter.activePhotoId)[0]?.id ?? null,
    counts: {
      photos: photos.length,
      dates: Object.values(ledger.dates ?? {}).filter(exists).length,
      notes: null,
    },
    savedAt: instantOf(latestStampIn(ledger)),
  };
}

/** What a restore would bring: the counter in use, or else the one that was being joined. */
export function counterOnOffer({ current, keyring: { pairing } }: Catalog): CounterSummary | null {
  if (current || pairing.stage !== "joining") return current?.summary ?? null;
  const { startDate, nickname } = pairing.preview;
  const counts = { photos: 0, dates: 0, notes: 0 };
  return { startDate, label: "", partnerName: nickname, photoId: null, counts, savedAt: 0 };
}

export function isEmptyCatalog({ current, keyring }: Catalog): boolean {
  return current === null && keyring.pairing.stage !== "joining";
}

function isEntry(value: unknown): boolean {
  if (!hasCopyIds(value) || !Array.isArray(value.undelivered)) return false;
  const { summary } = value;
  return summary === null || (isPlainObject(summary) && isDay(summary.startDate));
}
