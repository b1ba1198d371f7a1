import type { ReactElement } from "react";
import { OverlapWidget, SvgWidget } from "react-native-android-widget";

import { APP_SCHEME } from "@/constants/appIds";
import type { Size } from "@/domain/geometry";
import type { Pictures } from "@/domain/widget/images/picture";
import { type Face, WIDGET_CORNER } from "@/domain/widget/scene";
import { fillSlots, visibleLayers } from "@/domain/widget/slots";
import { textLines } from "@/domain/widget/text/textLines";

import { scaleIn } from "./layout";
import { sceneSvg } from "./sceneSvg";
import { WidgetText } from "./WidgetText";

interface Props {
  face: Face;
  pictures: Pictures;
  /** The room that the launcher gives the widget. */
  frame: Size;
}

/** Draws any scene, as docs/widgets.md sets out. The library calls it directly: it can't use hooks. */
export function SceneWidget({ face, pictures, frame }: Props): ReactElement {
  const { scene, slots } = face;
  const scale = scaleIn(frame, scene);
  const size = { width: scene.width * scale, height: scene.height * scale };
  const texts = visibleLayers(face)
    .filter((layer) => layer.kind === "text")
    .flatMap((layer) => textLines(layer, slots).map((line) => ({ layer, line })));

  return (
    <OverlapWidget>
      {/* Not the root, whose label the library has a screen reader say twice. */}
      <OverlapWidget
        accessibilityLabel={fillSlots(scene.label, slots)}
        clickAction="OPEN_URI"
        clickActionData={{ uri: `${APP_SCHEME}://${scene.route}` }}
        style={{
          ...size,
          marginLeft: (frame.width - size.width) / 2,
          marginTop: (frame.height - size.height) / 2,
          borderRadius: WIDGET_CORNER * scale,
        }}
      >
        <SvgWidget svg={sceneSvg(face, pictures)} style={size} />
        {texts.map((text, index) => (
          <WidgetText key={index} {...text} scale={scale} />
        ))}
      </OverlapWidget>
    </OverlapWidget>
  );
}
