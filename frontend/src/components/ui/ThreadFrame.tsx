import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg from "react-native-svg";

import type { Size } from "@/domain/geometry";
import { radii } from "@/theme";

import { Strand } from "./Strand";
import { useSize } from "./useSize";

interface Props {
  /** The corner radius of what it frames. */
  radius?: number;
  color?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** How far past its content the thread may stray. */
const BLEED = 16;

function framePath({ width: w, height: h }: Size, r: number): string {
  return [
    `M${r} -5`,
    `C${w * 0.35} -8 ${w * 0.6} -1 ${w - r} -5`,
    `Q${w + 6} -6 ${w + 5} ${r}`,
    `C${w + 3} ${h * 0.35} ${w + 8} ${h * 0.7} ${w + 5} ${h - r}`,
    `Q${w + 4} ${h + 6} ${w - r} ${h + 5}`,
    `C${w * 0.6} ${h + 2} ${w * 0.35} ${h + 8} ${r} ${h + 5}`,
    `Q-6 ${h + 4} -5 ${h - r}`,
    `C-2 ${h * 0.65} -8 ${h * 0.3} -5 ${r}`,
    `Q-4 -4 ${r} -5`,
  ].join("");
}

/** Lays the thread by hand around the featured card of a screen. */
export function ThreadFrame({ radius = radii.card, color, style, children }: Props): ReactNode {
  const [size, measure] = useSize();
  return (
    <View onLayout={measure} style={style}>
      {children}
      {size && (
        <View aria-hidden style={styles.thread}>
          <Svg width={size.width + BLEED * 2} height={size.height + BLEED * 2}>
            <Strand
              d={framePath(size, radius)}
              stroke={color}
              transform={`translate(${BLEED} ${BLEED})`}
            />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { position: "absolute", top: -BLEED, left: -BLEED, pointerEvents: "none" },
});
