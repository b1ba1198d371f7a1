import { type ReactNode, useState } from "react";
import { Image, StyleSheet } from "react-native";

import { formatDay } from "@/domain/calendar";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { selectOpeningDay } from "@/store/notes/selectors";
import { sendPickedPhoto } from "@/store/notes/sendDraft";
import { selectLocale } from "@/store/phone/slice";
import { type PhotoDraft, preparePhoto } from "@/store/photos/intake";
import { colors, radii } from "@/theme";

import { PhotoAccessBanner } from "../photos/PhotoAccessBanner";
import { usePhotoPicker } from "../photos/usePhotoPicker";
import { Button, IconButton, Sheet, Text } from "../ui";
import { useMediaGate } from "./useMediaGate";

const FAILURE = "That photo couldn't be sent. Try again.";

export function PhotoNoteButton(): ReactNode {
  const ifAllowed = useMediaGate();
  const { denied, pick } = usePhotoPicker();
  const { run, busy } = useCommand();
  const opensOn = useAppSelector(selectOpeningDay);
  const locale = useAppSelector(selectLocale);
  const [photo, setPhoto] = useState<PhotoDraft | null>(null);
  const [wanted, setWanted] = useState(false);
  const close = (): void => setWanted(false);

  function choose(): void {
    setPhoto(null);
    setWanted(true);
    pick(1, ([image]) => run(preparePhoto(image), FAILURE, setPhoto));
  }

  const send = photo && (
    <Button
      label={opensOn ? "Send for later" : "Send photo"}
      icon="send"
      busy={busy || !wanted}
      onPress={() => run(sendPickedPhoto(photo), FAILURE, close)}
    />
  );

  return (
    <>
      <IconButton
        icon="photo"
        label="Pick a photo"
        variant="plain"
        tone="secondary"
        disabled={busy}
        onPress={() => ifAllowed(choose)}
      />
      <Sheet
        visible={wanted && (denied || photo !== null)}
        title="A photo note"
        onClose={close}
        footer={send}
      >
        {photo ? (
          <Image
            aria-label="The photo you picked"
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={[styles.preview, { aspectRatio: Math.max(1, photo.width / photo.height) }]}
          />
        ) : (
          <PhotoAccessBanner />
        )}
        {photo && opensOn && (
          <Text tone="accent" center>{`It opens on ${formatDay(opensOn, locale)}.`}</Text>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: "100%", borderRadius: radii.card, backgroundColor: colors.ground },
});
