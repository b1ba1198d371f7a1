import { type ReactNode, useState } from "react";
import { Image, StyleSheet } from "react-native";

import { useCommand } from "@/hooks/useCommand";
import { pickPhoto } from "@/store/notes/photo";
import { sendPickedPhoto } from "@/store/notes/sendDraft";
import { colors, radii } from "@/theme";

import { Button, IconButton, Sheet } from "../ui";
import { useMediaGate } from "./useMediaGate";

export function PhotoNoteButton(): ReactNode {
  const ifAllowed = useMediaGate();
  const { run, busy } = useCommand();
  const [picked, setPicked] = useState<PickedImage | "denied">("denied");
  const [visible, setVisible] = useState(false);
  const close = (): void => setVisible(false);

  function pick(): void {
    run(pickPhoto(), "Your photos couldn't be opened. Try again.", (answer) => {
      if (!answer) return;
      setPicked(answer);
      setVisible(true);
    });
  }

  function send(photo: PickedImage): void {
    run(sendPickedPhoto(photo), "That photo couldn't be sent. Try another one.", close);
  }

  return (
    <>
      <IconButton
        icon="photo"
        label="Pick a photo"
        variant="plain"
        tone="secondary"
        onPress={() => ifAllowed(pick)}
      />
      <Sheet
        visible={visible}
        title="A photo note"
        onClose={close}
        footer={
          picked !== "denied" && (
            <Button
              label="Send photo"
              icon="send"
              busy={busy || !visible}
              onPress={() => send(picked)}
            />
          )
        }
      >
        {picked === "denied" ? (
          <PhotoAccessBanner />
        ) : (
          <Image
            aria-label="The photo you picked"
            source={{ uri: picked.uri }}
            resizeMode="contain"
            style={styles.preview}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: "100%",
    aspectRatio: 1,
    borderRadius: radii.card,
    backgroundColor: colors.ground,
  },
});
