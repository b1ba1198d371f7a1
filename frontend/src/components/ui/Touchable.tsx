import { type ReactNode, useState } from "react";
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { useServices } from "@/hooks/useServices";
import { motion } from "@/theme";

import { useReducedMotion } from "./useReducedMotion";

export interface TouchableProps extends Omit<
  PressableProps,
  "style" | "children" | "onPress" | "onPressIn" | "onPressOut"
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Springs under the finger with a light haptic. Under Reduce Motion it only dims. */
export function Touchable({ onPress, style, ...rest }: TouchableProps): ReactNode {
  const { haptics } = useServices();
  const still = useReducedMotion();
  const [pressed] = useState(() => new Animated.Value(0));

  function springTo(toValue: number): void {
    Animated.spring(pressed, { toValue, speed: 40, bounciness: 6, useNativeDriver: true }).start();
  }

  const whenPressed = (value: number): Animated.AnimatedInterpolation<number> =>
    pressed.interpolate({ inputRange: [0, 1], outputRange: [1, value] });
  const feedback = {
    opacity: whenPressed(0.8),
    transform: [{ scale: whenPressed(still ? 1 : motion.pressedScale) }],
  };

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      onPress={() => {
        haptics.play("tap");
        onPress();
      }}
      style={[feedback, style]}
      {...rest}
    />
  );
}
