// SLOT sharing
import type { CloudFolder } from "../sync/CloudFolder";
import type { Thunk } from "../types";

/** Runs in each sync before the shared space is opened, with no counter too: queued leaves, a cut-short join, the invite's reply. */
export function settleSharing(): Thunk {
  return async () => {};
}

/** Runs in each sync once everything in the shared space has been downloaded. */
export function noticeDeparture(_shared: CloudFolder): Thunk {
  return async () => {};
}

/** The cloud answered that the shared space no longer exists. */
export function handleSpaceGone(): Thunk {
  return async () => {};
}

/** For "Delete all data": ends sharing here at once, and queues the cloud's part. Needs no network. */
export function abandonSharing(): Thunk {
  return async () => {};
}
