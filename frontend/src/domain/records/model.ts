import type { Day, Instant, TimeZone } from "../calendar";
import type { Point } from "../geometry";
import type { Stamp } from "./stamp";

export const COUNT_FORMATS = ["days", "ymd"] as const;
export const DATE_KINDS = ["anniversary", "countdown", "milestone", "birthday"] as const;
export const PLANS = ["monthly", "yearly", "lifetime"] as const;

export type CountFormat = (typeof COUNT_FORMATS)[number];
export type DateKind = (typeof DATE_KINDS)[number];
export type Plan = (typeof PLANS)[number];

/** A person's id. It outlives their phone. */
export type MemberId = string;

export interface Counter {
  startDate: Day;
  startDateSetBy: MemberId | null;
  label: string;
  countFormat: CountFormat;
  firstDayIsOne: boolean;
  everyHundredDays: boolean;
  /** The photo and the own date that stay in use without Plus. */
  activePhotoId: string | null;
  activeDateId: string | null;
  createdAt: Instant;
}

/** Choices are plain names, so that one made in a newer release survives here. */
export interface WidgetConfig {
  style: string;
  font: string;
  caption: string;
  filter: string;
  rotation: boolean;
  collage: string;
  displayedDateId: string | null;
  /** The Countdown widget's date. With none, it follows the soonest occasion. */
  countdownDateId: string | null;
}

export interface Photo {
  id: string;
  addedBy: MemberId;
  order: number;
  width: number;
  height: number;
  /** What must stay in view when cropped, from 0 to 1 on each axis. */
  focus: Point;
  /** Seals the image in the shared space; base64. */
  key: string;
  /** Of the image. A photo from format 1 has none. */
  digest?: string;
  createdAt: Instant;
}

/** What one partner remembers of an occasion. It is never edited, only replaced. */
export interface Memory {
  id: string;
  addedBy: MemberId;
  /** A milestone's key or an own date's id. For a yearly date, the year follows a full stop. */
  occasionKey: string;
  /** The occasion's title and day, for when its date has been deleted. Never translated. */
  title: string;
  day: Day;
  text: string;
  photoId: string | null;
  createdAt: Instant;
}

/** Apart from the couple's photos, and on no widget. */
export type MemoryPhoto = Omit<Photo, "order">;

export interface OwnDate {
  id: string;
  title: string;
  date: Day;
  kind: DateKind;
  remindOnDay: boolean;
  remind7: boolean;
  remind3: boolean;
  /** A date from format 1 doesn't say. */
  addedBy?: MemberId;
  createdAt: Instant;
}

export interface Purchase {
  plan: Plan;
  /** Null for a lifetime plan. */
  expiresAt: Instant | null;
  willRenew: boolean;
  /** Left out unless this period is a free trial. */
  isTrial?: boolean;
  /** Left out unless a subscription goes on renewing beside this lifetime plan. */
  isStillSubscribed?: boolean;
}

export interface Member {
  id: MemberId;
  nickname: string;
  notificationsEnabled: boolean | null;
  lastSeen: Instant | null;
  pushToken: string | null;
  /** Null unless the member chose to share it. */
  timeZone: TimeZone | null;
  purchase: Purchase | null;
  /** Names the pairing in which this member said that the partner is the one they wrote to before. */
  confirmedPairing: string | null;
}

export interface Preferences {
  accent: string;
  appIcon: string;
  /** Minutes after local midnight. */
  reminderMinute: number;
  /** Silences every reminder and celebration. */
  quiet: boolean;
  hideNoteText: boolean;
  appLock: boolean;
  ratingAskedOn: Day | null;
  /** The newest of the partner's notes that has been read, and the day on which one last was. */
  lastReadNote: { stamp: Stamp; day: Day } | null;
  /** The partner whose pairing was last celebrated. */
  celebratedPartnerId: MemberId | null;
}

interface MilestoneSetting {
  /** The milestone's key, such as `d100`. */
  id: string;
  enabled: boolean;
}

export interface CardRecord {
  id: string;
  milestoneKey: string;
  style: string;
  accent?: string;
  /** What the user put on it: a stored photo, a line of their own and a hearted note. */
  photoId?: string | null;
  line?: string;
  noteId?: string | null;
  createdAt: Instant;
}

/** What a finished year added up to, kept because its photos can be deleted later. */
interface YearRecord {
  /** The year's first day. */
  id: Day;
  photosAdded: number;
}

export interface Tables {
  counter: Counter;
  widget: WidgetConfig;
  photos: Photo;
  dates: OwnDate;
  memories: Memory;
  memoryPhotos: MemoryPhoto;
  members: Member;
  preferences: Preferences;
  milestones: MilestoneSetting;
  cards: CardRecord;
  years: YearRecord;
}

export type TableName = keyof Tables;
export type Fields<Name extends TableName> = Omit<Tables[Name], "id">;

/** The id of the single record in `counter`, `widget` and `preferences`. */
export const ONLY = "only";

/** Each of these records has an image file. */
export const PHOTO_TABLES = ["photos", "memoryPhotos"] as const;

/** A record in these belongs to the member who added it. */
export const AUTHORED_TABLES: readonly string[] = ["memories", "memoryPhotos"];

/** These never reach the partner. */
export const PERSONAL_TABLES: readonly string[] = ["preferences", "milestones", "cards", "years"];
