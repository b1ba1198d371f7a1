import type { ReactNode } from "react";

import { allowanceFor } from "@/domain/plus/allowance";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { selectRoomForPhotos } from "@/store/photos/selectors";
import { selectHasPlus } from "@/store/plus/selectors";
import { selectPhotos } from "@/store/records/selectors";
import { editWidgetConfig } from "@/store/records/thunks";

import { openPaywall } from "../paywall/openPaywall";
import { Button, ProgressBar, Text } from "../ui";
import type { PhotoIntake } from "./usePhotoIntake";

type Props = Pick<PhotoIntake, "progress" | "add">;

export function PhotosFooter({ progress, add }: Props): ReactNode {
  const room = useAppSelector(selectRoomForPhotos);
  const hasPlus = useAppSelector(selectHasPlus);
  const roomWithPlus = allowanceFor(true).photos - useAppSelector(selectPhotos).length;
  const { run } = useCommand();

  // The paywall promises a new photo each day, so more photos alone would not be enough.
  function addAndRotate(): void {
    run(
      editWidgetConfig({ rotation: true }),
      "Your photos don't rotate yet. Turn that on in Studio.",
    );
    if (roomWithPlus > 0) add(roomWithPlus);
  }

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
      onPress={() => openPaywall("photos", addAndRotate)}
    />
  );
}
