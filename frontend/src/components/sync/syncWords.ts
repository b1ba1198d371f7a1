import type { SyncOutcome } from "@/store/sync/slice";

import type { IconName } from "../ui";

export interface SyncWords {
  icon: IconName;
  brief: string;
  detail: string;
}

export function syncWords({ status }: SyncOutcome, pending: boolean, cloud: string): SyncWords {
  switch (status) {
    case "unknown":
    case "synced":
      return status === "synced" && !pending
        ? { icon: "cloud", brief: "Synced", detail: `Your counter is safe in your own ${cloud}.` }
        : { icon: "refresh", brief: "Syncing…", detail: `Saving your changes to ${cloud}.` };
    case "off":
      return {
        icon: "cloud-off",
        brief: "Sync is off",
        detail: `Your counter is only on this phone. Turn on ${cloud} to keep it safe and share it.`,
      };
    case "unreachable":
      return {
        icon: "cloud-off",
        brief: "Waiting to sync",
        detail: "Your changes are safe on this phone, and will sync when there's a connection.",
      };
    case "full":
      return {
        icon: "warning",
        brief: `${cloud} is full`,
        detail: `Your changes are safe on this phone. Free some space in ${cloud} to sync them.`,
      };
    case "failed":
      return {
        icon: "warning",
        brief: "Couldn't sync",
        detail:
          "SinceWe keeps trying. Check that this phone has free space and the latest version.",
      };
    case "unseated":
      return {
        icon: "cloud-off",
        brief: "Disconnected",
        detail:
          "Your counter moved to another phone, or this one was restored. Only one of your phones syncs at a time.",
      };
    case "other_counter":
      return {
        icon: "warning",
        brief: "Sync is paused",
        detail: `${cloud} holds another counter. Choose which one to keep.`,
      };
  }
}
