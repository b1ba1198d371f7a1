import { type ReactNode, useCallback, useState } from "react";

import type { Photo } from "@/domain/records/model";
import { photoFile } from "@/domain/records/photoFile";
import { useCommand } from "@/hooks/useCommand";
import { useFileUri } from "@/hooks/useFileUri";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { focusPhoto } from "@/store/photos/thunks";

import { Banner } from "../ui";
import { FocusPicker } from "./FocusPicker";

interface Props {
  photo: Photo;
}

/** Saves each new focus point of a stored photo, or says why its file can't be shown. */
export function StoredFocusPicker({ photo }: Props): ReactNode {
  const t = useTranslate();
  const uri = useFileUri(photoFile(photo.id));
  const { run } = useCommand();
  const [damagedUri, setDamagedUri] = useState<typeof uri>(null);
  const onUnreadable = useCallback(() => setDamagedUri(uri), [uri]);

  if (uri === null) {
    return (
      <Banner
        icon="cloud-off"
        title={t("This photo isn't on this phone")}
        message={t(
          "It shows as soon as a sync brings it. If it doesn't come, replace it or delete it.",
        )}
      />
    );
  }
  if (uri === damagedUri) {
    return (
      <Banner
        kind="warning"
        title={t("This photo can't be opened")}
        message={t("Its file is damaged. Replace it or delete it.")}
      />
    );
  }
  return (
    <FocusPicker
      uri={uri}
      photo={photo}
      onChange={(focus) =>
        run(focusPhoto(photo.id, focus), msg("Couldn't save that crop. Try again."))
      }
      onUnreadable={onUnreadable}
    />
  );
}
