import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { clamp } from "@/domain/clamp";
import { colors, useAccent } from "@/theme";

import { Icon } from "./Icon";
import { Knot } from "./Knot";
import { Strand } from "./Strand";
import { useSize } from "./useSize";

interface Props {
  /** From 0 to 1. It is not spoken, so say it in words nearby. */
  progress: number;
  color?: string;
}

const HEIGHT = 32;
const KNOT = 24;
const STEP = 3;

/** Two waves of unequal length, so that the slack never quite repeats. */
function slackAt(x: number): number {
  return HEIGHT / 2 + Math.sin(x / 21) * 3.2 + Math.sin(x / 47 + 1) * 1.8;
}

function slackBetween(from: number, to: number): string {
  const steps = Math.ceil((to - from) / STEP);
  const xs = Array.from({ length: steps + 1 }, (_, step) => Math.min(to, from + step * STEP));
  return `M${xs.map((x) => `${x.toFixed(1)} ${slackAt(x).toFixed(2)}`).join("L")}`;
}

/** A length of thread with a knot at today and a heart at its end. */
export function ThreadProgress({ progress, color }: Props): ReactNode {
  const accent = useAccent();
  const [size, measure] = useSize();
  const end = (size?.width ?? 0) - 2;
  const reached = progress >= 1;
  const x = reached ? end : clamp(end * progress, KNOT / 2, end - KNOT / 2);
  return (
    <View aria-hidden style={styles.row}>
      <View onLayout={measure} style={styles.length}>
        {size && (
          <Svg width={size.width} height={HEIGHT}>
            <Strand d={slackBetween(x, end)} stroke={colors.muted} strokeDasharray="0.1 6" />
            <Strand d={slackBetween(2, x)} stroke={color} strokeWidth={2.4} />
          </Svg>
        )}
        {size && !reached && (
          <View style={[styles.knot, { left: x - KNOT / 2, top: slackAt(x) - KNOT / 2 }]}>
            <Knot size={KNOT} color={color} glowing />
          </View>
        )}
      </View>
      <Icon name="heart" size={22} color={color ?? accent.shape} filled={reached} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  length: { flex: 1, height: HEIGHT },
  knot: { position: "absolute" },
});
