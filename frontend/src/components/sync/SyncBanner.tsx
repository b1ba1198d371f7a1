import type { ReactNode } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { selectSyncOutcome } from "@/store/sync/slice";

import { Banner } from "../ui";
import { EarlierBackupSheet } from "./EarlierBackupSheet";
import { TwoCountersBanner } from "./TwoCountersBanner";
import { useCloudRestore } from "./useCloudRestore";
import { useSyncWords } from "./useSyncWords";

/** Speaks up only when sync needs something from the user. */
export function SyncBanner(): ReactNode {
  const outcome = useAppSelector(selectSyncOutcome);
  const { icon, brief, detail } = useSyncWords();
  const restore = useCloudRestore("Couldn't reconnect. Check your connection and try again.");

  if (outcome.status === "other_counter") return <TwoCountersBanner inCloud={outcome.counter} />;
  if (outcome.status === "full") return <Banner kind="warning" title={brief} message={detail} />;
  if (outcome.status !== "unseated") return null;

  return (
    <>
      <Banner
        kind="warning"
        icon={icon}
        title="This phone is disconnected"
        message={detail}
        action={{ label: "Reconnect this phone", busy: restore.busy, onPress: restore.start }}
      />
      <EarlierBackupSheet restore={restore} />
    </>
  );
}
