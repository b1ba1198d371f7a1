import { useState } from "react";

import type { Photo } from "@/domain/records/model";
import { useCommand } from "@/hooks/useCommand";
import { msg } from "@/locales";
import { addPhotos, type IntakeReport, replacePhoto } from "@/store/photos/intake";

import { usePhotoPicker } from "./usePhotoPicker";

export interface PhotoIntake {
  denied: boolean;
  /** Null unless photos are coming in. */
  progress: { done: number; total: number } | null;
  report: IntakeReport | null;
  add: (room: number) => void;
  replace: (old: Photo) => void;
}

export function usePhotoIntake(onAdded: (photoIds: string[]) => void): PhotoIntake {
  const { denied, pick } = usePhotoPicker();
  const { busy, run } = useCommand();
  const [progress, setProgress] = useState({ done: 0, total: 1 });
  const [report, setReport] = useState<IntakeReport | null>(null);

  function advance(done: number, total: number): void {
    setReport(null);
    setProgress({ done, total });
  }

  return {
    denied,
    progress: busy ? progress : null,
    report,
    add: (room) =>
      pick(room, (images) => {
        const adding = addPhotos(images, (done) => advance(done, images.length));
        run(adding, msg("Couldn't add your photos. Try again."), (outcome) => {
          setReport(outcome);
          onAdded(outcome.addedIds);
        });
      }),
    replace: (old) =>
      pick(1, ([image]) => {
        advance(0, 1);
        run(replacePhoto(old, image), msg("Couldn't replace your photo. Try again."), (id) =>
          onAdded([id]),
        );
      }),
  };
}
