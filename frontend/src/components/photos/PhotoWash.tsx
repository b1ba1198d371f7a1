import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { colors, useAccent } from "@/theme";

/** The gradient that fills a frame when there is no photo to show. */
export function PhotoWash(): ReactNode {
  const { gradient } = useAccent();
  return (
    <LinearGradient
      colors={[...gradient, colors.plum]}
      locations={[0, 0.4, 1]}
      start={{ x: 0.9, y: 0 }}
      end={{ x: 0.2, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
