import { type ReactNode, useState } from "react";

import type { Photo } from "@/domain/records/model";

import { CropSheet } from "./CropSheet";
import { StoredFocusPicker } from "./StoredFocusPicker";

interface Props {
  photos: readonly Photo[];
  onClosed: () => void;
}

/** Shows the crop of each photo that has just come in. */
export function NewPhotosSheet({ photos, onClosed }: Props): ReactNode {
  const [open, setOpen] = useState(true);
  const [index, setIndex] = useState(0);
  const photo = photos[index] ?? photos.at(-1);
  return (
    <CropSheet
      visible={open}
      onClose={() => setOpen(false)}
      onHidden={onClosed}
      onNext={index + 1 < photos.length ? () => setIndex(index + 1) : undefined}
    >
      {photo && <StoredFocusPicker key={photo.id} photo={photo} />}
    </CropSheet>
  );
}
