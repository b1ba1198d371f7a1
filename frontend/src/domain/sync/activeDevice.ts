import type { ItemRef } from "./cloudIndex";
import type { Stamp } from "../records/stamp";

/** One phone's turn at writing to a private space. */
interface Term {
  /** The stamp of its takeover. Of two phones, the later writer is the active one. */
  writer: Stamp;
  /** A phone's backup carries its root to another phone, which has no claim to the term. */
  deviceId: string;
}

/** A takeover that the cloud has yet to record. Each sync tries to finish it. */
export interface Claim extends Term {
  role: "claiming";
  /**
   * `first`: the space looked empty. `restore`: the user asked for its counter. `replace`: they
   * asked for this phone's to take its place. `upgrade`: this install wrote it, in format 1.
   */
  reason: "first" | "restore" | "replace" | "upgrade";
  /** The version of the cloud's catalog that this phone has already taken in. */
  adopted: string | null;
  /** The last phone's index has been read, though a full cloud has no room to record the takeover. */
  hasInherited: boolean;
}

export interface ActiveDevice extends Term {
  role: "active";
  /** The item that names this phone, as it was written. */
  marker: ItemRef & { version: string };
  /** The space holds a counter that the user chose to replace, which stays until the new is whole. */
  replaces: boolean;
}

/** What this phone is to one cloud account. With no role, it has never written there. */
export type DeviceRole =
  | Claim
  | ActiveDevice
  /** Another phone has taken over, or this one was restored from a backup of its own. */
  | { role: "replaced" }
  /** The copy that this phone kept there has gone, perhaps because its owner deleted it. */
  | { role: "copy_gone" };

export function mayWrite(device: DeviceRole | undefined): device is Claim | ActiveDevice {
  return device?.role === "claiming" || device?.role === "active";
}
