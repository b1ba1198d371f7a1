import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import { MARK } from "@/constants/mark";
import { colors, useAccent } from "@/theme";

import { Strand } from "../ui";

/** The gradient that fills a frame when there is no photo to show. */
export function PhotoWash(): ReactNode {
  const { gradient } = useAccent();
  return (
    <LinearGradient
      aria-hidden
      colors={[...gradient, colors.plum]}
      locations={[0, 0.4, 1]}
      start={{ x: 0.9, y: 0 }}
      end={{ x: 0.2, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="8 -8 104 104" preserveAspectRatio="xMidYMin meet">
        <Strand d={MARK.path} stroke={colors.white} strokeWidth={1.2} opacity={0.16} />
      </Svg>
    </LinearGradient>
  );
}
