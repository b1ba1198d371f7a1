import { useEffect, useState } from "react";

import type { Stroke } from "@/domain/notes/drawing";
import { useAppDispatch } from "@/hooks/useStore";
import { readStrokes } from "@/store/notes/thread";

/** A drawing's strokes: undefined while they are read, null if they are missing or damaged. */
export function useStrokes(file: string | null): Stroke[] | null | undefined {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<{ file: string; strokes: Stroke[] | null }>();

  useEffect(() => {
    if (!file) return;
    let wanted = true;
    void dispatch(readStrokes(file)).then((strokes) => wanted && setFound({ file, strokes }));
    return () => {
      wanted = false;
    };
  }, [dispatch, file]);

  if (!file) return null;
  return found?.file === file ? found.strokes : undefined;
}
