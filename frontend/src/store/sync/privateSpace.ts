import { pack, unpack } from "@/domain/envelope";
import { digest } from "@/domain/sync/digest";
import type { Seat } from "@/domain/sync/seat";

import { mirrorNotes } from "../notes/syncSteps";
import { exportKeys } from "../sharing/keys";
import type { Thunk } from "../types";
import type { CloudFolder } from "./CloudFolder";
import { exchangeCounter } from "./counter";
import { cloudName, type Place } from "./OpenFolder";
import { EVERYTHING } from "./records";
import { writeSeat } from "./seat";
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
  return (dispatch) =>
    dispatch(
      visitSpace("private", place, round, async (folder) => {
        const keys = await dispatch(exportKeys());
        if (keys === null) await folder.remove(KEYS_ITEM);
        else await folder.publish(KEYS_ITEM, digest(keys), async () => pack(keys));
        await dispatch(exchangeCounter(folder, EVERYTHING));

        // The seat moves to a counter only once the cloud holds it, and the old one goes after.
        round.assertCurrent();
        await dispatch(writeSeat(seat));
        if (seat && seat.counterId !== place.own.author)
          await dispatch(removeCounter(seat.counterId));
        await dispatch(mirrorNotes(folder));
      }),
    );
}

export async function readKeys(folder: CloudFolder): Promise<string | null> {
  let keys: string | null = null;
  await folder.takeChanged(KEYS_ITEM, async (bytes) => {
    keys = unpack(bytes, (value) => typeof value === "string");
  });
  return keys;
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
