import { useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { restoreFromCloud, restoreIfNothingIsLost } from "@/store/sync/restore";

export interface CloudRestore {
  busy: boolean;
  /** The restore waits to hear whether it may replace the counter that is set aside. */
  asking: boolean;
  start: () => void;
  confirm: () => void;
  stopAsking: () => void;
}

export function useCloudRestore(failure: string): CloudRestore {
  const { busy, run } = useCommand();
  const [asking, setAsking] = useState(false);
  return {
    busy,
    asking,
    start: () => run(restoreIfNothingIsLost(), failure, (restored) => setAsking(!restored)),
    confirm: () => run(restoreFromCloud(), failure),
    stopAsking: () => setAsking(false),
  };
}
