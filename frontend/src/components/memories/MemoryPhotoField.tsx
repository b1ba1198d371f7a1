import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Command } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import type { MemoryForm } from "@/store/memories/thunks";
import { preparePhoto } from "@/store/photos/intake";
import { selectAllowance } from "@/store/plus/selectors";
import { radii, space } from "@/theme";

import { openPaywall } from "../paywall/openPaywall";
import { CoverImage } from "../photos/CoverImage";
import { PhotoAccessBanner } from "../photos/PhotoAccessBanner";
import { usePhotoPicker } from "../photos/usePhotoPicker";
import { Button, IconButton, useSheetReturn } from "../ui";
import { MemoryThumbnail } from "./MemoryThumbnail";

interface Props {
  photo: MemoryForm["photo"];
  /** The sheet's own, so that it can wait for a picked photo before saving. */
  preparing: Command;
  onChange: (photo: MemoryForm["photo"]) => void;
}

export function MemoryPhotoField({ photo, preparing, onChange }: Props): ReactNode {
  const t = useTranslate();
  const allowed = useAppSelector(selectAllowance).memoryPhotos;
  const picker = usePhotoPicker();
  const sheetReturn = useSheetReturn();
  const pick = (): void =>
    picker.pick(1, ([image]) =>
      preparing.run(
        preparePhoto(image),
        msg("That photo couldn't be added. Try another."),
        onChange,
      ),
    );

  function offerPlus(): void {
    const returned = sheetReturn();
    openPaywall("memoryPhotos", () => void returned.then(pick));
  }

  if (photo) {
    return (
      <View style={styles.photo}>
        {"id" in photo ? (
          <MemoryThumbnail photo={photo} />
        ) : (
          <CoverImage uri={photo.uri} photo={photo} />
        )}
        <IconButton
          icon="trash"
          label={t("Remove the photo")}
          variant="overPhoto"
          onPress={() => onChange(null)}
        />
      </View>
    );
  }

  return (
    <>
      {picker.denied && (
        <PhotoAccessBanner message={t("Allow it in your phone's settings to add a photo.")} />
      )}
      <Button
        label={allowed ? t("Add a photo") : t("Add a photo with Plus")}
        icon={allowed ? "photo" : "lock"}
        variant="quiet"
        busy={preparing.busy}
        onPress={allowed ? pick : offerPlus}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    aspectRatio: 3 / 2,
    alignItems: "flex-end",
    padding: space.sm,
    borderRadius: radii.group,
    overflow: "hidden",
  },
});
