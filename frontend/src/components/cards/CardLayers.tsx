import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { SceneArt } from "@/components/widget/SceneArt";
import { SceneText } from "@/components/widget/SceneText";
import type { Size } from "@/domain/geometry";
import type { Layer, Slots } from "@/domain/widget/scene";
import { withExactFits } from "@/domain/widget/text/fitSlots";

interface Props {
  layers: Layer[];
  size: Size;
  scale: number;
  slots?: Slots;
}

export function CardLayers({ size, scale, ...given }: Props): ReactNode {
  const { layers, slots } = withExactFits(given.layers, given.slots ?? {});
  const { width, height } = size;
  const art = layers.filter((layer) => layer.kind !== "text");
  const words = layers.filter((layer) => layer.kind === "text");

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        {art.map((layer, index) => (
          <SceneArt key={index} layer={layer} slots={slots} pictures={{}} />
        ))}
      </Svg>
      {words.map((layer, index) => (
        <SceneText key={index} layer={layer} slots={slots} scale={scale} />
      ))}
    </View>
  );
}
