import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from "react";

import { photoFile } from "@/domain/records/photoFile";
import { useFileUri } from "@/hooks/useFileUri";

import { CoverImage, type Framing } from "./CoverImage";
import { PhotoWash } from "./PhotoWash";

interface Props {
  /** One with a `uri` is drawn from there, and not from the stored files. */
  photo: (Framing & { id: string; uri?: string }) | null;
  /** Shows when there is no photo, or its file is missing or damaged. */
  fallback?: ReactNode;
  /** The image is drawn, or it is known that there will be none. */
  onSettled?: () => void;
}

/** Covers its parent with a stored photo, keeping the focus point in view. */
export function CouplePhoto({ photo, fallback = <PhotoWash />, onSettled }: Props): ReactNode {
  const stored = useFileUri(photo && !photo.uri ? photoFile(photo.id) : null);
  const uri = photo?.uri ?? stored;
  const [loadedUri, setLoadedUri] = useState<typeof uri>(null);
  const [brokenUri, setBrokenUri] = useState<typeof uri>(null);
  const onLoad = useCallback(() => setLoadedUri(uri), [uri]);
  const onError = useCallback(() => setBrokenUri(uri), [uri]);

  const absent = uri === null || uri === brokenUri;
  const settled = absent || uri === loadedUri;
  const settle = useEffectEvent(() => onSettled?.());
  useEffect(() => {
    if (settled) settle();
  }, [settled, uri]);

  if (!photo || absent) return fallback;
  return uri ? <CoverImage uri={uri} photo={photo} onLoad={onLoad} onError={onError} /> : null;
}
