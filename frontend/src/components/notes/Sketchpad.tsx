import { type ReactNode, useMemo, useRef, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { CANVAS_WIDTH, extended, inkLeft, type Pen, type Stroke } from "@/domain/notes/drawing";
import { useTranslate } from "@/hooks/useTranslate";
import { colors, radii, space } from "@/theme";

import { useSize } from "../ui";
import { Handwriting } from "./Handwriting";
import { StrokeLayer } from "./StrokeLayer";

interface Props {
  pen: Pen;
  strokes: Stroke[];
  onStroke: (stroke: Stroke) => void;
}

export function Sketchpad({ pen, strokes, onStroke }: Props): ReactNode {
  const t = useTranslate();
  const [measured, onLayout] = useSize();
  const { width, height } = measured ?? { width: 1, height: 1 };
  const scale = CANVAS_WIDTH / width;
  const size = useMemo(() => ({ width: CANVAS_WIDTH, height: height * scale }), [height, scale]);
  // Moves can come faster than renders.
  const underFinger = useRef<Stroke | null>(null);
  const [wet, setWet] = useState<Stroke[]>([]);

  function begin(event: GestureResponderEvent): void {
    underFinger.current = { ...pen, points: [] };
    follow(event);
  }

  function follow({ nativeEvent: { locationX, locationY, touches } }: GestureResponderEvent): void {
    const stroke = underFinger.current;
    if (!stroke || touches.length > 1 || stroke.points.length >= inkLeft(strokes)) return;
    underFinger.current = extended(stroke, { x: locationX * scale, y: locationY * scale }, size);
    if (underFinger.current !== stroke) setWet([underFinger.current]);
  }

  function lift(): void {
    if (underFinger.current?.points.length) onStroke(underFinger.current);
    underFinger.current = null;
    setWet([]);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t("Drawing canvas")}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={follow}
      onResponderEnd={lift}
      onResponderTerminate={lift}
      style={styles.pad}
    >
      {strokes.length + wet.length === 0 && (
        <Handwriting tone="muted" center selectable={false}>
          {t("Draw with a finger")}
        </Handwriting>
      )}
      {/* Two layers, so that a move draws one stroke again and not all of them. */}
      <StrokeLayer size={size} strokes={strokes} />
      <StrokeLayer size={size} strokes={wet} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    justifyContent: "center",
    marginHorizontal: space.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    overflow: "hidden",
    pointerEvents: "box-only",
  },
});
