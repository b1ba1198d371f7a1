import type { ReactNode } from "react";

import { allowanceFor } from "@/domain/plus/allowance";
import { useAppSelector } from "@/hooks/useStore";
import { selectRoomForPhotos } from "@/store/photos/selectors";
import { selectHasPlus } from "@/store/plus/selectors";
import { selectPhotos } from "@/store/records/selectors";

import { Button, ProgressBar, Text } from "../ui";
import type { PhotoIntake } from "./usePhotoIntake";
import { usePhotosPaywall } from "./usePhotosPaywall";

type Props = Pick<PhotoIntake, "progress" | "add">;

export function PhotosFooter({ progress, add }: Props): ReactNode {
  const room = useAppSelector(selectRoomForPhotos);
  const hasPlus = useAppSelector(selectHasPlus);
  const roomWithPlus = allowanceFor(true).photos - useAppSelector(selectPhotos).length;
  const openPaywall = usePhotosPaywall();

  if (progress) {
    const { done, total } = progress;
    return (
      <>
        <ProgressBar label="Adding photos" progress={done / total} />
        <Button label={`Adding ${done + 1} of ${total}`} busy onPress={() => add(room)} />
      </>
    );
  }
  if (room > 0) {
    return (
      <Button
        label={room > 1 ? "Add photos" : "Add a photo"}
        icon="plus"
        onPress={() => add(room)}
      />
    );
  }
  if (hasPlus) {
    return (
      <Text variant="detail" tone="secondary" center>
        {roomWithPlus < 0
          ? "Your album is full."
          : "Your album is full. Delete a photo to add another."}
      </Text>
    );
  }
  return (
    <Button
      label="Add more with Plus"
      icon="lock"
      onPress={() => openPaywall(() => roomWithPlus > 0 && add(roomWithPlus))}
    />
  );
}
