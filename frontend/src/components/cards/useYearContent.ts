import { useEffect, useState } from "react";

import type { YearContent } from "@/domain/cards/ourYear";
import { useAppDispatch } from "@/hooks/useStore";
import { gatherYear } from "@/store/cards/gatherYear";

/** Null until the first year has been gathered. After that, each stays until the next is ready. */
export function useYearContent(year: number): YearContent | null {
  const dispatch = useAppDispatch();
  const [content, setContent] = useState<YearContent | null>(null);

  useEffect(() => {
    let wanted = true;
    void dispatch(gatherYear(year)).then((gathered) => wanted && setContent(gathered));
    return () => {
      wanted = false;
    };
  }, [dispatch, year]);

  return content;
}
