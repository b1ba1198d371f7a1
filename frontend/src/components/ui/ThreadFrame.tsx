import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { G } from "react-native-svg";

import type { Size } from "@/domain/geometry";

import { HeartLoop } from "./HeartLoop";
import { Strand } from "./Strand";
import { useSize } from "./useSize";

interface Props {
  /** Loops the thread into the mark above the top left corner, where its ends otherwise cross. */
  marked?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** How far past the card the thread may stray. */
const BLEED = { side: 12, top: 48 };
const TIP = { x: 33, y: -13 };

/** Clockwise from the top edge, a little slack on every side. */
function framePath({ width: w, height: h }: Size, marked: boolean): string {
  return [
    marked ? `M${TIP.x} ${TIP.y}C43 -6.9 58 -5 78 -5.4` : "M30 -10.5C44 -7 58 -5 78 -5.4",
    `C${w * 0.5} -7.4 ${w * 0.7} -3.5 ${w - 22} -5.5`,
    `C${w - 6} -6 ${w + 5.5} 5 ${w + 5} 22`,
    `C${w + 3} ${h * 0.35} ${w + 8} ${h * 0.7} ${w + 5.5} ${h - 22}`,
    `C${w + 5} ${h - 6} ${w - 5} ${h + 5.5} ${w - 22} ${h + 5}`,
    `C${w * 0.6} ${h + 2.5} ${w * 0.35} ${h + 8} 22 ${h + 5.5}`,
    `C6 ${h + 5} -5.5 ${h - 5} -5 ${h - 22}`,
    `C-2.5 ${h * 0.65} -8 ${h * 0.3} -5.5 22`,
    marked
      ? `C-5 7 1 -1.5 11 -4.6C20 -7.4 26.5 -8 ${TIP.x} ${TIP.y}`
      : "C-5 6 5 -4.5 22 -4.5C44 -4.5 62 -6 84 -10.8",
  ].join("");
}

/** Lays the thread by hand around the featured card of a screen. */
export function ThreadFrame({ marked = false, style, children }: Props): ReactNode {
  const [size, measure] = useSize();
  return (
    <View onLayout={measure} style={style}>
      {children}
      {size && (
        <View aria-hidden style={styles.thread}>
          <Svg width={size.width + BLEED.side * 2} height={BLEED.top + size.height + BLEED.side}>
            <G transform={`translate(${BLEED.side} ${BLEED.top})`}>
              <Strand d={framePath(size, marked)} />
              {marked && <HeartLoop tip={TIP} scale={0.48} />}
            </G>
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { position: "absolute", top: -BLEED.top, left: -BLEED.side, pointerEvents: "none" },
});
