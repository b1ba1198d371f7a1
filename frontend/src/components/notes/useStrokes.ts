import { useEffect, useState } from "react";

import type { Stroke } from "@/domain/notes/drawing";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { readStrokes } from "@/store/notes/thread";
import { selectImagesArrived } from "@/store/records/selectors";

/** A drawing's strokes: undefined while they are read, null if they are missing or damaged. */
export function useStrokes(file: string | null): Stroke[] | null | undefined {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<{ file: string; strokes: Stroke[] | null }>();
  const strokes = found?.file === file ? found.strokes : undefined;
  // A drawing's file can come after its note.
  const arrivals = useAppSelector((state) =>
    strokes === null ? selectImagesArrived(state) : null,
  );

  useEffect(() => {
    if (!file) return;
    let wanted = true;
    void dispatch(readStrokes(file)).then((read) => wanted && setFound({ file, strokes: read }));
    return () => {
      wanted = false;
    };
  }, [dispatch, file, arrivals]);

  return file ? strokes : null;
}
