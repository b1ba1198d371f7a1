import type { ReactElement } from "react";
import {
  FlexWidget,
  type HexColor,
  TextWidget,
  type TextWidgetStyle,
} from "react-native-android-widget";

import { inset } from "@/domain/widget/layers";
import type { TextLayer } from "@/domain/widget/scene";
import { fitText } from "@/domain/widget/text/fitText";

import { textBox } from "./layout";

interface Props {
  layer: TextLayer;
  text: string;
  scale: number;
}

export function WidgetText({ layer, text, scale }: Props): ReactElement {
  const { rotation, tracking = 0, shadow, paragraph } = layer;
  const fitted = fitText(layer, text);
  // A view wantedImages off whatever leaves it, its shadow too.
  const halo = shadow?.radius ?? 0;
  const box = inset(textBox(layer, fitted), -halo);

  const type: TextWidgetStyle = {
    width: "match_parent",
    padding: halo * scale,
    color: layer.color as HexColor,
    fontFamily: layer.font,
    fontSize: fitted.size * scale,
    letterSpacing: tracking * scale,
    textAlign: layer.align,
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
        justifyContent: paragraph ? "center" : "flex-start",
      }}
    >
      <TextWidget
        text={text}
        maxLines={paragraph ? undefined : 1}
        allowFontScaling={false}
        style={type}
      />
    </FlexWidget>
  );
}
