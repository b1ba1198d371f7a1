import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Photo } from "@/domain/records/model";
import { photoFile } from "@/domain/records/photoFile";
import { useCommand } from "@/hooks/useCommand";
import { useFileUri } from "@/hooks/useFileUri";
import { useAppSelector } from "@/hooks/useStore";
import { focusPhoto, movePhoto } from "@/store/photos/thunks";
import { selectActivePhoto } from "@/store/plus/selectors";
import { selectPhotos } from "@/store/records/selectors";
import { editCounter } from "@/store/records/thunks";
import type { Thunk } from "@/store/types";
import { space } from "@/theme";

import { Banner, Button, Group, Icon, IconButton, LinkRow, Row, Sheet } from "../ui";
import { FocusPicker } from "./FocusPicker";

/** What the user left the sheet to do. */
export type PhotoErrand = "nothing" | "replace" | "delete";

interface Props {
  photo: Photo;
  onClosed: (errand: PhotoErrand) => void;
}

const STAYS = "The photo that stays on your widget without Plus";

export function PhotoSheet({ photo, onClosed }: Props): ReactNode {
  const photos = useAppSelector(selectPhotos);
  const isOnHome = useAppSelector(selectActivePhoto)?.id === photo.id;
  const uri = useFileUri(photoFile(photo.id));
  const { run } = useCommand();
  const [errand, setErrand] = useState<PhotoErrand | null>(null);
  const [damagedUri, setDamagedUri] = useState<typeof uri>(null);
  const onUnreadable = useCallback(() => setDamagedUri(uri), [uri]);
  const isDamaged = Boolean(uri) && uri === damagedUri;
  const place = photos.findIndex(({ id }) => id === photo.id) + 1;
  const save = (change: Thunk): void => run(change, "Couldn't save that change. Try again.");

  const footer = (
    <View style={styles.pair}>
      <Button
        label="Replace"
        icon="photo"
        variant="quiet"
        onPress={() => setErrand("replace")}
        style={styles.half}
      />
      <Button
        label="Delete"
        icon="trash"
        variant="destructive"
        onPress={() => setErrand("delete")}
        style={styles.half}
      />
    </View>
  );

  return (
    <Sheet
      visible={!errand}
      title={photos.length > 1 ? `Photo ${place} of ${photos.length}` : "Your photo"}
      onClose={() => setErrand("nothing")}
      onHidden={() => errand && onClosed(errand)}
      footer={footer}
    >
      {uri && !isDamaged ? (
        <FocusPicker
          uri={uri}
          photo={photo}
          onChange={(focus) => save(focusPhoto(photo.id, focus))}
          onUnreadable={onUnreadable}
        />
      ) : null}
      {isDamaged && (
        <Banner
          kind="warning"
          title="This photo can't be opened"
          message="Its file is damaged. Replace it or delete it."
        />
      )}
      {uri === null && (
        <Banner
          icon="cloud-off"
          title="This photo isn't on this phone"
          message="It shows as soon as a sync brings it. If it doesn't come, replace it or delete it."
        />
      )}
      {photos.length > 1 && (
        <Group>
          {isOnHome ? (
            <Row label="On Home" detail={STAYS}>
              <Icon name="check" tone="green" />
            </Row>
          ) : (
            <LinkRow
              label="Show on Home"
              detail={STAYS}
              onPress={() => save(editCounter({ activePhotoId: photo.id }))}
            />
          )}
          <Row label="Order">
            <IconButton
              icon="chevron-left"
              label="Move earlier"
              disabled={place === 1}
              onPress={() => save(movePhoto(photo.id, -1))}
            />
            <IconButton
              icon="chevron-right"
              label="Move later"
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
