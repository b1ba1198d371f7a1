import { useEffect, useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { msg } from "@/locales";
import { type CounterPreview, previewCounter } from "@/store/lifecycle/counters";
import type { Identity } from "@/store/storage/root";
import { selectSyncOutcome } from "@/store/sync/slice";

/** Null while it is being read. */
export function useCounterPreview(copy: Identity | null): CounterPreview | null {
  const [preview, setPreview] = useState<CounterPreview | null>(null);
  // On a new phone, an earlier counter comes with a later sync.
  const lastSync = useAppSelector(selectSyncOutcome);
  const { run } = useCommand();

  useEffect(() => {
    if (copy) run(previewCounter(copy), msg("A counter couldn't be read."), setPreview);
  }, [run, copy, lastSync]);
  return preview;
}
