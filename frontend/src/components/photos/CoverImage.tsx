import type { ReactNode } from "react";
import { Image, type ImageProps, type ImageStyle, StyleSheet, View } from "react-native";

import type { Size } from "@/domain/geometry";
import { cropAround } from "@/domain/photos/crop";
import type { Photo } from "@/domain/records/model";

import { useSize } from "../ui";

export type Framing = Pick<Photo, "width" | "height" | "focus">;

interface Props extends Pick<ImageProps, "onLoad" | "onError"> {
  uri: string;
  photo: Framing;
}

function placement(photo: Framing, frame: Size): ImageStyle {
  const crop = cropAround(photo, photo.focus, frame);
  const scale = Math.max(frame.width / crop.width, frame.height / crop.height);
  return {
    left: -crop.x * scale,
    top: -crop.y * scale,
    width: photo.width * scale,
    height: photo.height * scale,
  };
}

/** Covers its parent with an image, keeping the focus point in view. */
export function CoverImage({ uri, photo, ...events }: Props): ReactNode {
  const [frame, measure] = useSize();
  return (
    <View aria-hidden accessibilityIgnoresInvertColors onLayout={measure} style={styles.frame}>
      {frame && (
        <Image
          source={{ uri }}
          fadeDuration={0}
          resizeMethod="resize"
          style={[styles.image, placement(photo, frame)]}
          {...events}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, overflow: "hidden" },
  image: { position: "absolute" },
});
