import type { ReactNode } from "react";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";

import { clamp } from "@/domain/clamp";
import { useTranslate } from "@/hooks/useTranslate";
import type { PhotoDraft } from "@/store/photos/intake";
import { colors, radii, space } from "@/theme";

import { IconButton } from "../ui";
import type { PhotoSource } from "./usePhotoNote";

interface Props {
  photo: PhotoDraft;
  disabled: boolean;
  onReplace: (source: PhotoSource) => void;
}

/** Of the window's height, which leaves the caption in view on the smallest phone. */
const MOST_HEIGHT = 0.36;

export function PhotoPreview({ photo, disabled, onReplace }: Props): ReactNode {
  const t = useTranslate();
  // A panorama still leaves room for the two buttons.
  const aspectRatio = clamp(photo.width / photo.height, 1 / 2, 2);
  const maxWidth = useWindowDimensions().height * MOST_HEIGHT * aspectRatio;
  const look = { variant: "overPhoto", tone: "white", disabled } as const;
  return (
    <View style={[styles.frame, { maxWidth }]}>
      <Image
        aria-label={t("The photo you picked")}
        source={{ uri: photo.uri }}
        resizeMode="contain"
        style={[styles.photo, { aspectRatio }]}
      />
      <View style={styles.buttons}>
        <IconButton
          {...look}
          icon="camera"
          label={t("Take another photo")}
          onPress={() => onReplace("camera")}
        />
        <IconButton
          {...look}
          icon="photo"
          label={t("Pick another photo")}
          onPress={() => onReplace("photoLibrary")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", alignSelf: "center" },
  photo: { width: "100%", borderRadius: radii.card, backgroundColor: colors.ground },
  buttons: { position: "absolute", top: space.sm, right: space.sm, gap: space.sm },
});
