import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";
import { selectIsSyncPending, selectSyncOutcome, type SyncOutcome } from "@/store/sync/slice";

import type { IconName } from "../ui";

interface SyncWords<Words> {
  icon: IconName;
  brief: Words;
  detail: Words;
}

const WORDS: Record<SyncOutcome["status"], SyncWords<Message>> = {
  unknown: {
    icon: "refresh",
    brief: msg("Syncing…"),
    detail: msg("Saving your changes to {cloud}."),
  },
  synced: {
    icon: "cloud",
    brief: msg("Synced"),
    detail: msg("Your counter is safe in your own {cloud}."),
  },
  off: {
    icon: "cloud-off",
    brief: msg("Sync is off"),
    detail: msg(
      "Your counter is only on this phone. Turn on {cloud} to keep it safe and share it.",
    ),
  },
  unreachable: {
    icon: "cloud-off",
    brief: msg("Waiting to sync"),
    detail: msg("Your changes are safe on this phone, and will sync when there's a connection."),
  },
  full: {
    icon: "warning",
    brief: msg("{cloud} is full"),
    detail: msg("Your changes are safe on this phone. Free some space in {cloud} to sync them."),
  },
  partner_full: {
    icon: "warning",
    brief: msg("Your partner's {cloud} is full"),
    detail: msg(
      "What you share is kept there. Your changes are safe, and reach them once they free some space.",
    ),
  },
  account_on_hold: {
    icon: "warning",
    brief: msg("{cloud} needs your attention"),
    detail: msg(
      "Your changes are safe on this phone. Open your phone's settings and check your account.",
    ),
  },
  outdated: {
    icon: "warning",
    brief: msg("Update SinceWe"),
    detail: msg("A newer version has saved something that this one can't read. Nothing is lost."),
  },
  copy_gone: {
    icon: "cloud-off",
    brief: msg("Only on this phone"),
    detail: msg(
      "This may be another account, or the counter was deleted from another phone. Nothing syncs or is sent until you choose to save it there.",
    ),
  },
  failed: {
    icon: "warning",
    brief: msg("Couldn't sync"),
    detail: msg("SinceWe keeps trying. Check that this phone has free space."),
  },
  replaced: {
    icon: "cloud-off",
    brief: msg("Disconnected|this phone"),
    detail: msg(
      "Your counter moved to another phone, or this one was restored. Only one of your phones syncs at a time.",
    ),
  },
  other_counter: {
    icon: "warning",
    brief: msg("Sync is paused"),
    detail: msg("{cloud} holds another counter. Choose which one to keep."),
  },
};

export function useSyncWords(): SyncWords<string> {
  const t = useTranslate();
  const cloud = useServices().cloud.name;
  const { status } = useAppSelector(selectSyncOutcome);
  const isPending = useAppSelector(selectIsSyncPending);
  const { icon, brief, detail } = WORDS[status === "synced" && isPending ? "unknown" : status];
  return { icon, brief: t(brief, { cloud }), detail: t(detail, { cloud }) };
}
