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
    case "partner_full":
      return {
        icon: "warning",
        brief: `Your partner's ${cloud} is full`,
        detail:
          "What you share is kept there. Your changes are safe, and reach them once they free some space.",
      };
    case "account_on_hold":
      return {
        icon: "warning",
        brief: `${cloud} needs your attention`,
        detail:
          "Your changes are safe on this phone. Open your phone's settings and check your account.",
      };
    case "outdated":
      return {
        icon: "warning",
        brief: "Update SinceWe",
        detail: "A newer version has saved something that this one can't read. Nothing is lost.",
      };
    case "copy_gone":
      return {
        icon: "cloud-off",
        brief: "Only on this phone",
        detail:
          "This may be another account, or the counter was deleted from another phone. Nothing syncs or is sent until you choose to save it there.",
      };
    case "failed":
      return {
        icon: "warning",
        brief: "Couldn't sync",
        detail: "SinceWe keeps trying. Check that this phone has free space.",
      };
    case "replaced":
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
