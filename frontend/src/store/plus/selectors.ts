import { createSelector } from "@reduxjs/toolkit";
import { millisecondsInDay } from "date-fns/constants";

import {
  type Allowance,
  allowanceFor,
  datesWithinLimit,
  withinLimit,
} from "@/domain/plus/allowance";
import { entitlementAt, overdueRenewal, plusExpectedUntil } from "@/domain/plus/entitlement";
import { DEFAULT_PREFERENCES } from "@/domain/records/read";

import { selectFlags, selectNow, selectToday } from "../phone/slice";
import {
  selectCounter,
  selectOwnDates,
  selectPhotos,
  selectPreferences,
  selectSelf,
} from "../records/selectors";
import { selectPartner } from "../sharing/selectors";
import type { State } from "../types";

/** The App Store drops a request after a day, and tells the app nothing of that or of a refusal. */
const APPROVAL_MS = millisecondsInDay;

export const selectEntitlement = createSelector(
  [selectNow, selectSelf, selectPartner],
  entitlementAt,
);
export const selectPlusExpectedUntil = createSelector(
  [selectSelf, selectPartner],
  plusExpectedUntil,
);

export const selectHasPlus = (state: State): boolean => selectEntitlement(state) !== null;
export const selectAllowance = (state: State): Allowance => allowanceFor(selectHasPlus(state));

export const selectAccentName = (state: State): string =>
  (selectAllowance(state).accents ? selectPreferences(state) : DEFAULT_PREFERENCES).accent;

/** It rides out a late renewal, since iOS announces each change of icon with an alert. */
export function selectAppIconName(state: State): string {
  const { appIcons } = allowanceFor(selectPlusExpectedUntil(state) > selectNow(state));
  return (appIcons ? selectPreferences(state) : DEFAULT_PREFERENCES).appIcon;
}

export const selectIsPeriodOver = (state: State): boolean =>
  (selectSelf(state).purchase?.expiresAt ?? Infinity) <= selectNow(state);

/** When the partner's plan was due to renew, while their phone has not said whether it did. */
export const selectPartnerRenewalDue = createSelector([selectNow, selectPartner], overdueRenewal);

export const selectIsAwaitingApproval = (state: State): boolean =>
  selectNow(state) < (selectFlags(state).purchasePending ?? -Infinity) + APPROVAL_MS;

/** The photo on Home and on cards, and the one that stays on the widget without Plus. */
export const selectActivePhoto = createSelector(
  [selectPhotos, selectCounter],
  (photos, counter) => withinLimit(photos, 1, counter?.activePhotoId ?? null)[0] ?? null,
);

export const selectActiveDates = createSelector(
  [selectOwnDates, selectAllowance, selectCounter, selectToday],
  (dates, { ownDates }, counter, today) =>
    datesWithinLimit(dates, ownDates, counter?.activeDateId ?? null, today),
);
