import { stampChanges } from "@/domain/records/changes";
import { type Counter, ONLY } from "@/domain/records/model";
import { photoFile } from "@/domain/records/photoFile";
import type { CounterSummary } from "@/domain/sync/catalog";

import { requireUnattached, translateErrors } from "./guards";
import { newIdentity, summarizeCopy, switchTo } from "../counters/copies";
import { changeRoot } from "../records/root";
import { selectIdentity } from "../records/selectors";
import { editCounter, mergeRecords, nextStamp } from "../records/thunks";
import { storageOf } from "../storage/CounterStorage";
import type { Identity } from "../storage/root";
import { closeInvite } from "../sync/pairing/inviteReply";
import { endSharing, freezeAllOwed } from "../sync/pairing/leave";
import { withSyncPaused } from "../sync/syncNow";
import type { Thunk } from "../types";

/** A counter as a list shows it. */
export interface CounterPreview {
  /** Null if it can't be read. */
  summary: CounterSummary | null;
  photoUri: string | null;
}

export function startCounter(fields: Pick<Counter, "startDate"> & Partial<Counter>): Thunk {
  return withSyncPaused(async (dispatch, getState, extra) => {
    const counter = { ...fields, createdAt: extra.clock.now() };
    // A copy whose counter record was damaged still holds photos, dates and notes.
    if (selectIdentity(getState())) return dispatch(editCounter(counter));

    const copy = newIdentity(extra.random, "");
    const ledger = stampChanges({}, { counter: { [ONLY]: counter } }, dispatch(nextStamp()));
    await dispatch(mergeRecords(storageOf(extra, copy.storageId), () => ledger));
    await dispatch(switchTo(copy));
  });
}

export function previewCounter(copy: Identity): Thunk<Promise<CounterPreview>> {
  return async (dispatch, _, extra) => {
    const summary = await dispatch(summarizeCopy(copy));
    const { files } = storageOf(extra, copy.storageId);
    return {
      summary,
      photoUri: summary?.photoId ? await files.uri(photoFile(summary.photoId)) : null,
    };
  };
}

/** The counter in use becomes an earlier one. An open invite is to that counter, so it ends first. */
export function bringBackCounter(copy: Identity): Thunk {
  const bringBack: Thunk = async (dispatch) => {
    await dispatch(closeInvite());
    dispatch(requireUnattached());
    await dispatch(switchTo(copy));
    await dispatch(endSharing("self"));
  };
  return translateErrors(withSyncPaused(bringBack));
}

export function deleteEarlierCounter({ copyId }: Identity): Thunk {
  return withSyncPaused(async (dispatch) => {
    await dispatch(freezeAllOwed());
    await dispatch(
      changeRoot(({ earlier }) => ({ earlier: earlier.filter((copy) => copy.copyId !== copyId) })),
    );
  });
}
