import type { ReactNode } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { restoreFromCloud } from "@/store/sync/restore";
import { selectSyncOutcome } from "@/store/sync/slice";

import { Banner } from "../ui";
import { TwoCountersBanner } from "./TwoCountersBanner";
import { useSyncWords } from "./useSyncWords";

/** Speaks up only when sync needs something from the user. */
export function SyncBanner(): ReactNode {
  const outcome = useAppSelector(selectSyncOutcome);
  const { icon, brief, detail } = useSyncWords();
  const { busy, run } = useCommand();

  if (outcome.status === "other_counter") return <TwoCountersBanner inCloud={outcome.counter} />;
  if (outcome.status === "full") return <Banner kind="warning" title={brief} message={detail} />;
  if (outcome.status !== "unseated") return null;

  const onPress = (): void =>
    run(restoreFromCloud(), "Couldn't reconnect. Check your connection and try again.");
  return (
    <Banner
      kind="warning"
      icon={icon}
      title="This phone is disconnected"
      message={detail}
      action={{ label: "Reconnect this phone", busy, onPress }}
    />
  );
}
