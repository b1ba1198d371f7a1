// SLOT sharing
import type { Channel } from "@/domain/sharing/channel";

import type { Thunk } from "../types";
import { channelChanged } from "./slice";

/** Runs at launch, after the records are read and before anything reacts. */
export function loadSharing(): Thunk {
  return async (dispatch) => {
    dispatch(
      channelChanged(JSON.parse((await dispatch(exportKeys())) ?? "null") as Channel | null),
    );
  };
}

/** All that a new phone needs to go on sharing, for the private space. */
export function exportKeys(): Thunk<Promise<string | null>> {
  return (_, __, { secrets }) => secrets.read("sharing");
}

/** Takes over what `exportKeys` gave on this person's last phone. Null forgets every key, and tells nobody. */
export function adoptKeys(keys: string | null): Thunk {
  return async (dispatch, _, { secrets }) => {
    await (keys === null ? secrets.remove("sharing") : secrets.write("sharing", keys));
    await dispatch(loadSharing());
  };
}
