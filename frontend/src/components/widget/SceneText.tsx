import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { fontStyle } from "@/domain/widget/fonts";
import type { Slots, TextLayer } from "@/domain/widget/scene";
import { lineBox, textLines } from "@/domain/widget/text/textLines";

import { placement } from "./placement";

interface Props {
  layer: TextLayer;
  slots: Slots;
  scale: number;
}

/** A line gets twice its frame's width, so that a letter wider than we reckoned never wraps it. */
const LINE_START = { left: "0%", center: "-50%", right: "-100%" } as const;

export function SceneText({ layer, slots, scale }: Props): ReactElement | null {
  const lines = textLines(layer, slots);
  if (lines.length === 0) return null;

  const { frame, rotation = 0, align, color, shadow } = layer;
  const halo = shadow && {
    textShadowOffset: { width: 0, height: 0 },
    textShadowColor: shadow.color,
    textShadowRadius: shadow.radius * scale,
  };

  return (
    <View style={[styles.frame, placement(frame, rotation, scale)]}>
      {lines.map((line) => {
        const { top, height } = lineBox(line);
        const type = {
          color,
          fontSize: line.size * scale,
          letterSpacing: line.tracking * scale,
          textAlign: align,
          left: LINE_START[align],
          top: top * scale,
          lineHeight: height * scale,
        };
        return (
          <Text
            key={line.baseline}
            allowFontScaling={false}
            style={[styles.line, type, fontStyle(line.font), halo]}
          >
            {line.text}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute" },
  line: { position: "absolute", width: "200%" },
});
