import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Day, Instant, TimeZone } from "@/domain/calendar";
import type { NotificationPermission } from "@/services/Notifications";

/** What this phone remembers for itself, outside any counter. None is synced or exported. */
export const FLAGS = [
  "appLock",
  "counterStarted",
  "pairingBegun",
  "notificationsOffered",
  "widgetOffered",
  "inviteOffered",
  "purchasePending",
  "renewalAsked",
] as const;

export type Flag = (typeof FLAGS)[number];

/** When each flag was set. */
export type Flags = Partial<Record<Flag, Instant>>;

interface PhoneState {
  /** At most a minute old. */
  now: Instant;
  today: Day;
  timeZone: TimeZone;
  locale: string;
  onScreen: boolean;
  online: boolean;
  notifications: NotificationPermission;
  flags: Flags;
}

const initialState: PhoneState = {
  now: 0,
  today: "1970-01-01",
  timeZone: "UTC",
  locale: "en",
  onScreen: false,
  online: true,
  notifications: "unasked",
  flags: {},
};

export const phoneSlice = createSlice({
  name: "phone",
  initialState,
  reducers: {
    phoneChanged(state, { payload }: PayloadAction<Partial<PhoneState>>) {
      Object.assign(state, payload);
    },
    flagsChanged(state, { payload }: PayloadAction<Flags>) {
      Object.assign(state.flags, payload);
    },
  },
  selectors: {
    selectNow: (state) => state.now,
    selectToday: (state) => state.today,
    selectTimeZone: (state) => state.timeZone,
    selectLocale: (state) => state.locale,
    selectIsOnScreen: (state) => state.onScreen,
    selectIsOnline: (state) => state.online,
    selectNotificationPermission: (state) => state.notifications,
    selectFlags: (state) => state.flags,
    selectHasFlag: (state, flag: Flag) => state.flags[flag] !== undefined,
  },
});

export const { phoneChanged, flagsChanged } = phoneSlice.actions;
export const {
  selectNow,
  selectToday,
  selectTimeZone,
  selectLocale,
  selectIsOnScreen,
  selectIsOnline,
  selectNotificationPermission,
  selectFlags,
  selectHasFlag,
} = phoneSlice.selectors;
