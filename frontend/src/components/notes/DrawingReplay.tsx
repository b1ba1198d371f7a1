import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";

import { clamp } from "@/domain/clamp";
import { type Drawing, drawnSoFar, pointCount } from "@/domain/notes/drawing";

import { StrokeLayer } from "./StrokeLayer";
import { useElapsed } from "./useElapsed";

interface Props extends Drawing {
  /** Draws it stroke by stroke whenever its screen comes into view. */
  play: boolean;
}

const MS_PER_POINT = 8;

export function DrawingReplay({ size, strokes, play }: Props): ReactNode {
  const duration = clamp(pointCount(strokes) * MS_PER_POINT, 600, 3000);
  const share = useElapsed(useIsFocused() && play, duration);
  return <StrokeLayer size={size} strokes={share < 1 ? drawnSoFar(strokes, share) : strokes} />;
}
