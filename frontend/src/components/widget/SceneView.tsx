import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import type { Pictures } from "@/domain/widget/images/picture";
import { type Face, WIDGET_CORNER, WIDGET_SIZES } from "@/domain/widget/scene";
import { fillSlots, visibleLayers } from "@/domain/widget/slots";

import { SceneArt } from "./SceneArt";
import { SceneText } from "./SceneText";

interface Props {
  face: Face;
  /** In points; the scene's own if left out. The height follows. */
  width?: number;
  pictures: Pictures;
}

/** Draws any scene, as docs/widgets.md sets out. */
export function SceneView({ face, width = face.scene.width, pictures }: Props): ReactElement {
  const { scene, slots } = face;
  const scale = width / scene.width;
  const height = scene.height * scale;
  const layers = visibleLayers(face);
  const borderRadius = scene.height < WIDGET_SIZES.small.height ? 0 : WIDGET_CORNER * scale;

  return (
    <View
      accessible
      role="img"
      aria-label={fillSlots(scene.label, slots)}
      style={[styles.frame, { width, height, borderRadius, backgroundColor: scene.background }]}
    >
      <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${scene.width} ${scene.height}`}>
        {layers.map(
          (layer, index) =>
            layer.kind !== "text" && (
              <SceneArt key={index} layer={layer} slots={slots} pictures={pictures} />
            ),
        )}
      </Svg>
      {layers.map(
        (layer, index) =>
          layer.kind === "text" && (
            <SceneText key={index} layer={layer} slots={slots} scale={scale} />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
});
