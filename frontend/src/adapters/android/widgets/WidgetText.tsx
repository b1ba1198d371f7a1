import type { ReactElement } from "react";
import {
  FlexWidget,
  type HexColor,
  TextWidget,
  type TextWidgetStyle,
} from "react-native-android-widget";

import { fontStyle } from "@/domain/widget/fonts";
import { inset } from "@/domain/widget/layers";
import type { TextLayer } from "@/domain/widget/scene";
import type { TextLine } from "@/domain/widget/text/textLines";

import { textBox } from "./layout";

interface Props {
  layer: TextLayer;
  line: TextLine;
  scale: number;
}

export function WidgetText({ layer, line, scale }: Props): ReactElement {
  const { rotation, shadow } = layer;
  // A view cuts off whatever leaves it, its shadow too.
  const halo = shadow?.radius ?? 0;
  const box = inset(textBox(layer, line), -halo);

  const type: TextWidgetStyle = {
    width: "match_parent",
    padding: halo * scale,
    color: layer.color as HexColor,
    fontSize: line.size * scale,
    letterSpacing: line.tracking * scale,
    textAlign: layer.align,
    ...fontStyle(line.font),
    ...(shadow && { textShadowColor: shadow.color as HexColor, textShadowRadius: halo * scale }),
  };

  return (
    <FlexWidget
      style={{
        marginLeft: box.x * scale,
        marginTop: box.y * scale,
        width: box.width * scale,
        height: Math.ceil(box.height * scale),
        rotation,
      }}
    >
      <TextWidget text={line.text} maxLines={1} allowFontScaling={false} style={type} />
    </FlexWidget>
  );
}
