import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Day, Instant, TimeZone } from "@/domain/calendar";
import type { NotificationPermission } from "@/services/Notifications";

interface PhoneState {
  /** At most a minute old. */
  now: Instant;
  today: Day;
  timeZone: TimeZone;
  locale: string;
  onScreen: boolean;
  online: boolean;
  notifications: NotificationPermission;
}

const initialState: PhoneState = {
  now: 0,
  today: "1970-01-01",
  timeZone: "UTC",
  locale: "en",
  onScreen: false,
  online: true,
  notifications: "unasked",
};

export const phoneSlice = createSlice({
  name: "phone",
  initialState,
  reducers: {
    phoneChanged(state, { payload }: PayloadAction<Partial<PhoneState>>) {
      Object.assign(state, payload);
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
  },
});

export const { phoneChanged } = phoneSlice.actions;
export const {
  selectNow,
  selectToday,
  selectTimeZone,
  selectLocale,
  selectIsOnScreen,
  selectIsOnline,
  selectNotificationPermission,
} = phoneSlice.selectors;
