import { type ReactElement, useId } from "react";
import {
  Defs,
  FeColorMatrix,
  FeGaussianBlur,
  FeMerge,
  FeMergeNode,
  Filter,
  G,
  Image,
} from "react-native-svg";

import type { Size } from "@/domain/geometry";
import type { Picture } from "@/domain/widget/images/picture";

interface Props {
  picture: Picture;
  size: Size;
  onLoad?: () => void;
}

// The filters are written for sRGB values. Android uses those, iOS does with our patch of the
// library, and a browser does once told, though the library's types don't say so.
const IN_SRGB = { colorInterpolationFilters: "sRGB" };

/** Covers `size` from the origin of the SVG group that it is in. */
export function ScenePicture({ picture: { uri, original }, size, onLoad }: Props): ReactElement {
  const id = useId();
  const source = { href: uri, preserveAspectRatio: "xMidYMid slice", onLoad };
  if (!original) return <Image {...source} width={size.width} height={size.height} />;

  const { crop, effects } = original;
  const scale = Math.max(size.width / crop.width, size.height / crop.height);
  const [width, height] = [original.size.width * scale, original.size.height * scale];
  const whole = (
    <Image {...source} x={-crop.x * scale} y={-crop.y * scale} width={width} height={height} />
  );
  if (!effects.matrix && !effects.blur) return whole;

  return (
    <>
      <Defs>
        <Filter id={id} x="0%" y="0%" width="100%" height="100%" {...IN_SRGB}>
          {effects.matrix && (
            <FeColorMatrix type="matrix" values={effects.matrix.join(" ")} result="graded" />
          )}
          {effects.blur > 0 && (
            <>
              <FeGaussianBlur
                stdDeviation={effects.blur * Math.max(width, height)}
                result="blurred"
              />
              {/* A blur fades out at the edges, so the sharp photo lies beneath it. */}
              <FeMerge>
                <FeMergeNode in={effects.matrix ? "graded" : "SourceGraphic"} />
                <FeMergeNode in="blurred" />
              </FeMerge>
            </>
          )}
        </Filter>
      </Defs>
      <G filter={`url(#${id})`}>{whole}</G>
    </>
  );
}
