import type { ViewStyle } from "react-native";

import type { Rect } from "@/domain/geometry";

/** Puts a view where a scene's frame is. */
export function placement(frame: Rect, rotation: number, scale: number): ViewStyle {
  return {
    left: frame.x * scale,
    top: frame.y * scale,
    width: frame.width * scale,
    height: frame.height * scale,
    transform: [{ rotate: `${rotation}deg` }],
  };
}
