import { DamagedData, unlessDamaged } from "@/domain/envelope";
import { Problem } from "@/domain/Problem";
import { adoptKeyring } from "@/domain/sharing/adoptKeyring";
import { isEmptyCatalog } from "@/domain/sync/catalog";
import { msg } from "@/locales";

import { translateErrors } from "./guards";
import { previewImage } from "../counters/photoFiles";
import { format1ImageId } from "../migrations/privateSpace";
import { showNotice } from "../notices/thunks";
import type { OnProgress } from "../progress";
import { setDeviceRole } from "../records/root";
import { nextStamp } from "../records/thunks";
import { imageItem } from "../replication/ImageQueue";
import type { Round } from "../replication/Round";
import { changeKeyring } from "../sharing/keyring";
import { newClaim } from "../sync/activeDevice";
import { adoptCatalog, UNREADABLE_COPY } from "../sync/adoptCatalog";
import {
  findCloudCopy,
  holdsWholeCopy,
  isIndex,
  lastWriterOf,
  privateFolder,
} from "../sync/cloudCopy";
import { selectSyncOutcome, syncEnded } from "../sync/slice";
import { openRound, syncNow, withSyncPaused } from "../sync/syncNow";
import type { Thunk } from "../types";

/**
 * Makes this the person's active phone, with all that their cloud holds. It can be cancelled until
 * the counter shows. From then on each sync carries it further, whatever becomes of this call.
 */
export function restoreFromCloud(onProgress?: OnProgress): Thunk {
  return takeOver(
    (round) => async (dispatch) => {
      const copy = await findCloudCopy(round).catch((error: unknown) => {
        throw error instanceof DamagedData ? new Problem(UNREADABLE_COPY) : error;
      });
      if (copy)
        await dispatch(adoptCatalog(round, copy, dispatch(newClaim("restore", copy.writer))));
      else await dispatch(setDeviceRole(round.account, undefined));
    },
    onProgress,
  );
}

/** Puts this phone's counters in the cloud. The one there stays until they are whole, and its partner is told. */
export function replaceCloudCounter(): Thunk {
  return takeOver((round) => async (dispatch) => {
    const copy = await unlessDamaged(() => findCloudCopy(round), round.onSkipped);
    await dispatch(setDeviceRole(round.account, dispatch(newClaim("replace", copy?.writer))));
    const situation = { account: round.account, at: dispatch(nextStamp()), keepsOwn: true };
    if (copy)
      await dispatch(changeKeyring((ours) => adoptKeyring(ours, copy.catalog.keyring, situation)));
  });
}

/** For a phone whose counter isn't in this cloud, once its owner has said that they want it there. */
export function uploadAgain(): Thunk {
  return takeOver((round) => async (dispatch) => {
    const copy = await unlessDamaged(() => findCloudCopy(round), round.onSkipped);
    // Another phone may have saved a counter there since, which the next sync then offers.
    const isTaken =
      copy && !isEmptyCatalog(copy.catalog) && (copy.format1 ?? (await holdsWholeCopy(round)));
    const hasRemains = (await privateFolder(round).list()).some(isIndex);
    const claim = dispatch(
      newClaim(hasRemains ? "replace" : "first", await lastWriterOf(round, copy)),
    );
    await dispatch(setDeviceRole(round.account, isTaken ? undefined : claim));
  });
}

export function turnOnCloud(): Thunk {
  return async (dispatch, _, { cloud }) => {
    await cloud.turnOn();
    await dispatch(syncNow());
  };
}

export function changeCloudAccount(): Thunk {
  return withSyncPaused(async (_, __, { cloud }) => cloud.chooseAccount?.());
}

/** For a phone with no counter, turning the cloud on if it must. One that it finds is then offered. */
export function lookForCounter(): Thunk {
  return async (dispatch, getState, { cloud }) => {
    await dispatch(selectSyncOutcome(getState()).status === "off" ? turnOnCloud() : syncNow());
    const { status } = selectSyncOutcome(getState());
    if (status === "off" || status === "other_counter") return;
    if (status !== "synced")
      throw new Problem(
        msg("Couldn't reach {cloud}. Check your connection.", { cloud: cloud.name }),
      );
    dispatch(
      showNotice("info", msg("There's no counter in this {cloud} yet.", { cloud: cloud.name })),
    );
  };
}

/** The address of a photo of the counter in the cloud, fetched only to be shown. Null if it isn't there. */
export function fetchCloudPhoto(photoId: string): Thunk<Promise<string | null>> {
  return async (dispatch, _, { cloud }) => {
    const folder = privateFolder({ cloud });
    const isPhoto = (name: string): boolean =>
      name === imageItem(folder, photoId).name || format1ImageId(name) === photoId;
    const item = (await folder.list()).find(({ name }) => isPhoto(name));
    return item ? dispatch(previewImage(photoId, () => folder.get(item))) : null;
  };
}

function takeOver(claim: (round: Round) => Thunk, onProgress?: OnProgress): Thunk {
  return translateErrors(async (dispatch) => {
    await dispatch(
      withSyncPaused(async () => {
        const round = await dispatch(
          openRound({ onProgress: (done, total) => onProgress?.(done / total) }),
        );
        await dispatch(claim(round));
        dispatch(syncEnded({ outcome: { status: "unknown" } }));
      }),
    );
    await dispatch(syncNow());
  });
}
