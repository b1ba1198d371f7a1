import { useEffect, useState } from "react";

import type { SearchEntry } from "@/domain/notes/search";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { type PageCache, readSearchIndex, type SearchIndex } from "@/store/notes/search";
import { selectNotesRevision } from "@/store/notes/slice";
import { selectStorageId } from "@/store/records/selectors";

interface Reading extends SearchIndex {
  /** Null unless reading has failed. */
  retry: (() => void) | null;
}

/** Reads from the moment that the screen opens, and follows each change to the thread. */
export function useSearchIndex(): Reading {
  const dispatch = useAppDispatch();
  const { log } = useServices();
  const revision = useAppSelector(selectNotesRevision);
  const storageId = useAppSelector(selectStorageId);
  const [cache] = useState<PageCache<SearchEntry>>(() => new Map());
  const [index, setIndex] = useState<SearchIndex>({ entries: [], isComplete: false });
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed || !storageId) return;
    const reading = new AbortController();
    // A whole index gives way only to another, so that the results don't shrink under a thumb.
    const show = (next: SearchIndex): void =>
      setIndex((shown) => (shown.isComplete && !next.isComplete ? shown : next));
    dispatch(readSearchIndex(cache, show, reading.signal)).catch((error: unknown) => {
      log.error("The notes couldn't be searched", error);
      if (!reading.signal.aborted) setFailed(true);
    });
    return () => reading.abort();
  }, [dispatch, log, cache, failed, revision, storageId]);

  return { ...index, retry: failed ? () => setFailed(false) : null };
}
