import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Size } from "@/domain/geometry";
import type { Note } from "@/domain/notes/note";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import {
  addPictureToAlbum,
  type PictureSource,
  savePicture,
  sharePicture,
} from "@/store/notes/keep";
import { selectRoomForPhotos } from "@/store/photos/selectors";
import { selectHasPlus } from "@/store/plus/selectors";
import { space } from "@/theme";

import { usePictureSource } from "./usePictureSource";
import { PhotoAccessBanner } from "../../photos/PhotoAccessBanner";
import { usePhotoDenial } from "../../photos/usePhotoDenial";
import { usePhotosPaywall } from "../../photos/usePhotosPaywall";
import { Button } from "../../ui";

interface Props {
  note: Note;
  size: Size;
}

export function PictureActions({ note, size }: Props): ReactNode {
  const t = useTranslate();
  const { source, original } = usePictureSource(note, size);
  const [saving, sharing, adding] = [useCommand(), useCommand(), useCommand()];
  const [denied, setDenied] = usePhotoDenial();
  const openPaywall = usePhotosPaywall();
  const locked = useAppSelector(
    (state) => selectRoomForPhotos(state) === 0 && !selectHasPlus(state),
  );

  function save(picture: PictureSource): void {
    saving.run(savePicture(picture), msg("That wasn't saved. Try again."), (outcome) =>
      setDenied(outcome === "denied"),
    );
  }

  function share(picture: PictureSource): void {
    sharing.run(sharePicture(picture), msg("That wasn't shared. Try again."), () =>
      setDenied(false),
    );
  }

  function add(picture: PictureSource): void {
    adding.run(addPictureToAlbum(picture), msg("That wasn't added. Try again."), (outcome) => {
      if (outcome === "needsPlus") openPaywall(() => add(picture));
    });
  }

  const look = {
    compact: true,
    variant: "quiet",
    disabled: !source,
    style: styles.button,
  } as const;
  return (
    <>
      {denied && (
        <PhotoAccessBanner
          message={t("Allow it in your phone's settings to save this note. Sharing still works.")}
        />
      )}
      <View style={styles.buttons}>
        <Button
          {...look}
          label={t("Save to Photos")}
          icon="download"
          busy={saving.busy}
          onPress={() => source && save(source)}
        />
        <Button
          {...look}
          label={t("Share|verb")}
          icon="share"
          busy={sharing.busy}
          onPress={() => source && share(source)}
        />
        <Button
          {...look}
          label={t("Add to our photos|the couple's album in the app")}
          icon={locked ? "lock" : "plus"}
          busy={adding.busy}
          onPress={() => source && add(source)}
        />
      </View>
      {original}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
});
