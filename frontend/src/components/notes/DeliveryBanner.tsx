import type { ReactNode } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { selectIsOnline } from "@/store/phone/slice";
import { selectSyncOutcome } from "@/store/sync/slice";

import { PausedBanner } from "../sharing/PausedBanner";
import { useSyncWords } from "../sync/useSyncWords";
import { Banner } from "../ui";

/** Says why a note that neither the relay nor a push has taken isn't in the cloud either. */
export function DeliveryBanner(): ReactNode {
  const isOnline = useAppSelector(selectIsOnline);
  const { status } = useAppSelector(selectSyncOutcome);
  const { icon, brief, detail } = useSyncWords();
  if (!isOnline)
    return (
      <Banner
        kind="warning"
        title="You're offline"
        message="Your note goes once you're back online."
      />
    );
  if (status === "synced" || status === "unknown") return <PausedBanner />;
  return <Banner kind="warning" icon={icon} title={brief} message={detail} />;
}
