// SLOT notes
import type { CloudFolder } from "../sync/CloudFolder";
import type { Thunk } from "../types";

/** Trades notes and receipts with the partner. */
export function exchangeNotes(_shared: CloudFolder): Thunk {
  return async () => {};
}

/** Takes what the private space has that this phone lacks, then publishes what changed. */
export function mirrorNotes(_own: CloudFolder): Thunk {
  return async () => {};
}
