import { useCommand } from "@/hooks/useCommand";
import { msg } from "@/locales";
import type { PickedImage } from "@/services/PhotoLibrary";

import { usePhotoDenial } from "./usePhotoDenial";

export interface PhotoPicker {
  denied: boolean;
  /** `onPicked` is not called if the user cancels. */
  pick: (limit: number, onPicked: (images: [PickedImage, ...PickedImage[]]) => void) => void;
}

export function usePhotoPicker(): PhotoPicker {
  const { run } = useCommand();
  const [denied, setDenied] = usePhotoDenial();
  return {
    denied,
    pick: (limit, onPicked) =>
      run(
        (_, __, { photoLibrary }) => photoLibrary.pick(limit),
        msg("Couldn't get that from your photo library. Try another photo."),
        (picked) => {
          setDenied(picked === "denied");
          const [first, ...others] = picked === "denied" ? [] : picked;
          if (first) onPicked([first, ...others]);
        },
      ),
  };
}
