import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { ICON_PATHS, type IconName } from "./iconPaths";
import { type Tone, useTone } from "./useTone";

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Takes the place of the tone. */
  color?: string;
  filled?: boolean;
}

export function Icon({ name, size = 24, tone = "text", color, filled }: Props): ReactNode {
  const toneColor = useTone(tone);
  const ink = color ?? toneColor;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={ICON_PATHS[name]}
          fill={filled ? ink : "none"}
          stroke={ink}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
