import { useEffect, useState } from "react";

import type { Size } from "@/domain/geometry";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { thumbnailUri } from "@/store/photos/thumbnails";
import { selectImagesArrived } from "@/store/records/selectors";

/** The address of a photo's small copy: undefined while it is made, null if it can't be. */
export function useThumbnail(file: string, { width, height }: Size): string | null | undefined {
  const dispatch = useAppDispatch();
  const { log } = useServices();
  const [found, setFound] = useState<{ file: string; uri: string | null }>();
  const uri = found?.file === file ? found.uri : undefined;
  const arrivals = useAppSelector((state) => (uri === null ? selectImagesArrived(state) : null));

  useEffect(() => {
    const request = new AbortController();
    void dispatch(thumbnailUri(file, { width, height }, request.signal))
      .catch((error: unknown) => {
        log.error("A thumbnail couldn't be made", error);
        return null;
      })
      .then((address) => request.signal.aborted || setFound({ file, uri: address }));
    return () => request.abort();
  }, [dispatch, log, file, width, height, arrivals]);

  return uri;
}
