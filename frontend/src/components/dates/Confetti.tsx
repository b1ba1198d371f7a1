import type { ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { useEased } from "@/components/ui";
import { colors, radii, useAccent } from "@/theme";

/** Where each piece settles: percent across, points down, and degrees turned. */
const PIECES = [
  [4, 16, 30],
  [13, 26, -50],
  [21, 10, 70],
  [30, 22, -20],
  [38, 8, 45],
  [62, 12, -60],
  [70, 24, 25],
  [78, 9, -35],
  [86, 25, 65],
  [94, 13, -15],
  [3, 52, -70],
  [96, 48, 40],
  [5, 88, 20],
  [94, 84, -45],
  [47, 5, 10],
  [55, 28, 80],
  [12, 62, 55],
  [88, 60, -25],
  [22, 42, -40],
  [78, 44, 15],
] as const;

const FALL_MS = 1400;

/** Falls once over the top of its parent, and stays where it lands. */
export function Confetti(): ReactNode {
  const accent = useAccent();
  const fallen = useEased(1, { from: 0, duration: FALL_MS });
  const inks = [colors.gold, accent.text, colors.text];

  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {PIECES.map(([across, top, degrees], index) => {
        const inputRange = [0, 1];
        const translateY = fallen.interpolate({ inputRange, outputRange: [-20 - top * 2, 0] });
        const rotate = fallen.interpolate({
          inputRange,
          outputRange: [`${degrees * -4}deg`, `${degrees}deg`],
        });
        const piece = {
          top,
          left: `${across}%` as const,
          height: index % 4 === 2 ? 5 : 13,
          backgroundColor: inks[index % inks.length],
          transform: [{ translateY }, { rotate }],
        };
        return <Animated.View key={index} style={[styles.piece, piece]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: "none" },
  piece: { position: "absolute", width: 5, borderRadius: radii.pill },
});
