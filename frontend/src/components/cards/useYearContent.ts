import { useEffect, useState } from "react";

import type { YearContent } from "@/domain/cards/ourYear";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { gatherYear } from "@/store/cards/gatherYear";
import { selectMemoryDays } from "@/store/memories/selectors";
import { selectThread } from "@/store/notes/selectors";
import { selectIsOnScreen, selectLocale, selectToday } from "@/store/phone/slice";
import { selectCounter, selectPhotos } from "@/store/records/selectors";

/** Null until the first year has been gathered. After that, each stays until the next is ready. */
export function useYearContent(year: number): YearContent | null {
  const dispatch = useAppDispatch();
  const [content, setContent] = useState<YearContent | null>(null);
  // A change in any of these gathers the year again.
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const isOnScreen = useAppSelector(selectIsOnScreen);
  const counter = useAppSelector(selectCounter);
  const photos = useAppSelector(selectPhotos);
  const memoryDays = useAppSelector(selectMemoryDays);
  const thread = useAppSelector(selectThread);

  useEffect(() => {
    if (!isOnScreen) return;
    let wanted = true;
    void dispatch(gatherYear(year)).then((gathered) => wanted && setContent(gathered));
    return () => {
      wanted = false;
    };
  }, [dispatch, year, today, locale, isOnScreen, counter, photos, memoryDays, thread]);

  return content;
}
