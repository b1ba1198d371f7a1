import { type ReactNode, useEffect, useState } from "react";

import type { MemoryPhoto } from "@/domain/records/model";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { thumbnailUri } from "@/store/memories/thunks";
import { selectImagesArrived } from "@/store/records/selectors";

import { CoverImage } from "../photos/CoverImage";
import { PhotoWash } from "../photos/PhotoWash";

interface Props {
  photo: MemoryPhoto;
}

/** Covers its parent with a small copy of a memory's photo. */
export function MemoryThumbnail({ photo }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { log } = useServices();
  const [found, setFound] = useState<{ id: string; uri: string | null }>();
  const uri = found?.id === photo.id ? found.uri : undefined;
  const arrivals = useAppSelector((state) => (uri === null ? selectImagesArrived(state) : null));

  useEffect(() => {
    const request = new AbortController();
    void dispatch(thumbnailUri(photo, request.signal))
      .catch((error: unknown) => {
        log.error("A thumbnail couldn't be made", error);
        return null;
      })
      .then((address) => request.signal.aborted || setFound({ id: photo.id, uri: address }));
    return () => request.abort();
  }, [dispatch, log, photo, arrivals]);

  if (uri === null) return <PhotoWash />;
  return uri && <CoverImage uri={uri} photo={photo} />;
}
