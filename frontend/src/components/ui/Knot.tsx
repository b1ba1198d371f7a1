import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { colors, useAccent } from "@/theme";

import { Strand } from "./Strand";

interface Props {
  size?: number;
  /** The accent, unless given. */
  color?: string;
  /** A halo, for the knot that matters most. */
  glowing?: boolean;
}

export function Knot({ size = 24, color, glowing }: Props): ReactNode {
  const accent = useAccent();
  const fill = color ?? accent.shape;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {glowing && <Circle cx={12} cy={12} r={12} fill={fill} opacity={0.2} />}
        <Circle cx={12} cy={12} r={6.5} fill={fill} />
        <Strand
          d="M6.4 11.4Q11 11 14 6.7M8.6 16.4Q14.4 15 17.3 10"
          stroke={colors.ground}
          strokeWidth={1}
          opacity={0.5}
        />
      </Svg>
    </View>
  );
}
