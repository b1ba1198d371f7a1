import type { ReactNode } from "react";

import { MARK } from "@/constants/mark";
import type { Point } from "@/domain/geometry";

import { Strand } from "./Strand";

interface Props {
  /** A thread arrives here rising to the right, and leaves falling to the right. */
  tip: Point;
  scale: number;
  strokeWidth?: number;
}

/** The mark's heart inside an SVG, for a longer thread to run through. */
export function HeartLoop({ tip, scale, strokeWidth = 2 }: Props): ReactNode {
  const [x, y] = [tip.x - MARK.tip.x * scale, tip.y - MARK.tip.y * scale];
  return (
    <Strand
      d={MARK.heart}
      strokeWidth={strokeWidth / scale}
      transform={`translate(${x} ${y}) scale(${scale})`}
    />
  );
}
