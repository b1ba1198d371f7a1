import { type ReactElement, useId } from "react";
import { Defs, FeColorMatrix, FeGaussianBlur, Filter, G, Image } from "react-native-svg";

import type { Size } from "@/domain/geometry";
import type { Picture } from "@/domain/widget/picture";

interface Props {
  picture: Picture;
  size: Size;
  onLoad?: () => void;
}

// Phones filter sRGB values. A browser does too once told, though the library's types don't say so.
const IN_SRGB = { colorInterpolationFilters: "sRGB" };

/** Covers `size` from the origin of the SVG group that it is in. */
export function ScenePicture({ picture: { uri, uncut }, size, onLoad }: Props): ReactElement {
  const id = useId();
  const source = { href: uri, preserveAspectRatio: "xMidYMid slice", onLoad };
  if (!uncut) return <Image {...source} width={size.width} height={size.height} />;

  const { crop, finish } = uncut;
  const scale = Math.max(size.width / crop.width, size.height / crop.height);
  const [width, height] = [uncut.size.width * scale, uncut.size.height * scale];
  const whole = (
    <Image {...source} x={-crop.x * scale} y={-crop.y * scale} width={width} height={height} />
  );
  if (!finish.matrix && !finish.blur) return whole;

  return (
    <>
      <Defs>
        <Filter id={id} x="0%" y="0%" width="100%" height="100%" {...IN_SRGB}>
          {finish.matrix && <FeColorMatrix type="matrix" values={finish.matrix.join(" ")} />}
          {finish.blur > 0 && (
            <FeGaussianBlur stdDeviation={finish.blur * Math.max(width, height)} />
          )}
        </Filter>
      </Defs>
      <G filter={`url(#${id})`}>{whole}</G>
    </>
  );
}
