import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import type { Slots, TextLayer } from "@/domain/widget/scene";
import { fillSlots } from "@/domain/widget/slots";
import { fitText } from "@/domain/widget/text/fitText";

import { placement } from "./placement";

interface Props {
  layer: TextLayer;
  slots: Slots;
  scale: number;
}

/** A line gets twice its frame's width, so that a letter wider than we reckoned is never cut. */
const LINE_START = { left: "0%", center: "-50%", right: "-100%" } as const;

export function SceneText({ layer, slots, scale }: Props): ReactElement | null {
  const text = fillSlots(layer.text, slots);
  if (text === "") return null;

  const { frame, rotation = 0, tracking = 0, shadow } = layer;
  const { size, lineHeight, ascent } = fitText(layer, text);
  const place = placement(frame, rotation, scale);
  const type = {
    color: layer.color,
    fontFamily: layer.font,
    fontSize: size * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: tracking * scale,
    textAlign: layer.align,
  };
  const onBaseline = { left: LINE_START[layer.align], top: (frame.height - ascent) * scale };

  return (
    <View style={[styles.frame, place]}>
      <Text
        allowFontScaling={false}
        style={[
          type,
          !layer.paragraph && [styles.line, onBaseline],
          shadow && {
            textShadowOffset: { width: 0, height: 0 },
            textShadowColor: shadow.color,
            textShadowRadius: shadow.radius * scale,
          },
        ]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", justifyContent: "center" },
  line: { position: "absolute", width: "200%" },
});
