import { OFFERED_LABELS } from "../label";
import { type Row, type Table, valuesOf } from "./ledger";
import type { Counter, Fields, Member, Preferences, WidgetConfig } from "./model";

export const COUNTER_DEFAULTS: Omit<Counter, "startDate" | "createdAt"> = {
  startDateSetBy: null,
  label: OFFERED_LABELS[0],
  countFormat: "days",
  firstDayIsOne: false,
  everyHundredDays: false,
  activePhotoId: null,
  activeDateId: null,
};

export const DEFAULT_WIDGET: WidgetConfig = {
  style: "classic",
  font: "auto",
  caption: "",
  filter: "none",
  rotation: false,
  collage: "none",
  displayedDateId: null,
  countdownDateId: null,
};

export const DEFAULT_PREFERENCES: Preferences = {
  accent: "red",
  appIcon: "main",
  reminderMinute: 9 * 60,
  quiet: false,
  hideNoteText: false,
  appLock: false,
  ratingAskedOn: null,
  lastReadNote: null,
  celebratedPartnerId: null,
};

const MEMBER_DEFAULTS: Fields<"members"> = {
  nickname: "",
  notificationsEnabled: null,
  lastSeen: null,
  pushToken: null,
  timeZone: null,
  purchase: null,
  confirmedPairing: null,
};

/** Only making or restoring a record stamps `createdAt`, so a late edit can't undo a delete. */
export function exists(row: Row | undefined): row is Row {
  return row?.fields.createdAt !== undefined && !row.unusable?.includes("createdAt");
}

export function readCounter(row: Row | undefined): Counter | null {
  return exists(row) ? ({ ...COUNTER_DEFAULTS, ...valuesOf(row) } as Counter) : null;
}

export function readWidgetConfig(row: Row | undefined): WidgetConfig {
  return { ...DEFAULT_WIDGET, ...valuesOf(row) };
}

export function readPreferences(row: Row | undefined): Preferences {
  const chosen = valuesOf(row);
  // Until the user sets it, hiding the words of notes follows the app lock.
  return { ...DEFAULT_PREFERENCES, hideNoteText: chosen.appLock === true, ...chosen };
}

export function readMember(id: string, row: Row | undefined): Member {
  return { ...MEMBER_DEFAULTS, ...valuesOf(row), id };
}

/** The photos, dates or cards that exist, oldest first. */
export function readAll<Item extends { id: string; createdAt: number }>(table: Table = {}): Item[] {
  return Object.entries(table)
    .filter(([, row]) => exists(row))
    .map(([id, row]) => ({ ...valuesOf(row), id }) as Item)
    .sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
}
