import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Photo } from "@/domain/records/model";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { movePhoto } from "@/store/photos/thunks";
import { selectActivePhoto, selectHasPlus } from "@/store/plus/selectors";
import { selectPhotos } from "@/store/records/selectors";
import { editCounter } from "@/store/records/thunks";
import type { Thunk } from "@/store/types";
import { space } from "@/theme";

import { Button, Group, Icon, IconButton, LinkRow, Row, Sheet } from "../ui";
import { StoredFocusPicker } from "./StoredFocusPicker";

/** What the user left the sheet to do. */
export type PhotoAction = "nothing" | "replace" | "delete";

interface Props {
  photo: Photo;
  onClosed: (action: PhotoAction) => void;
}

export function PhotoSheet({ photo, onClosed }: Props): ReactNode {
  const t = useTranslate();
  const photos = useAppSelector(selectPhotos);
  const isOnHome = useAppSelector(selectActivePhoto)?.id === photo.id;
  const alsoShows = useAppSelector(selectHasPlus)
    ? t("Also on your cards, and on a widget that doesn't rotate")
    : t("Also on your widget and your cards");
  const { run } = useCommand();
  const [action, setAction] = useState<PhotoAction | null>(null);
  const place = photos.findIndex(({ id }) => id === photo.id) + 1;
  const save = (change: Thunk): void => run(change, msg("Couldn't save that change. Try again."));

  const footer = (
    <View style={styles.pair}>
      <Button
        label={t("Replace|button: a photo")}
        icon="photo"
        variant="quiet"
        onPress={() => setAction("replace")}
        style={styles.half}
      />
      <Button
        label={t("Delete")}
        icon="trash"
        variant="destructive"
        onPress={() => setAction("delete")}
        style={styles.half}
      />
    </View>
  );

  return (
    <Sheet
      visible={!action}
      title={
        photos.length > 1
          ? t("Photo {place, number} of {count, number}", { place, count: photos.length })
          : t("Your photo")
      }
      onClose={() => setAction("nothing")}
      onHidden={() => action && onClosed(action)}
      footer={footer}
    >
      <StoredFocusPicker photo={photo} />
      {photos.length > 1 && (
        <Group>
          {isOnHome ? (
            <Row label={t("On Home|the photo that shows on the Home tab")} detail={alsoShows}>
              <Icon name="check" tone="green" />
            </Row>
          ) : (
            <LinkRow
              label={t("Show on Home")}
              detail={alsoShows}
              onPress={() => save(editCounter({ activePhotoId: photo.id }))}
            />
          )}
          <Row label={t("Order|noun: the sequence of photos")}>
            <IconButton
              icon="chevron-left"
              label={t("Move earlier|a photo, in the order")}
              disabled={place === 1}
              onPress={() => save(movePhoto(photo.id, -1))}
            />
            <IconButton
              icon="chevron-right"
              label={t("Move later|a photo, in the order")}
              disabled={place === photos.length}
              onPress={() => save(movePhoto(photo.id, 1))}
            />
          </Row>
        </Group>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  half: { flexGrow: 1 },
});
