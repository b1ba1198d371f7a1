import type { Instant, TimeZone } from "@/domain/calendar";
import type { PhonePlatform } from "@/services/Device";
import type { Alert, NotificationPermission, ScheduledAlert } from "@/services/Notifications";
import type { Push, PushOutcome } from "@/services/PushGateway";

import type { Watched } from "./Watched";
import { type Account, NEW_ACCOUNT } from "../billing/account";
import type { StoreAnswer } from "../billing/FakeStoreKit";
import type { CloudCondition } from "../cloud/withConditions";

export type Album = "saved" | "shared";
export type Answer = "granted" | "denied";
export type Screen = "app" | "home" | "lock" | "standby";

/** What the phone's owner, or fate, decides. */
export interface PhoneSettings {
  platform: PhonePlatform;
  /** Gives the screen a status bar and a home bar, which the app must stay clear of. */
  notch: boolean;
  locale: string;
  timeZone: TimeZone;
  /** How far this phone's clock is ahead of the true time, in milliseconds. */
  clockSkew: number;
  online: boolean;
  cloud: CloudCondition;
  cloudAccount: string;
  /** How long each cloud call takes, in milliseconds. */
  cloudLatency: number;
  notifications: NotificationPermission;
  /** What the user says when the app asks to notify. */
  notificationPrompt: Answer;
  photoAccess: Answer;
  cameraAccess: Answer;
  screenLock: "none" | "unlocks" | "refuses";
  storeAnswer: StoreAnswer;
  /** What becomes of the pushes that this phone asks for. */
  pushOutcome: PushOutcome;
  /** Whether an iPhone wakes the app for a silent push, which it is free not to do. */
  wakesForPush: boolean;
  /** Whether an Android phone has Play services, or another app that delivers pushes. */
  pushDistributor: boolean;
  /** Notes still reach the partner, but this phone never hears that they did. */
  dropAcks: boolean;
  diskFull: boolean;
  /** The text of the QR code in front of the camera. */
  cameraSees: string | null;
}

/** A passive alert makes no sound, and leaves the screen dark. */
export type ShownAlert = Alert & { passive?: boolean };
export type TimedAlert = ScheduledAlert & { at: Instant };

/** What the app has asked of the phone, oldest first. */
interface PhoneHistory {
  firedReminders: TimedAlert[];
  pushesSent: Push[];
  ratingRequests: Instant[];
  widgetReloads: Instant[];
  keptImages: Album[];
  sharedTexts: string[];
  /** The phone's settings appear as `app-settings:`. */
  openedLinks: string[];
  haptics: string[];
  errors: string[];
}

/** All that the pretend operating system remembers. It is plain JSON. */
export interface SystemState extends PhoneSettings, PhoneHistory {
  id: string;
  screen: Screen;
  /** True from launch until the app is closed, also while it is in the background. */
  appOpen: boolean;
  appIcon: string | null;
  hiddenFromAppSwitcher: boolean;
  keychain: Record<string, string>;
  storeAccount: Account;
  scheduled: TimedAlert[];
  /** The notifications that are showing. */
  alerts: ShownAlert[];
  /** The route of a tapped notification that the app has yet to take. */
  tappedRoute: string | null;
  /** Null unless the app is registered for pushes. */
  pushToken: string | null;
  /** How often the app has unregistered. */
  pushGeneration: number;
  /** What the push service keeps while the phone is offline: for an iPhone, only the last push. */
  waitingPushes: Push[];
}

export type System = Watched<SystemState>;

export function newSystemState(id: string): SystemState {
  return {
    id,
    platform: "ios",
    notch: false,
    locale: "en-US",
    timeZone: "UTC",
    clockSkew: 0,
    online: true,
    cloud: "on",
    cloudAccount: id,
    cloudLatency: 3,
    notifications: "unasked",
    notificationPrompt: "granted",
    photoAccess: "granted",
    cameraAccess: "granted",
    screenLock: "unlocks",
    storeAnswer: "succeed",
    pushOutcome: "sent",
    wakesForPush: false,
    pushDistributor: true,
    dropAcks: false,
    diskFull: false,
    cameraSees: null,
    screen: "app",
    appOpen: true,
    appIcon: null,
    hiddenFromAppSwitcher: false,
    keychain: {},
    storeAccount: NEW_ACCOUNT,
    scheduled: [],
    alerts: [],
    tappedRoute: null,
    pushToken: null,
    pushGeneration: 0,
    waitingPushes: [],
    firedReminders: [],
    pushesSent: [],
    ratingRequests: [],
    widgetReloads: [],
    keptImages: [],
    sharedTexts: [],
    openedLinks: [],
    haptics: [],
    errors: [],
  };
}

const HISTORY_LIMIT = 500;

export function remember<List extends keyof PhoneHistory>(
  system: System,
  list: List,
  entry: PhoneHistory[List][number],
): void {
  system.set({ [list]: [...system.get()[list], entry].slice(-HISTORY_LIMIT) });
}
