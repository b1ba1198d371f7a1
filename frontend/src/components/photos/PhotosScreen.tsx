import { type ReactNode, useState } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectPhotos } from "@/store/records/selectors";

import { Afterwards, EmptyState, Screen } from "../ui";
import { DeletePhotoSheet } from "./DeletePhotoSheet";
import { IntakeBanners } from "./IntakeBanners";
import { NewPhotosSheet } from "./NewPhotosSheet";
import { PhotoGrid } from "./PhotoGrid";
import { PhotosFooter } from "./PhotosFooter";
import { PhotoSheet } from "./PhotoSheet";
import { usePhotoIntake } from "./usePhotoIntake";

export function PhotosScreen(): ReactNode {
  const t = useTranslate();
  const photos = useAppSelector(selectPhotos);
  const [newIds, setNewIds] = useState<string[]>([]);
  const intake = usePhotoIntake(setNewIds);
  const newPhotos = photos.filter(({ id }) => newIds.includes(id));
  const [opened, setOpened] = useState<{ id: string; sheet: "photo" | "delete" | null }>();
  const photo = photos.find(({ id }) => id === opened?.id);
  const footer = <PhotosFooter {...intake} />;

  if (photos.length === 0) {
    return (
      <Screen title={t("Photos")} exit="back" footer={footer}>
        <IntakeBanners {...intake} />
        <EmptyState
          title={t("Pick your favourite|photo")}
          message={t("Your photo goes behind your count, on Home and on your widgets.")}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t("Photos")} exit="back" scroll={false} footer={footer}>
      <Afterwards>
        <PhotoGrid
          photos={photos}
          intake={intake}
          onOpen={(id) => setOpened({ id, sheet: "photo" })}
          onHold={(id) => setOpened({ id, sheet: "delete" })}
        />
      </Afterwards>
      {newPhotos.length > 0 && !(photo && opened?.sheet) && (
        <NewPhotosSheet photos={newPhotos} onClosed={() => setNewIds([])} />
      )}
      {photo && opened?.sheet === "photo" && (
        <PhotoSheet
          photo={photo}
          onClosed={(action) => {
            setOpened({ id: photo.id, sheet: action === "delete" ? "delete" : null });
            if (action === "replace") intake.replace(photo);
          }}
        />
      )}
      {photo && (
        <DeletePhotoSheet
          photo={photo}
          visible={opened?.sheet === "delete"}
          onClose={() => setOpened({ id: photo.id, sheet: null })}
        />
      )}
    </Screen>
  );
}
