import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsSyncPending, selectSyncOutcome } from "@/store/sync/slice";

import { type SyncWords, syncWords } from "./syncWords";

export function useSyncWords(): SyncWords {
  const { cloud } = useServices();
  return syncWords(
    useAppSelector(selectSyncOutcome),
    useAppSelector(selectIsSyncPending),
    cloud.name,
  );
}
