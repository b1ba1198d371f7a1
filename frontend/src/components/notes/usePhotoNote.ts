import { useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { msg } from "@/locales";
import type { PickedImage } from "@/services/PhotoLibrary";
import { type PhotoDraft, preparePhoto } from "@/store/photos/intake";

import { usePhotoDenial } from "../photos/usePhotoDenial";
import { usePhotoPicker } from "../photos/usePhotoPicker";

export type PhotoSource = "camera" | "photoLibrary";

export interface PhotoNote {
  photo: PhotoDraft | null;
  /** The source that was last asked, if it refused. */
  refusedBy: PhotoSource | null;
  busy: boolean;
  /** The photo that is there stays, unless a readable one comes. */
  choose: (source: PhotoSource) => void;
  clear: () => void;
}

export function usePhotoNote(): PhotoNote {
  const library = usePhotoPicker();
  const [cameraDenied, setCameraDenied] = usePhotoDenial("camera");
  const { run, busy } = useCommand();
  const [asked, setAsked] = useState<PhotoSource>("photoLibrary");
  const [photo, setPhoto] = useState<PhotoDraft | null>(null);

  function prepare(image: PickedImage): void {
    run(preparePhoto(image), msg("That photo couldn't be read. Try another."), setPhoto);
  }

  function choose(source: PhotoSource): void {
    setAsked(source);
    if (source === "photoLibrary") return library.pick(1, ([image]) => prepare(image));
    run(
      (_, __, { camera }) => camera.takePhoto(),
      msg("The camera couldn't be opened. Try again, or pick a photo."),
      (taken) => {
        setCameraDenied(taken === "denied");
        if (taken && taken !== "denied") prepare(taken);
      },
    );
  }

  const isRefused = asked === "camera" ? cameraDenied : library.denied;
  return { photo, refusedBy: isRefused ? asked : null, busy, choose, clear: () => setPhoto(null) };
}
