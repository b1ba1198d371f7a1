import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { CouplePhoto } from "@/components/photos/CouplePhoto";
import type { Accent } from "@/domain/accents";
import { CARD_SIZE, type CardDesign, type CardPhoto, type CardWords } from "@/domain/cards/card";
import { dusk } from "@/domain/cards/dusk";

import { CardLayers } from "./CardLayers";
import { CardWindow } from "./CardWindow";

export interface CardFace {
  design: CardDesign;
  words: CardWords;
  accent: Accent;
  /** One for each of the design's windows, in order. A window with none gets a drawing. */
  photos: CardPhoto[];
}

interface Props {
  face: CardFace;
  /** In points. The height follows. */
  width: number;
  onPhotoSettled?: (window: number, photoId: string | undefined) => void;
  ref?: Ref<View>;
}

export function CardView({ face, width, onPhotoSettled, ref }: Props): ReactNode {
  const { design, words, accent, photos } = face;
  const scale = width / CARD_SIZE.width;

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.card, { width, height: CARD_SIZE.height * scale }]}
    >
      <CardLayers layers={design.behind} size={CARD_SIZE} scale={scale} />
      {[design.photo, ...(design.morePhotos ?? [])].map(({ frame, ...window }, index) => (
        <CardWindow key={index} frame={frame} {...window} scale={scale}>
          <CouplePhoto
            key={photos[index]?.id}
            photo={photos[index] ?? null}
            fallback={<CardLayers layers={dusk(frame, accent)} size={frame} scale={scale} />}
            onSettled={() => onPhotoSettled?.(index, photos[index]?.id)}
          />
        </CardWindow>
      ))}
      <CardLayers
        layers={design.inFront}
        size={CARD_SIZE}
        scale={scale}
        slots={{ ...words, ...design.slots }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ card: { overflow: "hidden" } });
