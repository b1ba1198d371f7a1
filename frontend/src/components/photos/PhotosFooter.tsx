import type { ReactNode } from "react";

import { allowanceFor } from "@/domain/plus/allowance";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectRoomForPhotos } from "@/store/photos/selectors";
import { selectHasPlus } from "@/store/plus/selectors";
import { selectPhotos } from "@/store/records/selectors";

import { Button, ProgressBar, Text } from "../ui";
import type { PhotoIntake } from "./usePhotoIntake";
import { usePhotosPaywall } from "./usePhotosPaywall";

type Props = Pick<PhotoIntake, "progress" | "add">;

export function PhotosFooter({ progress, add }: Props): ReactNode {
  const t = useTranslate();
  const room = useAppSelector(selectRoomForPhotos);
  const hasPlus = useAppSelector(selectHasPlus);
  const roomWithPlus = allowanceFor(true).photos - useAppSelector(selectPhotos).length;
  const openPaywall = usePhotosPaywall();

  if (progress) {
    const { done, total } = progress;
    return (
      <>
        <ProgressBar label={t("Adding photos")} progress={done / total} />
        <Button
          label={t("Adding {place, number} of {total, number}|photos", { place: done + 1, total })}
          busy
          onPress={() => add(room)}
        />
      </>
    );
  }
  if (room > 0) {
    return (
      <Button
        label={room > 1 ? t("Add photos") : t("Add a photo")}
        icon="plus"
        onPress={() => add(room)}
      />
    );
  }
  if (hasPlus) {
    return (
      <Text variant="detail" tone="secondary" center>
        {roomWithPlus < 0
          ? t("Your album is full.")
          : t("Your album is full. Delete a photo to add another.")}
      </Text>
    );
  }
  return (
    <Button
      label={t("Add more with Plus")}
      icon="lock"
      onPress={() => openPaywall(() => roomWithPlus > 0 && add(roomWithPlus))}
    />
  );
}
