import { type ReactElement, useId } from "react";
import { ClipPath, Defs, G, LinearGradient, Path, Stop } from "react-native-svg";

import { opacityOf } from "@/domain/color";
import type { Pictures } from "@/domain/widget/images/picture";
import { progressDash, svgPath, svgPlacement } from "@/domain/widget/path";
import type { Layer, Slots, TextLayer } from "@/domain/widget/scene";
import { rectanglePath } from "@/domain/widget/shapes";
import { fillSlots } from "@/domain/widget/slots";

import { ScenePicture } from "./ScenePicture";

interface Props {
  layer: Exclude<Layer, TextLayer>;
  slots: Slots;
  pictures: Pictures;
}

export function SceneArt({ layer, slots, pictures }: Props): ReactElement | null {
  const id = useId();
  const transform = svgPlacement(layer);

  if (layer.kind === "path") {
    const share = layer.progress === undefined ? 1 : Number(slots[layer.progress] ?? 0);
    return (
      <Path
        transform={transform}
        d={svgPath(layer.path)}
        fill={layer.fill ?? "none"}
        stroke={share > 0 ? layer.stroke?.color : undefined}
        strokeWidth={layer.stroke?.width}
        strokeDasharray={share < 1 ? progressDash(layer.path, share) : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }

  const outline = svgPath(layer.clip ?? rectanglePath(layer.frame));

  if (layer.kind === "gradient") {
    const { from, to, stops } = layer;
    const { width, height } = layer.frame;
    return (
      <G transform={transform}>
        <Defs>
          <LinearGradient
            id={id}
            gradientUnits="userSpaceOnUse"
            x1={from.x * width}
            y1={from.y * height}
            x2={to.x * width}
            y2={to.y * height}
          >
            {stops.map(({ at, color }) => (
              <Stop
                key={at}
                offset={at}
                stopColor={color.slice(0, 7)}
                stopOpacity={opacityOf(color)}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Path d={outline} fill={`url(#${id})`} />
      </G>
    );
  }

  const picture = pictures[fillSlots(layer.image, slots)];
  if (!picture) return null;
  return (
    <G transform={transform}>
      <Defs>
        <ClipPath id={id}>
          <Path d={outline} />
        </ClipPath>
        <ClipPath id={`${id}frame`}>
          <Path d={svgPath(rectanglePath(layer.frame))} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>
        <G clipPath={`url(#${id}frame)`}>
          <ScenePicture picture={picture} size={layer.frame} />
        </G>
      </G>
    </G>
  );
}
