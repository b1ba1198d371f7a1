import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { MARK } from "@/constants/mark";

import { Strand } from "./Strand";

interface Props {
  /** Its width. */
  size?: number;
  /** The accent, unless given. */
  color?: string;
}

export function Mark({ size = 40, color }: Props): ReactNode {
  const scale = size / MARK.width;
  return (
    <View aria-hidden>
      <Svg width={size} height={MARK.height * scale} viewBox={`0 0 ${MARK.width} ${MARK.height}`}>
        {/* A small mark keeps a stroke of two points, so that it doesn't fade away. */}
        <Strand d={MARK.path} stroke={color} strokeWidth={Math.max(3.6, 2 / scale)} />
      </Svg>
    </View>
  );
}
