import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import type { Drawing } from "@/domain/notes/drawing";

import { InkStroke } from "./InkStroke";

/** Strokes, as large as they fit in the parent. */
export const StrokeLayer = memo(function StrokeLayer({ size, strokes }: Drawing): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
        {strokes.map((stroke, index) => (
          <InkStroke key={index} stroke={stroke} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });
