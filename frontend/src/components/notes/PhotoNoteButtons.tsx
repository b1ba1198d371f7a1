import { type ReactNode, useState } from "react";

import { useTranslate } from "@/hooks/useTranslate";

import { IconButton } from "../ui";
import { PhotoNoteSheet } from "./PhotoNoteSheet";
import { useMediaGate } from "./useMediaGate";
import { type PhotoSource, usePhotoNote } from "./usePhotoNote";

export function PhotoNoteButtons(): ReactNode {
  const t = useTranslate();
  const ifAllowed = useMediaGate();
  const note = usePhotoNote();
  const [caption, setCaption] = useState("");
  const [wanted, setWanted] = useState(false);

  function start(source: PhotoSource): void {
    ifAllowed(() => {
      note.clear();
      setCaption("");
      setWanted(true);
      note.choose(source);
    });
  }

  const look = { variant: "plain", tone: "secondary", disabled: note.busy } as const;
  return (
    <>
      <IconButton
        {...look}
        icon="camera"
        label={t("Take a photo")}
        onPress={() => start("camera")}
      />
      <IconButton
        {...look}
        icon="photo"
        label={t("Pick a photo")}
        onPress={() => start("photoLibrary")}
      />
      <PhotoNoteSheet
        note={note}
        wanted={wanted}
        caption={caption}
        onChangeCaption={setCaption}
        onClose={() => setWanted(false)}
      />
    </>
  );
}
