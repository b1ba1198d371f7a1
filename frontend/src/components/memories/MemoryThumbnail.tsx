import type { ReactNode } from "react";

import type { MemoryPhoto } from "@/domain/records/model";
import { photoFile } from "@/domain/records/photoFile";

import { CoverImage } from "../photos/CoverImage";
import { PhotoWash } from "../photos/PhotoWash";
import { useThumbnail } from "../photos/useThumbnail";

interface Props {
  photo: MemoryPhoto;
}

/** Covers its parent with a small copy of a memory's photo. */
export function MemoryThumbnail({ photo }: Props): ReactNode {
  const uri = useThumbnail(photoFile(photo.id), photo);
  if (uri === null) return <PhotoWash />;
  return uri && <CoverImage uri={uri} photo={photo} />;
}
