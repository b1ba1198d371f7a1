import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectIsOnline } from "@/store/phone/slice";
import { selectSelf } from "@/store/records/selectors";
import { selectParting, selectPartnerId } from "@/store/sharing/selectors";
import { selectOwnsCloudCopy, selectSyncOutcome } from "@/store/sync/slice";

import type { Paragraphs } from "../ui";

/** What deleting all data would do just now. */
export function useEraseConsequences(): Paragraphs {
  const t = useTranslate();
  const cloud = useServices().cloud.name;
  const { status } = useAppSelector(selectSyncOutcome);
  const ownsCloudCopy = useAppSelector(selectOwnsCloudCopy);
  const isSharing = useAppSelector(selectPartnerId) !== null;
  const hasPartnerLeft = useAppSelector(selectParting) !== null;
  const { purchase } = useAppSelector(selectSelf);
  const isOnline = useAppSelector(selectIsOnline);
  const isOutOfReach = !isOnline || ["off", "unreachable", "account_on_hold"].includes(status);

  const renewal =
    purchase?.willRenew && t("Your subscription goes on until you cancel it in the store.");
  if (!ownsCloudCopy)
    return [t("This clears only this phone. What's in {cloud} stays.", { cloud }), renewal];
  return [
    t(
      "This clears every counter, photo, date and note from this phone and from {cloud}. It can't be undone.",
      { cloud },
    ),
    hasPartnerLeft && t("Their copy stays.|the former partner's"),
    isOutOfReach && t("{cloud} can't be reached now, and is cleared once it can.", { cloud }),
    isSharing &&
      t(
        "You'll stop sharing, and your partner keeps their copy. What you shared waits for them, sealed, for 30 days at most.",
      ),
    (isOutOfReach || isSharing) &&
      t("Uninstalling SinceWe first stops all of that.|it keeps the steps above from finishing"),
    renewal,
  ];
}
