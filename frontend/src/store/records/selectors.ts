import { createSelector } from "@reduxjs/toolkit";

import { type Ledger, type Row, type Table, valuesOf } from "@/domain/records/ledger";
import {
  type CardRecord,
  type MemberId,
  type Memory,
  type MemoryPhoto,
  ONLY,
  type OwnDate,
  type Photo,
  type TableName,
} from "@/domain/records/model";
import {
  readAll,
  readCounter,
  readMember,
  readPreferences,
  readWidgetConfig,
} from "@/domain/records/read";
import { type DeviceRole, mayWrite } from "@/domain/sync/activeDevice";
import type { Message } from "@/locales";

import type { Identity, Root } from "../storage/root";
import type { State } from "../types";

export const selectHasLaunched = (state: State): boolean => state.records.hasLaunched;
export const selectLaunchFailure = (state: State): Message | null => state.records.launchFailure;
export const selectRoot = (state: State): Root => state.records.root;
export const selectIdentity = (state: State): Identity | null => state.records.root.identity;
export const selectEarlierCounters = (state: State): Identity[] => selectRoot(state).earlier;
export const selectImagesArrived = (state: State): number => state.records.imagesArrived;
export const selectLedger = (state: State): Ledger => state.records.ledger;

/** Changes whenever the counter is replaced or erased. */
export const selectStorageId = (state: State): string | null =>
  selectIdentity(state)?.storageId ?? null;

/** What this phone is to the cloud account that it was last seen in. */
export function selectDeviceRole(state: State): DeviceRole | undefined {
  const { devices, account } = selectRoot(state);
  return account === null ? undefined : devices[account];
}

/** False once another phone has taken over, or the cloud's copy has gone, until the user decides. */
export function selectIsActiveDevice(state: State): boolean {
  const device = selectDeviceRole(state);
  if (device) return mayWrite(device);
  return !Object.values(selectRoot(state).devices).some((each) => each?.role === "replaced");
}

/** Empty while there is no counter. */
export const selectMemberId = (state: State): MemberId => selectIdentity(state)?.memberId ?? "";

export function selectDeviceId({ records }: State): string {
  if (records.deviceId === null) throw new Error("The app has not launched yet");
  return records.deviceId;
}

const table =
  (name: TableName) =>
  (state: State): Table | undefined =>
    selectLedger(state)[name];
const onlyRow =
  (name: TableName) =>
  (state: State): Row | undefined =>
    selectLedger(state)[name]?.[ONLY];

export const selectCounter = createSelector([onlyRow("counter")], readCounter);
export const selectWidgetConfig = createSelector([onlyRow("widget")], readWidgetConfig);
export const selectPreferences = createSelector([onlyRow("preferences")], readPreferences);

export const selectSelf = createSelector(
  [selectMemberId, (state: State) => selectLedger(state).members?.[selectMemberId(state)]],
  readMember,
);

/** Every saved photo in the couple's order, those over the free limit too. */
export const selectPhotos = createSelector([table("photos")], (photos) =>
  readAll<Photo>(photos).sort((a, b) => a.order - b.order),
);

export const selectOwnDates = createSelector([table("dates")], (dates) => readAll<OwnDate>(dates));
export const selectMemories = createSelector([table("memories")], readAll<Memory>);
export const selectMemoryPhotos = createSelector([table("memoryPhotos")], readAll<MemoryPhoto>);
export const selectCards = createSelector([table("cards")], (cards) => readAll<CardRecord>(cards));

/** The keys of the built-in milestones whose reminders are switched off. */
export const selectMutedMilestones = createSelector(
  [table("milestones")],
  (settings = {}): ReadonlySet<string> =>
    new Set(Object.keys(settings).filter((key) => valuesOf(settings[key]).enabled === false)),
);
