import type { ReactNode, Ref } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { CouplePhoto } from "@/components/photos/CouplePhoto";
import type { Accent } from "@/domain/accents";
import { CARD_SIZE, type CardDesign, type CardWords, type PhotoWindow } from "@/domain/cards/card";
import { dusk } from "@/domain/cards/dusk";
import type { Photo } from "@/domain/records/model";

import { CardLayers } from "./CardLayers";

export interface CardFace {
  design: CardDesign;
  words: CardWords;
  accent: Accent;
  photo: Photo | null;
}

interface Props {
  face: CardFace;
  /** In points. The height follows. */
  width: number;
  onPhotoSettled?: () => void;
  ref?: Ref<View>;
}

export function CardView({ face, width, onPhotoSettled, ref }: Props): ReactNode {
  const { design, words, accent, photo } = face;
  const { frame } = design.photo;
  const scale = width / CARD_SIZE.width;

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.card, { width, height: CARD_SIZE.height * scale }]}
    >
      <CardLayers layers={design.behind} size={CARD_SIZE} scale={scale} />
      <View style={[styles.window, placed(design.photo, scale)]}>
        <CardLayers layers={dusk(frame, accent)} size={frame} scale={scale} />
        {photo && <CouplePhoto photo={photo} fallback={null} onSettled={onPhotoSettled} />}
      </View>
      <CardLayers layers={design.inFront} size={CARD_SIZE} scale={scale} slots={words} />
    </View>
  );
}

function placed({ frame, rotation = 0, corners }: PhotoWindow, scale: number): ViewStyle {
  const [top, bottom] = [(corners?.top ?? 0) * scale, (corners?.bottom ?? 0) * scale];
  return {
    left: frame.x * scale,
    top: frame.y * scale,
    width: frame.width * scale,
    height: frame.height * scale,
    borderTopLeftRadius: top,
    borderTopRightRadius: top,
    borderBottomLeftRadius: bottom,
    borderBottomRightRadius: bottom,
    transform: [{ rotate: `${rotation}deg` }],
  };
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  window: { position: "absolute", overflow: "hidden" },
});
