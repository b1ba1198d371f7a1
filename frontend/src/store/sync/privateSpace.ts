import { pack, unlessDamaged, unpack } from "@/domain/envelope";
import { digest } from "@/domain/sync/digest";
import type { Seat } from "@/domain/sync/seat";

import { mirrorNotes, takeMirroredNotes } from "../notes/syncSteps";
import { selectRoot } from "../records/selectors";
import { exportKeys, recoverKeys } from "../sharing/keys";
import type { Thunk } from "../types";
import type { CloudFolder } from "./CloudFolder";
import { exchangeCounter } from "./counter";
import { eachDespiteFailure, isFullCloud } from "./eachDespiteFailure";
import { cloudName, type OpenFolder, type Place } from "./OpenFolder";
import { downloadPhotos } from "./photos";
import { EVERYTHING } from "./records";
import { publishSpareSeat, writeSeat } from "./seat";
import { type Round, visitSpace } from "./visit";

const KEYS_ITEM = "keys";

/** The cloud account guards this space. Its keys could only be kept beside it, so nothing is sealed. */
export function privatePlace(counterId: string, account = ""): Place {
  return {
    id: `${account}/${counterId}`,
    own: { space: "private", author: counterId },
    partner: null,
    wrapping: { edition: "plain", close: async (bytes) => bytes, open: async (bytes) => bytes },
  };
}

export function syncPrivateSpace(place: Place, seat: Seat | null, round: Round): Thunk {
  /** The seat moves to a counter only once the cloud holds its records. The old one goes after. */
  function moveSeat(folder: OpenFolder): Thunk {
    return async (dispatch, getState) => {
      round.assertCurrent();
      // If an earlier move was cut short, only this phone still knows which counter it left.
      const left = [seat, selectRoot(getState()).setAside].map((old) => old?.counterId);
      await dispatch(writeSeat(seat));
      for (const counterId of folder.authors) {
        if (counterId !== place.own.author && left.includes(counterId))
          await dispatch(removeCounter(counterId));
      }
      await dispatch(publishSpareSeat(folder));
    };
  }

  function exchange(folder: OpenFolder): Thunk {
    return async (dispatch) => {
      try {
        // First, so that keys to a past partner never sit beside what was written since.
        await dispatch(exchangeKeys(folder));
        await eachDespiteFailure(
          () => dispatch(exchangeCounter(folder, EVERYTHING, moveSeat(folder))),
          () => dispatch(mirrorNotes(folder)),
        );
      } catch (error) {
        if (isFullCloud(error)) await dispatch(takePhotosAndNotes(folder));
        throw error;
      }
    };
  }

  return (dispatch) =>
    dispatch(visitSpace("private", place, round, (folder) => dispatch(exchange(folder))));
}

/** Writes nothing to the cloud, so it works on a full one. */
export function takePhotosAndNotes(folder: CloudFolder): Thunk {
  return async (dispatch) => {
    await dispatch(downloadPhotos(folder));
    await dispatch(takeMirroredNotes(folder));
  };
}

/** Null if there are none, or they are damaged. */
export function readKeys(folder: CloudFolder): Thunk<Promise<string | null>> {
  return async (_, __, { log }) => {
    const bytes = await folder.fetch(KEYS_ITEM);
    return unlessDamaged(
      () => bytes && unpack(bytes, (value) => typeof value === "string"),
      (error) => log.error("The cloud's keys are damaged", error),
    );
  };
}

export function removeCounter(counterId: string): Thunk {
  return removePrivateItems((name) => name.startsWith(cloudName({ author: counterId }, "")));
}

export function removePrivateItems(matches: (name: string) => boolean): Thunk {
  return async (_, __, { cloud }) => {
    for (const { name } of await cloud.list("private")) {
      if (matches(name)) await cloud.remove("private", name);
    }
  };
}

/** Publishes the keychain's keys or, if it has lost them, takes them back. */
function exchangeKeys(folder: CloudFolder): Thunk {
  return async (dispatch) => {
    const keys = dispatch(exportKeys());
    if (keys) return folder.publish(KEYS_ITEM, digest(keys), async () => pack(keys));
    const kept = await dispatch(readKeys(folder));
    if (kept) await dispatch(recoverKeys(kept));
  };
}
