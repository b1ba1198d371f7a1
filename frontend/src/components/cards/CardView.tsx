import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { CouplePhoto } from "@/components/photos/CouplePhoto";
import type { Accent } from "@/domain/accents";
import { CARD_SIZE, type CardDesign, type CardWords } from "@/domain/cards/card";
import { dusk } from "@/domain/cards/dusk";
import type { Photo } from "@/domain/records/model";

import { CardLayers } from "./CardLayers";
import { CardWindow } from "./CardWindow";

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
      <CardWindow {...design.photo} scale={scale}>
        <CouplePhoto
          photo={photo}
          fallback={<CardLayers layers={dusk(frame, accent)} size={frame} scale={scale} />}
          onSettled={onPhotoSettled}
        />
      </CardWindow>
      <CardLayers layers={design.inFront} size={CARD_SIZE} scale={scale} slots={words} />
    </View>
  );
}

const styles = StyleSheet.create({ card: { overflow: "hidden" } });
