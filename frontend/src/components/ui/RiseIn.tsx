import type { ReactNode } from "react";
import { Animated, type StyleProp, type ViewStyle } from "react-native";

import { motion, space } from "@/theme";

import { useEased } from "./useEased";

interface Props {
  /** Its place among its neighbours, which rise one after another. */
  order?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function RiseIn({ order = 0, style, children }: Props): ReactNode {
  const opacity = useEased(1, { from: 0, duration: motion.slow, delay: order * motion.stagger });
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [space.md, 0] });
  return (
    <Animated.View style={[style, { opacity, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
