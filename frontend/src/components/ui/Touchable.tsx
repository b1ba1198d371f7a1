import { type ReactNode, useContext, useMemo, useState } from "react";
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { useServices } from "@/hooks/useServices";
import { motion } from "@/theme";

import { LocaleContext } from "./LocaleContext";
import { useReducedMotion } from "./useReducedMotion";

export interface TouchableProps extends Omit<
  PressableProps,
  "style" | "children" | "onPress" | "onPressIn" | "onPressOut"
> {
  onPress: () => void;
  /** An iPhone ignores a plain opacity once a press has animated it, so ask for it here. */
  faded?: boolean | null;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const FADED_OPACITY = 0.45;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Springs under the finger with a light haptic. Under Reduce Motion it only dims. */
export function Touchable({ onPress, faded, style, ...rest }: TouchableProps): ReactNode {
  const { haptics } = useServices();
  const locale = useContext(LocaleContext);
  const still = useReducedMotion();
  const [pressed] = useState(() => new Animated.Value(0));

  function springTo(toValue: number): void {
    Animated.spring(pressed, { toValue, speed: 40, bounciness: 6, useNativeDriver: true }).start();
  }

  const feedback = useMemo(() => {
    const whenPressed = (from: number, to: number): Animated.AnimatedInterpolation<number> =>
      pressed.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
    const opacity = faded ? FADED_OPACITY : 1;
    return {
      opacity: whenPressed(opacity, opacity * 0.8),
      transform: [{ scale: whenPressed(1, still ? 1 : motion.pressedScale) }],
    };
  }, [pressed, faded, still]);

  return (
    <AnimatedPressable
      role="button"
      accessibilityLanguage={locale}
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
